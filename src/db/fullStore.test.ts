import assert from 'node:assert/strict';
import { test } from 'node:test';

import { context, scoredContest } from '../../testing/contests';
import { recordOf } from '../../testing/device';
import { withQuota } from '../../testing/storage';
import { withMilestone } from '../contest/history/record';
import { memoryStorage } from './memoryStorage';
import { StorageFull } from './problems';
import { createRepository } from './repository';

const contest = scoredContest(30);

function fullBrowser({ reserve }: { reserve: boolean }) {
  const { storage, used, fill } = withQuota(memoryStorage());
  const repository = createRepository(storage);
  if (reserve) repository.fillReserve();
  repository.commit({ contest: { before: null, after: contest }, directory: contest.teams.map(recordOf) });
  fill();
  return { repository, used, fill, launch: () => createRepository(storage) };
}

test('deleting a directory team from a full store gives room back, and adding one is refused', () => {
  const { repository, used, launch } = fullBrowser({ reserve: true });
  const teams = repository.readDirectory();
  assert.throws(() => repository.commit({ directory: [...teams, { ...teams[0], id: 'new' }] }), StorageFull);
  const before = used();
  repository.commit({ directory: teams.slice(1) });
  assert.ok(used() < before);
  assert.deepEqual(launch().readDirectory(), teams.slice(1));
});

for (const reserve of [true, false]) {
  test(`a contest is deleted from a full store ${reserve ? 'with' : 'that has no'} reserve, and then frees its room`, () => {
    const { repository, used, launch } = fullBrowser({ reserve });
    const before = used();
    const key = repository.deleteContest(contest.id, context.now);
    assert.deepEqual(launch().listContests(), []);
    assert.deepEqual(launch().readDeleted(key), contest);
    repository.eraseDeleted(key);
    assert.ok(used() < before - 50_000);
    assert.deepEqual(launch().listAll(), { contests: [], deleted: [] });
  });
}

test('a deletion is undone on a store that has filled again', () => {
  const { repository, fill, launch } = fullBrowser({ reserve: true });
  const key = repository.deleteContest(contest.id, context.now);
  fill();
  const restored = withMilestone(contest, 'restored', context);
  repository.restoreDeleted(key, restored, context.now);
  assert.deepEqual(launch().readContest(contest.id), restored);
});
