import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { context, unscoredContest } from '../../testing/contests';
import { listed } from '../../testing/device';
import { fileOf, RELEASES, storageOf } from '../../testing/fixtures/releases';
import { digestOf } from '../base/hash';
import { readContestFile } from '../contest/file/read';
import { memoryStorage } from './memoryStorage';
import { createRepository } from './repository';
import type { Storage } from './storage';

const SPRING_STORE = 'contest-b0b2e1b07458ec271977';

const ruleSetsIn = (storage: Storage) =>
  createRepository(storage).ruleSets(z.looseObject({ id: z.string(), name: z.string() }));
const ruleSetNames = (storage: Storage) =>
  ruleSetsIn(storage)
    .read()
    .map(({ name }) => name)
    .sort();
const contestNames = (storage: Storage) => listed(createRepository(storage)).sort();

function rewrite(storage: Storage, name: string, key: string, change: (text: string) => string) {
  const store = storage.open(name);
  store.set(key, change(store.get(key)));
}

const asNewer = (text: string) => text.replace('"version":1', '"version":999');

for (const release of RELEASES) {
  const spring = readContestFile(fileOf(release, 'contest.bbq.json'));
  // On a fresh launch each time, so that no list has yet said where the contest is.
  const importSpring = (storage: Storage) =>
    createRepository(storage).commit({ contest: { before: null, after: spring } });

  for (const index of ['kept', 'lost']) {
    const title = (what: string) => `${release}, index ${index}: ${what}`;
    const stored = () => {
      const storage = storageOf(release);
      if (index === 'lost') storage.destroy('index');
      return storage;
    };

    test(title('a contest is found by its id, and an import replaces it'), () => {
      assert.equal(createRepository(stored()).readContest(spring.id).name, 'Spring Smoke');
      const storage = stored();
      importSpring(storage);
      assert.deepEqual(contestNames(storage), ['Fall Classic', 'Spring Smoke']);
      assert.equal(createRepository(storage).listAll().deleted.length, release === 'extended-v1' ? 1 : 0);
      assert.equal(createRepository(storage).readReplaced(spring.id).name, 'Spring Smoke');
    });

    test(title('an import takes the place of a damaged contest'), () => {
      const storage = stored();
      rewrite(storage, SPRING_STORE, 'snapshot', (text) => text.slice(0, 500));
      assert.throws(() => createRepository(storage).readContest(spring.id));
      importSpring(storage);
      assert.deepEqual(contestNames(storage), ['Fall Classic', 'Spring Smoke']);
    });

    test(title('an import is refused where a newer version has stored the contest'), () => {
      const storage = stored();
      rewrite(storage, SPRING_STORE, 'snapshot', asNewer);
      assert.throws(() => importSpring(storage), /newer/);
      assert.equal(contestNames(storage).length, 2);
    });

    test(title('a deleted contest stays apart from its import, and comes back in its place'), () => {
      const storage = stored();
      const key = createRepository(storage).deleteContest(spring.id, context.now);
      assert.equal(createRepository(storage).readContest(spring.id), undefined);
      importSpring(storage);
      const deleted = createRepository(storage).readDeleted(key);
      createRepository(storage).restoreDeleted(key, { ...deleted, name: 'Restored' }, context.now);
      assert.equal(createRepository(storage).readContest(spring.id).name, 'Restored');
      assert.deepEqual(contestNames(storage), ['Fall Classic', 'Restored']);
    });
  }

  test(`${release}: a stored rule set is changed and removed where it is`, () => {
    const storage = storageOf(release);
    const [backyard, patio] = ruleSetsIn(storage)
      .read()
      .sort((a, b) => a.name.localeCompare(b.name));
    ruleSetsIn(storage).put({ ...backyard, name: 'Garden' });
    assert.deepEqual(ruleSetNames(storage), ['Garden', 'Patio']);
    assert.equal(
      storage
        .open('app')
        .keys()
        .filter((key) => key.startsWith('ruleSets')).length,
      2,
    );
    ruleSetsIn(storage).remove(patio.id);
    ruleSetsIn(storage).remove(backyard.id);
    assert.deepEqual(ruleSetNames(storage), []);
  });
}

test('a rule set from a newer version is not stored a second time', () => {
  const storage = storageOf('extended-v1');
  const [ruleSet] = ruleSetsIn(storage).read();
  const app = storage.open('app');
  const key = app.keys().find((each) => each.startsWith('ruleSets.') && app.get(each).includes(ruleSet.id));
  rewrite(storage, 'app', key, asNewer);
  assert.throws(() => ruleSetsIn(storage).put(ruleSet), /newer/);
});

test('finding a contest opens no other contest’s store', () => {
  const storage = storageOf('extended-v1');
  const [{ id }] = createRepository(storage)
    .listContests()
    .filter(({ name }) => name === 'Spring Smoke');
  const opened = new Set<string>();
  createRepository({ ...storage, open: (name) => (opened.add(name), storage.open(name)) }).readContest(id);
  assert.deepEqual(
    [...opened].filter((name) => name.startsWith('contest-')),
    [SPRING_STORE],
  );
});

test('two ids with one digest are kept apart', () => {
  const ids = ['Ā', '\\u256;'];
  assert.equal(digestOf(ids[0]), digestOf(ids[1]));
  const storage = memoryStorage();
  const repository = createRepository(storage);
  for (const id of ids) assert.equal(repository.readContest(id), undefined);
  for (const id of ids) {
    repository.commit({ contest: { before: null, after: { ...unscoredContest(1), id } } });
    ruleSetsIn(storage).put({ id, name: id });
  }
  assert.deepEqual(
    ids.map((id) => createRepository(storage).readContest(id).id),
    ids,
  );
  assert.deepEqual(ruleSetNames(storage), [...ids].sort());
});
