import { remember } from '../../base/remember';
import type { KeyedCard } from '../cards/cardEdits';
import { isKeyedElsewhere } from '../crew/secondKeying';
import { entryOf, isSameBox, keyedCards } from '../entries';
import { rulesOf } from '../lookup';
import type { Contest, Entry, EntryRef, Judge, RuleSet } from '../types';

/** Caches what follows from one box's cards, the rules and the seating, so that a Save leaves one box to read again. */
export function rememberByEntry<Value>(read: (contest: Contest, ref: EntryRef) => Value) {
  const caches = remember<RuleSet, (judges: readonly Judge[]) => WeakMap<Entry, Value>>(() =>
    remember(() => new WeakMap()),
  );
  return (contest: Contest, ref: EntryRef): Value => {
    const cache = caches(rulesOf(contest, ref))(contest.judges);
    const entry = entryOf(contest, ref);
    if (!cache.has(entry)) cache.set(entry, read(contest, ref));
    return cache.get(entry) as Value;
  };
}

/** A box's saved cards that came from paper. */
export const savedPapers = rememberByEntry((contest, { categoryId, teamId }): readonly KeyedCard[] =>
  keyedCards(entryOf(contest, { categoryId, teamId }), rulesOf(contest, { categoryId })).map(({ judgeId, values }) => ({
    categoryId,
    teamId,
    judgeId,
    values,
  })),
);

/** The same, with a batch's unsaved cards in their places, and without those whose values a warning would give away. */
export function papersWith(contest: Contest, ref: EntryRef, unsaved: readonly KeyedCard[]): KeyedCard[] {
  const onBox = unsaved.filter((card) => isSameBox(card, ref));
  return [
    ...savedPapers(contest, ref).filter(
      (paper) => !onBox.some((card) => card.judgeId === paper.judgeId) && !isKeyedElsewhere(contest, paper),
    ),
    ...onBox,
  ];
}
