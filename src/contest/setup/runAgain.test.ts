import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, scoredContest } from '../../../testing/contests';
import { statusOf } from '../progress';
import { nameForYear, runAgain } from './runAgain';

const past = { ...scoredContest(7, { name: 'Smoke 2027, Route 12027' }), finalized: true };

const again = (withTeams: boolean) => runAgain(past, { name: 'Again', date: '2028-05-13', withTeams }, context);

test('a contest run again keeps its setup, and has its own scores and draw', () => {
  const contest = again(true);
  const withoutIds = (items: readonly { id: string }[]) => items.map(({ id, ...rest }) => rest);
  assert.equal(statusOf(contest), 'setup');
  assert.notEqual(contest.id, past.id);
  assert.notEqual(contest.drawSeed, past.drawSeed);
  assert.deepEqual(contest.rules, past.rules);
  assert.deepEqual(withoutIds(contest.categories), withoutIds(past.categories));
  assert.deepEqual(withoutIds(contest.judges), withoutIds(past.judges));
  assert.deepEqual(contest.teams, past.teams);
  assert.deepEqual(again(false).teams, []);
});

test('the year in its name moves on', () => {
  assert.equal(nameForYear(past, '2028-05-13'), 'Smoke 2028, Route 12027');
});
