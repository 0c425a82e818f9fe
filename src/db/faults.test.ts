import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { z } from 'zod';

import { rulesWith, seededRandom, testContext, unscoredContest, valuesOf } from '../../testing/contests';
import { runs } from '../../testing/soak';
import { comparable, watched } from '../../testing/storage';
import { Refusal, rehearse } from '../base/refusal';
import { deleteCard, saveCards } from '../contest/cards/cardEdits';
import { moveCards, planMove } from '../contest/cards/cardMoves';
import { liftRuling, setRuling } from '../contest/cards/rulings';
import { verifyCard } from '../contest/cards/verification';
import { cardAt } from '../contest/entries';
import { recordEdit, withMilestone } from '../contest/history/record';
import { moveJudge, nameJudge } from '../contest/judges/judgeEdits';
import { changeRules } from '../contest/rules/ruleEdits';
import { ruleSetSchema } from '../contest/rules/rules';
import { BLANK_TEAM } from '../contest/teams/teamDetails';
import type { Contest, RuleSet } from '../contest/types';
import { summaryOf } from './contestIndex';
import { memoryStorage } from './memoryStorage';
import { ifRoom, StorageFull } from './problems';
import { createRepository, type Repository, type Transaction } from './repository';

const RULES = rulesWith({}, ['Ribs', 'Pork']);
const BLANK = unscoredContest(3, { rules: RULES });
const STEPS = 150;

/** A contest with all that goes along with it. */
interface Kept {
  contest?: Contest;
  replaced?: Contest;
  /** The unsaved values of each of the two. */
  draft?: string;
  replacedDraft?: string;
}

/** What the user has been told is stored. */
interface Model extends Kept {
  directory: readonly unknown[];
  ruleSets: readonly RuleSet[];
  /** By the time of deletion. */
  deleted: Readonly<Record<string, Kept>>;
}

const draftIn = (repository: Repository) => repository.contestSlot(BLANK.id, 'draft', z.string());

const storedIn = (repository: Repository) => ({
  contest: repository.readContest(BLANK.id),
  replaced: repository.readReplaced(BLANK.id),
  draft: draftIn(repository).read(),
  directory: repository.readDirectory(),
  ruleSets: repository.ruleSets(ruleSetSchema).read(),
  deleted: Object.fromEntries(
    repository.listAll().deleted.map(({ key, deletedAt }) => [deletedAt, { contest: repository.readDeleted(key) }]),
  ),
});

// A restore writes its line in the history first, so one that fails may leave that line behind.
const withoutRestores = ({ contest }: Kept) =>
  comparable(contest && { ...contest, changes: contest.changes.filter(({ note }) => note?.kind !== 'restored') });

const plain = (model: Omit<Model, 'replacedDraft'>) => [
  withoutRestores(model),
  withoutRestores({ contest: model.replaced }),
  model.draft,
  model.directory,
  model.ruleSets.map(({ id }) => id).sort(),
  Object.fromEntries(Object.entries(model.deleted).map(([at, kept]) => [at, withoutRestores(kept)])),
];

const NOTHING: Kept = { contest: undefined, replaced: undefined, draft: undefined, replacedDraft: undefined };
const keptIn = ({ contest, replaced, draft, replacedDraft }: Model): Kept => ({
  contest,
  replaced,
  draft,
  replacedDraft,
});

function randomEdit(contest: Contest, random: () => number, context): Contest {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const anyPlace = () => {
    const [categoryId, teamId, judgeId] = [contest.categories, contest.teams, contest.judges].map(
      (all) => pick(all).id,
    );
    return { categoryId, teamId, judgeId };
  };
  const ref = anyPlace();
  const roll = random();
  if (roll > 0.95)
    return moveJudge(nameJudge(contest, ref.judgeId, String(roll)), ref.judgeId, pick(contest.judges), context);
  if (roll > 0.6 && cardAt(contest, ref)) {
    const move = {
      scope: pick(['card', 'box', 'slip']),
      from: ref,
      to: anyPlace(),
      tray: contest.teams.map(({ id }) => id),
    };
    const moved = rehearse(() => moveCards(contest, planMove(contest, move)));
    return moved instanceof Refusal ? contest : moved;
  }
  if (roll > 0.4 && cardAt(contest, ref))
    return verifyCard(contest, { ...ref, values: valuesOf(RULES, pick(['999', '878'])) });
  if (roll < 0.02) return changeRules(contest, { ...contest.rules, dropLowest: !contest.rules.dropLowest });
  if (roll < 0.04) return liftRuling(contest, ref, 'noTurnIn');
  if (roll < 0.1)
    return setRuling(contest, ref, pick([{ kind: 'penalty', criteria: ['taste'] }, { kind: 'noTurnIn' }]));
  if (cardAt(contest, ref)) return deleteCard(contest, ref);
  const values = Object.fromEntries(RULES.criteria.map(({ key }) => [key, pick(RULES.allowedValues)]));
  return saveCards(contest, [{ ...ref, values }], context);
}

/** How to make a change, what is stored once it is made, and what else an interruption may leave. */
type Step = [run: (repository: Repository) => void, next: Model, halfway?: Model];

const commit = (change: Transaction) => (repository: Repository) => repository.commit(change);

function deletionStep(now: Model, roll: number, at: string, context): Step {
  const [first] = Object.keys(now.deleted);
  const gone = now.contest ? { ...now, ...NOTHING, deleted: { ...now.deleted, [at]: keptIn(now) } } : now;
  if (now.contest && roll < 0.1) return [(repository) => repository.eraseContest(BLANK.id), { ...now, ...NOTHING }];
  if (!first || (now.contest && roll < 0.5)) return [(repository) => repository.deleteContest(BLANK.id, at), gone];

  const keyIn = (repository: Repository) => repository.listAll().deleted.find((each) => each.deletedAt === first).key;
  const without = ({ deleted: { [first]: _, ...deleted } }: Model) => deleted;
  if (roll > 0.85)
    return [(repository) => repository.eraseDeleted(keyIn(repository)), { ...now, deleted: without(now) }];
  const restore = (repository: Repository) => {
    const key = keyIn(repository);
    repository.restoreDeleted(key, withMilestone(repository.readDeleted(key), 'restored', context), at);
  };
  // Stopped between the two halves of an exchange, it leaves both copies under Recently deleted.
  return [restore, { ...now, ...now.deleted[first], deleted: without(gone) }, gone];
}

function importStep(now: Model, after: Contest, directory): Step {
  const next = { ...now, ...NOTHING, contest: after, replaced: now.contest, replacedDraft: now.draft, directory };
  return [commit({ contest: { before: null, after }, directory }), next];
}

/** An import that is taken back, as each is when a backup cannot be restored whole. */
function rollbackStep(now: Model, after: Contest): Step {
  const [, imported] = importStep(now, after, now.directory);
  const run = (repository: Repository) => {
    const putBack = repository.safetyCopy(BLANK.id);
    repository.commit({ contest: { before: null, after } });
    putBack();
  };
  return [run, now, imported];
}

function randomStep(now: Model, random: () => number, context, at: string): Step {
  const { contest: before, replaced } = now;
  const id = context.newId();
  const team = { ...BLANK_TEAM, id, revision: 0, hidden: false, formerIds: [] };
  const directory = [...now.directory.filter(() => random() < 0.9), team] as Transaction['directory'];
  const roll = random();
  if (roll < 0.1) return deletionStep(now, random(), at, context);
  if (roll < 0.11) return rollbackStep(now, { ...BLANK, name: id });
  if (!before || roll < 0.13) return importStep(now, { ...BLANK, name: id }, directory);
  if (roll < 0.16 && replaced) {
    const next = { contest: replaced, replaced: before, draft: now.replacedDraft, replacedDraft: now.draft };
    return [commit({ contest: { before: null, after: replaced, swapsBack: true } }), { ...now, ...next }];
  }
  if (roll < 0.24) return [(repository) => draftIn(repository).write(id), { ...now, draft: id }];
  if (roll < 0.26) {
    const rules = { ...RULES, id };
    return [
      (repository) => repository.ruleSets(ruleSetSchema).put(rules),
      { ...now, ruleSets: [...now.ruleSets, rules] },
    ];
  }
  if (roll < 0.28) return [commit({ directory }), { ...now, directory }];
  if (roll < 0.3) return [commit({ directory: directory.slice(1, -1) }), { ...now, directory: directory.slice(1, -1) }];
  const after = recordEdit(before, randomEdit(before, random, context), context);
  if (roll < 0.38) return [commit({ contest: { before, after }, directory }), { ...now, contest: after, directory }];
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
  repository.fillReserve();
  let model: Model = { directory: [], ruleSets: [], deleted: {} };
  let faults = 0;

  for (let step = 0; step < STEPS; step += 1) {
    const stepSeed = Math.floor(random() * 2 ** 31);
    const at = new Date(Date.parse(context.now) + step).toISOString();
    for (let write = 0, done = false; !done; write += 1) {
      // The stored objects themselves, since a change is found by identity.
      const now = { ...model, ...storedIn(repository), deleted: model.deleted };
      const [run, next, halfway] = randomStep(now, seededRandom(stepSeed), context, at);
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
      const stoppedHalfway = halfway && !done && isDeepStrictEqual(plain(storedIn(repository)), plain(halfway));
      model = done ? next : stoppedHalfway ? halfway : now;
      for (const reader of [repository, createRepository(main, copies)]) {
        const found = plain(storedIn(reader));
        if (!isDeepStrictEqual(found, plain(model))) assert.deepEqual(found, plain(model), where);
        assert.deepEqual(reader.listContests(), model.contest ? [summaryOf(model.contest)] : [], where);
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

/** Kills `change` at each of its writes in turn, and shows `check` what the next launch finds. */
function killAtEachWrite(prepare: (repository: Repository) => void, change: typeof prepare, check: typeof prepare) {
  for (let survived = 0, left = -1; left < 0; survived += 1) {
    const [main, copies] = [memoryStorage(), memoryStorage()];
    prepare(createRepository(main, copies));
    left = survived;
    const strike = () => assert.ok((left -= 1) >= 0);
    ifRoom(() => change(createRepository(watched(main, strike), watched(copies, strike))));
    check(createRepository(main, copies));
  }
}

test('killed while a deleted contest is restored as a copy, it is in one list or the other, with its slots', () => {
  const copy = { ...BLANK, id: 'copy' };
  const keyIn = (repository: Repository) => repository.listAll().deleted[0].key;
  killAtEachWrite(
    (repository) => {
      repository.commit({ contest: { before: null, after: BLANK } });
      draftIn(repository).write('98');
      repository.deleteContest(BLANK.id, BLANK.updatedAt);
    },
    (repository) => repository.restoreDeleted(keyIn(repository), copy, BLANK.updatedAt),
    (repository) => {
      if (!repository.readContest(copy.id)) repository.restoreDeleted(keyIn(repository), copy, BLANK.updatedAt);
      assert.deepEqual(comparable(repository.readContest(copy.id)), comparable(copy));
      assert.equal(repository.contestSlot(copy.id, 'draft', z.string()).read(), '98');
    },
  );
});

test("killed while an earlier version's rule sets are stored one by one, it keeps them all", () => {
  const saved = ['a', 'b', 'c'].map((id) => ({ ...RULES, id }));
  killAtEachWrite(
    (repository) => repository.appSlot('ruleSets', z.unknown()).write(saved),
    (repository) => assert.equal(repository.ruleSets(ruleSetSchema).read().length, 3),
    (repository) => assert.deepEqual(new Set(repository.ruleSets(ruleSetSchema).read()), new Set(saved)),
  );
});
