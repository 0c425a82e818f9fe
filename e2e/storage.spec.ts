import type { Page } from '@playwright/test';

import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { standingsOf } from '../src/scoring/standings';
import { rulesWith, scoredContest, unscoredContest } from '../testing/contests';
import { button, chooseFile, dialog, download, expect, importContest, reopen, test, text } from './support/app';
import { openEntry, scoreBox } from './support/entry';

const contest = scoredContest(3);
const other = scoredContest(2, { seed: 2, name: 'Fall Classic' });

async function expectExport(page: Page, scope = page.locator('body')) {
  const { bytes } = await download(page, () => button(scope, 'Export').click());
  expect(standingsOf(readContestFile(bytes))).toEqual(standingsOf(contest));
}

test('a damaged contest is announced and listed, and its file brings it back', async ({ page }) => {
  await importContest(page, contest);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((each) => /^contest-.*snapshot$/.test(each));
    localStorage.setItem(key, localStorage.getItem(key).slice(0, 200));
    localStorage.setItem('app\\settings', 'not a record');
  });
  await page.reload();
  await expect(dialog(page)).toContainText('A setting or saved rule set is damaged');
  await button(dialog(page), 'OK').click();
  await expect(dialog(page)).toContainText('Spring Smoke is damaged');
  await button(dialog(page), 'OK').click();
  await expect(text(page, /^Damaged$/)).toBeVisible();
  await importContest(page, contest);
});

test('a full store says so and offers Export', async ({ page }) => {
  await importContest(page, contest);
  await button(page, 'Back').click();
  await page.evaluate(() => {
    for (let size = 2 ** 23, filler = ''; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler = localStorage.getItem('filler');
      } catch {
        // Too much: try half.
      }
    }
  });
  await chooseFile(page, page.getByTestId('import-contest'), writeContestFile(other));
  await expect(dialog(page)).toContainText('storage is full');
  await expectExport(page, dialog(page));
});

test('a blocked store is never silently replaced by memory', async ({ page }) => {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    });
  });
  await page.reload();
  await expect(dialog(page)).toContainText('Nothing can be saved');
  await button(dialog(page), 'OK').click();
  await chooseFile(page, page.getByTestId('import-contest'), writeContestFile(contest));
  await expect(dialog(page)).toContainText('blocking storage');
});

test('a tab follows what another does to the contest that it shows', async ({ page, context }) => {
  await importContest(page, contest);
  const second = await context.newPage();
  await second.goto('/');
  await chooseFile(second, second.getByTestId('import-contest'), writeContestFile({ ...contest, entries: new Map() }));
  await button(dialog(second), 'Replace').click();
  await expect(text(page, /\b0% complete/)).toBeVisible();
  await button(second, 'Back').click();
  await button(second, 'More for Spring Smoke').click();
  await text(second, /^Delete$/).click();
  await expect(dialog(page)).toContainText('Spring Smoke was closed');
  await button(dialog(page), 'OK').click();
  await expect(text(page, /No contests yet/)).toBeVisible();
});

test('cards saved in two tabs all survive', async ({ page, context }) => {
  await importContest(
    page,
    unscoredContest(4, { rules: rulesWith({ judgesPerEntry: 1, dropLowest: false }, ['Ribs']) }),
  );
  const second = await context.newPage();
  await second.goto('/');
  await reopen(second);
  for (const tab of [page, second]) await openEntry(tab);
  for (const [turn, tab] of [page, second, page].entries()) {
    await tab.bringToFront();
    await scoreBox(tab, 101 + turn, '989');
  }
  await second.bringToFront();
  await reopen(second);
  await expect(text(second, /75% complete/)).toBeVisible();
});

test('a crash in a screen shows the recovery screen, with Export', async ({ page }) => {
  await importContest(page, contest);
  await page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new Error('Dates are broken.');
      },
    });
  });
  await page.reload();
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await expectExport(page);
});
