import type { Page } from '@playwright/test';

import { contestOf, times, unscoredContest } from '../testing/contests';
import { button, expect, importContest, openTab, test } from './support/app';
import { actOnCard, goBack, openBox } from './support/corrections';
import { cursor, openEntry } from './support/entry';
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
