import { contestOf, scoredContest, times } from '../testing/contests';
import { withNoOverall, withNoTurnIn, withPenalty, withTeamNames } from '../testing/reports';
import { button, dialog, download, expect, importContest, openTab, reopen, test, text } from './support/app';
import { tapCards } from './support/entry';
import { champions, changeLock, gaps, openPlacing, readStandings, reportPdf } from './support/reports';
import { chooseCorrect, openVerify } from './support/verify';

const NAMES = ['Ash', 'Birch', 'Cedar'];

test('a three-way tie gives each team its reason and the deciding numbers', async ({ page }) => {
  const boxes = ['988', '889', '898'].map((card) => `${times(5, '999')} ${card}`);
  await importContest(page, withTeamNames(contestOf({ Ribs: boxes }), NAMES));
  expect(await readStandings(page, 'Ribs')).toEqual([
    { place: '1', team: 'Cedar', total: '180.0000', note: 'Tie: dropped score' },
    { place: '2', team: 'Birch', total: '180.0000', note: 'Tie: dropped score' },
    { place: '3', team: 'Ash', total: '180.0000', note: 'Tie: dropped score' },
  ]);
  await readStandings(page);
  await expect(champions(page)).toContainText(/Grand ChampionCedar.*180.0000.*Reserve ChampionBirch/);
  await readStandings(page, 'Ribs');

  await openPlacing(page, 'Birch');
  await expect(text(page, /^Against/)).toHaveText(['Against Cedar', 'Against Ash']);
  await expect(text(page, /^Step/).last()).toHaveText('Step 4: dropped score');
  await expect(text(page, /^33.1428 to /)).toHaveText(['33.1428 to 34.2972', '33.1428 to 32.5600']);
  await expect(text(page, /^(Won|Lost)$/)).toHaveText(['Lost', 'Won']);
  await expect(text(page, /sum is over the counted cards/)).toBeVisible();
  await expect(text(page, '45 × 2.2972 = 103.3740')).toBeVisible();
  const dropped = page.getByRole('listitem', { name: /Dropped/ });
  await expect(dropped).toHaveAccessibleName('Seat 6, Appearance 8, Taste 8, Tenderness 9, 33.1428, Dropped');
  await expect(dropped.getByText('33.1428')).toHaveCSS('text-decoration-line', 'line-through');
});

test('one ruling clears a no-show’s gap, the team stays listed, and Undo brings the gap back', async ({ page }) => {
  await importContest(page, withTeamNames(contestOf({ Brisket: [times(6, '999'), ''] }), NAMES));
  await openTab(page, 'results');
  await expect(gaps(page)).toHaveText([/Brisket, box 102.*0 of 6 cards/]);
  for (const name of ['Winners PDF', 'Team PDFs', 'Print', 'Share', 'Finalize', 'Awards mode']) {
    await expect(button(page, name)).toBeDisabled();
  }

  await button(page, /^No turn-in/).click();
  await button(page, 'Undo').click();
  await expect(gaps(page)).toHaveCount(1);
  await button(page, /^No turn-in/).click();
  expect((await readStandings(page, 'Brisket'))[1]).toEqual({
    place: '–',
    team: 'Birch',
    total: '0.0000',
    note: 'No turn-in',
  });
});

test('a double tap on No turn-in rules on one box, not also the next', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: ['', '', ''] }));
  await openTab(page, 'results');
  await button(page, 'No turn-in: Brisket, box 101').dblclick({ delay: 80 });
  await expect(gaps(page)).toHaveText([/box 102/, /box 103/]);
});

test('a gap with cards asks before No turn-in, and opens at its missing card', async ({ page }) => {
  await importContest(page, contestOf({ Brisket: [times(5, '999')] }));
  await openTab(page, 'results');
  await button(page, /^No turn-in/).click();
  await expect(dialog(page)).toContainText('already has 5 cards');
  await button(dialog(page), 'Cancel').click();
  await gaps(page).click();
  await expect(page.getByTestId('entry-cursor')).toHaveAccessibleName('Brisket, box 101, table 1, seat 6, Appearance');
});

test('results and the PDF follow a correction and a change of rules', async ({ page }) => {
  const expectTotal = async (total: string) => {
    expect((await readStandings(page))[0].total).toBe(total);
    expect((await reportPdf(page)).text).toContain(`Grand Champion Ash ${total}`);
  };
  await importContest(page, withTeamNames(contestOf({ Ribs: [times(6, '111')] }), NAMES));
  await expectTotal('20.0000');

  await openVerify(page);
  for (let card = 0; card < 6; card++) {
    await tapCards(page, '999');
    for (let criterion = 0; criterion < 3; criterion++) await chooseCorrect(page, 9);
  }
  await button(page, 'Back').click();
  await expectTotal('180.0000');

  await button(page, 'Rules').click();
  await page.getByRole('switch', { name: /^Drop lowest/ }).click();
  await button(page, 'Save').click();
  await button(dialog(page), 'Change rules').click();
  await expectTotal('216.0000');
});

test('Finalize lasts through a restart and takes Provisional off the report, until reopened', async ({ page }) => {
  await importContest(page, scoredContest(2));
  await changeLock(page, 'Finalize');
  await reopen(page);
  await expect(text(page, 'Final · 100% complete')).toBeVisible();
  expect((await reportPdf(page)).text).not.toContain('Provisional');
  await changeLock(page, 'Reopen');
  expect((await reportPdf(page)).text).toContain('Provisional');
});

test('the standings and the cards export as CSV', async ({ page }) => {
  await importContest(page, withTeamNames(contestOf({ Ribs: [times(6, '999')] }), ['Jalapeño Joe’s']));
  await openTab(page, 'results');
  for (const { item, name, line } of [
    { item: /^Standings/, name: 'Spring Smoke - Standings.csv', line: 'Overall,1,Jalapeño Joe’s,101,180.0000' },
    { item: /^All cards/, name: 'Spring Smoke - Cards.csv', line: 'Ribs,101,Jalapeño Joe’s,1,6,,9,9,9,36.0000' },
  ]) {
    await button(page, 'More').click();
    await button(dialog(page), /^Export CSV/).click();
    const file = await download(page, () => button(dialog(page), item).click());
    expect(file.name).toBe(name);
    expect(file.bytes.toString()).toContain(line);
  }
});

test('the draw is explained in words', async ({ page }) => {
  await importContest(page, contestOf({ Ribs: [times(6, '999'), times(6, '999')] }));
  const [first, second] = await readStandings(page, 'Ribs');
  expect([first.note, second.note]).toEqual(['Tie: random draw', 'Tie: random draw']);
  await openPlacing(page, second.team);
  await expect(text(page, 'drawn behind')).toBeVisible();
  await expect(text(page, /names from a hat/)).toBeVisible();
  await expect(text(page, /\d{6} to \d/)).toHaveCount(0);
});

test('Why this place? gives a ruling’s cost apart from the judges’ cards', async ({ page }) => {
  const scored = withTeamNames(contestOf({ Ribs: [times(6, '999'), times(6, '888')] }), NAMES);
  const penalised = withPenalty(withPenalty(scored, 'Ribs', 101, ['taste']), 'Ribs', 102, ['taste']);
  await importContest(page, withNoTurnIn(penalised, 'Ribs', 102));
  await readStandings(page, 'Ribs');
  await openPlacing(page, 'Ash');
  await expect(text(page, 'The judges’ cards came to 180.0000, so the penalty cost 91.8880.')).toBeVisible();
  await expect(text(page, '5 × 2.2972 = 11.4860')).toBeVisible();
  await button(page, 'Back').click();
  await openPlacing(page, 'Birch');
  await expect(text(page, 'Penalty on taste, overridden by No turn-in.')).toBeVisible();
});

test('with nothing counting overall, Results opens on the first category and names no champion', async ({ page }) => {
  await importContest(page, withNoOverall(contestOf({ Ribs: [times(6, '999')] })));
  await openTab(page, 'results');
  await expect(page.getByRole('radio', { name: 'Ribs' })).toBeChecked();
  await expect(page.getByTestId('placing-total')).toHaveText('180.0000');
  await expect(text(page, /overall|champion|No turn-in/i)).toHaveCount(0);
});
