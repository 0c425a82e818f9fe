import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, contestOf, context, EQUAL_WEIGHTS, rulesWith, times } from '../../testing/contests';
import { newCard } from '../contest/cards/cardEdits';
import { averageOf } from '../contest/cards/lostCard';
import { setRuling } from '../contest/cards/rulings';
import { BLANK_ENTRY, entryOf } from '../contest/entries';
import { addExactly, formatPoints, formatValue } from '../contest/points';
import { checkExactTotals } from '../contest/rules/exactTotals';
import { KANSAS_CITY, PACIFIC_NORTHWEST } from '../contest/rules/presets';
import { addScores, perfectScore, scoreEntry, weigh } from './entryScore';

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

const TENTHS = rulesWith({
  allowedValues: [7.1, 7.2, 7.3, 7.4, 9.9],
  criteria: [
    { key: 'taste', label: 'Taste', weight: 0.000003 },
    { key: 'look', label: 'Look', weight: 1, allowedValues: [0.5, 1, 5] },
  ],
  judgesPerEntry: 3,
  dropLowest: false,
});

const tasting = (...tastes: number[]) => ({
  ...BLANK_ENTRY,
  cards: tastes.map((taste, seat) => newCard(`seat ${seat}`, { taste, look: 5 }, context)),
});

test('tenths that add up to the same amount give the very same total and sums', () => {
  const [a, b] = [tasting(7.1, 7.1, 7.4), tasting(7.2, 7.2, 7.2)].map((entry) => scoreEntry(entry, TENTHS));
  assert.deepEqual([a.total, a.sums[0].counted], [15_000_064.8, 21.6]);
  assert.deepEqual([a.total, a.sums], [b.total, b.sums]);
  assert.equal(addScores(addScores(a, b), a).sums[0].all, 64.8);
  assert.equal(addExactly([0.1, 0.2]), 0.3);
  assert.deepEqual([8, 7.1 * 3].map(formatValue), ['8', '21.3']);
});

test("a penalty, the perfect score and a lost card's average use each criterion's own values", () => {
  const rulings = [{ kind: 'penalty', criteria: ['taste', 'look'] }] as const;
  assert.deepEqual(scoreEntry({ ...BLANK_ENTRY, rulings }, TENTHS).cards[0].values, [7.1, 0.5]);
  assert.equal(perfectScore(TENTHS), 15_000_089.1);
  assert.deepEqual(averageOf(tasting(7.1, 7.2), TENTHS), { taste: 7.2, look: 5 });
  assert.deepEqual(averageOf(tasting(7.3, 7.4), TENTHS), { taste: 7.4, look: 5 });
});

test('huge weights are refused only where some scorecard has fractions', () => {
  const criteria = EQUAL_WEIGHTS.map((criterion) => ({ ...criterion, weight: 10_000 }));
  const rules = rulesWith({ criteria, allowedValues: [0, 100], judgesPerEntry: 12 });
  const steak = { id: 'steak', name: 'Steak', countsForOverall: true, scorecard: TENTHS };
  assert.doesNotThrow(() => checkExactTotals({ rules, categories: [] }));
  assert.throws(() => checkExactTotals({ rules, categories: [steak] }), { reason: /at most 1,000,000 points/ });
});
