import { scoredContest, unscoredContest } from '../testing/contests';
import { contestWith, team } from '../testing/teams';
import { button, chooseFile, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { createContest, field } from './support/setup';
import {
  addTeam,
  fillTeam,
  goToDirectory,
  importButton,
  importList,
  menuAction,
  previewList,
  submitTeam,
  teamList,
  teamRow,
} from './support/teams';

test('teams are added one after another, and a wrong e-mail address is caught beside its field', async ({ page }) => {
  await createContest(page);
  await field(page, 'Find or add a team').fill('Hogs');
  await button(page, 'Create “Hogs”').click();
  await fillTeam(page, { Phone: '555-0100', 'E-mail': 'pat@' });
  await button(page, 'Save and add another').click();
  await expect(text(page, 'Enter an address such as pat@example.com.')).toBeVisible();
  await expect(text(page, /kept as typed/)).toBeVisible();
  await fillTeam(page, { Phone: '816.555.0100', 'E-mail': 'pat@example.com' });
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Turn-in number')).toHaveValue('102');
  await expect(field(page, 'Team name')).toBeFocused();
  await fillTeam(page, { 'Team name': 'hogs', 'Captain name': 'Sam Hill' });
  await expect(text(page, /Another team in this contest has this name/)).toBeVisible();
  await button(page, 'Save').click();
  await reopen(page);
  await openTab(page, 'teams');
  await expect(teamRow(page, 101)).toContainText('(816) 555-0100');
  await expect(teamRow(page, 102)).toContainText(/Sam Hill\s+Another team has this name/);
});

test('the free limit keeps what was typed, and never applies to the directory', async ({ page }) => {
  await createContest(page);
  await importList(page, teamList(5));
  await submitTeam(page, 'Sixth', { 'Captain name': 'Pat Lee' });
  await expect(button(page, 'Purchase')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Captain name')).toHaveValue('Pat Lee');
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();

  await previewList(page, teamList(8));
  await expect(page.getByLabel('5 unchanged')).toBeVisible();
  await importButton(page).click();
  await expect(button(page, 'Purchase')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep in the directory only').click();
  await button(page, 'From directory').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('last year’s teams are picked many at once, or fill in the form', async ({ page }) => {
  await createContest(page, 'Fall Smoke');
  await addTeam(page, 'Ember Street', { 'Captain name': 'Pat Lee' });
  await createContestAfterRestart();
  await button(page, 'New team').click();
  await fillTeam(page, { 'Team name': 'emb' });
  await button(page, /^Ember Street/).click();
  await expect(field(page, 'Captain name')).toHaveValue('Pat Lee');
  await button(page, 'Save').click();
  await importList(page, teamList(2));

  await createContestAfterRestart('Summer Smoke');
  await button(page, 'From directory').click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Team 1' }).click();
  await button(page, 'Add 2 teams').click();
  await expect(teamRow(page, 101)).toContainText('Ember Street');
  await expect(teamRow(page, 102)).toContainText('Team 2');

  async function createContestAfterRestart(name?: string) {
    await page.reload();
    await createContest(page, name);
  }
});

test('a scored team is renumbered by a swap, and its removal names its cards and can be undone', async ({ page }) => {
  const contest = scoredContest(3);
  await importContest(page, contest);
  await openTab(page, 'teams');
  await teamRow(page, 101).click();
  await fillTeam(page, { 'Turn-in number': '103' });
  await button(page, 'Save').click();
  await button(dialog(page), 'Swap numbers').click();
  await expect(teamRow(page, 101)).toContainText(contest.teams[2].name);

  await menuAction(page, 'Teams menu', 'Shuffle turn-in numbers');
  await expect(dialog(page)).toContainText('will no longer match');
  await button(dialog(page), 'Cancel').click();

  await teamRow(page, 103).click();
  await button(page, 'Remove from contest').click();
  await expect(dialog(page)).toContainText('24 cards');
  await button(dialog(page), 'Remove').click();
  await expect(teamRow(page, 101)).toBeVisible();
  await expect(teamRow(page, 103)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(teamRow(page, 103)).toContainText(contest.teams[0].name);
  await expect(text(page, /100% complete/)).toBeVisible();
});

test('a zip that is no workbook is refused, and pasted rows with no team column can be mapped', async ({ page }) => {
  await createContest(page);
  await button(page, 'Import a list').click();
  await chooseFile(page, button(page, /^Choose a file/), 'PK\x03\x04', 'teams.xlsx');
  await expect(dialog(page)).toContainText('not a workbook');
  await button(dialog(page), 'OK').click();
  await field(page, 'Or paste rows').fill('Captain\tOutfit\tPhone\nPat Lee\tZenith\t816-555-0100');
  await button(page, 'Preview').click();
  await expect(text(page, /no team column/)).toBeVisible();
  await button(page, /^Outfit/).click();
  await page.getByRole('radio', { name: 'Team name' }).click();
  await importButton(page).click();
  await expect(teamRow(page, 101)).toContainText(/Zenith.*Pat Lee/);
});

test('once the kit is printed, a withdrawn team’s number is not given out, and a renumbering asks', async ({
  page,
}) => {
  await importContest(page, unscoredContest(5));
  await button(page, 'Contest menu').click();
  await button(page, 'Contest kit').click();
  await button(page, 'Print').click();
  await reopen(page);
  await openTab(page, 'teams');
  await teamRow(page, 105).click();
  await button(page, 'Remove from contest').click();
  await button(page, 'New team').click();
  await expect(field(page, 'Turn-in number')).toHaveValue('106');
  await fillTeam(page, { 'Team name': 'Latecomer', 'Turn-in number': '105' });
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Number 105 was used before');
  await button(dialog(page), 'Cancel').click();
  await fillTeam(page, { 'Turn-in number': '106' });
  await button(page, 'Save').click();

  await teamRow(page, 106).click();
  await fillTeam(page, { 'Turn-in number': '150' });
  await button(page, 'Save').click();
  await button(dialog(page), 'Change number').click();
  await expect(teamRow(page, 150)).toContainText('Latecomer');
  await button(page, 'Undo').click();
  await expect(teamRow(page, 106)).toContainText('Latecomer');
});

test('two teams with one name and no captain read differently in the contest and in the directory', async ({
  page,
}) => {
  await importContest(page, contestWith(team('Hogs'), team('Hogs', { email: 'sam@example.com' })));
  await openTab(page, 'teams');
  await expect(teamRow(page, 101)).toContainText('Hogs (no. 1)');
  await expect(teamRow(page, 102)).toContainText('Hogs (no. 2)');
  await goToDirectory(page);
  await expect(button(page, 'Hogs (no. 2) sam@example.com')).toBeVisible();
});
