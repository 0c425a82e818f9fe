import { unscoredContest } from '../testing/contests';
import { withTeamNames } from '../testing/reports';
import { seriousFindings } from './support/accessibility';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { divisionOption, makeDivisions } from './support/divisions';
import { field } from './support/setup';
import { menuAction, submitTeam, teamRow } from './support/teams';

test('teams are put in divisions, and none can be added without one', async ({ page }) => {
  await importContest(page, withTeamNames(unscoredContest(3), ['Ash', 'Birch', 'Cedar']));
  await openTab(page, 'teams');
  await makeDivisions(page, { Pro: [], Backyard: ['Birch'] });
  await expect(teamRow(page, 101)).toContainText('Pro');
  await expect(teamRow(page, 102)).toContainText('Backyard');

  await submitTeam(page, 'Dogwood', { Site: 'B4' });
  await expect(text(page, 'Choose a division.')).toBeVisible();
  await page.getByRole('radio', { name: 'Backyard' }).click();
  await button(page, 'Save').click();
  await expect(teamRow(page, 104)).toContainText('Backyard · Site B4');

  await menuAction(page, 'Teams menu', 'Divisions');
  await button(page, 'Backyard 2 teams').click();
  await button(dialog(page), 'Rename').click();
  await field(page, 'Division name').fill('pro');
  await button(dialog(page), 'Save').click();
  await expect(text(page, 'Another division has this name.')).toBeVisible();
  await field(page, 'Division name').fill('Amateur');
  await button(dialog(page), 'Save').click();
  await button(page, 'Move Amateur up').click();
  await button(page, 'Pro 2 teams').click();
  await button(dialog(page), /^Remove/).click();
  await expect(divisionOption(page, 'Ash', 'Amateur')).toBeChecked();
  await button(page, 'Undo').click();
  await expect(divisionOption(page, 'Ash', 'Pro')).toBeChecked();
  expect(await seriousFindings(page)).toEqual([]);

  await reopen(page);
  await openTab(page, 'teams');
  await expect(teamRow(page, 102)).toContainText('Amateur');
  await button(page, 'Teams menu').click();
  await expect(button(dialog(page), 'Divisions Amateur, Pro')).toBeVisible();
});
