import { withVote } from '../testing/votes';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { actOnBox, goBack } from './support/corrections';
import { changeLock, readStandings } from './support/reports';
import { field } from './support/setup';
import { subscribe } from './support/subscription';
import { openVotes, typeCounts } from './support/votes';

test('a contest of votes alone is keyed down one list, loses nothing typed, and is finalized', async ({ page }) => {
  await importContest(page, withVote(['Elm', 'Cedar', 'Ash', 'Dogwood', 'Birch'], []));
  await openTab(page, 'scoring');
  await page.getByTestId('continue-scoring').click();
  await typeCounts(page, 'Ash', ['1,200', '-4']);
  await expect(page.getByRole('alert')).toHaveText(/A count cannot be negative/);
  await expect(field(page, 'Birch')).toBeFocused();
  await field(page, 'Cedar').fill('3');

  await reopen(page);
  await button(page, /^Unsaved votes do not count 2 counts in Crowd/).click();
  await expect(field(page, 'Birch')).toHaveValue('-4');
  await expect(field(page, 'Cedar')).toHaveValue('3');
  await field(page, 'Birch').fill('40');
  await goBack(page);
  await expect(text(page, 'Scoring · 40% complete')).toBeVisible();

  await openVotes(page, 'Crowd');
  await typeCounts(page, 'Ash', [5]);
  await button(page, 'Undo').click();
  await expect(field(page, 'Ash')).toHaveValue('1,200');
  await button(page, 'Votes menu').click();
  await button(dialog(page), /^Rule on a team/).click();
  await dialog(page).getByRole('radio', { name: 'Elm' }).click();
  await actOnBox(page, 'Not entered');
  await goBack(page);
  await expect(field(page, 'Elm')).toBeHidden();
  await button(page, 'Set the rest to 0').click();
  await button(dialog(page), 'Set to 0').click();
  await expect(text(page, /\b10[1-5]\b/)).toHaveCount(0);
  await button(page, 'Done').click();
  await expect(dialog(page)).toContainText('What is typed for Cedar is in no result.');
  await button(dialog(page), 'Cancel').click();
  await field(page, 'Cedar').press('Enter');
  await button(page, 'Done').click();

  const standings = await readStandings(page, 'Crowd');
  expect(standings.map(({ team, total }) => `${team} ${total}`)).toEqual([
    'Ash 1,200',
    'Birch 40',
    'Cedar 3',
    'Dogwood 0',
  ]);
  await changeLock(page, 'Finalize');
  await openVotes(page, 'Crowd');
  await expect(text(page, /This contest is final/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('counts that are typed without a pause arrive whole, down a list longer than the screen', async ({ page }) => {
  const names = Array.from({ length: 30 }, (_, index) => `Team ${index + 1}`);
  await subscribe(page);
  await importContest(page, withVote(names, []));
  await openVotes(page, 'Crowd');
  await field(page, 'Team 1').click();
  await page.keyboard.type(names.map((_, index) => `${101 + index}\n`).join(''));
  await expect(text(page, '30 of 30 teams counted')).toBeVisible();
  const shown = await page.getByRole('textbox', { name: /^Team \d+$/ }).all();
  expect(shown.length).toBeGreaterThan(10);
  for (const each of shown) {
    await expect(each).toHaveValue(String(100 + Number((await each.getAttribute('aria-label')).slice(5))));
  }
});
