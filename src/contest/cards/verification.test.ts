import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  cardRef,
  contestOf,
  context,
  scoredContest,
  seededRandom,
  unscoredContest,
  valuesOf,
} from '../../../testing/contests';
import { cardAt } from '../entries';
import type { CardRef, Contest } from '../types';
import { reviseCard, saveCards } from './cardEdits';
import { setRuling } from './rulings';
import { cardsToVerify, verifyCard, type VerifyPlan } from './verification';

const queueOf = (contest: Contest, order: VerifyPlan['order'], categoryId: string | null = null) =>
  cardsToVerify(contest, { order, categoryId }, seededRandom(1));

const paper = (contest: Contest, ref: CardRef, card = '989') => ({ ...ref, values: valuesOf(contest.rules, card) });

test('a match is marked, a difference is corrected, and a later edit unverifies', () => {
  const contest = contestOf({ Ribs: ['989'] });
  const ref = cardRef(contest, 'Ribs', 101, 1);
  assert.equal(cardAt(verifyCard(contest, paper(contest, ref)), ref).verified, 'ok');
  const corrected = verifyCard(contest, paper(contest, ref, '979'));
  assert.deepEqual(cardAt(corrected, ref), {
    ...cardAt(contest, ref),
    verified: 'corrected',
    values: valuesOf(contest.rules, '979'),
  });
  assert.equal(cardAt(reviseCard(corrected, paper(contest, ref)), ref).verified, 'no');
});

test('pile order follows the keying, slip by slip in tray order, and an edit keeps its place', () => {
  const blank = unscoredContest(3);
  const slips = [4, 2].map((seat) => [103, 101, 102].map((box) => cardRef(blank, 'Ribs', box, seat)));
  const keyed = slips.reduce(
    (contest, slip, minute) =>
      saveCards(
        contest,
        slip.map((ref) => paper(blank, ref)),
        { ...context, now: `2027-05-15T17:0${minute}:00.000Z` },
      ),
    blank,
  );
  assert.deepEqual(queueOf(reviseCard(keyed, paper(blank, slips[0][0], '777')), 'pile'), slips.flat());
});

test('both orders hold the same 720 cards, less those that need no verifying', () => {
  const scored = scoredContest(30);
  const pile = queueOf(scored, 'pile');
  const names = (queue: CardRef[]) => queue.map((ref) => JSON.stringify(ref));
  assert.equal(pile.length, 720);
  assert.notDeepEqual(queueOf(scored, 'random'), pile);
  assert.deepEqual(names(queueOf(scored, 'random')).sort(), names(pile).sort());

  const contest = setRuling(verifyCard(scored, paper(scored, pile[6])), pile[0], { kind: 'noTurnIn' });
  assert.deepEqual(queueOf(contest, 'pile'), pile.slice(7));
  assert.deepEqual(queueOf(contest, 'pile', contest.categories[3].id), pile.slice(540));
});
