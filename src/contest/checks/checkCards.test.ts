import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  boxRef,
  cardRef,
  contestOf,
  rulesWith,
  scoredContest,
  times,
  unscoredContest,
  valuesOf,
  withCards,
} from '../../../testing/contests';
import { setRuling } from '../cards/rulings';
import type { Contest } from '../types';
import { checkCards } from './checkCards';

const VARIED = '989 877 998 889 978 899';
const BLANK = unscoredContest(12);

/** "-" is a blank card, and "9" is one value into a card. */
const keyed = (contest: Contest, card: string) =>
  Object.fromEntries(Object.entries(valuesOf(contest.rules, card)).filter(([, value]) => !Number.isNaN(value)));

const boxBatch = (contest: Contest, cards: string, { box = 101, fromSeat = 1, table = 1 } = {}) =>
  cards.split(' ').map((card, index) => ({
    ...cardRef(contest, 'Pork', box, fromSeat + index, table),
    values: keyed(contest, card),
  }));

const slip = (contest: Contest, seat: number, cards: string) =>
  cards
    .split(' ')
    .map((card, index) => ({ ...cardRef(contest, 'Pork', 101 + index, seat), values: keyed(contest, card) }));

const said = (...args: Parameters<typeof checkCards>) =>
  checkCards(...args).map(({ level, message }) => `${level}: ${message}`);

test('an ordinary batch raises nothing, however much of it is keyed', () => {
  for (const cards of ['- - - - - -', '989 8 - - - -', VARIED])
    assert.deepEqual(said(BLANK, boxBatch(BLANK, cards)), []);
});

test('a duplicate stops, unless the card was opened on purpose', () => {
  const contest = withCards(BLANK, 'Pork', 101, '999');
  const batch = boxBatch(contest, '888');
  assert.deepEqual(said(contest, batch), ['stop: Pork, box 101, table 1, seat 1 is already saved.']);
  assert.deepEqual(said(contest, batch, { revising: batch }), []);
});

test('a seat beyond the rules stops', () => {
  const contest = { ...BLANK, rules: rulesWith({ judgesPerEntry: 5 }) };
  assert.deepEqual(said(contest, boxBatch(contest, '999', { fromSeat: 6 })), [
    'stop: The rules take 5 judges per entry.',
  ]);
});

test('unsaved cards count towards a card too many, and another table asks first', () => {
  const contest = withCards(BLANK, 'Pork', 101, times(5, '999'));
  assert.deepEqual(said(contest, boxBatch(contest, '999 999', { table: 2 })), [
    'stop: Pork, box 101 already has cards from 6 judges.',
    'ask: Pork, box 101 has cards from table 1, and this one is from table 2.',
  ]);
});

test('a card that the cursor passed over warns', () => {
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '999 - 99 9 - -')), [
    'warn: Seat 2 was skipped.',
    'warn: Seat 3 is not finished.',
  ]);
  assert.deepEqual(said(BLANK, slip(BLANK, 1, '999 - 999')), ['warn: Box 102 was skipped.']);
});

test('a penalty-level score warns as soon as it is keyed, unless a penalty was ruled', () => {
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '2')), ['warn: Seat 1 gave appearance 2, a penalty-level score.']);
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '5')), []);
  const ruled = setRuling(BLANK, boxRef(BLANK, 'Pork', 101), { kind: 'penalty', criteria: ['appearance'] });
  assert.deepEqual(said(ruled, boxBatch(ruled, '199')), []);
});

test('a score far from the others warns, but not on a split table or with too few to compare', () => {
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '989 999 888 959')), [
    'warn: Seat 4 gave taste 5; the others gave about 8.',
  ]);
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '989 999 868 959')), []);
  assert.deepEqual(said(BLANK, boxBatch(BLANK, '999 999 959')), []);
});

test('on a slip, a score is compared with the saved cards and its box is named', () => {
  const contest = withCards(BLANK, 'Pork', 102, times(3, '999'));
  assert.deepEqual(said(contest, slip(contest, 4, '959 959')), [
    'warn: Box 102: Seat 4 gave taste 5; the others gave about 9.',
  ]);
});

test('a scale of two values has no odd scores', () => {
  const contest = { ...BLANK, rules: rulesWith({ scaleMin: 0, scaleMax: 9, allowedValues: [0, 9] }) };
  assert.deepEqual(said(contest, boxBatch(contest, '999 999 999 000')), []);
});

test('a varied box identical to a saved one warns, and a run of nines does not', () => {
  const contest = contestOf({ Pork: [VARIED, `${times(5, '999')} 989`, ''] });
  assert.deepEqual(said(contest, boxBatch(contest, VARIED, { box: 103 })), [
    'warn: Same scores as box 101. Keyed twice?',
  ]);
  assert.deepEqual(said(contest, boxBatch(contest, `${times(5, '999')} 989`, { box: 103 })), []);
});

test("a slip identical to another judge's warns", () => {
  const contest = contestOf({ Pork: VARIED.split(' ') });
  assert.deepEqual(said(contest, slip(contest, 2, VARIED)), [
    "warn: Seat 2's slip is the same as seat 1's. Keyed twice?",
  ]);
  assert.deepEqual(said(contest, slip(contest, 2, VARIED.replace('877', '878'))), []);
});

test('a surplus tap comes before other warnings', () => {
  const kinds = checkCards(BLANK, boxBatch(BLANK, '199'), { surplusTap: true }).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['surplusTap', 'penaltyLevel']);
});

test('cards for a box ruled No turn-in warn that they will not count', () => {
  const contest = setRuling(BLANK, boxRef(BLANK, 'Pork', 101), { kind: 'noTurnIn' });
  assert.deepEqual(said(contest, boxBatch(contest, '9')), ['warn: Ruled No turn-in, so no card counts.']);
});

test('a touch reads no more boxes at 600 teams than at 6', () => {
  const readsAt = (teams: number) => {
    const contest = scoredContest(teams);
    const batch = boxBatch(contest, VARIED);
    checkCards(contest, batch, { revising: batch });
    const reads = test.mock.method(contest.entries.get(batch[0].categoryId), 'get');
    checkCards(contest, batch, { revising: batch });
    return reads.mock.callCount();
  };
  assert.equal(readsAt(600), readsAt(6));
});
