import { digestOf } from '../../base/hash';
import { inForceOn, isOfEntry } from '../history/inForce';
import { subjectOf } from '../history/subjects';
import type { Change, EntryChange } from '../history/types';
import { findById } from '../lookup';
import type { Contest } from '../types';

const restatedId = (id: string) => digestOf(`restated ${id}`);

/**
 * Reading a file that was cut or altered outside the app makes its record agree with its lists. That is nobody's
 * decision about another copy's cards, so those are stated again: one that the file only lacks stays, and one that it
 * gives other values is a conflict.
 */
export function restatedAgainst(altered: Contest, other: Contest): Change[] {
  return altered.changes.filter(isOfEntry).flatMap((alteration) => {
    if (!alteration.inherited || alteration.replaces.length === 0 || findById(other.changes, alteration.id)) return [];
    return alteration.replaces.flatMap((id): EntryChange[] => {
      const change = findById(other.changes, id);
      if (!change || !isOfEntry(change) || 'checked' in change || change.kind === 'withdrawal') return [];
      const standing = inForceOn(other, change);
      if (!standing.includes(change) || subjectOf(change) !== subjectOf(alteration)) return [];
      const replaces = alteration.kind === 'withdrawal' ? [id, alteration.id] : [id];
      const checks = standing.flatMap((each) =>
        'checked' in each && each.checked === id
          ? { ...each, id: restatedId(each.id), checked: restatedId(id), replaces: [], inherited: true }
          : [],
      );
      return [{ ...change, id: restatedId(id), replaces, inherited: true }, ...checks];
    });
  });
}
