import assert from 'node:assert/strict';
import { test } from 'node:test';

import { z } from 'zod';

import { context, scoredContest, unscoredContest, withCards } from '../../testing/contests';
import { device, listed, outcomes, recordOf, save } from '../../testing/device';
import { comparable, dump, watched } from '../../testing/storage';
import { storedEntries, updateEntry } from '../contest/entries';
import { recordEdit } from '../contest/history/record';
import { memoryStorage } from './memoryStorage';
import { createRepository } from './repository';

for (const [damage, inflict] of Object.entries({
  'an emptied store': ({ main, name }) => main.destroy(name),
  'every store emptied': ({ main }) => main.names().forEach(main.destroy),
  'a changed snapshot': ({ spoil }) => spoil('snapshot'),
  'a changed patch': ({ spoil }) => spoil('patch.3'),
  'a missing last patch': ({ store }) => store.remove('patch.4'),
})) {
  test(`a phone restores ${damage} from the second copy, and says so once`, () => {
    const phone = device({ phone: true });
    inflict(phone);
    const repository = phone.launch();
    assert.deepEqual(listed(repository).sort(), ['Other', 'Spring Smoke']);
    assert.deepEqual(repository.readContest(phone.id), phone.saves[2]);
    assert.equal(repository.readDirectory().length, 6);
    assert.deepEqual(new Set(outcomes(repository)), new Set(['restored']));
    const again = phone.launch();
    again.checkContest(phone.id);
    assert.deepEqual(outcomes(again), []);
  });
}

test('with no copy, a gap shortens the contest and what follows it is set aside', () => {
  const { launch, store, id, saves, aside } = device({ phone: false });
  store.remove('patch.3');
  const repository = launch();
  assert.deepEqual(repository.readContest(id), saves[0]);
  assert.deepEqual(outcomes(repository), ['shortened']);
  assert.equal(aside().length, 1);
  assert.deepEqual(save(repository, id, 105), launch().readContest(id));
});

test('a damaged contest is listed as such, spares the others, and an import sets it aside', () => {
  const { launch, spoil, id, saves, aside } = device({ phone: false });
  spoil('snapshot');
  const repository = launch();
  assert.throws(() => repository.readContest(id), /This contest is damaged/);
  assert.deepEqual(listed(repository).sort(), ['Other', 'damaged']);
  repository.commit({ contest: { before: null, after: saves[2] } });
  assert.equal(aside().length, 4);
  assert.deepEqual(launch().readContest(id), saves[2]);
});

test('data from a newer version is refused and left untouched', () => {
  const { main, launch, store, id, saves } = device({ phone: true });
  store.set('snapshot', '{"version":3,"other":true}');
  main.open('app').set('theme', '{"version":3,"other":true}');
  const before = dump(main);
  const repository = launch();
  const slot = repository.appSlot('theme', z.string());
  assert.equal(slot.read(), undefined);
  assert.throws(() => slot.write('dark'), /newer version/);
  assert.throws(() => repository.readContest(id), /newer version/);
  assert.throws(() => repository.commit({ contest: { before: null, after: saves[0] } }), /newer version/);
  assert.deepEqual(outcomes(repository), ['newer', 'newer']);
  assert.deepEqual(dump(main), before);
});

test('once reopened, it reads what another tab has stored, and adds to that', () => {
  const { launch, repository: first, id } = device({ phone: false });
  const second = launch();
  save(second, id, 104);
  second.commit({ directory: second.readDirectory().slice(1) });
  first.reopen();
  assert.equal(first.readDirectory().length, 5);
  save(first, id, 105);
  assert.equal(storedEntries(launch().readContest(id)).length, 5);
});

test('the list is made without reading a contest, and survives a lost index', () => {
  const { main, launch, id, saves } = device({ phone: false });
  const opened = new Set<string>();
  launch().deleteContest(id, context.now);
  launch().commit({ contest: { before: null, after: saves[0] } });
  createRepository({ ...main, open: (name) => (opened.add(name), main.open(name)) }).listContests();
  assert.ok(![...opened].some((name) => name.startsWith('contest-')));
  main.destroy('index');
  assert.deepEqual(listed(launch()).sort(), ['Other', 'Spring Smoke']);
  assert.equal(launch().listAll().deleted.length, 1);
});

test('a Save is one write, of the same size at 600 teams as at 6', () => {
  const [small, large] = [6, 600].map((teams) => {
    const sizes: number[] = [];
    const repository = createRepository(watched(memoryStorage(), ({ value }) => sizes.push(value?.length)));
    const contest = withCards(unscoredContest(teams), 'Ribs', 101, '999');
    repository.commit({ contest: { before: null, after: contest } });
    sizes.length = 0;
    save(repository, contest.id, 102);
    assert.equal(sizes.length, 1);
    return sizes[0];
  });
  // Only the checksum's digits can differ.
  assert.ok(Math.abs(large - small) < 10);
});

test("600 teams keyed and verified card by card, then replaced twice, fit a browser's 5 MB", (t) => {
  const sizes = new Map<string, number>();
  let [used, peak, clock] = [0, 0, Date.parse(context.now)];
  const main = memoryStorage();
  const repository = createRepository(
    watched(main, ({ name, key, value }) => {
      const size = value === undefined ? 0 : name.length + key.length + value.length + 1;
      used += size - (sizes.get(name + key) ?? 0);
      sizes.set(name + key, size);
      peak = Math.max(peak, used);
    }),
  );
  const scored = scoredContest(600);
  const details = { captainName: 'Josephine Delacroix', address: '1200 Hickory Lane, Kansas City, MO 64101' };
  const teams = scored.teams.map((team) => ({ ...team, ...details, phone: '+18165550100', email: 'jo@example.com' }));
  let contest = { ...scored, teams, entries: new Map(), changes: [] };
  repository.commit({ contest: { before: null, after: contest }, directory: teams.map(recordOf) });
  const edit = (ref, change) => {
    const now = new Date((clock += 9123)).toISOString();
    const edited = updateEntry(contest, ref, (entry) => ({ ...entry, cards: change(entry.cards, now) }));
    const after = recordEdit(contest, edited, { ...context, now });
    repository.commit({ contest: { before: contest, after } });
    repository.upkeep();
    contest = after;
  };
  const cards = storedEntries(scored).flatMap(({ entry, ...ref }) => entry.cards.map((card) => ({ ref, card })));
  for (const { ref, card } of cards) {
    edit(ref, (saved, now) => [...saved, { ...card, enteredAt: now }]);
  }
  for (const { ref, card } of cards) {
    edit(ref, (saved) => saved.map((each) => (each.id === card.id ? { ...each, verified: 'ok' } : each)));
  }
  assert.deepEqual(comparable(createRepository(main).readContest(contest.id)), comparable(contest));
  for (const name of ['Second', 'Third']) repository.commit({ contest: { before: null, after: { ...contest, name } } });
  assert.equal(createRepository(main).readReplaced(contest.id).name, 'Second');
  t.diagnostic(`${peak} characters at the peak`);
  assert.ok(peak < 5_000_000);
});
