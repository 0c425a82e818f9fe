import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { withCards } from '../../../testing/contests';
import {
  assertEveryBoxOnOneTray,
  assertFair,
  fieldOf,
  idsOf,
  mostVisits,
  ruled,
  traysIn,
} from '../../../testing/plans';
import { planTables } from './planTables';
import { unavoidableVisits } from './tables';
import { markPrinted, placeOf, trayName, traysAt } from './trays';

const sizesIn = (contest, categoryId) => traysIn(contest, categoryId).map(({ teamIds }) => teamIds.length);
const tablesIn = (contest, categoryId) => traysIn(contest, categoryId).map(({ table }) => table);
const mixedTrays = ({ trays, teams }) =>
  trays.filter(
    ({ teamIds }) => new Set(teams.filter(({ id }) => teamIds.includes(id)).map((team) => team.divisionId)).size > 1,
  ).length;

test('a fresh plan keeps every rule from 2 to 1,000 teams, with a table for every six or every eight', () => {
  for (const teams of [2, 3, 5, 6, 7, 13, 19, 24, 25, 31, 36, 37, 41, 47, 48, 49, 56, 64, 97, 250, 600, 1000]) {
    for (const perTable of [6, 8]) assertFair(planTables(fieldOf(teams, Math.ceil(teams / perTable))));
  }
});

test('a fresh plan keeps every rule with any tables, categories, divisions and boxes that are not entered', () => {
  const recipe = fc.record({
    teams: fc.oneof({ weight: 6, arbitrary: fc.integer({ min: 2, max: 70 }) }, fc.integer({ min: 71, max: 1000 })),
    perTable: fc.integer({ min: 1, max: 20 }),
    counting: fc.constantFrom(1, 2, 3, 4, 4, 4, 5, 7),
    split: fc.nat(3),
    sides: fc.array(fc.nat(60), { maxLength: 2 }),
    absent: fc.nat(3),
    seed: fc.nat(),
  });
  fc.assert(
    fc.property(recipe, ({ teams, perTable, split, absent, ...rest }) => {
      const first = Math.ceil(teams / (split + 1));
      const field = fieldOf(teams, Math.min(160, Math.ceil(teams / perTable)), {
        ...rest,
        divisions: [first, teams - first],
      });
      assertFair(planTables(ruled(field, 'Chicken', idsOf(field).slice(1, 1 + absent), 'notEntered')));
    }),
    { seed: 16, numRuns: 40 },
  );
});

test('the tightest field, 48 teams at six tables, is parted whatever the seed and the divisions', () => {
  for (const [seed, divisions] of [[], [], [24, 24], [42, 6], [16, 16, 16], [8, 8, 8, 8, 8, 8]].entries()) {
    assertFair(planTables(fieldOf(48, 6, { seed, divisions })));
  }
});

test('the same contest always gets the same plan, and another contest another', () => {
  assert.deepEqual(planTables(planTables(fieldOf(40, 7))).trays, planTables(fieldOf(40, 7)).trays);
  assert.notDeepEqual(planTables(fieldOf(40, 7, { seed: 1 })).trays, planTables(fieldOf(40, 7)).trays);
});

test('with fewer tables than categories, a team meets every table before it meets one again', () => {
  const contest = planTables(fieldOf(20, 3));
  assert.equal(unavoidableVisits(contest), 2);
  for (const id of idsOf(contest)) {
    assert.equal(
      new Set(contest.trays.filter(({ teamIds }) => teamIds.includes(id)).map(({ table }) => table)).size,
      3,
    );
  }
});

test('one panel gets one tray, and a table with more than eight gets further trays that are named apart', () => {
  assert.deepEqual(sizesIn(planTables(fieldOf(14, 1)), 'Ribs'), [14]);
  const crowded = planTables(fieldOf(20, 2));
  assert.deepEqual(
    traysAt(crowded, 'Ribs', 2).map((tray) => trayName(crowded, tray)),
    ['Table 2, tray 1', 'Table 2, tray 2'],
  );
});

test('side categories take the tables in turn, and a vote takes none', () => {
  const field = fieldOf(48, 8, { sides: [12, 7, 0] });
  const vote = { id: 'Vote', name: 'Vote', countsForOverall: false, kind: 'votes' as const };
  const contest = planTables({ ...field, categories: [...field.categories, vote] });
  assert.deepEqual(
    ['Side 1', 'Side 2', 'Side 3', 'Vote'].map((id) => tablesIn(contest, id)),
    [[1, 2], [3, 4], [], []],
  );
});

test('divisions keep to trays of their own where the rules allow', () => {
  assert.equal(mixedTrays(planTables(fieldOf(13, 2, { divisions: [6, 7] }))), 0);
  assert.equal(mixedTrays(planTables(fieldOf(24, 4, { divisions: [12, 6, 6] }))), 0);
  assert.equal(mixedTrays(planTables(fieldOf(60, 10, { divisions: [30, 30] }))), 0);
  assert.equal(mixedTrays(planTables(fieldOf(120, 20, { divisions: [80, 40] }))), 4);
});

test('a team’s place on its tray changes from one category to the next', () => {
  for (const contest of [planTables(fieldOf(14, 1)), planTables(fieldOf(48, 8))]) {
    const places = idsOf(contest).map((teamId) =>
      contest.categories.map(({ id }) => placeOf(contest, { categoryId: id, teamId }).place),
    );
    assert.ok(places.every((had) => new Set(had).size >= 3));
    assert.ok(places.filter((had) => new Set(had).size === 4).length >= 0.9 * places.length);
  }
});

test('a category with cards is left alone, and the tables that judged it count as met', () => {
  for (const [teams, tables] of [
    [24, 4],
    [23, 4],
    [48, 6],
  ]) {
    const tableOf = (index: number) => (index % tables) + 1;
    const field = fieldOf(teams, tables);
    const contest = planTables(
      field.teams.reduce(
        (current, team, index) => withCards(current, 'Ribs', team.turnInNumber, '999', tableOf(index)),
        field,
      ),
    );
    assert.deepEqual(traysIn(contest, 'Ribs'), []);
    const judged = Array.from({ length: tables }, (_, at) => ({
      categoryId: 'Ribs',
      table: at + 1,
      teamIds: idsOf(field).filter((_id, index) => tableOf(index) === at + 1),
    }));
    assertFair({ ...contest, trays: [...contest.trays, ...judged] });
  }
});

test('a category with a printed tray is left alone, and the others are planned around it', () => {
  const first = planTables(fieldOf(30, 5));
  const printed = markPrinted(first, traysIn(first, 'Pork').slice(0, 1));
  const again = planTables({ ...printed, drawSeed: 'another' });
  assert.deepEqual(traysIn(again, 'Pork'), traysIn(printed, 'Pork'));
  assert.notDeepEqual(traysIn(again, 'Ribs'), traysIn(printed, 'Ribs'));
  assertFair(again);
});

test('a table that is short of judges gets only the categories that it has enough for', () => {
  const field = fieldOf(30, 5);
  const scorecard = { ...field.rules, judgesPerEntry: 4 };
  const contest = planTables({
    ...field,
    judges: field.judges.filter(({ table, seat }) => table !== 2 || seat > 2),
    categories: field.categories.map((each) => (each.id === 'Pork' ? { ...each, scorecard } : each)),
  });
  assert.deepEqual(
    [tablesIn(contest, 'Ribs'), tablesIn(contest, 'Pork')],
    [
      [1, 3, 4, 5],
      [1, 2, 3, 4, 5],
    ],
  );
  assertEveryBoxOnOneTray(contest);
  assert.equal(mostVisits(contest), 1);
});

test('with no teams or no tables, the refusal says which', () => {
  assert.throws(() => planTables(fieldOf(0, 1)), /no teams/);
  assert.throws(() => planTables(fieldOf(5, 0)), /no table/);
});
