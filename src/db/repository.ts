import { z } from 'zod';

import type { Contest } from '../contest/types';
import type { DirectoryTeam } from '../directory/types';
import { type Collection, collectionOn } from './collection';
import { contestIndex, type ContestSummary } from './contestIndex';
import { contestStores, type DeletedContest } from './contestStores';
import { deletedContests } from './deletedContests';
import type { Mishap, Outcome } from './problems';
import { reserveIn } from './reserve';
import { shelfOf } from './shelf';
import { type Slot, slotOn } from './slots';
import { NO_STORAGE, type Storage } from './storage';
import { type ContestWrite, storedContests } from './storedContests';
import { storedDirectory } from './storedDirectory';

export type { ContestSummary, DeletedContest, Slot };

/** Records that change together, wholly or not at all. */
export interface Transaction {
  readonly contest?: ContestWrite;
  readonly directory?: readonly DirectoryTeam[];
}

/** Everything that the app stores. Calls are synchronous. One that throws has changed nothing. */
export interface Repository {
  listContests(): ContestSummary[];
  /** The same, together with Recently deleted. */
  listAll(): { contests: ContestSummary[]; deleted: DeletedContest[] };
  /** The directory ids of a contest's teams, without reading the contest. */
  rosterOf(contestId: string): readonly string[];
  /** The same object until the contest changes. Refuses a contest that is damaged or from a newer version. */
  readContest(id: string): Contest | undefined;
  /** The same, but undefined in place of a refusal. */
  readIntact(id: string): Contest | undefined;
  /** The copy that an import displaced. */
  readReplaced(id: string): Contest | undefined;
  readDirectory(): readonly DirectoryTeam[];
  commit(change: Transaction): void;
  /** Returns a way to put a contest back exactly as it is now, or to erase it if it is not there yet. */
  safetyCopy(id: string): () => void;
  /** Moves a contest to Recently deleted, where nothing else sees it. It works on a full store. Returns its key there. */
  deleteContest(id: string, at: string): string;
  /** Deletes a contest for good. */
  eraseContest(id: string): void;
  readDeleted(key: string): Contest;
  /** Brings a deleted contest back as `contest`, perhaps under a new id. One that holds the id is deleted in its place. */
  restoreDeleted(key: string, contest: Contest, at: string): void;
  eraseDeleted(key: string): void;
  appSlot<Value>(name: string, schema: z.ZodType<Value>): Slot<Value>;
  ruleSets<Rules extends { id: string }>(schema: z.ZodType<Rules>): Collection<Rules>;
  /** Belongs to one copy of a contest on this device: it is set aside, deleted and restored with it, and never exported. */
  contestSlot<Value>(contestId: string, name: string, schema: z.ZodType<Value>): Slot<Value>;
  /** The same, but shared by the contest and any copy that replaces it. */
  lastingSlot<Value>(contestId: string, name: string, schema: z.ZodType<Value>): Slot<Value>;
  /** Looks for damage to a contest, and mends what it can. Reading one does the same. */
  checkContest(id: string): void;
  /** Holds back the little room that deleting needs. */
  fillReserve(): void;
  /** Does the work that a Save does not wait for, and returns whatever has been found since the last call. */
  upkeep(): Mishap[];
  /** Forgets all that has been read, because another tab may have written since. */
  reopen(): void;
}

export function createRepository(storage: Storage, copies: Storage = NO_STORAGE): Repository {
  const reserve = reserveIn(storage.open('reserve'));
  const app = shelfOf(storage, copies, 'app');

  function open() {
    const findings: Mishap[] = [];
    const reported = new Set<string>();
    const report = (finding: Mishap) => {
      const key = JSON.stringify(finding);
      if (!reported.has(key)) findings.push(finding);
      reported.add(key);
    };
    const index = contestIndex(storage.open('index'));
    const stores = contestStores({ storage, copies, index, report });
    const contests = storedContests(stores, index);
    const directory = storedDirectory({
      shelf: shelfOf(storage, copies, 'directory'),
      witness: slotOn(shelfOf(storage, NO_STORAGE, 'index'), 'directory', z.literal(true)),
      reserve,
      isMet: ({ contestId, revision }) => contests.revisionOf(contestId) >= revision,
      report: (outcome) => report({ subject: 'directory', outcome }),
    });
    return { findings, report, stores, contests, directory, deleted: deletedContests(stores, reserve) };
  }

  let now = open();
  const reportOn = (subject: Mishap['subject']) => (outcome: Outcome) => now.report({ subject, outcome });
  const forWriting = () => {
    now.directory.settle();
    return now;
  };

  return {
    listContests: () => now.stores.list().contests,
    listAll: () => now.stores.list(),
    rosterOf: (id) => now.contests.rosterOf(id),
    readContest: (id) => now.contests.read(id),
    readIntact: (id) => now.contests.readIntact(id),
    readReplaced: (id) => now.contests.readReplaced(id),
    readDirectory: () => now.directory.read(),
    commit({ contest, directory: teams }) {
      const { contests, directory } = forWriting();
      if (!contest) return teams && directory.write(teams);
      const write = () => contests.write(contest);
      if (!teams) return write();
      const contestId = contest.after.id;
      directory.write(teams, { condition: { contestId, revision: contests.revisionOf(contestId) + 1 }, write });
    },
    safetyCopy(id) {
      const putBack = now.contests.safetyCopy(id);
      return () => {
        forWriting();
        putBack();
      };
    },
    deleteContest: (id, at) => forWriting().deleted.remove(id, at),
    eraseContest(id) {
      const { stores } = forWriting();
      stores.erase(stores.liveName(id));
    },
    readDeleted: (key) => now.deleted.read(key),
    restoreDeleted: (key, contest, at) => forWriting().deleted.restore(key, contest, at),
    eraseDeleted: (key) => now.stores.erase(key),
    appSlot: (name, schema) => slotOn(app, name, schema, reportOn('settings')),
    ruleSets: (schema) => collectionOn(app, 'ruleSets', schema, reportOn('ruleSet')),
    contestSlot: (id, name, schema) => now.contests.slot(id, name, schema),
    lastingSlot: (id, name, schema) => now.contests.lastingSlot(id, name, schema),
    checkContest: (id) => now.stores.live(id).check(),
    fillReserve: reserve.fill,
    upkeep() {
      now.stores.upkeep();
      now.directory.upkeep();
      return now.findings.splice(0);
    },
    reopen() {
      now = open();
    },
  };
}
