import { contestOf, scoredContest, unscoredContest } from '../testing/contests';
import { button, dialog, expect, importContest, openTab, test, text } from './support/app';
import { readStandings } from './support/reports';
import { addTables, createContest, field, nextStep, pasteJudges, seat } from './support/setup';

test('judges are added at the next free seat, and never at a taken or seventh one', async ({ page }) => {
  await createContest(page);
  await openTab(page, 'judges');
  await button(page, 'Add judge').click();
  await field(page, 'Judge name').fill('Ann Lee');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Seat')).toHaveValue('2');
  await expect(field(page, 'Judge name')).toBeFocused();

  await field(page, 'Judge name').fill('Bo Diaz');
  for (const [number, refusal] of [
    ['1', 'This seat is taken.'],
    ['7', 'The seat must be a whole number from 1 to 6.'],
  ]) {
    await field(page, 'Seat').fill(number);
    await button(page, 'Save').click();
    await expect(text(page, refusal)).toBeVisible();
  }
  await field(page, 'Seat').fill('4');
  await button(page, 'Save').click();
  await expect(seat(page, 1, 1)).toContainText('Ann Lee');
  await expect(seat(page, 1, 4)).toContainText('Bo Diaz');
});

test('Add tables fills every seat, and a removed table comes back with Undo', async ({ page }) => {
  await createContest(page);
  await addTables(page, 2);
  await button(page, 'Remove table 1').click();
  await expect(text(page, '6 judges at 1 table')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, '12 judges at 2 tables')).toBeVisible();
});

test('four pasted judges are offered four-judge rules in one tap', async ({ page }) => {
  await importContest(page, { ...unscoredContest(3), judges: [] });
  await pasteJudges(page, ['Ann', 'Bo', '', 'Cy', 'Dee']);
  await expect(nextStep(page)).toContainText('Table 1 has 4 of 6 judges');
  await button(page, 'Score with 4?').click();
  await expect(nextStep(page)).toContainText('Start scoring');
  await expect(text(page, 'Plan the tables')).toBeHidden();
  await button(page, 'Rules').click();
  await expect(text(page, 'Perfect score: 108.0000')).toBeVisible();
});

test('a substitute and a swap leave the cards alone, and a seat with cards cannot be removed', async ({ page }) => {
  await importContest(page, scoredContest(3));
  const standings = await readStandings(page);
  await pasteJudges(page, ['Ann', 'Bo']);

  await seat(page, 1, 1).click();
  await button(page, 'Remove judge').click();
  await expect(dialog(page)).toContainText('12 cards would be lost');
  await button(page, 'OK').click();
  await field(page, 'Judge name').fill('Sub');
  await button(page, 'Save').click();

  await seat(page, 1, 1).click();
  await field(page, 'Seat').fill('2');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('24 cards');
  await button(dialog(page), 'Swap').click();
  await expect(seat(page, 1, 1)).toContainText('Bo');
  await expect(seat(page, 1, 2)).toContainText('Sub');
  expect(await readStandings(page)).toEqual(standings);
});

test('when seat 3 leaves, the user picks it, the others close up, and Undo counts it again', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: ['999 999 888 999 999 777'] }));
  await pasteJudges(page, ['Ann', 'Bo', 'Cy', 'Dee', 'Eve', 'Flo']);
  await button(page, 'Rules').click();
  await field(page, 'Judges per entry').fill('5');
  await button(page, 'Save').click();
  await expect(button(page, 'Continue')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Seat 3 Cy · 1 card' }).click();
  await button(page, 'Continue').click();
  await expect(dialog(page)).toContainText('Seat 4 becomes 3, 5 becomes 4 and 6 becomes 5.');
  await button(dialog(page), 'Change rules').click();
  await expect(seat(page, 1, 3)).toContainText('Dee');
  await expect(seat(page, 1, 6)).toContainText(/Cy\s*Does not score/);
  await button(page, 'Undo').click();
  await expect(seat(page, 1, 3)).toContainText('Cy');
  expect((await readStandings(page))[0].total).toBe('176.0000');
});

test('a seat that is still free after scoring has begun is pointed out on the Judges tab', async ({ page }) => {
  await importContest(page, scoredContest(3));
  await button(page, 'Rules').click();
  await field(page, 'Judges per entry').fill('7');
  await button(page, 'Save').click();
  await expect(button(dialog(page), 'Change rules and seat 1 judge')).toBeVisible();
  await button(dialog(page), 'Change rules').click();
  await openTab(page, 'judges');
  await expect(nextStep(page)).toContainText('Table 1 has 6 of 7 judges');
  await button(page, 'Fill the seats').click();
  await expect(seat(page, 1, 7)).toContainText('Unnamed');
  await expect(nextStep(page)).toBeHidden();
});

test('one panel for fourteen teams is one touch, with the seats of the largest scorecard and no warning', async ({
  page,
}) => {
  const contest = unscoredContest(14);
  const [first, ...others] = contest.categories;
  const categories = [{ ...first, scorecard: { ...contest.rules, judgesPerEntry: 8 } }, ...others];
  await importContest(page, { ...contest, categories, judges: [] });
  await openTab(page, 'judges');
  await button(page, 'One panel for all').click();
  await expect(text(page, '8 of 8 seats')).toBeVisible();
  await expect(nextStep(page)).toContainText('Setup is done');
});
