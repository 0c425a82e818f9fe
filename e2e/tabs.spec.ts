import type { BrowserContext, Page } from '@playwright/test';

import { rulesWith, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, reopen, test, text } from './support/app';
import { chooseBox, expectCursor, openEntry, save, scoreBox, tapCards } from './support/entry';
import { field } from './support/setup';
import { fillStorage, storedRecords } from './support/storage';

const contest = unscoredContest(4, { rules: rulesWith({ judgesPerEntry: 1, dropLowest: false }, ['Ribs']) });

const offer = (page: Page) => button(page, 'Use here');
const expectHome = (page: Page) => expect(page.getByTestId('import-contest')).toBeVisible();

async function openWaitingTab(context: BrowserContext) {
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(offer(tab)).toBeVisible();
  return tab;
}

async function takeOver(tab: Page) {
  await tab.bringToFront();
  await offer(tab).click();
  await expectHome(tab);
}

async function continueScoring(tab: Page) {
  await text(tab, 'Spring Smoke').click();
  await openEntry(tab);
}

for (const locks of ['with', 'without']) {
  test.describe(`${locks} Web Locks`, () => {
    test.beforeEach(async ({ page, context }) => {
      if (locks === 'without') await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'locks'));
      await page.reload();
      await importContest(page, contest);
    });

    test('tabs take turns, and every saved card and unsaved value goes along', async ({ page, context }) => {
      await openEntry(page);
      await scoreBox(page, 101, '989');
      await chooseBox(page, 102);
      await tapCards(page, '98');

      const second = await openWaitingTab(context);
      await takeOver(second);
      await expect(offer(page)).toBeVisible();
      await continueScoring(second);
      await expectCursor(second, /box 102, .*Tenderness/);
      await tapCards(second, '7');
      await save(second);

      await takeOver(page);
      await expect(offer(second)).toBeVisible();
      await continueScoring(page);
      await scoreBox(page, 103, '999');
      await reopen(page);
      await expect(text(page, /75% complete/)).toBeVisible();
    });

    test('a waiting tab writes nothing, and takes over when the other closes', async ({ page, context }) => {
      await page.waitForFunction(() => localStorage.getItem('reserve\\room'));
      // Each of these is mended by the first tab that reads it and may write.
      await page.evaluate(() => {
        localStorage.setItem('app\\ruleSets', 'not a record');
        for (const key of Object.keys(localStorage)) if (key.startsWith('index\\roster')) localStorage.removeItem(key);
      });
      const before = await storedRecords(page);
      const second = await openWaitingTab(context);
      expect(await storedRecords(second)).toEqual(before);

      await button(page, 'Back').click();
      await button(page, 'Settings').click();
      await page.getByRole('radio', { name: 'Light' }).click();
      await page.close();
      await button(dialog(second), 'OK').click();
      await button(second, 'Settings').click();
      await expect(second.getByRole('radio', { name: 'Light' })).toBeChecked();
    });

    test('a tab that reloads keeps its turn', async ({ page, context }) => {
      const second = await openWaitingTab(context);
      for (let reload = 0; reload < 3; reload += 1) {
        await page.reload();
        await expectHome(page);
      }
      await expect(offer(second)).toBeVisible();
    });

    test('a frozen tab does not block the others, and stops once it wakes', async ({ page, context }) => {
      const second = await openWaitingTab(context);
      const debug = await context.newCDPSession(page);
      await debug.send('Debugger.enable');
      await debug.send('Debugger.pause');
      await takeOver(second);
      await continueScoring(second);
      await scoreBox(second, 101, '989');

      await debug.send('Debugger.resume');
      await expect(offer(page)).toBeVisible();
      await scoreBox(second, 102, '989');
      await reopen(second);
      await expect(text(second, /50% complete/)).toBeVisible();
    });
  });
}

test('of three tabs, the one that asks gets the turn', async ({ page, context }) => {
  await expectHome(page);
  const [second, third] = [await openWaitingTab(context), await openWaitingTab(context)];
  await takeOver(third);
  await importContest(third, contest);
  for (const tab of [page, second]) await expect(offer(tab)).toBeVisible();
});

test('a half-filled form in the other tab is not closed without a question', async ({ page, context }) => {
  await button(page, 'New contest').click();
  await field(page, 'Contest name').fill('Fall Classic');
  const second = await openWaitingTab(context);
  await offer(second).click();
  await expect(dialog(second)).toContainText('The other tab has unsaved changes');
  await button(dialog(second), 'Cancel').click();
  await expect(field(page, 'Contest name')).toHaveValue('Fall Classic');

  await offer(second).click();
  await button(dialog(second), 'Discard and use here').click();
  await expectHome(second);
  await expect(offer(page)).toBeVisible();
});

test('nor are values that a full store could not keep', async ({ page, context }) => {
  await importContest(page, contest);
  await openEntry(page);
  await fillStorage(page);
  await chooseBox(page, 101);
  await tapCards(page, '98');
  const second = await openWaitingTab(context);
  await offer(second).click();
  await expect(dialog(second)).toContainText('The other tab has unsaved changes');
});
