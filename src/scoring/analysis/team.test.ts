import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contestOf, rulesWith, scoredContest, times, unscoredContest, withCards } from '../../../testing/contests';
import { withNoTurnIn, withPenalty } from '../../../testing/reports';
import type { Contest } from '../../contest/types';
import { resultOf } from './team';
import { describeGaps, describePlace, describeRulingCost, describeTable } from './wording';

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
  const tables = results(contest).map(describeTable);
  assert.equal(tables[1], '1st of 4 at table 1, which averaged 15.00 above the field');
  assert.equal(tables[2], '3rd of 4 at table 1, which averaged 15.00 above the field');
  assert.equal(tables[7], '4th of 4 at table 2, which averaged 15.00 below the field');
});

test('no ruling moves an average of the field, of its top quarter or of a table', () => {
  const contest = scoredContest(18, { rules: rulesWith({}, ['Ribs']) });
  for (const { turnInNumber: box } of contest.teams) {
    const averages = (each: Contest) =>
      results(each)
        .filter((_, index) => index !== box - 101)
        .map(({ criteria, table }) => [criteria, table.lean]);
    const penalised = withPenalty(contest, 'Ribs', box, ['taste']);
    for (const ruled of [penalised, withPenalty(contest, 'Ribs', box), withNoTurnIn(penalised, 'Ribs', box)]) {
      assert.deepEqual(averages(ruled), averages(contest));
    }
    assert.deepEqual(results(penalised)[box - 101].criteria, results(contest)[box - 101].criteria);
  }
});

test('a box that a ruling settled without cards is in no average', () => {
  const contest = contestOf({ Ribs: [...boxes('999', '777'), '555', ''] });
  const [first] = results(withNoTurnIn(withPenalty(contest, 'Ribs', 103), 'Ribs', 104));
  assert.equal(first.criteria[1].field, 40);
  assert.equal(describeTable(first), '1st of 3 at table 1, which judged the whole field');
});

test('a ruling’s cost is the difference from the judges’ cards', () => {
  const contest = contestOf({ Ribs: boxes('999') });
  const penalised = withPenalty(contest, 'Ribs', 101, ['taste']);
  assert.deepEqual(
    [contest, penalised, withNoTurnIn(penalised, 'Ribs', 101)].map((each) => describeRulingCost(results(each)[0])),
    [
      null,
      'The judges’ cards came to 180.0000, so the penalty cost 91.8880',
      'The judges’ cards came to 180.0000, and do not count',
    ],
  );
});
