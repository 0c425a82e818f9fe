import type { z } from 'zod';

import type { Contest } from '../contest/types';
import type { DirectoryTeam } from '../directory/types';
import type { ContestSummary } from './contestIndex';
import { NO_STORAGE, type Storage } from './keyValue';
import type { Finding } from './problems';
import { shelfOf } from './shelf';
import { type Slot, slotOn } from './slots';
import { type ContestChange, storedContests } from './storedContests';
import { storedDirectory } from './storedDirectory';

export type { ContestSummary, Slot };

/** Records that change together, wholly or not at all. */
export interface Change {
  readonly contest?: ContestChange;
  readonly directory?: readonly DirectoryTeam[];
  /** The version of `contest` that is being replaced, kept so that `readReplaced` can bring it back. */
  readonly replaced?: Contest;
}

/** Everything that the app stores. Calls are synchronous. One that throws has changed nothing. */
export interface Repository {
  listContests(): ContestSummary[];
  /** The directory ids of a contest's teams, without reading the contest. */
  rosterOf(contestId: string): readonly string[];
  /** The same object until the contest changes. Refuses a contest that is damaged or from a newer version. */
  readContest(id: string): Contest | undefined;
  /** The same, but undefined in place of a refusal. */
  readIntact(id: string): Contest | undefined;
  readReplaced(id: string): Contest | undefined;
  readDirectory(): readonly DirectoryTeam[];
  commit(change: Change): void;
  deleteContest(id: string): void;
  appSlot<Value>(name: string, schema: z.ZodType<Value>): Slot<Value>;
  /** Belongs to one contest on this device: deleted with it, and never exported. */
  contestSlot<Value>(contestId: string, name: string, schema: z.ZodType<Value>): Slot<Value>;
  /** Takes a contest's slots into memory before it is deleted. Returns a way to put them back. */
  holdSlots(contestId: string): () => void;
  /** Looks for damage to a contest, and mends what it can. Reading one does the same. */
  checkContest(id: string): void;
  checkDirectory(): void;
  /** Does the work that a Save does not wait for, and returns whatever has been found since the last call. */
  upkeep(): Finding[];
}

export function createRepository(storage: Storage, copies: Storage = NO_STORAGE): Repository {
  const findings: Finding[] = [];
  const reported = new Set<string>();

  function report(finding: Finding): void {
    const key = JSON.stringify(finding);
    if (!reported.has(key)) findings.push(finding);
    reported.add(key);
  }

  const contests = storedContests(storage, copies, report);
  const directory = storedDirectory(
    shelfOf(storage, copies, 'directory'),
    ({ contestId, revision }) => contests.revisionOf(contestId) >= revision,
    (outcome) => report({ subject: 'directory', outcome }),
  );

  return {
    listContests: contests.list,
    rosterOf: contests.rosterOf,
    readContest: contests.read,
    readIntact: contests.readIntact,
    readReplaced: contests.readReplaced,
    readDirectory: directory.read,
    commit({ contest, directory: teams, replaced }) {
      directory.settle();
      if (!contest) return teams && directory.write(teams);
      const write = () => contests.write(contest, replaced);
      if (!teams) return write();
      const contestId = contest.after.id;
      directory.write(teams, { condition: { contestId, revision: contests.revisionOf(contestId) + 1 }, write });
    },
    deleteContest(id) {
      directory.settle();
      contests.delete(id);
    },
    appSlot: (name, schema) =>
      slotOn(shelfOf(storage, copies, 'app'), name, schema, (outcome) => report({ subject: 'settings', outcome })),
    contestSlot: (contestId, name, schema) =>
      slotOn(shelfOf(storage, NO_STORAGE, contests.slotsName(contestId)), name, schema),
    holdSlots(contestId) {
      const slots = () => storage.open(contests.slotsName(contestId));
      const held = slots()
        .keys()
        .map((key) => [key, slots().get(key) ?? ''] as const);
      return () => held.forEach(([key, text]) => slots().set(key, text));
    },
    checkContest: contests.check,
    checkDirectory: directory.check,
    upkeep() {
      contests.upkeep();
      directory.upkeep();
      return findings.splice(0);
    },
  };
}
