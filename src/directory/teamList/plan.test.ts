import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context } from '../../../testing/contests';
import { record, team } from '../../../testing/teams';
import { detailsOf } from '../../contest/teams/teamDetails';
import { applyPlan, planImport } from './plan';
import { readTable } from './table';
import { teamsIn } from './teams';

const DIRECTORY = [{ ...record('hogs', 'Hogs', { email: 'old@example.com' }), hidden: true }, record('pigs', 'Pigs')];
const LIST = teamsIn(
  readTable('Team,Captain,Email,Turn-in number\nHOGS,Pat,new@example.com,7\nPigs,,,\nEmber,,,'),
  'US',
);

test('a plan tells new teams from matched ones, and skips those already in the contest', () => {
  const { teams, skipped } = planImport(LIST, DIRECTORY, ['pigs']);
  assert.deepEqual(
    teams.map(({ match }) => match?.id),
    ['hogs', undefined],
  );
  assert.deepEqual(skipped, [{ row: 3, text: 'Pigs', reason: 'Already in this contest' }]);
});

test('a match has only its blanks filled, and comes back if it was hidden', () => {
  const { directory, entrants } = applyPlan(planImport(LIST, DIRECTORY), DIRECTORY, context);
  assert.deepEqual(directory.map(detailsOf), [
    team('Hogs', { captainName: 'Pat', email: 'old@example.com' }),
    team('Pigs'),
    team('Ember'),
  ]);
  assert.equal(directory[0].hidden, false);
  assert.deepEqual(
    entrants.map(({ wantedNumber }) => wantedNumber),
    [7, undefined, undefined],
  );
});
