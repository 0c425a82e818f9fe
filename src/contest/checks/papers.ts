import type { KeyedCard } from '../cardEdits';
import { entryOf, isSameBox, keyedCards } from '../entries';
import { remember } from '../remember';
import type { Contest, Entry, EntryRef, Judge, RuleSet } from '../types';

/** A box's saved cards that came from paper, with any unsaved ones in their places. */
export function boxPapers(contest: Contest, ref: EntryRef, unsaved: readonly KeyedCard[] = []): KeyedCard[] {
  const { categoryId, teamId } = ref;
  const onBox = unsaved.filter((card) => isSameBox(card, ref));
  const saved = keyedCards(entryOf(contest, ref), contest.rules)
    .filter(({ judgeId }) => !onBox.some((card) => card.judgeId === judgeId))
    .map(({ judgeId, values }) => ({ categoryId, teamId, judgeId, values }));
  return [...saved, ...onBox];
}

/** Caches what follows from one box's cards, the rules and the seating, so that a Save leaves one box to read again. */
export function rememberByEntry<Value>(read: (contest: Contest, ref: EntryRef) => Value) {
  const caches = remember((_rules: RuleSet) => remember((_judges: readonly Judge[]) => new WeakMap<Entry, Value>()));
  return (contest: Contest, ref: EntryRef): Value => {
    const cache = caches(contest.rules)(contest.judges);
    const entry = entryOf(contest, ref);
    if (!cache.has(entry)) cache.set(entry, read(contest, ref));
    return cache.get(entry) as Value;
  };
}
