import { BLANK_ENTRY } from './entries';
import type { Contest, Entry, EntryRef } from './types';

export interface EntryDifference extends EntryRef {
  readonly before: Entry;
  readonly after: Entry;
}

/** The entries that differ between two versions of a contest, found by identity. */
export function changedEntries(before: Contest, after: Contest): EntryDifference[] {
  const differences: EntryDifference[] = [];
  for (const categoryId of new Set([...before.entries.keys(), ...after.entries.keys()])) {
    const was = before.entries.get(categoryId);
    const is = after.entries.get(categoryId);
    if (was === is) continue;
    is?.forEach((entry, teamId) => {
      const old = was?.get(teamId) ?? BLANK_ENTRY;
      if (old !== entry) differences.push({ categoryId, teamId, before: old, after: entry });
    });
    was?.forEach((entry, teamId) => {
      if (!is?.has(teamId)) differences.push({ categoryId, teamId, before: entry, after: BLANK_ENTRY });
    });
  }
  return differences;
}

type Part = keyof Contest;

/** Whether any part differs, other than the given one and the record of changes. */
export function changedBeyond(allowed: Part, before: Contest, after: Contest): boolean {
  const ignored: Part[] = [allowed, 'changes', 'conflicts', 'updatedAt'];
  const parts = Object.keys({ ...before, ...after }) as Part[];
  return parts.some((part) => !ignored.includes(part) && before[part] !== after[part]);
}

export const setupChanged = (before: Contest, after: Contest): boolean => changedBeyond('entries', before, after);

const inKeyOrder = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** The same text for the same data, in whatever order its fields were set. */
export const textOf = (data: unknown): string => JSON.stringify(data, inKeyOrder);

/** Whether the rules differ in anything but `showTieMethod`, which changes no result and is never locked. */
export function rulesChanged(before: Contest, after: Contest): boolean {
  const spelt = ({ rules }: Contest) => textOf({ ...rules, showTieMethod: false });
  return before.rules !== after.rules && spelt(before) !== spelt(after);
}
