import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, times } from '../../testing/contests';
import { inTurnInOrder } from '../contest/lookup';
import { drawFor } from './draw';
import { standingsOf } from './standings';

const TRIALS = 12_000;

/** How often each outcome came up, as a share of the trials. */
function shares(outcomeOf) {
  const counts = new Map();
  for (let trial = 0; trial < TRIALS; trial += 1) {
    const outcome = outcomeOf(`seed-${trial}`);
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  return [...counts.values()].map((count) => count / TRIALS);
}

const orderOf = (teams, lotOf) => [...teams].sort((a, b) => lotOf(b) - lotOf(a)).join();

test('lots never change, since stored contests depend on them', () => {
  assert.deepEqual([drawFor('seed', 'ribs')('team-1'), drawFor('seed', null)('team-1')], [496256029, 906625686]);
});

test('every order of three teams is equally likely, however alike their ids', () => {
  for (const teams of [
    ['1', '2', '3'],
    ['team-101', 'team-102', 'team-103'],
    ['a', 'aa', 'aaa'],
  ]) {
    const orders = shares((seed) => orderOf(teams, drawFor(seed, 'ribs')));
    assert.equal(orders.length, 6);
    for (const share of orders) assert.ok(Math.abs(share - 1 / 6) < 0.015, `${teams}: ${share}`);
  }
});

test('each category draws afresh', () => {
  const teams = ['team-1', 'team-2'];
  const pairs = shares((seed) => `${orderOf(teams, drawFor(seed, 'c1'))} ${orderOf(teams, drawFor(seed, 'c2'))}`);
  assert.equal(pairs.length, 4);
  for (const share of pairs) assert.ok(Math.abs(share - 1 / 4) < 0.015, String(share));
});

test('renaming, renumbering, a new contest id or a third team never re-rolls a draw', () => {
  const level = [times(6, '999'), times(6, '999')];
  const contest = contestOf({ Ribs: [...level, times(6, '777')] });
  const corrected = contestOf({ Ribs: [...level, times(6, '888')] });
  const teams = inTurnInOrder(
    corrected.teams.map((team, index) => ({ ...team, name: 'Other', directoryId: 'other', turnInNumber: 9 - index })),
  );
  const topTwo = (each) => standingsOf(each).categories[0].placings.slice(0, 2);

  assert.deepEqual(topTwo({ ...corrected, id: 'copy', name: 'Copy', teams }), topTwo(contest));
  assert.deepEqual(
    topTwo(contest).map(({ tie, draw }) => [tie.step, tie.own === draw]),
    [
      ['random', true],
      ['random', true],
    ],
  );
});
