import type { Page } from '@playwright/test';

import { button, expect, test } from './support/app';
import { chooseTray, keyByJudge, openEntry, save, scoreBox, tapCards } from './support/entry';
import { changeLock, champions, readStandings, reportPdf } from './support/reports';
import { contestRow, createContest, nextStep, pasteJudges, removeCategories } from './support/setup';
import { addTeam } from './support/teams';

const TEAMS = ["Dad's Drum", 'Cul-de-Sac Smokers', 'The Rib Ticklers', 'Peña Pit Crew', 'Low & Slow'];

// A row for each team in turn, and a column for each judge.
const CHICKEN = [
  ['888', '888', '888', '777'],
  ['999', '989', '999', '888'],
  ['777', '787', '666', '777'],
  ['898', '999', '877', '888'],
  ['888', '666', '888', '888'],
];
const RIBS = [
  ['999', '999', '999', '989'],
  ['777', '888', '888', '767'],
  ['899', '999', '888', '998'],
  ['989', '888', '999', '777'],
  ['767', '777', '555', '677'],
];

// Worked out on paper: the best three cards count, at 0.56 for appearance, 2.2972 for taste and 1.1428 for tenderness.
const STANDINGS = {
  Overall: [
    "1 Dad's Drum 204.0000",
    '2 Peña Pit Crew 204.0000',
    '3 Cul-de-Sac Smokers 197.7028',
    '4 The Rib Ticklers 192.5944',
    '5 Low & Slow 177.1428',
  ],
  Chicken: [
    '1 Cul-de-Sac Smokers 105.7028',
    '2 Peña Pit Crew 102.2972',
    "3 Dad's Drum 96.0000",
    '4 Low & Slow 96.0000',
    '5 The Rib Ticklers 86.2972',
  ],
  Ribs: [
    "1 Dad's Drum 108.0000",
    '2 The Rib Ticklers 106.2972',
    '3 Peña Pit Crew 101.7028',
    '4 Cul-de-Sac Smokers 92.0000',
    '5 Low & Slow 81.1428',
  ],
};

async function setUp(page: Page) {
  await createContest(page, 'Maple Street Cook-Off');
  for (const team of TEAMS) await addTeam(page, team);
  await pasteJudges(page, ['Grandma Jo', 'Coach Ray', 'Dr. Patel', 'Mayor Kim']);
  await button(page, 'Score with 4?').click();
  await removeCategories(page, ['Pork', 'Brisket']);
  await expect(nextStep(page)).toContainText('Start scoring');
}

async function keyChickenByBox(page: Page) {
  await openEntry(page);
  for (const [index, cards] of CHICKEN.entries()) await scoreBox(page, 101 + index, cards.join(' '));
}

async function keyRibsByJudge(page: Page) {
  await expect(button(page, 'Category: Ribs')).toBeVisible();
  await keyByJudge(page);
  await chooseTray(page, 1, [101, 102, 103, 104, 105]);
  for (const judge of [0, 1, 2, 3]) {
    await tapCards(page, RIBS.map((cards) => cards[judge]).join(' '));
    await save(page);
  }
  await button(page, 'See results').click();
}

async function readResults(page: Page) {
  await expect(champions(page)).toContainText(/Grand Champion\s*Dad's Drum.*Reserve Champion\s*Peña Pit Crew/);
  for (const [ranking, lines] of Object.entries(STANDINGS)) {
    const rows = await readStandings(page, ranking);
    expect(rows.map(({ place, team, total }) => `${place} ${team} ${total}`)).toEqual(lines);
  }
  const [, , wonTie] = await readStandings(page, 'Chicken');
  expect(wonTie.note).toBe('Tie: dropped score');
}

async function finalizeAndPrint(page: Page) {
  await changeLock(page, 'Finalize');
  const winners = await reportPdf(page);
  const { Overall, Chicken, Ribs } = STANDINGS;
  const totalIn = (lines: string[], line: string) =>
    lines
      .find((each) => each.includes(line.replace(/^\S+|\S+$/g, '')))
      .split(' ')
      .at(-1);
  const overall = Overall.map((line) => `${line} ${totalIn(Chicken, line)} ${totalIn(Ribs, line)}`);
  for (const lines of [overall, Chicken, Ribs]) expect(winners.text).toContain(lines.join(' '));
  expect(winners.text).not.toContain('Provisional');
  expect((await reportPdf(page, 'Team PDFs')).pages).toHaveLength(TEAMS.length);

  await button(page, 'Back').click();
  await expect(contestRow(page, 'Maple Street Cook-Off')).toContainText(/5 teams.*Final/);
}

test('a backyard cook-off of five teams, four judges and two meats runs on the free tier', async ({ page }) => {
  test.slow();
  for (const step of [setUp, keyChickenByBox, keyRibsByJudge, readResults, finalizeAndPrint]) {
    await test.step(step.name, () => step(page));
  }
});
