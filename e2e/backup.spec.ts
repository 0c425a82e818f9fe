import type { Page } from '@playwright/test';

import { readContestFile } from '../src/contest/file/read';
import { writeBackup } from '../src/db/backup/file';
import { DEFAULT_SETTINGS } from '../src/db/settings';
import { standingsOf } from '../src/scoring/standings';
import { context, scoredContest, unscoredContest } from '../testing/contests';
import { recordOf } from '../testing/device';
import { button, dialog, download, expect, importContest, reopen, test, text } from './support/app';
import { contestRow } from './support/setup';
import { exportContest, importFile } from './support/sharing';
import { fillStorage } from './support/storage';

const spring = scoredContest(4);
const fall = scoredContest(3, { seed: 2, name: 'Fall Classic' });

const backupOf = (contests: (typeof spring)[]) =>
  writeBackup({
    createdAt: context.now,
    contests,
    directory: contests.flatMap(({ teams }) => teams.map(recordOf)),
    ruleSets: [],
    settings: DEFAULT_SETTINGS,
  });

const choice = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

/** From the home screen. */
async function backUp(page: Page) {
  await button(page, 'Settings').click();
  return download(page, () => button(page, /^Back up everything/).click());
}

test('a backup restored into an empty app gives identical standings, directory and settings', async ({ page }) => {
  for (const contest of [spring, fall]) {
    await importContest(page, contest);
    await button(page, 'Back').click();
  }
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await button(page, 'Back').click();
  const { name, bytes } = await backUp(page);
  expect(name).toMatch(/^Contests backup \d{4}-\d\d-\d\d\.bbq-backup\.json$/);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await importFile(page, bytes);
  await expect(text(page, /with 2 contests, \d+ teams and 0 rule sets/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(text(page, 'Backup restored')).toBeVisible();

  await reopen(page);
  expect(standingsOf(readContestFile((await exportContest(page)).bytes))).toEqual(standingsOf(spring));
  await page.reload();
  const [first, second] = [bytes, (await backUp(page)).bytes].map((each) => JSON.parse(String(each)));
  expect([second.directory, second.settings]).toEqual([first.directory, first.settings]);

  await button(page, 'Back').click();
  await importFile(page, bytes);
  await expect(text(page, 'Everything in this backup is already here')).toBeVisible();
});

test('a contest that differs is replaced only once it is ticked', async ({ page }) => {
  await importContest(page, spring);
  await button(page, 'Back').click();
  const older = backupOf([unscoredContest(4), fall]);
  await importFile(page, older);
  await expect(choice(page, 'Fall Classic')).toBeChecked();
  await expect(choice(page, 'Spring Smoke')).not.toBeChecked();
  await expect(choice(page, 'Spring Smoke')).toContainText('On this device: 96 cards');
  await button(page, 'Restore').click();
  await expect(contestRow(page)).toContainText('Scoring');

  await importFile(page, older);
  await expect(button(page, 'Restore')).toBeDisabled();
  await choice(page, 'Spring Smoke').click();
  await button(page, 'Restore, replacing 1 item').click();
  await expect(contestRow(page)).toContainText('Setup');
});

test('a backup that does not fit changes nothing, and part of it can be restored instead', async ({ page }) => {
  await fillStorage(page, 40_000);
  await importFile(page, backupOf([spring, scoredContest(30, { seed: 2, name: 'Fall Classic' })]));
  await button(page, 'Restore').click();
  await expect(dialog(page)).toContainText('The restore stopped at Fall Classic. Nothing was changed.');
  await button(dialog(page), 'OK').click();
  await choice(page, 'Fall Classic').click();
  await button(page, 'Restore').click();
  await page.reload();
  await expect(contestRow(page)).toBeVisible();
  await expect(text(page, 'Fall Classic')).toBeHidden();
});
