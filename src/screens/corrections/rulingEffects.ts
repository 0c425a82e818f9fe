import { lowestFor } from '../../contest/rules/scale';
import type { Absence, RuleSet } from '../../contest/types';
import { listOf } from '../../text/wording';

export function absenceEffect(kind: Absence['kind'], isVote: boolean): string {
  const effect =
    kind === 'notEntered' ? 'Left off this category’s screens and reports.' : 'Scores 0 and takes no place.';
  return `${effect} ${isVote ? 'Any count is kept, but is not ranked.' : 'Any cards are kept, but do not count.'}`;
}

/** Of a penalty on these criteria, each of which has its own lowest value. */
export function penaltyEffect(rules: RuleSet, keys: readonly string[]): string {
  const lowest = rules.criteria
    .filter(({ key }) => keys.includes(key))
    .map(({ key, label }) => ({ label, value: lowestFor(rules, key) }));
  const values = new Set(lowest.map(({ value }) => value));
  const figures =
    values.size === 1 ? [...values] : lowest.map(({ label, value }) => `${value} for ${label.toLowerCase()}`);
  return `Counts as ${listOf(figures)} on every card. The cards stay as the judges wrote them.`;
}
