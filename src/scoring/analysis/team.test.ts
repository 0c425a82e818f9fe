import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, rulesWith, times, unscoredContest, withCards } from '../../../testing/contests';
import type { Contest } from '../../contest/types';
import { resultOf } from './team';
import { describeGaps, describePlace, describeTable } from './wording';

const results = (contest: Contest) => contest.teams.map(({ id }) => resultOf(contest, id).categories[0]);
const boxes = (...cards: string[]) => cards.map((card) => times(6, card));

test('a position gives the gaps to first and to the next place', () => {
  const contest = contestOf({ Ribs: boxes('999', '888', '888', '777') }, { tieBreakOn: false });
  assert.deepEqual(
    results(contest).map(({ position }) => [describePlace(position), ...describeGaps(position)]),
    [
      ['1st of 4', '20.0000 ahead of 2nd'],
      ['Shared 2nd of 4', '20.0000 behind 1st'],
      ['Shared 2nd of 4', '20.0000 behind 1st'],
      ['4th of 4', '40.0000 behind 1st', '20.0000 behind 2nd'],
    ],
  );
});

test('the top quarter is the best quarter of the places, rounded up', () => {
  const [, , , , last] = results(contestOf({ Ribs: boxes('999', '888', '777', '666', '555') }));
  const { own, field, topQuarter } = last.criteria[1];
  assert.deepEqual({ own, field, topQuarter }, { own: 25, field: 35, topQuarter: 42.5 });
});

test('a team is ranked at its table, and the table is set against the field', () => {
  const cards = boxes('999', '999', '888', '777', '777', '777', '777', '666');
  const contest = cards.reduce(
    (scored, box, index) => withCards(scored, 'Ribs', 101 + index, box, index < 4 ? 1 : 2),
    unscoredContest(8, { rules: rulesWith({ tieBreakOn: false }, ['Ribs']) }),
  );
  const tables = results(contest).map(({ table }) => describeTable(table));
  assert.equal(tables[1], '1st of 4 at table 1, which averaged 15.00 above the field');
  assert.equal(tables[2], '3rd of 4 at table 1, which averaged 15.00 above the field');
  assert.equal(tables[7], '4th of 4 at table 2, which averaged 15.00 below the field');
});
