import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, contestOf, EQUAL_WEIGHTS, times } from '../../testing/contests';
import { setRuling } from '../contest/cards/rulings';
import { entryOf } from '../contest/entries';
import { formatPoints } from '../contest/points';
import { KANSAS_CITY, PACIFIC_NORTHWEST } from '../contest/rules/presets';
import { perfectScore, scoreEntry, weigh } from './entryScore';

function score(cards, rules = {}, ruling = null) {
  const contest = contestOf({ Brisket: [cards] }, rules);
  const box = boxRef(contest, 'Brisket', 101);
  return scoreEntry(entryOf(ruling ? setRuling(contest, box, ruling) : contest, box), contest.rules);
}

const total = (...args) => formatPoints(score(...args).total);

test('published Kansas City totals are reproduced from their counted sums', () => {
  assert.equal(formatPoints(weigh([41, 40, 43], KANSAS_CITY)), '163.9884');
  assert.equal(formatPoints(weigh([44, 44, 42], KANSAS_CITY)), '173.7144');
  assert.equal(total('888 888 889 889 989 555'), '163.9884');
  assert.equal(total('888 998 998 999 999 666'), '173.7144');
});

test('a perfect entry is 180 under Kansas City rules and 200 under Pacific Northwest rules', () => {
  assert.equal(formatPoints(perfectScore(KANSAS_CITY)), '180.0000');
  assert.equal(formatPoints(perfectScore(PACIFIC_NORTHWEST)), '200.0000');
});

test('the lowest card is dropped only while the rule is on', () => {
  assert.equal(total('999 999 555 999 999 999'), '180.0000');
  assert.equal(total('999 999 555 999 999 999', { dropLowest: false }), '200.0000');
});

test('among equally low cards, the one lowest in tie order is dropped, then in listed order', () => {
  const cards = `889 988 898 ${times(3, '999')}`;
  const dropped = (tieBreakOrder) => score(cards, { criteria: EQUAL_WEIGHTS, tieBreakOrder }).dropped.values;
  assert.deepEqual(dropped(['taste', 'tenderness']), [9, 8, 8]);
  assert.deepEqual(dropped(['tenderness']), [8, 9, 8]);
  assert.deepEqual(dropped(['random']), [8, 8, 9]);
});

test('a score of 1 is an ordinary value', () => {
  assert.equal(total(times(6, '199')), '157.6000');
});

test('a missing card and a no turn-in leave no score, never a zero', () => {
  assert.equal(score(times(5, '999')), null);
  assert.equal(score(times(6, '999'), {}, { kind: 'noTurnIn' }), null);
});

test('a penalty counts the lowest allowed value and leaves the cards as written', () => {
  const penalised = score(times(6, '999'), {}, { kind: 'penalty', criteria: ['appearance'] });
  assert.equal(formatPoints(penalised.total), '157.6000');
  assert.deepEqual(penalised.cards[0].values, [1, 9, 9]);
  assert.equal(penalised.cards[0].card.values.appearance, 9);
});

test('the dropped card is chosen after the penalty', () => {
  const ruling = { kind: 'penalty', criteria: ['taste'] };
  assert.deepEqual(score(`959 998 ${times(4, '999')}`, {}, ruling).dropped.values, [9, 1, 8]);
});

test('an entry needs no cards only when every criterion is penalised', () => {
  assert.equal(total('', {}, { kind: 'penalty', criteria: ['appearance', 'taste', 'tenderness'] }), '20.0000');
  assert.equal(score('', {}, { kind: 'penalty', criteria: ['appearance', 'taste'] }), null);
});

test('totals are shown to four decimals, rounded half up', () => {
  assert.deepEqual(
    [1_000_049, 1_000_050, 999_950, 0].map((points) => formatPoints(points)),
    ['1.0000', '1.0001', '1.0000', '0.0000'],
  );
});
