import type { Page } from '@playwright/test';

import { contestOf, rulesWith, scoredContest, times } from '../testing/contests';
import { countyFair } from '../testing/countyFair';
import { withTeamNames } from '../testing/reports';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';

const rows = (page: Page) => page.getByTestId('placing').filter({ visible: true });

test('the standings get the screen, and the last of many categories is within reach', async ({ page }) => {
  const categories = ['Chicken', 'Ribs', 'Pork', 'Brisket', 'Sausage', 'Turkey', 'Dessert'];
  const field = scoredContest(24, { rules: rulesWith({}, categories) });
  const divisions = ['Pro', 'Backyard'].map((name) => ({ id: name, name }));
  await page.setViewportSize({ width: 390, height: 844 });
  await importContest(page, {
    ...field,
    divisions,
    teams: field.teams.map((team, index) => ({ ...team, divisionId: divisions[index % 2].id })),
  });
  await openTab(page, 'results');
  await expect(rows(page).nth(7)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(rows(page).nth(4)).toBeInViewport({ ratio: 1 });

  await button(page, 'All categories').click();
  await dialog(page).getByRole('radio', { name: 'Dessert' }).click();
  const chosen = page.getByRole('radiogroup', { name: 'Standings' }).getByRole('radio', { checked: true });
  await expect(chosen).toHaveText('Dessert');
  await expect(chosen).toBeInViewport({ ratio: 0.9 });
});

test('a search gives a team’s every place, whichever division is showing', async ({ page }) => {
  await importContest(page, countyFair());
  await openTab(page, 'results');
  await page.getByLabel('Find a team').fill('dogw');
  await expect(rows(page)).toHaveText([
    '2Reserve Champion · BackyardDogwood64.9000',
    '2Ribs · BackyardDogwood43.0000',
    '1Steak · BackyardDogwood21.9000',
    '1PieDogwood91.0000',
    '1Crowd · BackyardDogwood7',
  ]);
  await page.getByLabel('Find a team').fill('zzz');
  await expect(text(page, 'No team found')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(rows(page)).toHaveCount(3);
});

test('a finished category’s places can be read while another is still judged', async ({ page }) => {
  const open = contestOf({ Ribs: [times(6, '888'), times(6, '999')], Pork: [times(6, '999'), times(5, '999')] });
  await importContest(page, withTeamNames(open, ['Ash', 'Birch']));
  await openTab(page, 'categories');
  await expect(button(page, /^Places in/)).toHaveCount(1);
  await button(page, 'Places in Ribs').click();
  await expect(text(page, 'Provisional places')).toBeVisible();
  await expect(rows(page)).toHaveText(['1Birch180.0000', '2Ash160.0000']);
});
