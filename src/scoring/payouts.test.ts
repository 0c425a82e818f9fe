import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { arbitraryContest } from '../../testing/arbitraryContest';
import { contestOf, times } from '../../testing/contests';
import { throughFile } from '../../testing/crew';
import { paying } from '../../testing/prizes';
import { withNoTurnIn } from '../../testing/reports';
import { runs } from '../../testing/soak';
import { sumOf } from '../base/lists';
import { setPrizes } from '../contest/prizes/prizeEdits';
import { MOST_CENTS, payableRankings } from '../contest/prizes/prizes';
import type { Contest } from '../contest/types';
import { payoutsOf } from './payouts';

const ribs = (...cards: string[]) => contestOf({ Ribs: cards.map((card) => times(6, card)) }, { tieBreakOn: false });

const owed = (contest: Contest) =>
  Object.fromEntries(payoutsOf(contest).teams.map(({ team, cents }) => [team.turnInNumber, cents]));

test('a tie across the last paid place splits it, and a team’s awards add up', () => {
  const contest = paying(ribs('999', '888', '777', '777', '666'), { Ribs: [300, 200, 100], Overall: [1000] });
  assert.deepEqual(owed(contest), { 101: 1300, 102: 200, 103: 50, 104: 50 });
  assert.deepEqual(payoutsOf(contest).unpaid, []);
});

test('what is not paid is named, with its reason', () => {
  const contest = paying(withNoTurnIn(ribs('999', '999', '999', '999'), 'Ribs', 104), { Ribs: [60, 30, 10, 5, 2] });
  assert.deepEqual(owed(contest), { 101: 33, 102: 33, 103: 33 });
  assert.deepEqual(payoutsOf(contest).unpaid, [
    { title: 'Ribs', reason: 'No team took 4th to 5th place', cents: 7 },
    { title: 'Ribs', reason: 'Left over from splitting a shared place', cents: 1 },
  ]);
});

test('nothing is owed while a score is missing', () => {
  assert.equal(payoutsOf(paying(contestOf({ Ribs: [times(6, '999'), '999'] }), { Ribs: [100] })), null);
});

const amounts = fc.array(fc.oneof(fc.nat(10), fc.nat(100_000), fc.constant(MOST_CENTS)), { maxLength: 14 });

test('payouts never exceed the purse, the rest is accounted for, and a file pays the same', () => {
  let shortOfPurse = 0;
  fc.assert(
    fc.property(arbitraryContest, fc.array(amounts, { minLength: 1, maxLength: 9 }), (scored, lists) => {
      // The whole field's lists include some for rankings that are made by division.
      const whole = scored.categories.map(({ id }) => ({ categoryId: id, divisionId: null }));
      const rankings = [...(scored.divisions?.length > 1 ? whole : []), ...payableRankings(scored)];
      const contest = rankings.reduce(
        (each, ranking, at) => setPrizes(each, [ranking], lists[at % lists.length]),
        scored,
      );
      const { teams, paid, unpaid } = payoutsOf(contest);
      const purse = sumOf((contest.prizes ?? []).flatMap(({ cents }) => cents));
      assert.equal(paid, sumOf(teams.flatMap(({ awards }) => awards.map(({ cents }) => cents))));
      assert.ok(paid <= purse);
      assert.equal(paid + sumOf(unpaid.map(({ cents }) => cents)), purse);
      assert.ok(
        teams.every(({ awards }) => awards.every(({ placing, cents }) => placing.place && Number.isInteger(cents))),
      );
      assert.deepEqual(owed(throughFile(contest)), owed(contest));
      if (paid > 0 && paid < purse) shortOfPurse += 1;
    }),
    { seed: 1, numRuns: runs(120, 2000) },
  );
  assert.ok(shortOfPurse > 0);
});

test('teams on one score split the places that they cover, rounded down', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 6, max: 9 }), { minLength: 1, maxLength: 6 }), amounts, (scores, cents) => {
      const paid = owed(paying(ribs(...scores.map((score) => `${score}`.repeat(3))), { Ribs: cents }));
      const seats = [...scores].sort((a, b) => b - a);
      scores.forEach((score, team) => {
        const covered = seats.flatMap((each, seat) => (each === score ? BigInt(cents[seat] ?? 0) : []));
        assert.equal(paid[101 + team] ?? 0, Number(covered.reduce((a, b) => a + b) / BigInt(covered.length)));
      });
    }),
    { seed: 1, numRuns: runs(200, 3000) },
  );
});
