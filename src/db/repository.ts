import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { z } from 'zod';

import { statusOf } from '../contest/progress';
import type { Contest, ContestStatus } from '../contest/types';
import type { DirectoryTeam } from '../directory/types';
import { type ContestLog, contestLog } from './contestLog';
import type { KeyValueStore, Storage } from './keyValue';
import { readRecord, writeRecord } from './record';

export interface ContestSummary {
  readonly id: string;
  readonly name: string;
  readonly date: string;
  readonly createdAt: string;
  readonly teamCount: number;
  readonly status: ContestStatus;
}

/** A small record that is read and written whole. One that is absent or misshapen reads as undefined. */
export interface Slot<Value> {
  read(): Value | undefined;
  write(value: Value): void;
  clear(): void;
}

/** Records that change together, wholly or not at all. */
export interface Change {
  /** `before` is the contest as last read or written, or null to store `after` whole. */
  readonly contest?: { readonly before: Contest | null; readonly after: Contest };
  readonly directory?: readonly DirectoryTeam[];
  /** A contest that is being replaced, kept so that `readReplaced` can bring it back. */
  readonly replaced?: Contest;
}

/** Everything that the app stores. Calls are synchronous, and throw when they fail. */
export interface Repository {
  listContests(): ContestSummary[];
  /** The directory ids of a contest's teams, without reading the contest. */
  rosterOf(contestId: string): readonly string[];
  readContest(id: string): Contest | undefined;
  readReplaced(id: string): Contest | undefined;
  readDirectory(): readonly DirectoryTeam[];
  commit(change: Change): void;
  deleteContest(id: string): void;
  appSlot<Value>(name: string, schema: z.ZodType<Value>): Slot<Value>;
  /** Belongs to one contest on this device: deleted with it, and never exported. */
  contestSlot<Value>(contestId: string, name: string, schema: z.ZodType<Value>): Slot<Value>;
}

const CONTEST_PREFIX = 'contest-';

// An imported id can be any text, and a store's name becomes a file name.
const storeName = (prefix: string, id: string) => prefix + bytesToHex(sha256(utf8ToBytes(id))).slice(0, 20);

const summaryOf = (contest: Contest): ContestSummary => ({
  id: contest.id,
  name: contest.name,
  date: contest.date,
  createdAt: contest.createdAt,
  teamCount: contest.teams.length,
  status: statusOf(contest),
});

const slotIn = <Value>(store: KeyValueStore, name: string, schema: z.ZodType<Value>): Slot<Value> => ({
  read: () => schema.safeParse(readRecord(store, `slot.${name}`)).data,
  write: (value) => writeRecord(store, `slot.${name}`, value),
  clear: () => store.remove(`slot.${name}`),
});

export function createRepository(storage: Storage): Repository {
  const app = storage.open('app');
  const index = storage.open('index');
  const directory = storage.open('directory');
  const logs = new Map<string, ContestLog>();

  function logOf(name: string): ContestLog {
    const log = logs.get(name) ?? contestLog(storage.open(name));
    logs.set(name, log);
    return log;
  }

  function updateIndex(before: Contest | null, after: Contest): void {
    const summary = summaryOf(after);
    if (!before || JSON.stringify(summaryOf(before)) !== JSON.stringify(summary))
      writeRecord(index, `summary.${after.id}`, summary);
    if (before?.teams !== after.teams)
      writeRecord(
        index,
        `roster.${after.id}`,
        after.teams.map((team) => team.directoryId),
      );
  }

  function rebuildIndex(): void {
    for (const name of storage.names().filter((each) => each.startsWith(CONTEST_PREFIX))) {
      const contest = logOf(name).read();
      if (contest) updateIndex(null, contest);
    }
  }

  return {
    listContests() {
      if (index.keys().length === 0) rebuildIndex();
      const keys = index.keys().filter((key) => key.startsWith('summary.'));
      return keys.map((key) => readRecord(index, key) as ContestSummary);
    },
    rosterOf: (contestId) => (readRecord(index, `roster.${contestId}`) as string[] | undefined) ?? [],
    readContest: (id) => logOf(storeName(CONTEST_PREFIX, id)).read(),
    readReplaced: (id) => logOf(storeName('replaced-', id)).read(),
    readDirectory: () => (readRecord(directory, 'teams') as DirectoryTeam[] | undefined) ?? [],
    commit({ contest, directory: teams, replaced }) {
      if (replaced) logOf(storeName('replaced-', replaced.id)).write(null, replaced);
      if (teams) writeRecord(directory, 'teams', teams);
      if (!contest) return;
      logOf(storeName(CONTEST_PREFIX, contest.after.id)).write(contest.before, contest.after);
      updateIndex(contest.before, contest.after);
    },
    deleteContest(id) {
      storage.destroy(storeName(CONTEST_PREFIX, id));
      storage.destroy(storeName('replaced-', id));
      index.remove(`summary.${id}`);
      index.remove(`roster.${id}`);
    },
    appSlot: (name, schema) => slotIn(app, name, schema),
    contestSlot: (contestId, name, schema) => slotIn(storage.open(storeName(CONTEST_PREFIX, contestId)), name, schema),
  };
}
