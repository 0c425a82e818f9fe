import { withNonEntrantsMarked } from '../../contest/cards/rulings';
import { entryOf } from '../../contest/entries';
import { packChanges } from '../../contest/history/packed';
import { inheritEntries, inheritNotes, withGuestsMarked } from '../../contest/history/record';
import type { Contest, Entry } from '../../contest/types';
import { checkEntry, checkSetup } from '../shapes';
import { type PackedEntries, unpackEntries } from './entriesV1';

// Version 1 stored each entry as it stood, with a log beside it. Version 2 stores the changes.

interface Patch {
  readonly updatedAt: string;
  readonly entries: PackedEntries;
  readonly history: Parameters<typeof inheritNotes>[0];
}

interface PackedContest {
  readonly setup: Omit<Contest, 'updatedAt' | 'entries' | 'changes'>;
  readonly scores: Patch;
}

interface Snapshot {
  readonly contest: PackedContest;
  readonly replaced: PackedContest | null;
}

function upgradeContest({ setup, scores }: PackedContest, later: readonly Patch[] = []) {
  checkSetup(setup);
  const patches = [scores, ...later];
  const { updatedAt } = later.at(-1) ?? scores;
  // Filled in place, since a copy for each patch would make opening quadratic.
  const entries = new Map<string, Map<string, Entry>>();
  const contest = { ...setup, updatedAt, entries, changes: inheritNotes(patches.flatMap(({ history }) => history)) };
  for (const patch of patches) {
    for (const placed of unpackEntries(patch.entries, (ref) => entryOf(contest, ref))) {
      const { categoryId, teamId, entry } = checkEntry(contest, placed);
      const marked = { ...entry, cards: withGuestsMarked(entry.cards, setup.judges) };
      entries.set(categoryId, (entries.get(categoryId) ?? new Map<string, Entry>()).set(teamId, marked));
    }
  }
  return { setup, scores: { updatedAt, changes: packChanges(inheritEntries(withNonEntrantsMarked(contest)).changes) } };
}

function upgradeSpare(replaced: PackedContest) {
  try {
    return upgradeContest(replaced);
  } catch {
    // A damaged spare must not take the contest with it.
    return null;
  }
}

/** A snapshot and its patches, as one snapshot of version 2. */
export function contestFromVersion1(snapshot: unknown, patches: readonly unknown[]): unknown {
  const { contest, replaced, ...rest } = snapshot as Snapshot;
  return {
    ...rest,
    contest: upgradeContest(contest, patches as Patch[]),
    replaced: replaced && upgradeSpare(replaced),
  };
}
