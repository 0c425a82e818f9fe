import assert from 'node:assert/strict';
import { test } from 'node:test';

import { record } from '../../testing/teams';
import { findDuplicates } from './duplicates';
import { usageOf } from './usage';

const DIRECTORY = [
  record('a', 'The Smoke & Bone BBQ Team'),
  record('b', 'Smoke and Bone', { phone: '+18165550100' }),
  record('c', 'Hogs', { phone: '+18165550100', email: 'Pat@example.com' }),
  record('d', 'Pigs', { phone: 'none', email: 'pat@example.com' }),
  record('e', 'Ember', { phone: 'none' }),
];

const pairsWith = (rosters: Record<string, string[]>) =>
  findDuplicates(DIRECTORY, usageOf(DIRECTORY, new Map(Object.entries(rosters)))).map(
    ({ teams: [first, second], reason }) => `${first.id}${second.id} ${reason}`,
  );

test('a similar name, a phone or an e-mail address makes a pair', () => {
  assert.deepEqual(pairsWith({ spring: ['a'], fall: ['b'] }), ['ab Similar name', 'bc Same phone', 'cd Same e-mail']);
});

test('two teams of one contest are never a pair', () => {
  assert.deepEqual(pairsWith({ spring: ['a', 'b'], fall: ['c', 'd'] }), ['bc Same phone']);
});
