import type { Page } from '@playwright/test';

import { readContestFile } from '../src/contest/file/read';
import { writeContestFile } from '../src/contest/file/write';
import { seal } from '../src/db/record';
import { standingsOf } from '../src/scoring/standings';
import { scoredContest } from '../testing/contests';
import {
  button,
  chooseFile,
  dialog,
  download,
  expect,
  importContest,
  openTab,
  reopen,
  test,
  text,
} from './support/app';
import { importFile } from './support/sharing';
import { deleteContest, fillStorage, recentlyDeleted, storedSize } from './support/storage';
import { importList } from './support/teams';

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
  await fillStorage(page);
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

test('a full store offers to empty Recently deleted, and then takes what it refused', async ({ page }) => {
  await importContest(page, contest);
  await button(page, 'Back').click();
  await fillStorage(page);
  await deleteContest(page);
  await importFile(page, writeContestFile(other));
  await button(dialog(page), 'Empty Recently deleted').click();
  await expect(dialog(page)).toContainText('Delete Spring Smoke for good?');
  await button(dialog(page), 'Delete for good').click();
  await expect(recentlyDeleted(page)).toBeHidden();
  await importContest(page, other);
});

test('in a full store with no contest, the advice names the directory, and deleting a team makes room', async ({
  page,
}) => {
  await button(page, 'Team directory').click();
  await importList(page, 'Team name,Notes\nEmber Street,Pays late\nHickory Hogs,Needs power');
  await expect(text(page, 'Ember Street')).toBeVisible();
  await page.reload();
  await fillStorage(page);
  await importFile(page, writeContestFile(other));
  await expect(dialog(page)).toContainText('delete teams that you no longer need');
  await expect(dialog(page)).not.toContainText('contest');
  await button(dialog(page), 'OK').click();

  const before = await storedSize(page);
  await button(page, 'Team directory').click();
  await text(page, 'Ember Street').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Deleted Ember Street')).toBeVisible();
  expect(await storedSize(page)).toBeLessThan(before);
});

test('a lost directory gives a notice, and the contests keep their teams', async ({ page }) => {
  await importContest(page, contest);
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('directory')) localStorage.removeItem(key);
  });
  await page.reload();
  await expect(dialog(page)).toContainText('The team directory is missing');
  await button(dialog(page), 'OK').click();
  await reopen(page);
  await openTab(page, 'teams');
  await expect(text(page, contest.teams[0].name).first()).toBeVisible();
});

test('records that pass their checksum and make no sense never blank the app', async ({ page }) => {
  await importContest(page, contest);
  await page.evaluate((nonsense) => {
    const store = Object.keys(localStorage)
      .find((key) => /^contest-.*snapshot$/.test(key))
      .split('\\')[0];
    for (const key of [`index\\${store}`, `${store}\\patch.2`, 'app\\ruleSets']) localStorage.setItem(key, nonsense);
  }, seal(null));
  await page.reload();
  await expect(dialog(page)).toContainText('Spring Smoke was damaged');
  await expect(dialog(page)).toContainText('A saved rule set is damaged');
  await button(dialog(page), 'OK').click();
  await reopen(page);
  await expect(text(page, /100% complete/)).toBeVisible();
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
