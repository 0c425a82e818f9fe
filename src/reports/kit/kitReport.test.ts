import assert from 'node:assert/strict';
import { test } from 'node:test';

import { unscoredContest } from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { withWholeKit } from '../../../testing/kit';
import { fieldOf, ruled } from '../../../testing/plans';
import { A4, htmlOf, LETTER, textOf, withEveryName } from '../../../testing/reports';
import { unscoredCookOff } from '../../../testing/scorecards';
import { itemsOf, KIT_PARTS, type KitPart } from '../../contest/kit/parts';
import { teamOf } from '../../contest/lookup';
import { planTables } from '../../contest/plan/planTables';
import { markPrinted, placeOf, traysOf } from '../../contest/plan/trays';
import { inKnownOrder } from '../../contest/teams/numberRanges';
import { removeTeam } from '../../contest/teams/teamEdits';
import type { Contest } from '../../contest/types';
import { kitReport } from './kitReport';

const read = (contest: Contest, part: KitPart) => textOf(kitReport(contest, LETTER, { part }));
const numbersIn = (text: string) => new Set(text.match(/\b\d{3}\b/g)?.map(Number));
const field = withWholeKit(fieldOf(54, 9));

test('54 teams take 20 pages of slips, or 4 of blanks without a plan', () => {
  for (const setting of [LETTER, A4]) {
    assert.equal(kitReport(field, setting, { part: 'slips' }).pages.length, 20);
    assert.equal(kitReport(fieldOf(54, 9), setting, { part: 'slips' }).pages.length, 4);
  }
  assert.match(read(fieldOf(54, 9), 'slips'), /Brisket · Table ____, seat 6/);
  assert.match(read(unscoredContest(5), 'slips'), /Brisket · Table 1, seat 6/);
});

test('each seat of each tray has a slip with its boxes in tray order', () => {
  const slips = [...read(field, 'slips').matchAll(/(\w+) · Table (\d), seat (\d) .*?Tenderness ((?:\d+ )+)/g)];
  const expected = field.categories.flatMap(({ id }) =>
    traysOf(field, id).flatMap(({ table, teamIds }) => {
      const boxes = teamIds.map((teamId) => `${teamOf(field, teamId).turnInNumber} `).join('');
      return [1, 2, 3, 4, 5, 6].map((seat) => [id, `${table}`, `${seat}`, boxes]);
    }),
  );
  assert.deepEqual(
    slips.map((match) => match.slice(1)),
    expected,
  );
});

test('a no-show is struck through, and a team that left keeps its row', () => {
  const planned = planTables(fieldOf(4, 1, { counting: 1 }));
  const [a, b, c, d] = planned.trays[0].teamIds.map((id) => teamOf(planned, id));
  const contest = removeTeam(ruled(markPrinted(planned, planned.trays), 'Chicken', [b.id], 'noTurnIn'), c.id);
  assert.match(
    read(contest, 'slips'),
    new RegExp(`${a.turnInNumber} ${b.turnInNumber} No box — No box ${d.turnInNumber} `),
  );
  for (const part of ['slips', 'captains'] as const) {
    assert.ok(htmlOf(kitReport(contest, LETTER, { part })).includes(`<s>${b.turnInNumber}</s>`), part);
  }
  assert.ok(!numbersIn(read(contest, 'labels')).has(b.turnInNumber));
});

test('a slip has its category’s criteria and scale, and one for each judge that it takes', () => {
  const text = read(planTables(unscoredCookOff()), 'slips');
  assert.match(
    text,
    /Ribs · Table 1, seat 1 [^:]*: 1, 2 and 5 to 9\. Higher is better\. Box Appearance Taste Tenderness/,
  );
  assert.equal(
    text.match(/Dessert · Table 1, seat ____ [^:]*: 1 to 5\. Higher is better\. Box Taste Creativity/g).length,
    3,
  );
  assert.match(read(countyFair(), 'slips'), /Doneness: 7 to 10 in tenths\. Look: 1 to 5\./);
});

test('votes and boxes that were never entered have no paper', () => {
  const fair = countyFair();
  const entered = ruled(
    { ...fair, entries: new Map(), changes: [] },
    fair.categories[2].id,
    [fair.teams[2].id],
    'notEntered',
  );
  const contest = planTables(entered);
  for (const part of KIT_PARTS.filter((each) => each !== 'key')) {
    assert.doesNotMatch(read(contest, part), /Crowd/, part);
    const items = itemsOf(contest, part).filter(({ category }) => category.name === 'Pie');
    const pie = kitReport(contest, LETTER, { part, items });
    assert.deepEqual([...numbersIn(textOf(pie))].filter((number) => number > 100).sort(), [101, 102, 104, 105], part);
    assert.doesNotMatch(textOf(pie), /Ribs|Steak/, part);
    assert.match(pie.title, / - Pie$/);
  }
});

test('teams see only team numbers, judges only turn-in numbers, and neither the desk nor a judge sees a name', () => {
  const [known, hidden] = [field.teams.map((team) => team.teamNumber), field.teams.map((team) => team.turnInNumber)];
  const shown = {
    slips: hidden,
    captains: hidden,
    covers: hidden,
    labels: known,
    desk: [...known, ...hidden],
    key: [...known, ...hidden],
  };
  for (const part of KIT_PARTS) {
    const text = read(field, part);
    assert.deepEqual(numbersIn(text), new Set(shown[part]), part);
    assert.equal(
      field.teams.some(({ name }) => text.includes(name)),
      part === 'labels' || part === 'key',
      part,
    );
  }
});

test('the desk’s list and the covers send each box to its planned place', () => {
  const [desk, covers] = [read(field, 'desk').split(' Ribs ')[1], read(field, 'covers')];
  for (const { id, teamNumber, turnInNumber } of field.teams) {
    const { tray, place } = placeOf(field, { categoryId: 'Ribs', teamId: id });
    assert.ok(desk.includes(` ${teamNumber} ${turnInNumber} ${tray.table} ${place} `));
    assert.ok(covers.includes(` ${turnInNumber} Ribs · Table ${tray.table}, place ${place} `));
  }
  assert.deepEqual(desk.match(/\b1\d\d\b/g).slice(0, 4), ['101', '128', '102', '129']);
});

test('labels come by team, and the key by number and by name', () => {
  const contest = withWholeKit(unscoredCookOff());
  assert.match(
    read(contest, 'labels'),
    /Ash No\. 101 .*box 101 Ribs 101 Dessert Birch No\. 102 .*box 102 Ribs 102 Dessert Cedar/,
  );
  const byNumber = contest.teams.map((team) => `${team.turnInNumber} ${team.name} ${team.teamNumber}`).join(' ');
  const byName = inKnownOrder(contest.teams)
    .map((team) => `${team.name} ${team.turnInNumber} ${team.teamNumber}`)
    .join(' ');
  assert.match(read(contest, 'key'), new RegExp(`By number .* ${byNumber} By name .* ${byName} `));
});

test('what a user typed stays text', () => {
  const named = withEveryName(withWholeKit(unscoredCookOff()), '<u>\u202e');
  const contest = { ...named, teams: named.teams.map((team) => ({ ...team, site: '<u>' })) };
  for (const part of KIT_PARTS) assert.doesNotMatch(htmlOf(kitReport(contest, LETTER, { part })), /<u>|\u202e/, part);
});
