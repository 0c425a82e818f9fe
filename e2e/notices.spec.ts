import type { Locator, Page } from '@playwright/test';

import { contestOf, times, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, test } from './support/app';
import { actOnCard, goBack, openBox } from './support/corrections';
import { chooseTray, cursor, keyByJudge, openEntry, runMenuItem, save, tapCards } from './support/entry';
import { seat } from './support/setup';
import { subscribe } from './support/subscription';
import { openVerify } from './support/verify';

// Its absence is counted at once, since a check that waits would pass when the notice ran out.
const undo = (page: Page) => button(page.getByRole('status'), 'Undo');

test('an Undo stays on its tab, and is there on the way back', async ({ page }) => {
  await subscribe(page);
  await importContest(page, unscoredContest(12));
  await openTab(page, 'judges');
  await button(page, 'Remove table 2').click();
  await expect(undo(page)).toBeVisible();
  await openTab(page, 'teams');
  await expect(button(page, 'New team')).toBeVisible();
  expect(await undo(page).count()).toBe(0);
  await openEntry(page);
  await expect(page.getByTestId('box-101')).toBeVisible();
  expect(await undo(page).count()).toBe(0);

  await goBack(page);
  await openTab(page, 'judges');
  await undo(page).click();
  await expect(button(page, 'Remove table 2')).toBeVisible();
});

test('an Undo shows on the screen that a form returns to, and goes no further', async ({ page }) => {
  await importContest(page, unscoredContest(2));
  await openTab(page, 'judges');
  await seat(page, 1, 6).click();
  await button(page, /^Remove/).click();
  await expect(page.getByTestId('tab-judges')).toBeVisible();
  await expect(undo(page)).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('import-contest')).toBeVisible();
  expect(await undo(page).count()).toBe(0);
});

test("a menu's Undo follows the user neither back nor to Verify's wheel", async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [times(6, '999')] }));
  await openBox(page, 'Ribs', 101);
  await actOnCard(page, 1, 'Delete card');
  await expect(undo(page)).toBeVisible();
  await goBack(page);
  await expect(button(page, /^Box 101/)).toBeVisible();
  expect(await undo(page).count()).toBe(0);
  await goBack(page);
  await openVerify(page);
  await expect(cursor(page)).toBeVisible();
  expect(await undo(page).count()).toBe(0);
});

async function expectClearOf(notice: Locator, others: Locator) {
  const a = await notice.boundingBox();
  for (const other of await others.all()) {
    const b = await other.boundingBox();
    const apart = a.x >= b.x + b.width || b.x >= a.x + a.width || a.y >= b.y + b.height || b.y >= a.y + a.height;
    expect(apart).toBe(true);
  }
}

for (const viewport of [
  { width: 360, height: 640 },
  { width: 863, height: 363 },
]) {
  test(`at ${viewport.width} wide, score entry's Undo covers nothing that is keyed, and moves nothing`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await importContest(page, unscoredContest(2));
    await openEntry(page);
    await keyByJudge(page);
    await chooseTray(page, 1, [101, 102]);
    const wheel = page.getByTestId('wheel');
    const before = await wheel.boundingBox();
    await tapCards(page, '999 888');
    await save(page);
    await runMenuItem(page, 'Change the tray');
    await button(page, 'Clear').click();
    for (const box of [102, 101]) await page.getByTestId(`box-${box}`).tap();
    await page.getByTestId('start-tray').tap();
    await button(dialog(page), 'Move 2 cards').click();

    const notice = page.getByRole('status').filter({ has: button(page, 'Undo') });
    await expect(notice).toBeInViewport({ ratio: 1 });
    await expectClearOf(notice, wheel.or(page.getByTestId('save-scores')).or(button(page, /^Box \d+, Appearance/)));
    expect(await wheel.boundingBox()).toEqual(before);

    await runMenuItem(page, 'Key by box');
    await expect(page.getByTestId('box-101')).toBeVisible();
    await expectClearOf(notice, page.getByTestId(/^box-/));
  });
}
