import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rulesWith, unscoredContest } from '../../testing/contests';
import { withNoTurnIn } from '../../testing/reports';
import { checkCardsNeeded } from './limits';

const categories = Array.from({ length: 20 }, (_, index) => `Category ${index + 1}`);
const small = unscoredContest(1, { rules: rulesWith({}, categories) });

const withTeams = (count: number, judgesPerEntry = 6) => ({
  ...small,
  rules: { ...small.rules, judgesPerEntry },
  teams: Array.from({ length: count }, (_, index) => ({
    ...small.teams[0],
    id: `team ${index}`,
    turnInNumber: 101 + index,
  })),
});

test('a setup that needs more than 100,000 cards is refused, with its figures and the limit', () => {
  assert.doesNotThrow(() => checkCardsNeeded(withTeams(1000, 5)));
  assert.throws(() => checkCardsNeeded(withTeams(1000)), {
    title: 'Too many cards',
    reason:
      '1,000 teams in 20 categories, with 6 judges per entry, would need 120,000 cards. ' +
      'A contest can have at most 100,000 cards.',
  });
});

test('boxes that need no cards are left out of the count', () => {
  const over = withTeams(834);
  const without = (boxes: number) =>
    categories.slice(0, boxes).reduce((contest, name) => withNoTurnIn(contest, name, 101), over);
  assert.throws(() => checkCardsNeeded(without(13)), { reason: /100,002 cards/ });
  assert.doesNotThrow(() => checkCardsNeeded(without(14)));
});

test('a contest that is already past the limit can be changed, but not made larger', () => {
  assert.doesNotThrow(() => checkCardsNeeded(withTeams(900), withTeams(900)));
  assert.doesNotThrow(() => checkCardsNeeded(withTeams(899), withTeams(900)));
  assert.throws(() => checkCardsNeeded(withTeams(901), withTeams(900)), { title: 'Too many cards' });
});
