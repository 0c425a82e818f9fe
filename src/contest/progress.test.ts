import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxRef, cardRef, contestOf, scoredContest, times, unscoredContest } from '../../testing/contests';
import { deleteCard } from './cards/cardEdits';
import { setRuling } from './cards/rulings';
import { updateEntry } from './entries';
import { gapsOf, percentComplete, statusOf } from './progress';
import { changeRules } from './rules/ruleEdits';

const markCards = (contest, box, change) =>
  updateEntry(contest, boxRef(contest, 'Ribs', box), (entry) => ({
    ...entry,
    cards: entry.cards.map((card) => ({ ...card, ...change })),
  }));

test('the status goes from setup through scoring to verified, which needs no gap', () => {
  const full = contestOf({ Ribs: [times(6, '999')] });
  const short = contestOf({ Ribs: [times(5, '999')] });
  assert.equal(statusOf(unscoredContest(1)), 'setup');
  assert.equal(statusOf(full), 'scoring');
  assert.equal(statusOf(markCards(full, 101, { verified: 'ok' })), 'verified');
  assert.equal(statusOf(markCards(short, 101, { verified: 'ok' })), 'scoring');
});

test('one missing card among thousands keeps completeness below 100', () => {
  const contest = scoredContest(120);
  assert.equal(percentComplete(contest), 100);
  assert.equal(percentComplete(deleteCard(contest, cardRef(contest, 'Chicken', 101, 1))), 99);
});

test('completeness leaves out a no turn-in', () => {
  const contest = contestOf({ Ribs: [times(3, '999'), ''] });
  assert.equal(percentComplete(contest), 25);
  assert.equal(percentComplete(setRuling(contest, boxRef(contest, 'Ribs', 102), { kind: 'noTurnIn' })), 50);
});

test('a card that is unsaved or no longer fits the rules leaves a gap', () => {
  const contest = contestOf({ Ribs: [`${times(5, '999')} 929`] });
  const cardsIn = (each) => gapsOf(each).map(({ cards }) => cards);
  assert.deepEqual(cardsIn(contest), []);
  assert.deepEqual(cardsIn(markCards(contest, 101, { saved: false })), [0]);
  assert.deepEqual(cardsIn(changeRules(contest, { ...contest.rules, allowedValues: [5, 9] })), [5]);
});
