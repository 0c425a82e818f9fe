import { changedEntries, setupChanged } from '../contest/differences';
import { entryOf, storedEntries, withEntries } from '../contest/entries';
import type { Contest, Entry, HistoryEvent } from '../contest/types';
import { type PackedEntries, packEntries, unpackEntries } from './packedEntries';
import type { Format } from './replay';
import { checkEntry, checkScores, checkSetup, editionsSchema } from './shapes';

interface Patch {
  readonly updatedAt: string;
  readonly entries: PackedEntries;
  readonly history: readonly HistoryEvent[];
}

interface PackedContest {
  readonly setup: Omit<Contest, keyof Patch>;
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

const unscored = (setup: PackedContest['setup']): Contest => ({
  ...setup,
  updatedAt: '',
  entries: new Map(),
  history: [],
});

const patchBetween = (before: Contest, after: Contest): Patch => ({
  updatedAt: after.updatedAt,
  entries: packEntries(changedEntries(before, after)),
  history: after.history.slice(before.history.length),
});

export function packContest(contest: Contest): PackedContest {
  const { updatedAt, entries, history, ...setup } = contest;
  return { setup, scores: patchBetween(unscored(setup), contest) };
}

export function unpackContest({ setup, scores }: PackedContest, later: readonly Patch[] = []): Contest {
  const patches = [scores, ...later];
  checkSetup(setup);
  // Filled in place, since a copy for each patch would make opening quadratic.
  const entries = new Map<string, Map<string, Entry>>();
  const replayed = { ...unscored(setup), entries };
  for (const patch of patches) {
    checkScores(patch);
    for (const placed of unpackEntries(patch.entries, (ref) => entryOf(replayed, ref))) {
      const { categoryId, teamId, entry } = checkEntry(replayed, placed);
      entries.set(categoryId, (entries.get(categoryId) ?? new Map<string, Entry>()).set(teamId, entry));
    }
  }
  return {
    ...withEntries(unscored(setup), storedEntries(replayed)),
    updatedAt: (later.at(-1) ?? scores).updatedAt,
    history: patches.flatMap(({ history }) => history),
  };
}

const extendsHistory = ({ history }: Contest, after: Contest) => after.history[history.length - 1] === history.at(-1);

export const contestFormat: Format<StoredContest, WithReplaced<PackedContest>, Patch> = {
  pack: (stored) => ({ ...stored, contest: packContest(stored.contest) }),
  diff: ({ contest: before, replaced }, { contest: after, replaced: replacedAfter }) =>
    replaced === replacedAfter && !setupChanged(before, after) && extendsHistory(before, after)
      ? patchBetween(before, after)
      : undefined,
  unpack: (packed, patches) => ({
    ...packed,
    contest: unpackContest(packed.contest, patches),
    editions: editionsSchema.parse(packed.editions),
  }),
};
