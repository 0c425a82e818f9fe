import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cardRef, context, rulesWith, seededRandom, withCards } from '../../testing/contests';
import { device, listed, outcomes, save } from '../../testing/device';
import { runs } from '../../testing/soak';
import { comparable, dump } from '../../testing/storage';
import { deleteCard } from '../contest/cards/cardEdits';
import { recordEdit } from '../contest/history/record';
import { ruleSetSchema } from '../contest/rules/rules';
import { standingsOf } from '../scoring/standings';
import { seal } from './record';
import { DEFAULT_SETTINGS, settingsSchema } from './settings';

/** Two tabs save into one place, and the one that lost goes on to delete a card that was never stored. */
function afterCollision({ phone }: { phone: boolean }) {
  const found = device({ phone });
  const { launch, id } = found;
  const [loser, winner] = [launch(), launch()];
  winner.readContest(id);
  const before = save(loser, id, 104, '999 888');
  const stood = save(winner, id, 105);
  const after = recordEdit(before, deleteCard(before, cardRef(before, 'Ribs', 104, 1)), context);
  loser.commit({ contest: { before, after } });
  return { ...found, stood };
}

for (const phone of [false, true]) {
  test(`after two tabs collided, the contest opens as it last stood (${phone ? 'with' : 'no'} copy)`, () => {
    const { launch, id, stood } = afterCollision({ phone });
    const repository = launch();
    assert.deepEqual(repository.readContest(id).entries, stood.entries);
    assert.deepEqual(save(repository, id, 106), launch().readContest(id));
  });
}

test('such a contest can be deleted or imported again without being opened', () => {
  const deleted = afterCollision({ phone: false });
  deleted.launch().deleteContest(deleted.id, context.now);
  assert.deepEqual(listed(deleted.launch()), ['Other']);

  const { launch, id, saves, stood } = afterCollision({ phone: false });
  launch().commit({ contest: { before: null, after: saves[0] } });
  assert.deepEqual([launch().readContest(id), launch().readReplaced(id).entries], [saves[0], stood.entries]);
});

test('a card for a team that another tab removed is kept, as a conflict', () => {
  const { launch, id, saves } = device({ phone: false });
  const [scorer, remover] = [launch(), launch()];
  const [mine, theirs] = [scorer, remover].map((each) => each.readContest(id));
  const fewer = { ...saves[2], teams: theirs.teams.slice(0, 5) };
  remover.commit({ contest: { before: theirs, after: fewer } });
  save(scorer, id, 104);
  const before = scorer.readContest(id);
  scorer.commit({ contest: { before, after: withCards(before, 'Ribs', mine.teams[5].turnInNumber, '999') } });
  const { teams, entries, conflicts } = launch().readContest(id);
  assert.deepEqual([teams, entries, conflicts.map(({ kind }) => kind)], [fewer.teams, fewer.entries, ['removed']]);
});

test('on a phone, a record that cannot be applied is taken from the second copy', () => {
  const { launch, store, id, saves } = device({ phone: true });
  store.set('snapshot', seal({ revision: 1, value: { contest: {} } }));
  store.set('patch.3', seal({ entries: 7 }));
  const repository = launch();
  assert.deepEqual(repository.readContest(id), saves[2]);
  assert.deepEqual(outcomes(repository), ['restored']);
});

const JUNK = [null, 7, 'text', [], {}, [null], { revision: 1 }];

/** The data with one value, at a random depth, replaced by junk. */
function mutated(data: unknown, random: () => number): unknown {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const keys = typeof data === 'object' && data !== null ? Object.keys(data) : [];
  if (keys.length === 0 || random() < 0.15) return pick(JUNK);
  const key = pick(keys);
  return Object.assign(structuredClone(data), { [key]: mutated(data[key], random) });
}

test('with junk anywhere in any record, the rest is read, and the contest can be imported again or deleted', () => {
  for (let seed = 1; seed <= runs(200, 4000); seed += 1) {
    const random = seededRandom(seed);
    const { main, launch, repository: first, id, saves } = device({ phone: false });
    first.appSlot('settings', settingsSchema).write(DEFAULT_SETTINGS);
    const records = Object.entries(dump(main));
    const [place, text] = records[Math.floor(random() * records.length)];
    const [name, key] = place.split('\\');
    main.open(name).set(key, seal(mutated(JSON.parse(text).data, random)));

    const repository = launch();
    const where = `seed ${seed}, ${place}`;
    assert.doesNotThrow(() => {
      for (const summary of repository.listContests()) {
        assert.equal(typeof summary.name + typeof summary.date, 'stringstring');
        repository.rosterOf(summary.id).map((each) => each.length);
        const contest = repository.readIntact(summary.id);
        if (contest) standingsOf(contest);
        repository.readReplaced(summary.id);
      }
      repository.readDirectory().map((team) => team.name.length + team.formerIds.length);
      repository.appSlot('settings', settingsSchema).read();
    }, where);
    repository.commit({ contest: { before: null, after: saves[2] } });
    assert.deepEqual(comparable(launch().readContest(id)), comparable(saves[2]), where);
    repository.deleteContest(id, context.now);
    assert.equal(launch().readIntact(id), undefined, where);
  }
});

for (const [loss, inflict] of Object.entries({
  'an emptied directory': (main) => main.destroy('directory'),
  'a directory without its snapshot': (main) => main.open('directory').remove('snapshot'),
})) {
  test(`${loss} is reported once`, () => {
    const { main, launch } = device({ phone: false });
    inflict(main);
    for (const expected of [['lost'], []]) {
      const repository = launch();
      assert.deepEqual(repository.readDirectory(), []);
      assert.deepEqual(outcomes(repository), expected);
    }
  });
}

const [backyard, ribOff, steak] = ['Backyard', 'Rib-off', 'Steak'].map((name) => rulesWith({ id: name, name }));
const namesIn = (ruleSets) =>
  ruleSets
    .read()
    .map(({ name }) => name)
    .sort();

test('an unreadable rule set in a list from an earlier version is set aside, and the others stay', () => {
  const { main, launch } = device({ phone: false });
  main.open('app').set('ruleSets', seal([backyard, { ...ribOff, criteria: [] }]));
  const repository = launch();
  const ruleSets = repository.ruleSets(ruleSetSchema);
  assert.deepEqual(namesIn(ruleSets), ['Backyard']);
  assert.deepEqual(repository.upkeep(), [{ subject: 'ruleSet', outcome: 'damaged' }]);
  ruleSets.put(steak);
  assert.deepEqual(namesIn(launch().ruleSets(ruleSetSchema)), ['Backyard', 'Steak']);
  assert.match(JSON.stringify(dump(main)), /Rib-off/);
});

test('a changed character costs only the rule set that it is in', () => {
  const { main, launch, repository } = device({ phone: false });
  [backyard, ribOff, steak].forEach(repository.ruleSets(ruleSetSchema).put);
  const app = main.open('app');
  for (const key of app.keys()) app.set(key, app.get(key).replace('Rib-off', 'Rib-of'));
  assert.deepEqual(namesIn(launch().ruleSets(ruleSetSchema)), ['Backyard', 'Steak']);
});
