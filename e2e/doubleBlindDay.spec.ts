import type { Page } from '@playwright/test';

import { rulesWith, seededRandom, unscoredContest } from '../testing/contests';
import { button, expect, importContest, openTab, test, text } from './support/app';
import { checkIn, closeDesk, openDesk } from './support/desk';
import { changeTray, choosePlannedTray, expectCursor, keyByJudge, openEntry, save, typeScores } from './support/entry';
import { numbersInKey, printKitPart, slipsIn, switchDoubleBlind } from './support/kit';
import { planTheTables } from './support/plan';
import { openKit, printToPdf, readStandings, reportPdf } from './support/reports';
import { subscribe } from './support/subscription';
import { addTeam, menuAction } from './support/teams';

const CATEGORIES = ['Chicken', 'Ribs'];
const SEATS = [1, 2, 3];
const contest = unscoredContest(7, { rules: rulesWith({ judgesPerEntry: SEATS.length }, CATEGORIES) });
const [LATE, NO_SHOW] = ['Latecomers', contest.teams[2].name];
const NAMES = [...contest.teams.map(({ name }) => name), LATE];

/** What a judge in a seat writes for a team's box, at whichever table. */
function scoresOf(category: string, name: string, seat: number) {
  const random = seededRandom(100 * NAMES.indexOf(name) + 10 * CATEGORIES.indexOf(category) + seat);
  return [0, 1, 2].map(() => 7 + Math.floor(random() * 3));
}

const turnsIn = (category: string, name: string) => category !== 'Ribs' || name !== NO_SHOW;

/** In ten-thousandths, with the Kansas City weights and the lowest card dropped. */
function totalOf(category: string, name: string) {
  const cards = SEATS.map((seat) => scoresOf(category, name, seat)).map(
    ([a, t, n]) => a * 5600 + t * 22_972 + n * 11_428,
  );
  return turnsIn(category, name) ? cards[0] + cards[1] + cards[2] - Math.min(...cards) : 0;
}

const standingsIn = (categories: string[]) =>
  NAMES.map((team) => ({ team, total: categories.reduce((sum, category) => sum + totalOf(category, team), 0) }))
    .sort((a, b) => b.total - a.total)
    .map(({ team, total }) => ({ team, total: (total / 10_000).toFixed(4) }));

const back = (page: Page) => button(page, 'Back').click();

test('a double-blind day with a late team, a no-show and a box on the wrong tray ends in the right results', async ({
  page,
}) => {
  await subscribe(page);
  await importContest(page, contest);
  await openTab(page, 'teams');
  await switchDoubleBlind(page);
  await planTheTables(page);
  await button(page, 'Contest kit').click();
  const firstSlips = slipsIn(await printKitPart(page, 'Judges’ slips'));
  expect(firstSlips).toHaveLength(2 * 2 * SEATS.length);
  await back(page);
  await back(page);

  const { slips, numbers, forTeams } =
    await test.step('a late team goes last, and only its trays are printed again', async () => {
      await openTab(page, 'teams');
      await addTeam(page, LATE);
      await menuAction(page, 'Teams menu', 'Roster');
      const roster = await printToPdf(page);
      await back(page);
      await openKit(page);
      const again = slipsIn(await printKitPart(page, 'Judges’ slips'));
      const labels = await printKitPart(page, 'Box labels');
      const numbers = numbersInKey(await printKitPart(page, 'Private key'), NAMES);
      await back(page);

      expect(again).toHaveLength(2 * SEATS.length);
      const slips = firstSlips.map((old) => {
        const replacement = again.find(
          (slip) => slip.category === old.category && slip.table === old.table && slip.seat === old.seat,
        );
        if (replacement) expect(replacement.boxes).toEqual([...old.boxes, numbers.get(LATE).turnInNumber]);
        return replacement ?? old;
      });
      for (const { teamNumber } of numbers.values()) expect(labels.text).toContain(String(teamNumber));
      return { slips, numbers, forTeams: [roster, labels] };
    });
  const nameOn = (box: number) => NAMES.find((name) => numbers.get(name).turnInNumber === box);
  const printedTray = (category: string, table: number) =>
    slips.find((slip) => slip.category === category && slip.table === table).boxes;

  await test.step('the desk sends each box where the slips expect it', async () => {
    for (const category of CATEGORIES) {
      await openDesk(page, category);
      const arriving = NAMES.filter((name) => turnsIn(category, name));
      for (const name of arriving) {
        const { turnInNumber, table, place } = await checkIn(page, numbers.get(name).teamNumber);
        expect(turnInNumber).toBe(numbers.get(name).turnInNumber);
        expect(printedTray(category, table)[place - 1]).toBe(turnInNumber);
      }
      await expect(text(page, new RegExp(NAMES.join('|')))).toHaveCount(0);
      await closeDesk(page, NAMES.length - arriving.length);
    }
  });

  const stray = printedTray('Ribs', 1).find((box) => nameOn(box) !== NO_SHOW);
  await test.step('the slips are keyed as written, with one Ribs box that reached table 2 in place of table 1', async () => {
    await openEntry(page);
    await keyByJudge(page);
    for (const category of CATEGORIES) {
      for (const table of [2, 1]) {
        let boxes = printedTray(category, table).filter((box) => turnsIn(category, nameOn(box)));
        await choosePlannedTray(page, table);
        if (category === 'Ribs' && table === 2) await changeTray(page, [stray]);
        if (category === 'Ribs') boxes = table === 2 ? [...boxes, stray] : boxes.filter((box) => box !== stray);
        for (const seat of SEATS) {
          await expectCursor(page, `${category}, box ${boxes[0]}, table ${table}, seat ${seat}, Appearance`);
          await typeScores(
            page,
            boxes.map((box) => scoresOf(category, nameOn(box), seat)),
          );
          await save(page);
        }
      }
    }
    await expect(text(page, 'Every card is entered')).toBeVisible();
    await back(page);
  });

  for (const [ranking, categories] of [
    ['Chicken', ['Chicken']],
    ['Ribs', ['Ribs']],
    ['Overall', CATEGORIES],
  ] as const) {
    const expected = standingsIn([...categories]);
    const shown = await readStandings(page, ranking);
    expect(shown.map(({ total }) => total)).toEqual(expected.map(({ total }) => total));
    expect(shown).toEqual(expect.arrayContaining(expected.map((row) => expect.objectContaining(row))));
    if (ranking === 'Ribs') expect(shown.at(-1)).toMatchObject({ team: NO_SHOW, place: '–', note: 'No turn-in' });
  }

  forTeams.push(await reportPdf(page, 'Team PDFs'), await reportPdf(page, 'Winners PDF'));
  const hidden = [...numbers.values()].map(({ turnInNumber }) => String(turnInNumber));
  for (const paper of forTeams) {
    expect(paper.text).toContain(LATE);
    expect(paper.text.match(/\d+(\.\d+)?/g).filter((figure) => hidden.includes(figure))).toEqual([]);
  }

  await openTab(page, 'judges');
  await button(page, /^Table plan /).click();
  await page.getByRole('radio', { name: 'Ribs' }).click();
  await expect(text(page, `${stray}: Judged at table 2. Meets table 2 in Chicken too.`)).toBeVisible();
});
