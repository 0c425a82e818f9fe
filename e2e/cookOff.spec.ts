import type { Page } from '@playwright/test';

import { seededRandom } from '../testing/contests';
import { button, expect, openTab, test, text } from './support/app';
import { makeDivisions } from './support/divisions';
import { chooseAllBoxes, expectCursor, keyByJudge, openEntry, save, tapTray, typeScores } from './support/entry';
import { reportPdf } from './support/reports';
import { addSuggested } from './support/rules';
import { createContest } from './support/setup';
import { subscribe } from './support/subscription';
import { importList } from './support/teams';
import { countTouches } from './support/touchCount';
import { typeCounts } from './support/votes';

// The paper and the sums, with none of the app's arithmetic. Halves times whole weights are exact in floating point.

const NAMES = 'Pecan Alder Oak Maple Birch Walnut Cherry Hickory Elm Apple Mesquite Cedar Peach Fig'.split(' ');
const BACKYARD = ['Alder', 'Maple', 'Cherry', 'Elm', 'Cedar', 'Fig'];
const DIVISIONS = { Pro: NAMES.filter((name) => !BACKYARD.includes(name)), Backyard: BACKYARD };
const SEATS = [1, 2, 3, 4, 5];
const WEIGHTS = [1, 2, 1];
const LAST_CRITERION = { Chicken: 'Tenderness', Ribs: 'Tenderness', Dessert: 'Creativity' };

// With this seed, no two teams of a division are level.
const random = seededRandom(156);
const halfPoint = () => 7 + Math.floor(random() * 7) / 2;

/** By category, then seat, then team in the list's order, then criterion. */
const SLIPS = Object.fromEntries(
  Object.keys(LAST_CRITERION).map((name) => [name, SEATS.map(() => NAMES.map(() => WEIGHTS.map(halfPoint)))]),
);

const votesFor = (team: string) => ((NAMES.indexOf(team) * 5) % 14) * 115;

const totalIn = (category: string) => (team: string) =>
  SLIPS[category]
    .flatMap((slip) => slip[NAMES.indexOf(team)].map((score, criterion) => score * WEIGHTS[criterion]))
    .reduce((sum, points) => sum + points);

const overall = (team: string) => totalIn('Chicken')(team) + totalIn('Ribs')(team);

const ranked = (teams: string[], totalOf: (team: string) => number) =>
  [...teams].sort((a, b) => totalOf(b) - totalOf(a));

const asPrinted = (teams: string[], totalOf: (team: string) => number, format = (total: number) => total.toFixed(4)) =>
  ranked(teams, totalOf)
    .map((team, index) => `${index + 1} ${team} ${format(totalOf(team))}`)
    .join(' ');

// The system's file picker is outside the page, and a test types the contest's name without tapping its field.
const UNSEEN_TOUCHES = 2;

async function setUp(page: Page) {
  await subscribe(page);
  await createContest(page, 'Charity Cook-off', { ruleSet: 'Half points' });
  await importList(page, ['Team,Captain', ...NAMES.map((name, index) => `${name},Captain ${index + 1}`)].join('\n'));
  await makeDivisions(page, DIVISIONS);
  await button(page, 'Go to Judges').click();
  await button(page, 'One panel for all').click();
  await addSuggested(page, 'Dessert');
  await addSuggested(page, "People's Choice");
  await openTab(page, 'scoring');
  await expect(text(page, 'Ready to score')).toBeVisible();
  await expect(text(page, '14 teams · 5 judges at 1 table · 4 categories')).toBeVisible();
}

async function keySlips(page: Page, category: string) {
  for (const seat of SEATS) {
    const [[appearance, taste, last], ...others] = SLIPS[category][seat - 1];
    await expectCursor(page, `${category}, box 101, table 1, seat ${seat}, Appearance`);
    await typeScores(page, [[appearance, taste]]);
    await expectCursor(page, `${category}, box 101, table 1, seat ${seat}, ${LAST_CRITERION[category]}`);
    await typeScores(page, [[last], ...others]);
    await save(page);
  }
}

test('a charity cook-off is set up in 60 touches, keyed, and prints both divisions’ winners', async ({ page }) => {
  test.slow();
  const touches = (await countTouches(page, () => setUp(page))) + UNSEEN_TOUCHES;
  test.info().annotations.push({ type: 'touches', description: String(touches) });
  expect(touches).toBeLessThanOrEqual(60);

  await openEntry(page);
  await keyByJudge(page);
  for (const category of Object.keys(SLIPS)) {
    await (category === 'Chicken' ? chooseAllBoxes(page) : tapTray(page));
    await keySlips(page, category);
  }
  await button(page, "Key People's Choice").click();
  await typeCounts(page, 'Alder', [...NAMES].sort().map(votesFor));
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  const counting = ['Chicken', 'Ribs'];
  const winners = (await reportPdf(page)).text;
  for (const [division, teams] of Object.entries(DIVISIONS)) {
    const [grand, reserve] = ranked(teams, overall);
    expect(winners).toContain(`Grand Champion · ${division} ${grand} ${overall(grand).toFixed(4)}`);
    expect(winners).toContain(`Reserve Champion · ${division} ${reserve} ${overall(reserve).toFixed(4)}`);
    const rows = ranked(teams, overall).map((team, index) => {
      const totals = [overall, ...counting.map(totalIn)].map((totalOf) => totalOf(team).toFixed(4));
      return [index + 1, team, ...totals].join(' ');
    });
    expect(winners).toContain(['Overall ·', division, 'Place Team Total', ...counting, ...rows].join(' '));
    for (const category of Object.keys(SLIPS)) {
      expect(winners).toContain(`${category} · ${division} Place Team Total ${asPrinted(teams, totalIn(category))}`);
    }
    const votes = asPrinted(teams, votesFor, (count) => count.toLocaleString('en-US'));
    expect(winners).toContain(`People's Choice · ${division} Place Team Count ${votes}`);
  }
});
