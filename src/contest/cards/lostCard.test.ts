import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  boxRef,
  cardRef,
  cardsOn,
  contestOf,
  context,
  times,
  unscoredContest,
  valuesOf,
  withCards,
} from '../../../testing/contests';
import { cardAt, entryOf, fittingCards } from '../entries';
import { statusOf } from '../progress';
import { changeRules } from '../rules/ruleEdits';
import type { Contest } from '../types';
import { deleteCard, fillLostCard, reviseCard, saveCards } from './cardEdits';
import { verifyCard } from './verification';

const seat = (contest: Contest, number: number) => cardRef(contest, 'Ribs', 101, number);
const paper = (contest: Contest, number: number, card: string) => ({
  ...seat(contest, number),
  values: valuesOf(contest.rules, card),
});

function withLostCard(cards: string, number = 6) {
  const contest = contestOf({ Ribs: [cards] });
  return fillLostCard(contest, seat(contest, number), context);
}

const lostCard = (contest: Contest) => cardsOn(contest, 'Ribs', 101).slice(-3);

test('a lost card is the mean of the others, at the nearest allowed value', () => {
  assert.equal(lostCard(withLostCard('877 988 999 999')), '988');
});

test('a half rounds up, also across a hole in the scale', () => {
  assert.equal(lostCard(withLostCard('821 955')), '952');
});

test('a box with no cards has nothing to average', () => {
  assert.throws(() => withLostCard(''), /Nothing to average/);
});

test('an averaged card follows every change to the cards that it came from', () => {
  const contest = withLostCard('959');
  assert.equal(lostCard(reviseCard(contest, paper(contest, 1, '989'))), '989');
  assert.equal(lostCard(verifyCard(contest, paper(contest, 1, '979'))), '979');
  assert.equal(lostCard(saveCards(contest, [paper(contest, 2, '797')], context)), '878');
  assert.deepEqual(entryOf(deleteCard(contest, seat(contest, 1)), boxRef(contest, 'Ribs', 101)).cards, []);
});

test('an averaged card needs no verifying, until the real one turns up', () => {
  const verified = [1, 2, 3, 4, 5].reduce(
    (contest, number) => verifyCard(contest, paper(contest, number, '999')),
    withLostCard(times(5, '999')),
  );
  assert.equal(statusOf(verified), 'verified');
  const found = reviseCard(verified, paper(verified, 6, '888'));
  assert.equal(cardAt(found, seat(found, 6)).averaged, false);
  assert.equal(statusOf(found), 'scoring');
});

test('an averaged card that the rules set aside cannot come back as a seventh card', () => {
  const keyed = withCards(unscoredContest(7), 'Ribs', 101, '999 999 777 777 777');
  const averaged = fillLostCard(keyed, seat(keyed, 6), context);
  const contest = withCards(changeRules(averaged, { ...keyed.rules, allowedValues: [7, 9] }), 'Ribs', 101, '999', 2);
  assert.equal(fittingCards(entryOf(contest, seat(contest, 1)), contest.rules).length, 6);
});

test('an averaged card leaves out a card that the rules no longer allow, until they allow it again', () => {
  const contest = withLostCard('999 999 999 999 919');
  const stricter = changeRules(contest, { ...contest.rules, allowedValues: [5, 6, 7, 8, 9] });
  assert.deepEqual([contest, stricter, changeRules(stricter, contest.rules)].map(lostCard), ['979', '999', '979']);
});
