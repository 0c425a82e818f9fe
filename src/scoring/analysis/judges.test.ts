import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  boxRef,
  contestOf,
  rulesWith,
  scoredContest,
  times,
  unscoredContest,
  withCards,
} from '../../../testing/contests';
import { countyFair } from '../../../testing/countyFair';
import { LETTER, textOf, withNoTurnIn, withPenalty } from '../../../testing/reports';
import { updateEntry } from '../../contest/entries';
import type { Contest } from '../../contest/types';
import { judgesReport } from '../../reports/judges/judgesReport';
import { judgingOf, type Tendency } from './judges';

// Under these weights a card of three equal values is worth four times the value.
const figuresOf = ({ cards, average, againstField, againstTable, dropped, droppable }: Tendency) =>
  [cards, average, againstField, againstTable, dropped, droppable].map((figure) => Number(figure.toFixed(2)) + 0);

const seatsOf = (contest: Contest, table = 0) =>
  judgingOf(contest).tables[table].judges.map(({ tendency }) => figuresOf(tendency));

function twoTables(): Contest {
  let contest = unscoredContest(12, { rules: rulesWith({}, ['Ribs']) });
  for (let box = 101; box <= 106; box++) {
    contest = withCards(contest, 'Ribs', box, `${times(5, '999')} 666`, 1);
    contest = withCards(contest, 'Ribs', box + 6, times(6, '777'), 2);
  }
  return contest;
}

test('tables and judges are set against the field, and judges against the others at their table', () => {
  // Table 1 averages (5 × 36 + 24) ÷ 6 = 34 and table 2 averages 28, so the field's card is 31.
  const contest = twoTables();
  const { unit, tables } = judgingOf(contest);
  assert.equal(unit, 'points');
  assert.deepEqual(
    tables.map(({ tendency }) => figuresOf(tendency).slice(0, 3)),
    [
      [36, 34, 3],
      [36, 28, -3],
    ],
  );
  assert.deepEqual(seatsOf(contest), [...Array(5).fill([6, 36, 5, 2.4, 0, 6]), [6, 24, -7, -12, 6, 6]]);
  assert.match(
    textOf(judgesReport(contest, LETTER)),
    /Table 1 36 34.00 \+3.00 Table 2 36 28.00 −3.00 .* Seat 6 6 24.00 −7.00 −12.00 6 of 6 · 100% .* For the organizer only/,
  );
});

test('identical cards share the drop, so that the first seat is not blamed for it', () => {
  assert.deepEqual(seatsOf(twoTables(), 1), Array(6).fill([6, 28, -3, 0, 1, 6]));
});

test('no ruling changes a figure', () => {
  const contest = scoredContest(12);
  const ruled = withNoTurnIn(withPenalty(withPenalty(contest, 'Ribs', 101), 'Pork', 102, ['taste']), 'Ribs', 103);
  for (const table of [0, 1]) assert.deepEqual(seatsOf(ruled, table), seatsOf(contest, table));
});

test('an averaged card is neither its judge’s nor the table’s', () => {
  const scored = contestOf({ Ribs: [`${times(4, '999')} 555 888`] });
  const contest = updateEntry(scored, boxRef(scored, 'Ribs', 101), (entry) => ({
    ...entry,
    cards: entry.cards.map((card, seat) => ({ ...card, averaged: seat === 5 })),
  }));
  assert.deepEqual(seatsOf(contest), [...Array(4).fill([1, 36, 3.2, 4, 0, 1]), [1, 20, -12.8, -16, 1, 1]]);
});

test('different scales are compared in percent, so a lone judge out of 100 does not stand out', () => {
  const { unit, tables } = judgingOf(countyFair());
  const [first, second] = tables[0].judges.map(({ tendency }) => tendency);
  assert.deepEqual([unit, first.cards, second.cards, first.droppable], ['percent', 13, 10, 0]);
  // The second judge's cards less the first's: -3.5 in Ribs, which spans 15, and 0.11 in Steak, which spans 5.3.
  assert.ok(Math.abs(first.againstTable + second.againstTable) < 1e-9);
  assert.equal(second.againstTable.toFixed(2), ((100 * (-3.5 / 15 + 0.11 / 5.3)) / 10).toFixed(2));
  assert.doesNotMatch(textOf(judgesReport(countyFair(), LETTER)), /Dropped|Ash|Crowd|NaN/);
});

test('a contest in which no judge wrote a card says so', () => {
  const contest = withNoTurnIn(unscoredContest(1, { rules: rulesWith({}, ['Ribs']) }), 'Ribs', 101);
  assert.match(textOf(judgesReport(contest, LETTER)), /No judge wrote a card/);
});
