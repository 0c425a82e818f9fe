import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { seriousFindings } from './support/accessibility';
import { button, dialog, download, expect, openTab, test, text } from './support/app';
import { contestAction, createContest } from './support/setup';
import { exportContest } from './support/sharing';
import { subscribe } from './support/subscription';
import { goToDirectory, importList, menuAction, previewList } from './support/teams';

const phone = (last: number) => `(816) 555-0${last}`;
const member = (at: number) => ({
  Team: `Smoker ${at}`,
  Captain: `Cook No${at}`,
  Phone: phone(100 + at),
  Email: `cook${at}@example.com`,
  Address: `${at} Elm St`,
  Notes: `Trailer ${at}`,
});
const LAST_YEAR = Array.from({ length: 40 }, (_, at) => member(at + 1));

/** What each of last year's teams sends in this time. 39 has cancelled, and 40 is not heard from. */
const CHANGES = {
  1: { Phone: phone(201) },
  2: { Team: 'SMOKER 2', Captain: 'Bo Diaz', Email: 'bo@example.com', Notes: 'Needs power' },
  3: { Phone: '', Email: '', Address: '', Notes: '' },
  4: { Team: 'Fourth Alarm' },
  5: { Address: 'Mistyped St' },
  39: { Status: 'Cancelled' },
};
const THIS_YEAR = [
  ...LAST_YEAR.slice(0, 39).map((team, at) => ({ ...team, Status: 'Paid', ...CHANGES[at + 1] })),
  { ...member(41), Phone: phone(999), Status: 'Paid' },
  { ...member(41), Status: 'Paid' },
];

const EXPECTED = [...LAST_YEAR, member(41)].map((team, at) => ({
  ...team,
  ...{ 1: CHANGES[1], 2: { ...CHANGES[2], Team: 'Smoker 2', Notes: 'Trailer 2\nNeeds power' }, 4: CHANGES[4] }[at + 1],
}));

const row = (page: Page, line: number) => page.getByTestId(`list-row-${line}`).filter({ visible: true });

async function expectCounts(page: Page, ...counts: string[]) {
  for (const name of counts) await expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
}

async function directoryRows(page: Page) {
  const { bytes } = await download(page, () => menuAction(page, 'Directory menu', 'Export CSV'));
  const rows = Papa.parse<string[]>(bytes.toString().trim()).data.slice(1);
  return rows.map(([Team, Captain, Address, Phone, Email, Notes]) => ({ Team, Captain, Phone, Email, Address, Notes }));
}

test('next year’s sheet doubles no team and loses no detail', async ({ page }) => {
  const sheet = Papa.unparse(THIS_YEAR);
  const teamNames = async () =>
    JSON.parse((await exportContest(page)).bytes.toString())
      .teams.map(({ name }) => name)
      .sort();
  await subscribe(page);
  await createContest(page);
  await importList(page, Papa.unparse(LAST_YEAR));
  await button(page, 'Back').click();
  await contestAction(page, 'Spring Smoke', 'Run again');
  await button(page, 'Create contest').click();
  await openTab(page, 'teams');

  async function importThisYear() {
    await previewList(page, sheet);
    await expectCounts(page, '2 new', '3 updated', '34 unchanged', '2 skipped');
    await expect(row(page, 5)).toContainText('The same team as Smoker 4');
    await button(row(page, 5), 'Same team').click();
    await expect(row(page, 5)).toContainText('Name: “Smoker 4” to “Fourth Alarm”');

    await button(page, /^2 teams not on this list/).click();
    await expect(dialog(page)).toContainText('Cancelled');
    await button(dialog(page), 'Drop all').click();
    await button(dialog(page), 'Done').click();

    await page.getByRole('checkbox', { name: '4 updated' }).click();
    await row(page, 6).getByRole('button').click();
    await dialog(page).getByRole('checkbox', { name: 'Address: “5 Elm St” to “Mistyped St”' }).click();
    expect(await seriousFindings(page)).toEqual([]);
    await button(dialog(page), 'Close').click();
    await button(page, 'Import 39 teams and drop 2').click();
  }

  await importThisYear();
  await button(page, 'Undo').click();
  expect(await teamNames()).toEqual(LAST_YEAR.map(({ Team }) => Team).sort());

  await importThisYear();
  await expect(text(page, 'Imported 39 teams into the contest, with 3 updated and 2 dropped')).toBeVisible();
  const entered = EXPECTED.map(({ Team }) => Team).filter((name) => !['Smoker 39', 'Smoker 40'].includes(name));
  expect(await teamNames()).toEqual(entered.sort());

  await goToDirectory(page);
  await previewList(page, sheet);
  await expectCounts(page, '0 new', '1 updated', '38 unchanged');
  await page.getByRole('checkbox', { name: 'Include row 6' }).click();
  await button(page, 'Use another list').click();
  await expect(dialog(page)).toContainText('Discard this list?');
  await dialog(page)
    .getByRole('button', { name: /^(Cancel|Keep)/ })
    .click();
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  expect(new Set(await directoryRows(page))).toEqual(new Set(EXPECTED));
});

test('a sheet sets divisions and sites, and asks where a team has no division', async ({ page }) => {
  await createContest(page);
  await previewList(page, 'Team,Division,Site\nHogs,Pro,A1\nPigs,Backyard,B2\nBoars,,');
  await button(page, 'Choose a division for 1 team').click();
  await dialog(page).getByRole('radio', { name: 'Backyard' }).click();
  await button(page, 'Import 3 teams').click();
  const { divisions, contestTeams } = JSON.parse((await exportContest(page)).bytes.toString());
  const placed = contestTeams.map(({ divisionId, site }) => [divisions.find(({ id }) => id === divisionId).name, site]);
  expect(placed).toEqual([
    ['Pro', 'A1'],
    ['Backyard', 'B2'],
    ['Backyard', undefined],
  ]);
});
