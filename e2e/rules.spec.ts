import type { Page } from '@playwright/test';

import { contestOf, rulesWith, times, unscoredContest } from '../testing/contests';
import { scoredCookOff } from '../testing/scorecards';
import { button, dialog, expect, importContest, openTab, reopen, test, text } from './support/app';
import { readStandings } from './support/reports';
import { addSuggested, setCooked } from './support/rules';
import { createContest, field, flipRule, openTies, toggle } from './support/setup';

const closeContest = () => contestOf({ Ribs: [`${times(5, '999')} 222`, times(6, '989')] });

test('impossible rules are refused beside their field, and mending another field clears the refusal', async ({
  page,
}) => {
  await createContest(page);
  await button(page, 'Rules').click();
  await field(page, 'Lowest score').fill('1.5');
  await button(page, 'Save').click();
  const refusal = text(page, /^Use a whole number, or a smaller step/);
  await expect(refusal).toBeVisible();
  await page.getByRole('radio', { name: 'Halves' }).click();
  await expect(refusal).toBeHidden();
  await field(page, 'Judges per entry').fill('1');
  await expect(toggle(page, 'Drop lowest')).toBeHidden();
  await button(page, 'More judges per entry').click({ clickCount: 2 });

  for (let left = 3; left > 0; left--) await button(page, 'Remove criterion 1').click();
  await expect(text(page, /^Add at least one criterion/)).toBeVisible();
  await button(page, 'Add criterion').click();
  await field(page, 'Criterion 1').fill('Smoke');
  await field(page, 'Weight 1').fill('2,5');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(text(page, 'Perfect score: 45.0000')).toBeVisible();
  await openTies(page);
  await expect(page.getByTestId('tie-order')).toContainText(/1\. Smoke.*2\. Dropped score.*3\. Random draw/);
});

test('every field is kept, and leaving with changes asks first', async ({ page }) => {
  await createContest(page);
  await button(page, 'Rules').click();
  await field(page, 'Highest score').fill('10');
  await button(page, 'Allowed values 1 to 10').click();
  await page.getByRole('checkbox', { name: 'Allow 4' }).click();
  await button(dialog(page), 'Close').click();
  await button(page, 'Add a scale for one criterion').click();
  await dialog(page).getByRole('radio', { name: 'Appearance' }).click();
  await field(page, 'Highest score for Appearance').fill('5');
  await openTies(page);
  await button(page, 'Move Tenderness up').click();
  await button(page, 'Leave out Random draw').click();
  await toggle(page, 'Include the dropped card').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await button(page, 'Rules').click();
  await expect(button(page, /^Kansas City \(modified\)/)).toBeVisible();
  await expect(text(page, '1 to 3 and 5 to 10, leaving out 4')).toBeVisible();
  await expect(button(page, 'Allowed values for Appearance 1 to 5')).toBeVisible();
  await expect(text(page, 'Perfect score: 186.0000')).toBeVisible();
  await openTies(page);
  await expect(page.getByTestId('tie-order')).toContainText(/1\. Tenderness.*2\. Taste/);
  await expect(button(page, 'Add Random draw')).toBeVisible();
  await expect(toggle(page, 'Include the dropped card')).toBeChecked();
});

test('a contest can start again from another rule set', async ({ page }) => {
  await createContest(page);
  await button(page, 'Rules').click();
  await button(page, /Start from another rule set/).click();
  await dialog(page).getByRole('radio', { name: 'Pacific Northwest' }).click();
  await expect(text(page, /current rulebook/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Rules').click();
  await expect(field(page, 'Criterion 3')).toHaveValue('Texture');
  await expect(button(page, 'Pacific Northwest Start from another rule set')).toBeVisible();
});

test('after the first card, a change says how many places it moves, and recomputes', async ({ page }) => {
  await importContest(page, closeContest());
  const totals = async () => (await readStandings(page)).map(({ total }) => total);
  expect(await totals()).toEqual(['180.0000', '168.5140']);
  await flipRule(page, 'Drop lowest');
  await expect(dialog(page)).toContainText('4 places would change');
  await button(dialog(page), 'Change rules').click();
  await expect.poll(totals).toEqual(['202.2168', '188.0000']);
});

test('a final contest takes a change to the tie method note without a question, and no other', async ({ page }) => {
  await importContest(page, { ...closeContest(), finalized: true });
  await flipRule(page, 'Show tie method');
  await button(page, 'Rules').click();
  await expect(text(page, /This contest is final\. Only this switch/)).toBeVisible();
  await expect(text(page, /Taste × 2\.2972/)).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(1);
  await expect(toggle(page, 'Show tie method')).toBeChecked();
});

test('a rule set is saved, used, renamed and deleted, and its contest keeps a copy', async ({ page }) => {
  await button(page, 'New contest').click();
  await button(page, 'Edit Kansas City').click();
  await field(page, 'Judges per entry').fill('4');
  await field(page, 'Category 1').fill('Wings');
  await button(page, 'Save as rule set').click();
  await expect(field(page, 'Rule set name')).toBeFocused();
  await field(page, 'Rule set name').fill('kansas city');
  await button(page, 'Save rule set').click();
  await expect(text(page, 'Another rule set has this name.')).toBeVisible();
  await field(page, 'Rule set name').fill('Porch');
  await button(page, 'Save rule set').click();
  await expect(page.getByRole('radio', { name: /^Porch .* best 3 of 4 judges/ })).toBeChecked();
  await field(page, 'Contest name').fill('Block Party');
  await button(page, 'Create contest').click();
  await expect(page.getByTestId('tab-teams')).toBeVisible();

  await page.reload();
  await button(page, 'New contest').click();
  await button(page, 'Edit Porch').click();
  await field(page, 'Name').fill('Patio');
  await button(page, 'Save').click();
  await button(page, 'Edit Patio').click();
  await toggle(page, 'Drop lowest').click();
  await button(page, 'Delete rule set').click();
  await expect(page.getByRole('radio')).toHaveCount(6);

  await button(page, 'Back').click();
  await text(page, 'Block Party').click();
  await button(page, 'Rules').click();
  await expect(field(page, 'Judges per entry')).toHaveValue('4');
  await expect(field(page, 'Category 1')).toHaveValue('Wings');
});

const scoresFor = (page: Page, criterion: string) => page.getByRole('radiogroup', { name: `Scores for ${criterion}` });

test('a rule set with retyped criteria takes each saved score by name, unless told otherwise', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [times(6, '599')] }));
  const total = async () => (await readStandings(page))[0].total;
  await button(page, 'Rules').click();
  await field(page, 'Criterion 1').fill('Taste');
  await field(page, 'Criterion 2').fill('Appearance');
  await button(page, 'Save as rule set').click();
  await field(page, 'Rule set name').fill('Taste first');
  await button(page, 'Save rule set').click();
  await button(page, /Start from another rule set/).click();
  await dialog(page).getByRole('radio', { name: 'Taste first' }).click();
  await button(page, 'Save').click();
  await expect(scoresFor(page, 'Taste').getByRole('radio', { checked: true })).toHaveText('Taste');
  await button(page, 'Continue').click();
  await button(dialog(page), 'Change rules').click();
  // Appearance's 5 now has the weight of 2.2972.
  await expect.poll(total).toBe('134.0560');

  await button(page, 'Rules').click();
  await field(page, 'Criterion 1').fill('Look');
  await button(page, 'Save').click();
  await scoresFor(page, 'Look').getByRole('radio', { name: 'Appearance' }).click();
  await expect(scoresFor(page, 'Appearance').getByRole('radio', { checked: true })).toHaveText('Taste');
  await button(page, 'Continue').click();
  await expect(dialog(page)).toContainText('Saved Appearance scores become Look.');
  await button(dialog(page), 'Change rules').click();
  await expect.poll(total).toBe('168.8000');
});

test('a criterion that is removed, and added again after a restart, strands no card', async ({ page }) => {
  await importContest(page, closeContest());
  const standings = await readStandings(page);
  const saveAndConfirm = async (words: string) => {
    await button(page, 'Save').click();
    await button(page, 'Continue').click();
    await expect(dialog(page)).toContainText(words);
    await button(dialog(page), 'Change rules').click();
    await expect(page.getByTestId('tab-results')).toBeVisible();
  };
  await button(page, 'Rules').click();
  await button(page, 'Remove criterion 1').click();
  await saveAndConfirm('Saved Appearance scores are kept, but stop counting.');
  await reopen(page);
  await button(page, 'Rules').click();
  await button(page, 'Add criterion').click();
  await field(page, 'Criterion 3').fill('Appearance');
  await field(page, 'Weight 3').fill('0.56');
  await saveAndConfirm('Saved Appearance scores count again.');
  expect(await readStandings(page)).toEqual(standings);
});

test('a setup that needs too many cards is refused, and the form keeps what was typed', async ({ page }) => {
  const categories = Array.from({ length: 20 }, (_, index) => `Round ${index + 1}`);
  await importContest(page, unscoredContest(800, { rules: rulesWith({}, categories) }));
  await button(page, 'Rules').click();
  await field(page, 'Judges per entry').fill('7');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('100,000');
  await button(dialog(page), 'OK').click();
  await expect(field(page, 'Judges per entry')).toHaveValue('7');
});

test('what is cooked follows the rule set and the editor, and the rules take the name that they are saved under', async ({
  page,
}) => {
  await createContest(page);
  await addSuggested(page, 'Dessert');
  await button(page, 'Rules').click();
  await button(page, /Start from another rule set/).click();
  await dialog(page).getByRole('radio', { name: 'Steak' }).click();
  await field(page, 'Lowest score').fill('7');
  await button(page, 'Save as rule set').click();
  await field(page, 'Rule set name').fill('Firehouse');
  await button(page, 'Save rule set').click();
  await button(page, 'Save').click();
  const rows = button(page, /^\w+ (Counts overall|Side category)/);
  await expect(rows).toHaveText([/^Steak/, /^Dessert.*own scorecard/]);
  await setCooked(page, ['Ribeye', 'Pie', 'Wings']);
  await expect(rows).toHaveText([/^Ribeye/, /^Pie.*own scorecard/, /^Wings/]);
  await button(page, 'Rules').click();
  await expect(button(page, 'Firehouse Start from another rule set')).toBeVisible();

  await page.reload();
  await button(page, 'New contest').click();
  await expect(page.getByRole('radio', { name: /^Firehouse .* own scorecard for Dessert/ })).toBeVisible();
  await button(page, 'Back').click();
  await createContest(page, 'Fall Fire', { ruleSet: 'Firehouse' });
  await openTab(page, 'categories');
  await expect(rows).toHaveText([/^Steak/, /^Dessert.*own scorecard/]);
});

test('a new category gets a scorecard and a turn-in time, and turns into votes with Undo', async ({ page }) => {
  await createContest(page);
  await openTab(page, 'categories');
  await button(page, 'Add category').click();
  await field(page, 'Category name').fill('Sauce');
  await toggle(page, 'Turn-in time').click();
  await field(page, 'Time').fill('13:30');
  await button(page, /^Scorecard/).click();
  await button(page, 'Remove criterion 3').click();
  await button(page, 'Fewer judges per entry').click();
  await expect(text(page, 'Any 5 of a table’s 6 judges may score a box.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Scorecard Its own: Appearance and Taste · 1–9 · best 4 of 5 judges')).toBeVisible();
  await button(page, 'Back').click();

  const sauce = button(page, /^Sauce Counts overall · own scorecard · 1:30/);
  await sauce.click();
  await page.getByRole('radio', { name: 'Votes' }).click();
  await expect(toggle(page, 'Counts overall')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'Sauce Votes')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(sauce).toBeVisible();
});

test('a scorecard that has cards asks which seat stops, and recomputes', async ({ page }) => {
  await importContest(page, scoredCookOff());
  await openTab(page, 'categories');
  await button(page, /^Dessert Counts/).click();
  await button(page, /^Scorecard/).click();
  await button(page, 'Fewer judges per entry').click();
  await button(page, 'Save').click();
  await page.getByRole('checkbox', { name: /^Seat 1/ }).click();
  await button(page, 'Continue').click();
  await button(dialog(page), 'Change rules').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Save').click();
  // Cedar keeps 32 and 43, Birch 55 and 45, and Ash 44 and 44.
  expect((await readStandings(page)).map(({ total }) => total)).toEqual(['208.5000', '202.0000', '196.0000']);
});

test('a stray touch on Counts overall does not cost a side category its ticks', async ({ page }) => {
  await importContest(page, unscoredContest(3));
  await openTab(page, 'categories');
  await button(page, 'Add category').click();
  await button(page, 'Dessert').click();
  await page.getByRole('checkbox').first().click();
  await toggle(page, 'Counts overall').click();
  await expect(text(page, '3 of 3 teams enter')).toBeVisible();
  await toggle(page, 'Counts overall').click();
  await expect(text(page, '2 of 3 teams enter')).toBeVisible();
});
