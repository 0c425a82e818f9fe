import { changedEntries, setupChanged } from '../contest/changes';
import { entryOf, withEntries } from '../contest/entries';
import type { Contest, HistoryEvent } from '../contest/types';
import type { KeyValueStore } from './keyValue';
import { type PackedEntries, packEntries, unpackEntries } from './packedEntries';
import { readRecord, writeRecord } from './record';

// A contest is one snapshot followed by numbered patches. Every change is a single write, and a
// Save's patch holds only its own cards.

const SNAPSHOT_KEY = 'snapshot';
const PATCH_PREFIX = 'patch.';

interface Patch {
  readonly updatedAt: string;
  readonly entries: PackedEntries;
  readonly history: readonly HistoryEvent[];
}

interface Snapshot {
  /** The number of the last patch that the snapshot includes. */
  readonly through: number;
  readonly setup: Omit<Contest, keyof Patch>;
  readonly scores: Patch;
}

export interface ContestLog {
  read(): Contest | undefined;
  /** `before` is the contest as last read or written, or null to store `after` whole. */
  write(before: Contest | null, after: Contest): void;
}

const unscored = (setup: Snapshot['setup']): Contest => ({ ...setup, updatedAt: '', entries: new Map(), history: [] });

const patchBetween = (before: Contest, after: Contest): Patch => ({
  updatedAt: after.updatedAt,
  entries: packEntries(changedEntries(before, after)),
  history: after.history.slice(before.history.length),
});

function applyPatch(contest: Contest, { updatedAt, entries, history }: Patch): Contest {
  const patched = withEntries(
    contest,
    unpackEntries(entries, (ref) => entryOf(contest, ref)),
  );
  return { ...patched, updatedAt, history: history.length > 0 ? [...contest.history, ...history] : contest.history };
}

export function contestLog(store: KeyValueStore): ContestLog {
  let last = 0;
  const patchKeys = () => store.keys().filter((key) => key.startsWith(PATCH_PREFIX));

  function writeSnapshot(contest: Contest): void {
    const { updatedAt, entries, history, ...setup } = contest;
    const folded = patchKeys();
    const through = folded.reduce((most, key) => Math.max(most, Number(key.slice(PATCH_PREFIX.length))), last);
    writeRecord(store, SNAPSHOT_KEY, {
      through,
      setup,
      scores: patchBetween(unscored(setup), contest),
    } satisfies Snapshot);
    last = through;
    for (const key of folded) store.remove(key);
  }

  return {
    read() {
      const snapshot = readRecord(store, SNAPSHOT_KEY) as Snapshot | undefined;
      if (!snapshot) return undefined;
      let contest = applyPatch(unscored(snapshot.setup), snapshot.scores);
      for (last = snapshot.through; ; last += 1) {
        const patch = readRecord(store, `${PATCH_PREFIX}${last + 1}`) as Patch | undefined;
        if (!patch) return contest;
        contest = applyPatch(contest, patch);
      }
    },
    write(before, after) {
      if (!before || setupChanged(before, after)) return writeSnapshot(after);
      writeRecord(store, `${PATCH_PREFIX}${last + 1}`, patchBetween(before, after));
      last += 1;
    },
  };
}
