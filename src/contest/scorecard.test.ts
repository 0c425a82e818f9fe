import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, context, times } from '../../testing/contests';
import { DESSERT, keyed, scoredCookOff, unscoredCookOff } from '../../testing/scorecards';
import { deleteCard, fillLostCard, reviseCard } from './cards/cardEdits';
import { moveCards, planMove } from './cards/cardMoves';
import { carryPenalties, setRuling } from './cards/rulings';
import { cardsToVerify, verifyCard } from './cards/verification';
import { checkCards } from './checks/checkCards';
import { thingsToCheck } from './checks/thingsToCheck';
import { cardAt, entryOf, penaltyOn } from './entries';
import { boxBatch } from './keying/batch';
import { batchAfter } from './keying/following';
import { withCursorOn } from './keying/values';
import { contestProgress, describeGap, gapsOf, statusOf } from './progress';
import { scoredCriteria } from './rules/criterionKeys';
import { PACIFIC_NORTHWEST } from './rules/presets';
import { changeRules } from './rules/ruleEdits';

const blank = unscoredCookOff();
const scored = scoredCookOff();
const [ribs, dessert] = ['Ribs', 'Dessert'].map((category) => boxRef(blank, category, 101));
const seat = (number: number, category = 'Dessert') => cardRef(blank, category, 101, number);
const penalty = (...criteria: string[]) => ({ kind: 'penalty', criteria }) as const;
const gapsIn = (contest) => gapsOf(contest).map((gap) => describeGap(contest, gap));

test('a card must be on its own category’s scale', () => {
  assert.deepEqual(cardAt(keyed(blank, 'Dessert', 101, '34'), seat(1)).values, { taste: 3, creativity: 4 });
  assert.throws(() => keyed(blank, 'Dessert', 101, '99'), { title: 'Card not saved' });
  assert.throws(() => keyed(blank, 'Ribs', 101, '345'), { title: 'Card not saved' });
});

test('any three seats fill a box that takes three judges, and a fourth is refused', () => {
  assert.deepEqual(gapsOf(scored), []);
  assert.throws(() => keyed(scored, 'Dessert', 102, '55'), {
    reason: 'Dessert, box 102 already has cards from 3 judges.',
  });
});

test('progress and gaps count each category’s own judges', () => {
  assert.equal(contestProgress(blank).expected, 3 * 6 + 3 * 3);
  assert.deepEqual(gapsIn(deleteCard(deleteCard(scored, seat(1)), seat(1, 'Ribs'))), ['5 of 6 cards', '2 of 3 cards']);
});

test('what was remembered of a box is forgotten when its scorecard changes', () => {
  assert.deepEqual([contestProgress(scored).counted, thingsToCheck(scored)], [27, []]);
  const scorecard = { ...DESSERT, allowedValues: [3, 4, 5] };
  const narrowed = { ...scored, categories: [scored.categories[0], { ...scored.categories[1], scorecard }] };
  assert.equal(contestProgress(narrowed).counted, 26);
  assert.equal(thingsToCheck(narrowed).filter(({ kind }) => kind === 'notCounting').length, 1);
});

test('a lost card is averaged on the category’s scale, and follows a correction', () => {
  const filled = fillLostCard(keyed(blank, 'Dessert', 101, '53 23'), seat(6), context);
  assert.deepEqual(cardAt(filled, seat(6)).values, { taste: 4, creativity: 3 });
  const revised = reviseCard(filled, { ...seat(1), values: { taste: 4, creativity: 5 } });
  assert.deepEqual(cardAt(revised, seat(6)).values, { taste: 3, creativity: 4 });
});

test('the checks judge a score by its own scale, and a seat that is not needed is not skipped', () => {
  const messages = (...cards) => checkCards(blank, cards).map(({ message }) => message);
  const card = (number: number, values = {}, category?: string) => ({ ...seat(number, category), values });
  assert.deepEqual(messages(card(1), card(2, { taste: 2, creativity: 2 })), []);
  assert.deepEqual(messages(card(1, { taste: 4, creativity: 1 })), [
    'Seat 1 gave creativity 1, a penalty-level score.',
  ]);
  assert.deepEqual(messages(card(1, { taste: 4 }), card(2, { taste: 4 })), ['Seat 1 is not finished.']);
  assert.deepEqual(messages(card(1, {}, 'Ribs'), card(2, { appearance: 9 }, 'Ribs')), ['Seat 1 was skipped.']);
});

test('every card can be verified, and a difference on the category’s own criterion is a correction', () => {
  const queue = cardsToVerify(scored, { order: 'pile', categoryId: null }, () => 0);
  const verified = queue.reduce(
    (contest, ref) => verifyCard(contest, { ...ref, values: cardAt(contest, ref).values }),
    scored,
  );
  assert.deepEqual([queue.length, statusOf(verified)], [27, 'verified']);
  const corrected = verifyCard(scored, { ...seat(1), values: { taste: 5, creativity: 3 } });
  assert.equal(cardAt(corrected, seat(1)).verified, 'corrected');
});

test('a change to the contest’s criteria leaves a category with its own scorecard as it was', () => {
  const penalised = setRuling(scored, dessert, penalty('creativity'));
  assert.deepEqual(entryOf(changeRules(penalised, PACIFIC_NORTHWEST), dessert), entryOf(penalised, dessert));
  assert.deepEqual(scoredCriteria(scored), scored.rules.criteria);
});

test('a seat that stops scoring stops in every category', () => {
  const fewer = changeRules(scored, { ...scored.rules, judgesPerEntry: 5 });
  assert.deepEqual(gapsIn(fewer), ['2 of 3 cards']);
  assert.deepEqual(gapsIn(changeRules(fewer, scored.rules)), []);
});

const toDessert = { scope: 'box', from: seat(1, 'Ribs'), to: seat(1), tray: [] } as const;

test('cards that move to another scorecard are kept, and do not count there', () => {
  const start = keyed(blank, 'Ribs', 101, times(6, '999'));
  const moved = moveCards(start, planMove(start, toDessert));
  assert.deepEqual([entryOf(moved, dessert).cards.length, contestProgress(moved).counted], [6, 0]);
});

test('unsaved values are not taken to a scorecard that would lose them', () => {
  const batch = withCursorOn(boxBatch(blank, ribs, 1), { ...seat(2, 'Ribs'), values: { appearance: 9 } });
  assert.throws(() => batchAfter({ ...toDessert, contest: blank, swaps: false }, batch), { reason: /not saved/ });
});

test('a penalty that moves to another scorecard names only criteria that are on it', () => {
  const carried = (ruling) =>
    penaltyOn(entryOf(carryPenalties(setRuling(blank, ribs, ruling), [{ from: ribs, to: dessert }]), dessert));
  assert.deepEqual(carried(penalty('appearance', 'taste')), penalty('taste'));
  assert.deepEqual(carried(penalty('appearance', 'taste', 'tenderness')), penalty('taste', 'creativity'));
  assert.equal(carried(penalty('appearance')), undefined);
});
