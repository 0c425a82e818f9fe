import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { context, scoredContest, unscoredContest } from '../../../testing/contests';
import { standingsOf } from '../../scoring/standings';
import { hasRepeats } from '../fields';
import { tablesOf } from '../lookup';
import { KANSAS_CITY } from '../rules/presets';
import type { Contest } from '../types';
import { addTables, moveJudge, nameJudge, removeJudges, seatJudges, seatNames } from './judgeEdits';
import { judgeFormSchema, nameListSchema } from './judgeForms';
import { describeSeat, judgeAt, nextFreeSeat } from './seating';

const at = (contest: Contest, table: number, seat: number) => judgeAt(contest, { table, seat });
const namesByTable = (contest: Contest) => tablesOf(contest).map(({ judges }) => judges.map(({ name }) => name).join());
const named = (contest: Contest) => seatNames(contest, [...'ABCDEF'], context);

test('tables are added full, after the last one', () => {
  const tables = tablesOf(addTables(unscoredContest(6), 2, context));
  assert.deepEqual(
    tables.map(({ number, judges }) => [number, judges.length]),
    [
      [1, 6],
      [2, 6],
      [3, 6],
    ],
  );
});

test('the next free seat is the first hole, and then a new table', () => {
  const contest = unscoredContest(12);
  assert.deepEqual(nextFreeSeat(contest), { table: 3, seat: 1 });
  assert.deepEqual(nextFreeSeat(removeJudges(contest, [at(contest, 2, 1), at(contest, 1, 4)])), { table: 1, seat: 4 });
});

test('a taken seat, a seat beyond the rules and a table past the limit are refused', () => {
  const contest = unscoredContest(6);
  assert.throws(() => seatJudges(contest, [{ name: '', table: 1, seat: 2 }], context), /already has a judge/);
  assert.throws(
    () => moveJudge(contest, at(contest, 1, 1).id, { table: 1, seat: 7 }, context),
    /Seat 7 does not score/,
  );
  assert.throws(() => addTables(contest, 999, context), /numbered up to 999/);
  const typed = judgeFormSchema(KANSAS_CITY).safeParse({ name: '', table: '', seat: '7' });
  assert.deepEqual(
    typed.error.issues.map(({ message }) => message),
    ['The table must be a whole number from 1 to 999.', 'The seat must be a whole number from 1 to 6.'],
  );
});

test('pasted names take unnamed and free seats in order, then new tables, and replace no name', () => {
  let contest = unscoredContest(6);
  contest = nameJudge(removeJudges(contest, [at(contest, 1, 3)]), at(contest, 1, 2).id, 'Kept');
  assert.deepEqual(namesByTable(seatNames(contest, [...'ABCDEFG'], context)), ['A,Kept,B,C,D,E', 'F,G']);
});

test('a pasted list loses its blank lines and tabs, and names a line that is too long', () => {
  assert.deepEqual(nameListSchema.parse({ names: 'Ann\tLee\r\n\r\n Peña, José \n' }).names, ['Ann Lee', 'Peña, José']);
  assert.match(nameListSchema.safeParse({ names: `Ann\n\n${'x'.repeat(81)}` }).error.issues[0].message, /^Line 3 /);
  assert.match(nameListSchema.safeParse({ names: ' \n' }).error.issues[0].message, /at least one name/);
});

test('a move frees a seat without cards, and leaves a seat with cards in place', () => {
  const move = (contest: Contest) => moveJudge(contest, at(contest, 1, 1).id, { table: 2, seat: 3 }, context);
  assert.deepEqual(namesByTable(move(named(unscoredContest(6)))), ['B,C,D,E,F', 'A']);
  assert.deepEqual(namesByTable(move(named(scoredContest(6)))), [',B,C,D,E,F', 'A']);
});

test('a seat with cards cannot be removed', () => {
  const contest = scoredContest(6);
  assert.throws(() => removeJudges(contest, [at(contest, 1, 1)]), /24 cards would be lost/);
});

test('no series of moves and swaps changes a card, its seat or a result, or loses a name', () => {
  const start = seatNames(scoredContest(12), [...'ABCDEFGHIJKL'], context);
  const moves = fc.array(
    fc.record({ who: fc.nat(), table: fc.integer({ min: 1, max: 4 }), seat: fc.integer({ min: 1, max: 6 }) }),
  );
  const property = fc.property(moves, (series) => {
    const moved = series.reduce(
      (contest, { who, ...to }) => moveJudge(contest, contest.judges[who % contest.judges.length].id, to, context),
      start,
    );
    assert.equal(moved.entries, start.entries);
    for (const judge of start.judges) assert.equal(judgeAt(moved, judge).id, judge.id);
    assert.equal(
      moved.judges
        .map(({ name }) => name)
        .sort()
        .join(''),
      'ABCDEFGHIJKL',
    );
    assert.ok(!hasRepeats(moved.judges.map(describeSeat)));
    assert.deepEqual(standingsOf(moved), standingsOf(start));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
