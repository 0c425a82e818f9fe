import type { Contest, EntryRef } from '../types';
import type { Change, EntryChange } from './types';

// A change is in force while no other replaces it. The order of changes plays no part.

type InForce = ReadonlyMap<string, ReadonlyMap<string, readonly EntryChange[]>>;

const known = new WeakMap<readonly Change[], InForce>();

/** An order that every phone agrees on. */
export const inIdOrder = (a: Change, b: Change): number => (a.id < b.id ? -1 : 1);

export const isOfEntry = (change: Change): change is EntryChange => 'teamId' in change;

/** `touched` are the entries that hold what `added` replaces, so that a Save looks at no others. */
function inForceAfter(before: InForce, added: readonly Change[], touched: readonly EntryRef[]): InForce {
  const replaced = new Set(added.flatMap(({ replaces }) => replaces));
  const stands = (change: EntryChange) =>
    !replaced.has(change.id) && !('checked' in change && replaced.has(change.checked));
  const copied = new Map<string, Map<string, readonly EntryChange[]>>();
  const update = ({ categoryId, teamId }: EntryRef, more: readonly EntryChange[]) => {
    const byTeam = copied.get(categoryId) ?? new Map(before.get(categoryId));
    copied.set(categoryId, byTeam.set(teamId, [...(byTeam.get(teamId) ?? []), ...more].filter(stands)));
  };
  for (const ref of touched) update(ref, []);
  for (const change of added) if (isOfEntry(change)) update(change, [change]);
  return new Map([...before, ...copied]);
}

function inForceOf(changes: readonly Change[]): InForce {
  const inForce = known.get(changes) ?? inForceAfter(new Map(), changes, []);
  known.set(changes, inForce);
  return inForce;
}

export const inForceOn = (
  { changes }: Pick<Contest, 'changes'>,
  { categoryId, teamId }: EntryRef,
): readonly EntryChange[] => inForceOf(changes).get(categoryId)?.get(teamId) ?? [];

/** Every entry that a change has been made to. */
export const changedRefs = ({ changes }: Pick<Contest, 'changes'>): EntryRef[] =>
  [...inForceOf(changes)].flatMap(([categoryId, byTeam]) =>
    [...byTeam.keys()].map((teamId) => ({ categoryId, teamId })),
  );

/** The record with more on it. `touched` are the entries that hold what `added` replaces. */
export function extended(
  changes: readonly Change[],
  added: readonly Change[],
  touched: readonly EntryRef[],
): readonly Change[] {
  if (added.length === 0) return changes;
  const longer = changes.concat(added);
  known.set(longer, inForceAfter(inForceOf(changes), added, touched));
  return longer;
}
