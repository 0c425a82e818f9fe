import type { Page } from '@playwright/test';

import { contestOf, times } from '../testing/contests';
import { seriousFindings } from './support/accessibility';
import { button, dialog, download, expect, importContest, openTab, reopen, test, text } from './support/app';
import { field } from './support/setup';
import { exportContest, importFile } from './support/sharing';
import { addTeam, fillTeam, goToDirectory, importList, menuAction, previewList, teamRow } from './support/teams';

const contest = contestOf({ Brisket: [times(6, '999'), times(6, '888')] });
const champion = contest.teams[0].name;
const LIST = 'Team,Captain,Email\nJalapeño Joe’s,José Peña,jose@example.com\n=SUM(A1),Pat Lee,pat@example.com';

const openTeam = (page: Page, name: string) => page.getByRole('button', { name }).first().click();

async function filterBy(page: Page, name: string) {
  await button(page, /^Filter by contest/).click();
  await page.getByRole('radio', { name }).click();
}

test('the directory is searched, filtered, copied and exported, and its export matches itself', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await importContest(page, contest);
  await goToDirectory(page);
  await importList(page, LIST);
  await field(page, 'Search teams').fill("jalapeno joe's");
  await expect(text(page, /^1 team$/)).toBeVisible();
  await button(page, 'Clear search').click();

  await menuAction(page, 'Directory menu', 'Copy e-mail addresses');
  await expect(text(page, 'Copied 2 addresses')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('pat@example.com, jose@example.com');

  const everyone = await download(page, () => menuAction(page, 'Directory menu', 'Export CSV'));
  await filterBy(page, 'Spring Smoke');
  const entered = await download(page, () => menuAction(page, 'Directory menu', 'Export CSV'));
  expect(entered.name).toBe('Spring Smoke teams.csv');
  expect(entered.bytes.toString().trim().split('\r\n')).toHaveLength(3);
  await previewList(page, everyone.bytes);
  await expect(page.getByLabel('4 unchanged')).toBeVisible();
});

test('a team’s page shows its places, and an edit reaches a contest that was closed', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-05-14T09:00:00-05:00'));
  await importContest(page, contest);
  await page.reload();
  await button(page, 'Team directory').click();
  await openTeam(page, champion);
  await expect(text(page, '1st')).toHaveCount(2);
  await expect(text(page, '180.0000')).toHaveCount(2);
  await button(page, 'Edit').click();
  await expect(text(page, 'Changes are saved in the directory, and in Spring Smoke.')).toBeVisible();
  await fillTeam(page, { 'Team name': 'Renamed', Phone: '8165550100' });
  await button(page, 'Save').click();
  await expect(button(page, 'Call (816) 555-0100')).toBeVisible();
  await reopen(page);
  await openTab(page, 'teams');
  await expect(teamRow(page, 101)).toContainText('Renamed');
});

test('deleting the Grand Champion only hides it, and a fresh install still names it', async ({ page }) => {
  await importContest(page, contest);
  await goToDirectory(page);
  await openTeam(page, champion);
  await button(page, 'Delete').click();
  await expect(text(page, /^1 team$/)).toBeVisible();
  await reopen(page);
  const { bytes } = await exportContest(page);

  await goToDirectory(page);
  await filterBy(page, 'Spring Smoke');
  await expect(text(page, /^2 teams$/)).toBeVisible();
  await filterBy(page, 'Hidden teams');
  await openTeam(page, champion);
  await button(page, 'Restore').click();
  await expect(button(page, 'Delete')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await importFile(page, bytes);
  await openTab(page, 'results');
  await expect(button(page, new RegExp(`${champion}.*180\\.0000`)).first()).toBeVisible();
});

test('a merge keeps the history, the notes and the details that are picked, and can be undone', async ({ page }) => {
  await importContest(page, contest);
  await goToDirectory(page);
  await addTeam(page, `The ${champion} BBQ`, { 'Captain name': 'Pat Lee', Notes: 'Needs power' });
  await openTeam(page, 'Pat Lee');
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();

  await menuAction(page, 'Directory menu', 'Find duplicates');
  await button(page, 'Not the same').click();
  await expect(text(page, 'No duplicates found')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Merge…').click();
  await button(page, 'Merge').click();
  await expect(text(page, 'No duplicates found')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Not the same').click();

  await page.reload();
  await button(page, 'Team directory').click();
  await menuAction(page, 'Directory menu', 'Find duplicates');
  await expect(text(page, 'No duplicates found')).toBeVisible();
  await button(page, 'Back').click();
  await openTeam(page, 'Pat Lee');
  await button(page, 'Merge with…').click();
  await button(page, /Similar name/).click();
  await page.getByRole('radio', { name: new RegExp(`^${champion}`) }).click();
  expect(await seriousFindings(page)).toEqual([]);
  await button(page, 'Merge').click();
  await expect(page.getByRole('heading', { name: champion, exact: true })).toBeVisible();
  await expect(text(page, 'Needs power')).toBeVisible();
  await expect(text(page, '1st')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(text(page, /^2 teams$/)).toBeVisible();
});

test('an odd e-mail from a list is found by search, and blocks no other edit', async ({ page }) => {
  await button(page, 'Team directory').click();
  await importList(page, `${LIST}\nHogs,Ann Lee,ann at example dot com`);
  await field(page, 'Search teams').fill('example dot');
  await expect(text(page, /^1 team$/)).toBeVisible();
  await openTeam(page, 'Hogs');
  await button(page, 'Edit').click();
  await fillTeam(page, { Phone: '8165550100' });
  await button(page, 'Save').click();
  await expect(button(page, 'Call (816) 555-0100')).toBeVisible();
  await expect(text(page, 'ann at example dot com')).toBeVisible();
});

test('the team screens have no serious accessibility finding', async ({ page }) => {
  const check = async () => expect(await seriousFindings(page)).toEqual([]);
  await importContest(page, contest);
  await openTab(page, 'teams');
  await check();
  await goToDirectory(page);
  await check();
  for (const step of [champion, 'Edit']) {
    await openTeam(page, step);
    await check();
  }
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await previewList(page, `${LIST}\n${'Hogs\n'.repeat(20)}`);
  await expect(page.getByLabel('19 skipped')).toBeVisible();
  await check();
});

test('a name that is corrected while the contest is final arrives on Reopen', async ({ page }) => {
  await importContest(page, { ...contest, finalized: true });
  await openTab(page, 'teams');
  await teamRow(page, 101).click();
  await button(page, 'Edit').click();
  await expect(text(page, /Past and final contests stay as they are: Spring Smoke/)).toBeVisible();
  await fillTeam(page, { 'Team name': 'Corrected' });
  await button(page, 'Save').click();
  await reopen(page);
  await button(page, 'Reopen').click();
  await button(dialog(page), 'Reopen').click();
  await expect(dialog(page)).toContainText(`Name: “${champion}” to “Corrected”`);
  await button(dialog(page), 'Update').click();
  await openTab(page, 'teams');
  await expect(teamRow(page, 101)).toContainText('Corrected');
});
