import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context } from '../../testing/contests';
import { record, team } from '../../testing/teams';
import { detailsOf } from '../contest/teams/teamDetails';
import { findDuplicates, withPairDismissed } from './duplicates';
import { mergeRecords } from './edits';
import type { Directory } from './types';
import { usageOf } from './usage';

const DIRECTORY = [
  record('a', 'The Smoke & Bone BBQ Team'),
  record('b', 'Smoke and Bone', { phone: '+18165550100' }),
  record('c', 'Hogs', { phone: '+18165550100', email: 'Pat@example.com' }),
  record('d', 'Pigs', { phone: 'none', email: 'pat@example.com' }),
  record('e', 'Ember', { phone: 'none' }),
];

const pairsWith = (
  rosters: Record<string, string[]>,
  { directory = DIRECTORY as Directory, bothScored = false } = {},
) =>
  findDuplicates(directory, usageOf(directory, new Map(Object.entries(rosters))), () => bothScored).map(
    ({ teams: [first, second], reason }) => `${first.id}${second.id} ${reason}`,
  );

test('a similar name, a phone or an e-mail address makes a pair', () => {
  assert.deepEqual(pairsWith({ spring: ['a'], fall: ['b'] }), ['ab Similar name', 'bc Same phone', 'cd Same e-mail']);
});

test('two teams of one contest are a pair only by name, and never once both were scored', () => {
  const rosters = { spring: ['a', 'b'], fall: ['c', 'd'] };
  assert.deepEqual(pairsWith(rosters), ['ab Similar name', 'bc Same phone']);
  assert.deepEqual(pairsWith(rosters, { bothScored: true }), ['bc Same phone']);
});

test('a pair that is not the same stays dismissed, even after either is merged into another', () => {
  const dismissed = withPairDismissed(DIRECTORY, [DIRECTORY[1], DIRECTORY[2]]);
  assert.deepEqual(pairsWith({}, { directory: dismissed }), ['ab Similar name', 'cd Same e-mail']);
  const merged = mergeRecords(dismissed, dismissed[0], dismissed[1], context.now);
  assert.deepEqual(pairsWith({}, { directory: merged }), ['cd Same e-mail']);
});

test('a merge fills blanks and joins notes, and is hidden only if both were', () => {
  const kept = { ...record('k', 'Hogs', { captainName: 'Ann', notes: 'Paid\nLate' }), hidden: true };
  const double = record('d', 'The Hogs', { captainName: 'Bo', address: '1 Elm St', notes: 'paid\nNeeds power' });
  const [merged, ...rest] = mergeRecords([kept, double], kept, double, context.now);
  assert.deepEqual(
    [detailsOf(merged), merged.hidden, rest],
    [team('Hogs', { captainName: 'Ann', address: '1 Elm St', notes: 'Paid\nLate\nNeeds power' }), false, []],
  );
});
