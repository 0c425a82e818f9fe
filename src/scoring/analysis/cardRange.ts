import { remember } from '../../base/remember';
import { lowestFor, perfectCard } from '../../contest/rules/scale';
import type { RuleSet } from '../../contest/types';
import { weigh } from '../entryScore';

/** The lowest possible card, and how far a perfect one is above it. */
export interface CardRange {
  readonly low: number;
  readonly span: number;
}

export const cardRangeOf = remember((rules: RuleSet): CardRange => {
  const worstCard = rules.criteria.map(({ key }) => lowestFor(rules, key));
  const low = weigh(worstCard, rules);
  return { low, span: weigh(perfectCard(rules), rules) - low };
});
