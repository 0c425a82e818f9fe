import { scoredContest, unscoredContest } from '../testing/contests';
import { button, expect, importContest, openTab, test, text } from './support/app';
import { changeLock, readStandings, reportPdf } from './support/reports';
import { contestAction, contestRow, createContest, field, nextStep, seat, toggle } from './support/setup';
import { deleteContest } from './support/storage';
import { addTeam, teamRow } from './support/teams';

test('the hub leads from a name to a contest that is ready to score', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await createContest(page);
  await expect(nextStep(page)).toContainText('Add the teams');
  await expect(nextStep(page)).toContainText('Free up to 5 teams');
  await addTeam(page, 'Ember Street');
  await button(page, 'Go to Judges').click();
  await button(page, 'Add 1 table').click();
  await button(page, 'Go to Scoring').click();
  await expect(page.getByTestId('setup-checklist')).toContainText('Ready to score');
  await expect(page.getByTestId('setup-checklist')).toContainText('Categories lock');
  await expect(page.getByTestId('continue-scoring')).toBeInViewport();
});

test('a name must have 1 to 80 characters, and a date must be real', async ({ page }) => {
  await button(page, 'New contest').click();
  await field(page, 'Date').fill('');
  await button(page, 'Create contest').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /Enter a real date/]);
  await field(page, 'Contest name').fill('x'.repeat(81));
  await expect(text(page, 'Use at most 80 characters.')).toBeVisible();
  await page.getByRole('radio', { name: 'Pacific Northwest' }).click();
  await expect(text(page, 'Confirm these values against the current rulebook.')).toBeVisible();
});

test('a contest created at 8 pm in Chicago has that day in the form, the list and the PDF', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-05-15T20:00:00-05:00'));
  await button(page, 'New contest').click();
  await expect(field(page, 'Date')).toHaveValue('2027-05-15');
  await button(page, 'Back').click();
  await createContest(page);
  await addTeam(page, 'Ember Street');

  // With no team in any category, the results are complete without a card.
  await openTab(page, 'categories');
  for (const category of ['Chicken', 'Ribs', 'Pork', 'Brisket']) {
    await button(page, new RegExp(`^${category} Counts`)).click();
    await button(page, 'None').click();
    await button(page, 'Save').click();
  }
  expect((await reportPdf(page)).text).toContain('May 15, 2027');
  await button(page, 'Back').click();
  await expect(contestRow(page)).toContainText('May 15, 2027');
});

test('a contest is renamed and redated, and the list keeps to date order', async ({ page }) => {
  for (const [name, date] of [
    ['Spring Smoke', '2027-05-15'],
    ['Fall Fire', '2027-10-02'],
  ]) {
    await createContest(page, name, { date });
    await button(page, 'Back').click();
  }
  const topOf = async (name: string) => (await contestRow(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf('Fall Fire')) < (await topOf('Spring Smoke'))).toBe(true);

  await contestAction(page, 'Spring Smoke', 'Name and date');
  await field(page, 'Contest name').fill('Winter Warmer');
  await field(page, 'Date').fill('2027-12-04');
  await button(page, 'Save').click();
  await expect(contestRow(page, 'Winter Warmer')).toContainText('December 4, 2027 · 0 teams');
  await expect.poll(async () => (await topOf('Winter Warmer')) < (await topOf('Fall Fire'))).toBe(true);
});

test('Undo brings a deleted contest back whole, and its teams stay in the directory either way', async ({ page }) => {
  await importContest(page, scoredContest(3));
  const standings = await readStandings(page);
  await button(page, 'Back').click();
  await deleteContest(page);
  await button(page, 'Undo').click();
  await page.reload();
  await contestRow(page).click();
  expect(await readStandings(page)).toEqual(standings);

  await button(page, 'Back').click();
  await deleteContest(page);
  await page.reload();
  await expect(text(page, 'No contests yet. Tap + to create one.')).toBeVisible();
  await button(page, 'Team directory').click();
  await expect(text(page, standings[0].team)).toBeVisible();
});

test('a contest opens on the tab that fits its status', async ({ page }) => {
  const tabs = [
    ['judges', { ...unscoredContest(2, { name: 'Unseated', seed: 1 }), judges: [] }],
    ['scoring', scoredContest(2, { name: 'Under way', seed: 2 })],
    ['results', { ...scoredContest(2, { name: 'Over', seed: 3 }), finalized: true }],
  ] as const;
  for (const [tab, contest] of tabs) {
    await importContest(page, contest);
    await button(page, 'Back').click();
    await contestRow(page, contest.name).click();
    await expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true');
    await button(page, 'Back').click();
  }
});

test('Run again copies the setup of a final contest, with or without its teams', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2028-05-13T09:00:00-05:00'));
  await importContest(page, { ...scoredContest(3, { name: 'Smoke 2027' }), finalized: true });
  await button(page, 'Back').click();
  await contestAction(page, 'Smoke 2027', 'Run again');
  await button(page, 'Create contest').click();
  await expect(text(page, 'Ready to score')).toBeVisible();
  await openTab(page, 'teams');
  await expect(teamRow(page, 103)).toBeVisible();
  await button(page, 'Back').click();

  await contestAction(page, 'Smoke 2028', 'Run again');
  await toggle(page, 'Copy the teams').click();
  await button(page, 'Create contest').click();
  await expect(nextStep(page)).toContainText('Add the teams');
  await openTab(page, 'judges');
  await expect(seat(page, 1, 6)).toBeVisible();
});

test('the sample has one box left to score, and puts no team in the directory', async ({ page }) => {
  await button(page, 'Try a sample contest').click();
  await expect(page.getByTestId('continue-scoring')).toBeVisible();
  await expect(text(page, 'Scoring · 95% complete')).toBeVisible();
  await button(page, 'Back').click();
  await expect(contestRow(page, 'Sample contest')).toContainText('5 teams');
  await button(page, 'Team directory').click();
  await expect(button(page, 'New team')).toBeVisible();
  await expect(text(page, 'Ember Crew')).toBeHidden();
});

test('a side category is added for some teams, moved up, removed and brought back', async ({ page }) => {
  await importContest(page, unscoredContest(3));
  await openTab(page, 'categories');
  await button(page, 'Add category').click();
  await field(page, 'Category name').fill('ribs');
  await button(page, 'Save').click();
  await expect(text(page, 'Another category has this name.')).toBeVisible();
  await field(page, 'Category name').fill('Dessert');
  await toggle(page, 'Counts overall').click();
  await page.getByRole('checkbox', { name: 'Box 102' }).click();
  await button(page, 'Save').click();
  await button(page, 'Move Dessert up').click();
  await expect(button(page, 'Move Brisket down')).toBeDisabled();

  const dessert = button(page, 'Dessert Side category · 2 of 3 teams');
  await dessert.click();
  await button(page, 'Remove category').click();
  await expect(button(page, 'Add category')).toBeVisible();
  await expect(dessert).toBeHidden();
  await button(page, 'Undo').click();
  await expect(dessert).toBeVisible();
});

test('scoring locks the categories, and a scored box cannot be unticked', async ({ page }) => {
  await importContest(page, scoredContest(2));
  await openTab(page, 'categories');
  await expect(text(page, /the categories are locked/)).toBeVisible();
  await expect(button(page, 'Add category')).toBeHidden();
  await button(page, /^Ribs Counts/).click();
  await button(page, 'None').click();
  await expect(text(page, '2 of 2 teams enter')).toBeVisible();
  await expect(field(page, 'Category name')).toBeHidden();
});

test('a final contest’s setup tabs say that it is final, and offer nothing that would be refused', async ({ page }) => {
  await importContest(page, { ...scoredContest(2), finalized: true });
  for (const [tab, shown] of [
    ['teams', '2 teams'],
    ['judges', '6 judges at 1 table'],
    ['categories', 'Brisket'],
  ]) {
    await openTab(page, tab);
    await expect(nextStep(page)).toContainText('This contest is final');
    await expect(text(page, shown)).toBeVisible();
    await expect(button(page, /^(New team|Add |Paste|Remove|Move|Table \d|Ribs Counts)/)).toHaveCount(0);
  }
  await button(page, 'Go to Results').click();
  await expect(button(page, 'Reopen')).toBeVisible();
});

test('a team of the finalized sample opens on its own details', async ({ page }) => {
  await button(page, 'Try a sample contest').click();
  await openTab(page, 'categories');
  await button(page, /^Brisket Counts/).click();
  await button(page, 'None').click();
  await button(page, 'Save').click();
  await openTab(page, 'results');
  await changeLock(page, 'Finalize');
  await openTab(page, 'teams');
  await teamRow(page, 101).click();
  await expect(page.getByRole('heading', { name: 'Ember Crew' })).toBeVisible();
  await expect(text(page, /This contest is final/)).toBeVisible();
});
