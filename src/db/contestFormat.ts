import { setupChanged } from '../contest/differences';
import { replayed } from '../contest/history/derive';
import { packChanges, type PackedChanges, unpackChanges } from '../contest/history/packed';
import type { Contest } from '../contest/types';
import { contestFromVersion1 } from './migrations/contestV1';
import type { Format } from './replay';
import { checkScores, checkSetup, editionsSchema } from './shapes';

/** Entries and conflicts are never stored. They are worked out from the changes. */
interface Patch {
  readonly updatedAt: string;
  readonly changes: PackedChanges;
}

interface PackedContest {
  readonly setup: Omit<Contest, keyof Patch | 'entries' | 'conflicts'>;
  readonly scores: Patch;
}

/** The copy that a Replace displaced shares the contest's snapshot, so one write makes the exchange. */
interface WithReplaced<Current> {
  readonly contest: Current;
  readonly replaced: PackedContest | null;
  /** Which slots belong to the contest and which to its replaced copy, so that the same write exchanges those too. */
  readonly editions?: readonly [current: number, replaced: number];
}

export type StoredContest = WithReplaced<Contest>;

const patchFrom = (first: number, { updatedAt, changes }: Contest): Patch => ({
  updatedAt,
  changes: packChanges(changes.slice(first)),
});

export function packContest(contest: Contest): PackedContest {
  const { updatedAt, entries, conflicts, changes, ...setup } = contest;
  return { setup, scores: patchFrom(0, contest) };
}

export function unpackContest({ setup, scores }: PackedContest, later: readonly Patch[] = []): Contest {
  const patches = [scores, ...later];
  checkSetup(setup);
  patches.forEach(checkScores);
  const changes = patches.flatMap((patch) => unpackChanges(patch.changes));
  return replayed({ ...setup, updatedAt: (later.at(-1) ?? scores).updatedAt, changes });
}

const addsTo = ({ changes }: Contest, after: Contest) => after.changes[changes.length - 1] === changes.at(-1);

export const contestFormat: Format<StoredContest, WithReplaced<PackedContest>, Patch> = {
  steps: { 1: contestFromVersion1 },
  pack: (stored) => ({ ...stored, contest: packContest(stored.contest) }),
  diff: ({ contest: before, replaced }, { contest: after, replaced: replacedAfter }) =>
    replaced === replacedAfter && !setupChanged(before, after) && addsTo(before, after)
      ? patchFrom(before.changes.length, after)
      : undefined,
  unpack: (packed, patches) => ({
    ...packed,
    contest: unpackContest(packed.contest, patches),
    editions: editionsSchema.parse(packed.editions),
  }),
};
