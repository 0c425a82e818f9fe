import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { standingsAsData } from '../../../scripts/standingsOutput';
import { cardRef, context } from '../../../testing/contests';
import { expectedOf, fileOf, RELEASES, storageOf } from '../../../testing/fixtures/releases';
import { dump, watched, withQuota } from '../../../testing/storage';
import { digestOf } from '../../base/hash';
import { deleteCard } from '../../contest/cards/cardEdits';
import { readContestFile } from '../../contest/file/read';
import { writeContestFile } from '../../contest/file/write';
import { historyOf } from '../../contest/history/events';
import { recordEdit, withMilestone } from '../../contest/history/record';
import { describeEvent } from '../../contest/history/wording';
import { placeSchema } from '../../contest/keying/place';
import { contestProgress } from '../../contest/progress';
import { memoryStorage } from '../memoryStorage';
import { StorageFull } from '../problems';
import { seal } from '../record';
import { createRepository } from '../repository';

/** As version 1 printed them. What has been added since must say that there is nothing. */
function resultsOf(contest) {
  const { conflicts, payouts, ...results } = standingsAsData(contest);
  assert.deepEqual([conflicts, payouts], [[], []]);
  return JSON.parse(
    JSON.stringify(results, (key, value) => (key === 'division' && value === null ? undefined : value)),
  );
}

const oldRecords = (storage) =>
  Object.entries(dump(storage)).filter(
    ([place, text]) => place.startsWith('contest-') && /snapshot|patch/.test(place) && text.startsWith('{"version":1'),
  );

/** Reads, and so upgrades, everything. */
function everythingIn(repository) {
  const { contests, deleted } = repository.listAll();
  const ids = contests.map(({ id }) => id).sort();
  return {
    contests: ids.map((id) => [repository.readContest(id), repository.readReplaced(id)]),
    deleted: deleted.map(({ key }) => repository.readDeleted(key)),
    drafts: ids.map((id) => repository.contestSlot(id, 'draft', z.unknown()).read()),
    directory: repository.readDirectory(),
  };
}

function withCardDeleted(repository, id) {
  const before = repository.readContest(id);
  const after = recordEdit(before, deleteCard(before, cardRef(before, 'Ribs', 101, 1)), context);
  repository.commit({ contest: { before, after } });
  return after;
}

for (const release of RELEASES) {
  const exported = readContestFile(fileOf(release, 'contest.bbq.json'));
  const { id } = exported;
  const expected = expectedOf(release);

  test(`${release}: the stored contest and its file give the results, draws and History that they did`, () => {
    const storage = storageOf(release);
    const upgraded = createRepository(storage, memoryStorage()).readContest(id);
    const again = createRepository(storage).readContest(id);
    for (const contest of [exported, upgraded, again, readContestFile(Buffer.from(writeContestFile(again)))]) {
      assert.deepEqual(resultsOf(contest), expected.tally);
      const shown = historyOf(contest).map((event) => Object.values(describeEvent(event, contest)).flat());
      assert.deepEqual(
        shown.reverse(),
        expected.history.map((lines) => lines.slice(0, -1)),
      );
    }
    assert.equal(contestProgress(createRepository(storage).readReplaced(id)).stored, 3);
  });

  test(`${release}: a phone that upgrades it and one that imports its file arrive at the same changes`, () => {
    const idsOf = ({ changes }) => changes.map((change) => change.id).sort();
    assert.deepEqual(idsOf(createRepository(storageOf(release)).readContest(id)), idsOf(exported));
  });

  for (const isKill of [true, false]) {
    test(`${release}: nothing is lost to ${isKill ? 'a kill' : 'a failure'} at any write of the upgrade`, () => {
      const whole = everythingIn(createRepository(storageOf(release)));
      let write = 0;
      for (let struck = true; struck; write += 1) {
        const [main, copies] = [storageOf(release), memoryStorage()];
        let left = write;
        const strike = () => {
          left -= 1;
          if (isKill ? left < 0 : left === -1) throw new Error('fault');
        };
        const interrupted = createRepository(watched(main, strike), watched(copies, strike));
        assert.deepEqual(everythingIn(interrupted), whole, `write ${write}`);
        interrupted.upkeep();
        struck = left < 0;

        const next = isKill ? createRepository(main, copies) : interrupted;
        left = Infinity;
        assert.deepEqual(everythingIn(next), whole, `write ${write}`);
        const changed = withCardDeleted(next, id);
        assert.deepEqual(createRepository(main, copies).readContest(id), changed, `write ${write}`);
        assert.deepEqual(
          next.upkeep().filter(({ outcome }) => outcome !== 'notCopied'),
          [],
        );
        if (!struck) assert.deepEqual(oldRecords(main), []);
      }
      assert.ok(write > 10);
    });
  }

  test(`${release}: a browser spends room only on the contest that is changed`, () => {
    const storage = storageOf(release);
    const before = oldRecords(storage);
    const repository = createRepository(storage);
    everythingIn(repository);
    repository.upkeep();
    assert.deepEqual(oldRecords(storage), before);
    const changed = withCardDeleted(repository, id);
    assert.deepEqual(createRepository(storage).readContest(id), changed);
    assert.ok(oldRecords(storage).length > 0 && !oldRecords(storage).some(([, text]) => text.includes('Spring Smoke')));
  });

  test(`${release}: a delete is undone where there is no room to upgrade`, () => {
    const { storage, fill } = withQuota(storageOf(release));
    const repository = createRepository(storage);
    const key = repository.deleteContest(id, context.now);
    fill();
    repository.restoreDeleted(key, withMilestone(repository.readDeleted(key), 'restored', context), context.now);
    assert.deepEqual(resultsOf(createRepository(storage).readContest(id)), expected.tally);
  });

  test(`${release}: with no room to upgrade, the contest opens and exports, and is left as it was`, () => {
    const inner = storageOf(release);
    const before = oldRecords(inner);
    const repository = createRepository(watched(inner, ({ value }) => assert.equal(value, undefined)));
    assert.deepEqual(
      resultsOf(readContestFile(Buffer.from(writeContestFile(repository.readContest(id))))),
      expected.tally,
    );
    assert.throws(() => withCardDeleted(repository, id), StorageFull);
    assert.deepEqual(oldRecords(inner), before);
  });
}

test('a version 1 patch that cannot be applied is set aside, and the rest is upgraded', () => {
  const storage = storageOf('released-v1');
  const { id } = readContestFile(fileOf('released-v1', 'contest.bbq.json'));
  const [name] = oldRecords(storage)
    .find(([place, text]) => place.endsWith('snapshot') && text.includes(id))[0]
    .split('\\');
  const store = storage.open(name);
  const last = Math.max(...store.keys().map((key) => Number(key.split('.')[1] ?? 0)));
  // As two tabs could leave it: the patch keeps a card that the box never had.
  const orphan = {
    updatedAt: context.now,
    entries: { words: ['a', 'b'], entries: [[0, 1, [0], null, []]] },
    history: [],
  };
  store.set(`patch.${last + 1}`, seal(orphan).replace('"version":2', '"version":1'));
  const repository = createRepository(storage);
  assert.deepEqual(resultsOf(repository.readContest(id)), expectedOf('released-v1').tally);
  assert.deepEqual(
    repository.upkeep().map(({ outcome }) => outcome),
    ['shortened'],
  );
  withCardDeleted(repository, id);
  assert.equal(store.get('epoch'), undefined);
});

test('the slip that was open is still there', () => {
  const repository = createRepository(storageOf('extended-v1'));
  const { id } = repository.listContests().find(({ name }) => name === 'Fall Classic');
  assert.equal(repository.contestSlot(id, 'place', placeSchema).read().step.batch.cards.length, 2);
});

// Phones upgrade on different days, to different versions of the app.
test('the ids that version 1 data is given never change', () => {
  const { changes } = readContestFile(fileOf('released-v1', 'contest.bbq.json'));
  assert.equal(
    digestOf(
      changes
        .map(({ id }) => id)
        .sort()
        .join(),
    ),
    'bfy8922tbyd8',
  );
});
