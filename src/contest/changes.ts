import { BLANK_ENTRY } from './entries';
import type { Contest, Entry, EntryRef } from './types';

export interface EntryChange extends EntryRef {
  readonly before: Entry;
  readonly after: Entry;
}

/** The entries that differ between two versions of a contest, found by identity. */
export function changedEntries(before: Contest, after: Contest): EntryChange[] {
  const changes: EntryChange[] = [];
  for (const categoryId of new Set([...before.entries.keys(), ...after.entries.keys()])) {
    const was = before.entries.get(categoryId);
    const is = after.entries.get(categoryId);
    if (was === is) continue;
    is?.forEach((entry, teamId) => {
      const old = was?.get(teamId) ?? BLANK_ENTRY;
      if (old !== entry) changes.push({ categoryId, teamId, before: old, after: entry });
    });
    was?.forEach((entry, teamId) => {
      if (!is?.has(teamId)) changes.push({ categoryId, teamId, before: entry, after: BLANK_ENTRY });
    });
  }
  return changes;
}

/** Whether anything differs beyond the entries, the history and the time of the last change. */
export function setupChanged(before: Contest, after: Contest): boolean {
  const scoringParts = ['entries', 'history', 'updatedAt'];
  const parts = Object.keys(after) as (keyof Contest)[];
  return parts.some((part) => !scoringParts.includes(part) && before[part] !== after[part]);
}
