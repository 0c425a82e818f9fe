import type { Page } from '@playwright/test';

import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { contestProgress } from '../src/contest/progress';
import { contestOf, scoredContest, times, unscoredContest, withCards } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { exportContest, importFile } from './support/sharing';
import { leavePaywall, openPaywall, setTestAccount, subscribe } from './support/subscription';

const fullyScored = scoredContest(5);
const earlyExport = withCards(
  withCards(unscoredContest(5), 'Chicken', 101, times(6, '999')),
  'Chicken',
  102,
  times(4, '888'),
);

const exported = async (page: Page) => readContestFile((await exportContest(page)).bytes);
const cardsOnDevice = async (page: Page) => contestProgress(await exported(page)).stored;

async function importAgain(page: Page, contest = earlyExport) {
  await button(page, 'Back').click();
  await importFile(page, writeContestFile(contest));
}

async function restoreReplacedCopy(page: Page) {
  await button(page, 'Contest menu').click();
  await button(page, 'Restore replaced copy').click();
  await button(dialog(page), 'Restore').click();
}

test('Share contest says what the file holds, and names the file after the contest', async ({ page }) => {
  await importContest(page, scoredContest(2, { name: 'Smoke/Fire: 2027' }));
  await button(page, 'Contest menu').click();
  await expect(text(page, 'The file holds captains’ contact details')).toBeVisible();
  await expect(button(page, 'Restore replaced copy')).toBeHidden();
  await button(page, 'Close').click();
  expect((await exportContest(page)).name).toBe('Smoke Fire 2027.bbq.json');
});

test('a malformed or newer file is refused with its cause, and changes nothing', async ({ page }) => {
  const good = writeContestFile(fullyScored);
  for (const [contents, cause] of [
    [good.slice(0, 500), /damaged/],
    [good.replace(/"schemaVersion":\d+/, '"schemaVersion":999'), /newer version/],
  ] as const) {
    await importFile(page, contents);
    await expect(dialog(page)).toContainText("This file can't be read");
    await expect(dialog(page)).toContainText(cause);
    await button(page, 'OK').click();
  }
  await page.reload();
  await expect(text(page, /No contests yet/)).toBeVisible();
});

test('an old file replaces newer work only after both counts are shown, and the two can be swapped', async ({
  page,
}) => {
  await importContest(page, fullyScored);
  await importAgain(page);
  await expect(dialog(page)).toContainText('On this device: 120 cards');
  await expect(dialog(page)).toContainText('In the file: 10 cards');
  await button(dialog(page), 'Replace').click();
  expect(await cardsOnDevice(page)).toBe(10);

  await reopen(page);
  await restoreReplacedCopy(page);
  expect(await cardsOnDevice(page)).toBe(120);
  await restoreReplacedCopy(page);
  expect(await cardsOnDevice(page)).toBe(10);

  await importAgain(page);
  await expect(dialog(page)).toContainText('deletes the copy that was set aside before (120 cards');
});

test('Cancel leaves the contest as it was', async ({ page }) => {
  await importContest(page, fullyScored);
  await importAgain(page);
  await button(dialog(page), 'Cancel').click();
  await reopen(page);
  expect(await cardsOnDevice(page)).toBe(120);
});

test('Keep both changes only the id and the name, so a draw falls the same way', async ({ page }) => {
  const drawn = contestOf({ Brisket: [times(6, '999'), times(6, '999')] });
  await importContest(page, drawn);
  const original = await exported(page);
  await importAgain(page, drawn);
  await button(dialog(page), 'Keep both').click();
  const copy = await exported(page);
  expect(copy.id).not.toBe(original.id);
  expect(copy).toEqual({ ...original, id: copy.id, name: 'Spring Smoke (copy)' });

  await button(page, 'Back').click();
  await expect(button(page, /^Spring Smoke/)).toHaveCount(2);
  await button(page, 'Team directory').click();
  await expect(text(page, drawn.teams[0].name)).toHaveCount(1);
});

test('without a subscription, six teams are read-only for scoring, and keep their results', async ({ page }) => {
  await importContest(page, scoredContest(6));
  await openTab(page, 'results');
  await expect(button(page, 'Winners PDF')).toBeEnabled();
  await openTab(page, 'scoring');
  await button(page, /^Scoring is read-only/).click();
  await button(page, 'Purchase').click();
  await expect(page.getByTestId('tab-scoring')).toBeVisible();
  await expect(text(page, 'Scoring is read-only')).toBeHidden();
});

test('a contest begun under a subscription can be finished after it lapses, but Replace adds no teams to it', async ({
  page,
}) => {
  const begun = withCards(unscoredContest(6), 'Chicken', 101, '999');
  await subscribe(page);
  await importContest(page, unscoredContest(6));
  await importAgain(page, begun);
  await button(dialog(page), 'Replace').click();
  await button(page, 'Back').click();
  await openPaywall(page);
  await setTestAccount(page, 'Not subscribed');
  await leavePaywall(page);

  await reopen(page);
  await expect(page.getByTestId('continue-scoring')).toBeVisible();
  await expect(text(page, 'Scoring is read-only')).toBeHidden();
  await importAgain(page, { ...unscoredContest(7), id: begun.id });
  await button(dialog(page), 'Replace').click();
  await openTab(page, 'scoring');
  await expect(text(page, 'Scoring is read-only')).toBeVisible();
});
