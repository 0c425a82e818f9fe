import type { Page } from '@playwright/test';

import { writeContestFile } from '../src/contest/file/write';
import { scoredContest, unscoredContest, withCards } from '../testing/contests';
import { button, dialog, expect, importContest, reopen, test, text } from './support/app';
import { chooseBox, expectCursor, openEntry, tapCards } from './support/entry';
import { contestRow } from './support/setup';
import { importFile } from './support/sharing';
import { deleteContest, recentlyDeleted } from './support/storage';

const begun = withCards(unscoredContest(3), 'Chicken', 101, '999 888');

async function importAndDelete(page: Page, contest = scoredContest(3)) {
  await importContest(page, contest);
  await button(page, 'Back').click();
  await deleteContest(page, contest.name);
}

async function restore(page: Page) {
  await recentlyDeleted(page).click();
  await button(page, 'Restore').click();
}

test('Delete names the cards, and after a restart Restore brings back even the unsaved values', async ({ page }) => {
  await expect(recentlyDeleted(page)).toBeHidden();
  await importContest(page, begun);
  await openEntry(page);
  await chooseBox(page, 102);
  await tapCards(page, '98');
  await page.reload();
  await button(page, 'More for Spring Smoke').click();
  await button(dialog(page), /^Delete /).click();
  await expect(dialog(page)).toContainText('It has 2 cards and 1 unsaved card.');
  await button(dialog(page), 'Delete').click();

  await page.reload();
  await expect(text(page, /No contests yet/)).toBeVisible();
  await recentlyDeleted(page).click();
  await expect(text(page, /30 days left/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, 'Nothing is here')).toBeVisible();
  await reopen(page);
  await openEntry(page);
  await expectCursor(page, /box 102, .*Tenderness/);
});

test('import takes no notice of a deleted copy, and Restore then asks which to keep', async ({ page }) => {
  await importAndDelete(page);
  await importContest(page, begun);
  await button(page, 'Back').click();
  await restore(page);
  await expect(dialog(page)).toContainText('On this device: 2 cards');
  await expect(dialog(page)).toContainText('Deleted copy: 72 cards');
  await button(dialog(page), 'Replace').click();

  await button(page, 'Restore').click();
  await expect(dialog(page)).toContainText('Deleted copy: 2 cards');
  await button(dialog(page), 'Keep both').click();
  await page.reload();
  await expect(contestRow(page, 'Spring Smoke \\(copy\\)')).toBeVisible();
  await expect(button(page, /^Spring Smoke/)).toHaveCount(2);
  await expect(recentlyDeleted(page)).toBeHidden();
});

test('a second delete keeps the first, and Delete for good asks', async ({ page }) => {
  await importAndDelete(page);
  await importAndDelete(page, scoredContest(2, { seed: 2, name: 'Fall Classic' }));
  await recentlyDeleted(page).click();
  await button(page.getByRole('group', { name: 'Spring Smoke' }), 'Delete for good').click();
  await button(dialog(page), 'Delete for good').click();
  await page.reload();
  await recentlyDeleted(page).click();
  await expect(text(page, 'Fall Classic')).toBeVisible();
  await expect(text(page, 'Spring Smoke')).toBeHidden();
});

test('Replace says that it sets aside a Final contest, and Keep both never repeats a name', async ({ page }) => {
  await importContest(page, { ...scoredContest(3), finalized: true });
  for (const name of ['Spring Smoke (copy)', 'Spring Smoke (copy 2)']) {
    await button(page, 'Back').click();
    await importFile(page, writeContestFile(begun));
    await expect(dialog(page)).toContainText('The copy in use is Final');
    await button(dialog(page), 'Keep both').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
});
