import type { DoubtFact, EntryChange } from '../history/types';
import type { EntryRef } from '../types';

/** Changes from different phones that cannot all stand. It is listed under the first box that it touches. */
export interface Conflict extends EntryRef {
  /**
   * `card`: versions of a card, or a card and its deletion. `tooMany`: more cards than a box takes.
   * `ruling`: versions of a ruling or a count. `removed`: cards whose box or seat the setup lacks.
   * The others are cards that were keyed under another setup.
   */
  readonly kind: 'card' | 'tooMany' | 'ruling' | 'removed' | DoubtFact['cause'];
  /** In the order of their ids, so that every phone shows them alike. */
  readonly changes: readonly EntryChange[];
}
