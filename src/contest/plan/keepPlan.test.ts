import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { context, withCards } from '../../../testing/contests';
import {
  assertEveryBoxOnOneTray,
  assertFair,
  fieldOf,
  idsOf,
  mostMeetings,
  mostVisits,
  ruled,
  traysIn,
} from '../../../testing/plans';
import { BLANK_ENTRY, updateEntry } from '../entries';
import { readContestFile } from '../file/read';
import { writeContestFile } from '../file/write';
import { addTables } from '../judges/judgeEdits';
import { removeTeam } from '../teams/teamEdits';
import type { Contest } from '../types';
import { categoriesAwaitedFrom, closeTable } from './closing';
import { withPlanKept } from './keepPlan';
import { planTables } from './planTables';
import { reopenTable } from './tables';
import { markPrinted, placeOf, rowsOf } from './trays';

const edited = (contest: Contest, edit: (contest: Contest) => Contest) => withPlanKept(contest, edit(contest));
const planned = (...args: Parameters<typeof fieldOf>) => planTables(fieldOf(...args));
const printed = (contest: Contest) => markPrinted(contest, contest.trays);
const sizesIn = (contest, categoryId) => traysIn(contest, categoryId).map(({ teamIds }) => teamIds.length);

function withLateTeam(contest: Contest): Contest {
  const id = context.newId();
  const turnInNumber = contest.teams.at(-1).turnInNumber + 1;
  return { ...contest, teams: [...contest.teams, { ...contest.teams[0], id, directoryId: id, turnInNumber }] };
}

const withoutTable = (table: number) => (contest: Contest) => ({
  ...contest,
  judges: contest.judges.filter((judge) => judge.table !== table),
});

/** The boxes of `before` that are at another table or place in `after`. */
const moved = (before: Contest, after: Contest) =>
  before.trays.flatMap(({ categoryId, teamIds }) =>
    teamIds.flatMap((teamId) => {
      const [was, is] = [before, after].map((contest) => placeOf(contest, { categoryId, teamId }));
      return is && (is.place !== was.place || is.tray.table !== was.tray.table) ? { was, is } : [];
    }),
  );

test('a card, a no-show and a new name leave the very same plan', () => {
  const contest = planned(24, 4);
  for (const edit of [
    (current) => withCards(current, 'Ribs', 101, '999', 3),
    (current) => ruled(current, 'Ribs', idsOf(current).slice(0, 2), 'noTurnIn'),
    (current) => ({ ...current, teams: current.teams.map((team) => ({ ...team, name: 'Renamed' })) }),
  ]) {
    assert.equal(edited(contest, edit).trays, contest.trays);
  }
});

test('late teams go last, meet no table twice, and move nobody', () => {
  const before = printed(planned(46, 8));
  const after = edited(edited(before, withLateTeam), withLateTeam);
  assert.deepEqual(moved(before, after), []);
  assertEveryBoxOnOneTray(after);
  assert.deepEqual([mostVisits(after), mostMeetings(after)], [1, 2]);
  assert.ok(after.trays.every(({ teamIds }) => teamIds.length <= 7));
});

test('a late team takes a further tray only where every tray is full, and an idle table first', () => {
  assert.deepEqual(sizesIn(edited(planned(32, 4), withLateTeam), 'Ribs'), [8, 8, 8, 8, 1]);
  assert.deepEqual(sizesIn(edited(planned(14, 1), withLateTeam), 'Ribs'), [15]);
  assert.deepEqual(sizesIn(edited(planned(3, 12), withLateTeam), 'Ribs'), [1, 1, 1, 1]);
});

test('a team that leaves a printed tray leaves its row empty, and no latecomer takes it', () => {
  const before = printed(planned(6, 1));
  const [first, second, ...rest] = before.trays[0].teamIds;
  const after = edited(
    edited(before, (contest) => removeTeam(contest, second)),
    withLateTeam,
  );
  assert.deepEqual(rowsOf(after.trays[0]), [first, null, ...rest, after.teams.at(-1).id]);
  assert.deepEqual(readContestFile(Buffer.from(writeContestFile(after))).trays, after.trays);
  assert.deepEqual(rowsOf(edited(planned(6, 1), (contest) => removeTeam(contest, second)).trays[0]), [first, ...rest]);
});

test('a side category follows its entrants, down to as few tables as they need', () => {
  const everyone = planned(48, 8, { sides: [48] });
  const few = idsOf(everyone)
    .slice(6)
    .reduce((current, id) => edited(current, (each) => ruled(each, 'Side 1', [id], 'notEntered')), everyone);
  assertEveryBoxOnOneTray(few);
  assert.ok(sizesIn(few, 'Side 1').length <= 2);
  assert.deepEqual(traysIn(few, 'Ribs'), traysIn(everyone, 'Ribs'));

  const enters = (teamId) => (contest) => updateEntry(contest, { categoryId: 'Side 1', teamId }, () => BLANK_ENTRY);
  const nobody = planned(48, 8, { sides: [0] });
  const seven = idsOf(nobody)
    .slice(0, 7)
    .reduce((current, id) => edited(current, enters(id)), nobody);
  assert.deepEqual(sizesIn(seven, 'Side 1'), [6, 1]);
});

test('a new category is planned around the others, and one that goes or turns to votes loses its trays', () => {
  const three = planned(36, 6, { counting: 3 });
  const four = edited(three, (contest) => ({ ...contest, categories: fieldOf(36, 6).categories }));
  assert.deepEqual(moved(three, four), []);
  assertFair(four);
  const [, ribs, ...others] = four.categories;
  const categories = [{ ...ribs, countsForOverall: false, kind: 'votes' as const }, ...others];
  assertEveryBoxOnOneTray(edited(four, (contest) => ({ ...contest, categories })));
});

test('a side category that comes to count is planned again, unless it is printed', () => {
  const contest = planned(24, 6, { counting: 3, sides: [24] });
  const counts = (current) => ({
    ...current,
    categories: current.categories.map((each) => ({ ...each, countsForOverall: true })),
  });
  assert.deepEqual(sizesIn(edited(contest, counts), 'Side 1'), [4, 4, 4, 4, 4, 4]);
  assert.deepEqual(sizesIn(edited(printed(contest), counts), 'Side 1'), [6, 6, 6, 6]);
});

test('a table that closes or is removed gives up its own boxes only, and what it was served stays', () => {
  const fresh = printed(planned(42, 7));
  const before = withCards(
    fresh,
    'Chicken',
    101,
    '999',
    placeOf(fresh, { categoryId: 'Chicken', teamId: fresh.teams[0].id }).tray.table,
  );
  const closed = edited(before, (contest) => closeTable(contest, 3, contest.categories.slice(1)));
  assert.deepEqual(traysIn(closed, 'Chicken'), traysIn(before, 'Chicken'));
  assert.deepEqual(
    moved(before, closed).map(({ was }) => was.tray.table),
    Array(18).fill(3),
  );
  assert.ok(
    edited(closed, withLateTeam).trays.every(({ table, categoryId }) => table !== 3 || categoryId === 'Chicken'),
  );
  const removed = edited(fresh, withoutTable(3));
  assert.equal(moved(fresh, removed).length, 24);
  for (const contest of [closed, removed]) {
    assertEveryBoxOnOneTray(contest);
    assert.equal(mostVisits(contest), 1);
  }
  assert.throws(() => closeTable(planned(5, 1), 1, []), /only table/);
  assert.equal(edited(planned(5, 1), withoutTable(1)).trays, undefined);
});

test('a closed table keeps what it has tasted through later changes, and may close in mid-category', () => {
  const fresh = planned(42, 7);
  const atThree = (contest: Contest) => contest.trays.filter(({ table }) => table === 3);
  const closed = edited(fresh, (contest) => closeTable(contest, 3, contest.categories.slice(2)));
  assert.deepEqual(atThree(closed), atThree(fresh).slice(0, 2));
  const later = [withLateTeam, (contest) => addTables(contest, 1, context), planTables].reduce(edited, closed);
  assert.deepEqual(atThree(later), atThree(closed));
  assertEveryBoxOnOneTray(later);

  const { turnInNumber } = fresh.teams.find(({ id }) => id === traysIn(fresh, 'Chicken')[0].teamIds[0]);
  const begun = withCards(fresh, 'Chicken', turnInNumber, '999', 1);
  assert.deepEqual(
    [1, 3].map((table) => categoriesAwaitedFrom(begun, table).length),
    [3, 4],
  );
  assert.deepEqual(atThree(edited(begun, (contest) => closeTable(contest, 3, contest.categories))), []);
});

test('a table that opens takes its share, but nothing from a printed tray', () => {
  const addTable = (contest) => addTables(contest, 1, context);
  const before = planned(48, 6);
  const after = edited(before, addTable);
  assert.deepEqual(sizesIn(after, 'Ribs').sort(), [6, 7, 7, 7, 7, 7, 7]);
  assert.equal(moved(before, after).filter(({ was, is }) => was.tray.table !== is.tray.table).length, 24);
  assertFair(after);
  assert.deepEqual(moved(before, edited(printed(before), addTable)), []);
  assert.deepEqual(sizesIn(edited(planned(20, 1), addTable), 'Ribs'), [5, 5, 5, 5]);

  const reopened = edited(
    edited(after, (contest) => closeTable(contest, 2, contest.categories)),
    (contest) => reopenTable(contest, 2),
  );
  assert.equal(traysIn(reopened, 'Ribs').find(({ table }) => table === 2).teamIds.length, 6);
});

test('a plan made before most teams or tables were in is made afresh, unless it is printed', () => {
  const early = planned(5, 1);
  const full = fieldOf(40, 7);
  const crowded = edited(early, (contest) => ({ ...contest, teams: full.teams }));
  assertFair(crowded);
  assertFair(edited(crowded, (contest) => ({ ...contest, judges: full.judges })));
  assert.deepEqual(
    moved(
      early,
      edited(printed(early), (contest) => ({ ...contest, teams: full.teams })),
    ),
    [],
  );
});

test('through any run of edits, every box is on one tray, printed rows stay put, and the file reads back', () => {
  const pick = (items, at) => items[at % items.length];
  const tables = (contest) =>
    [...new Set(contest.judges.map(({ table }) => table))].filter(
      (table) => !contest.closedTables?.includes(table),
    ) as number[];
  const edits = [
    withLateTeam,
    (contest, at) => (contest.teams.length > 2 ? removeTeam(contest, pick(idsOf(contest), at)) : contest),
    (contest, at) =>
      ruled(
        contest,
        pick(contest.categories, at).id,
        [pick(idsOf(contest), at >> 3)],
        pick(['noTurnIn', 'notEntered'], at >> 9),
      ),
    (contest, at) => markPrinted(contest, traysIn(contest, pick(contest.categories, at).id)),
    (contest) => addTables(contest, 1, context),
    (contest, at) =>
      tables(contest).length > 1 ? closeTable(contest, pick(tables(contest), at), contest.categories) : contest,
    (contest, at) => (tables(contest).length > 1 ? withoutTable(pick(tables(contest), at))(contest) : contest),
    (contest, at) => reopenTable(contest, (at % 8) + 1),
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(100_000)), { minLength: 5, maxLength: 20 });
  fc.assert(
    fc.property(fc.integer({ min: 4, max: 40 }), fc.integer({ min: 1, max: 7 }), steps, (teams, count, run) => {
      let contest = planned(teams, count, { sides: [teams >> 1] });
      for (const [edit, at] of run) {
        const before = contest;
        contest = edited(before, (current) => edit(current, at));
        assertEveryBoxOnOneTray(contest);
        assert.ok(contest.trays.every(({ table }) => tables(contest).includes(table)));
        assert.deepEqual(
          moved(before, contest).filter(({ was }) => was.tray.printed && tables(contest).includes(was.tray.table)),
          [],
        );
      }
      assert.deepEqual(readContestFile(Buffer.from(writeContestFile(contest))).trays, contest.trays);
    }),
    { seed: 16, numRuns: 40 },
  );
});
