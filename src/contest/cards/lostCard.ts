import { cardFits, entryOf, fittingCards, updateEntry } from '../entries';
import { rulesOf } from '../lookup';
import { exact } from '../points';
import { valuesFor } from '../rules/scale';
import type { Card, CardValues, Contest, Entry, EntryRef, RuleSet } from '../types';

/** The allowed value nearest to `sum / count`, half up. Distances are compared times `count`, so they stay exact. */
function nearestAllowed(sum: number, count: number, allowedValues: readonly number[]): number {
  const distance = (value: number) => exact(Math.abs(value * count - sum));
  return allowedValues.reduce((nearest, value) => (distance(value) <= distance(nearest) ? value : nearest));
}

/** What stands in for a lost card: each criterion's mean over the judges' own cards. Null where there are none. */
export function averageOf(entry: Entry, rules: RuleSet): CardValues | null {
  const cards = fittingCards(entry, rules).filter((card) => !card.averaged);
  if (cards.length === 0) return null;
  const sumOf = (key: string) => cards.reduce((sum, { values }) => sum + (values[key] ?? 0), 0);
  return Object.fromEntries(
    rules.criteria.map(({ key }) => [key, nearestAllowed(sumOf(key), cards.length, valuesFor(rules, key))]),
  );
}

/**
 * An averaged card follows the cards that it was taken from, and goes with the last of them. Otherwise a mistyped score
 * would live on in the average after it was corrected. Every edit to a box's cards ends with this.
 */
export function refreshAverages(contest: Contest, ref: EntryRef): Contest {
  const rules = rulesOf(contest, ref);
  if (!entryOf(contest, ref).cards.some((card) => card.averaged)) return contest;
  return updateEntry(contest, ref, (entry) => {
    const values = averageOf(entry, rules);
    const refreshed = (card: Card): Card[] => {
      if (!values) return [];
      return [rules.criteria.every(({ key }) => card.values[key] === values[key]) ? card : { ...card, values }];
    };
    // One that has stopped counting is left alone, since another card may have taken its place.
    return {
      ...entry,
      cards: entry.cards.flatMap((card) => (card.averaged && cardFits(card, rules) ? refreshed(card) : card)),
    };
  });
}
