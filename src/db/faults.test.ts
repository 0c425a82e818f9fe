import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { rulesWith, seededRandom, testContext, unscoredContest } from '../../testing/contests';
import { runs } from '../../testing/soak';
import { comparable, watched } from '../../testing/storage';
import { deleteCard, saveCards } from '../contest/cardEdits';
import { liftRuling, setRuling } from '../contest/rulings';
import { cardAt } from '../contest/entries';
import { withHistory } from '../contest/history';
import { changeRules } from '../contest/ruleEdits';
import { BLANK_TEAM } from '../contest/teamDetails';
import type { Contest } from '../contest/types';
import { summaryOf } from './contestIndex';
import { memoryStorage } from './memoryStorage';
import { StorageFull } from './problems';
import { createRepository, type Repository } from './repository';

const RULES = rulesWith({}, ['Ribs', 'Pork']);
const BLANK = unscoredContest(3, { rules: RULES });
const STEPS = 150;

/** What the user has been told is stored. */
interface Model {
  contest?: Contest;
  replaced?: Contest;
  directory: readonly unknown[];
}

const modelOf = (repository: Repository): Model => ({
  contest: repository.readContest(BLANK.id),
  replaced: repository.readReplaced(BLANK.id),
  directory: repository.readDirectory(),
});

const plain = ({ contest, replaced, directory }: Model) => [comparable(contest), comparable(replaced), directory];

function randomEdit(contest: Contest, random: () => number, context): Contest {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const [categoryId, teamId, judgeId] = [contest.categories, contest.teams, contest.judges].map((all) => pick(all).id);
  const ref = { categoryId, teamId, judgeId };
  const roll = random();
  if (roll < 0.02) return changeRules(contest, { ...contest.rules, dropLowest: !contest.rules.dropLowest });
  if (roll < 0.04) return liftRuling(contest, ref, 'noTurnIn');
  if (roll < 0.1)
    return setRuling(contest, ref, pick([{ kind: 'penalty', criteria: ['taste'] }, { kind: 'noTurnIn' }]));
  if (cardAt(contest, ref)) return deleteCard(contest, ref);
  const values = Object.fromEntries(RULES.criteria.map(({ key }) => [key, pick(RULES.allowedValues)]));
  return saveCards(contest, [{ ...ref, values }], context);
}

/** One random change: how to make it, and what is stored once it is made. */
function randomStep(now: Model, random: () => number, context): [(repository: Repository) => void, Model] {
  const { contest: before } = now;
  const team = { ...BLANK_TEAM, id: context.newId(), revision: 0, hidden: false, formerIds: [] };
  const directory = [...now.directory.filter(() => random() < 0.9), team];
  const commit = (change) => (repository) => repository.commit(change);
  const roll = random();
  if (!before || roll < 0.02) {
    const after = { ...BLANK, name: team.id };
    const change = { contest: { before: null, after }, directory, replaced: before };
    return [commit(change), { contest: after, replaced: before, directory }];
  }
  if (roll < 0.03) return [(repository) => repository.deleteContest(BLANK.id), { directory: now.directory }];
  if (roll < 0.07) return [commit({ directory }), { ...now, directory }];
  const after = withHistory(before, randomEdit(before, random, context), context.now);
  if (roll < 0.17) return [commit({ contest: { before, after }, directory }), { ...now, contest: after, directory }];
  return [commit({ contest: { before, after } }), { ...now, contest: after }];
}

/** Fails each write of each step in turn, until the step goes through. Returns the number of faults. */
function runSession(seed: number): number {
  const [random, context] = [seededRandom(seed), testContext(seed + 1)];
  const [main, copies] = [memoryStorage(), memoryStorage()];
  let fault = { after: Infinity, kill: false };
  const strike = () => {
    fault.after -= 1;
    // A killed app writes nothing more. A failed write may be followed by one that works.
    if (fault.kill ? fault.after < 0 : fault.after === -1) throw new Error('fault');
  };
  const launch = () => createRepository(watched(main, strike), watched(copies, strike));
  let repository = launch();
  let faults = 0;

  for (let step = 0; step < STEPS; step += 1) {
    const stepSeed = Math.floor(random() * 2 ** 31);
    for (let write = 0, done = false; !done; write += 1) {
      const now = modelOf(repository);
      const [run, next] = randomStep(now, seededRandom(stepSeed), context);
      fault = { after: write, kill: random() < 0.5 };
      try {
        run(repository);
        done = true;
      } catch (error) {
        assert.ok(error instanceof StorageFull, error);
      }
      // Background work meets the fault at a write of its own, where the change itself got past it.
      if (done && fault.after >= 0) fault.after = Math.floor(random() ** 3 * 40);
      const findings = done ? repository.upkeep() : [];
      const { after, kill } = fault;
      fault = { after: Infinity, kill: false };
      if (after < 0) faults += 1;
      if (after < 0 && kill) repository = launch();

      const where = `seed ${seed}, step ${step}, write ${write}`;
      const expected = done ? next : now;
      for (const reader of [repository, createRepository(main, copies)]) {
        const found = plain(modelOf(reader));
        if (!isDeepStrictEqual(found, plain(expected))) assert.deepEqual(found, plain(expected), where);
        assert.deepEqual(reader.listContests(), expected.contest ? [summaryOf(expected.contest)] : [], where);
      }
      const alarms = findings.filter(({ outcome }) => outcome !== 'notCopied');
      assert.deepEqual(alarms, [], where);
    }
  }
  return faults;
}

test('whatever write fails or is killed, an acknowledged change is stored and any other is not', (t) => {
  let faults = 0;
  for (let seed = 1; faults < runs(1000, 10_000); seed += 1) faults += runSession(seed);
  t.diagnostic(`${faults} faults`);
});
