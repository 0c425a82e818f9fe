import { Refusal } from '../../base/refusal';
import { formatCount } from '../../text/wording';
import { LIMITS } from '../limits';
import type { Category, Contest, Scorecard } from '../types';
import { hasFractions, highestFor } from './scale';

export const INEXACT_TOTALS =
  `Where scores have halves or tenths, a box's cards can add up to at most ${formatCount(LIMITS.fractionalBox)} points. ` +
  'Use smaller weights.';

const mostPoints = (rules: Scorecard) =>
  rules.judgesPerEntry * rules.criteria.reduce((sum, { key, weight }) => sum + weight * highestFor(rules, key), 0);

/** Whole scores are exact at any weight. One scorecard with fractions bounds them all, since overall adds them up. */
export function staysExact(rules: Scorecard, categories: readonly Pick<Category, 'scorecard'>[]): boolean {
  const scorecards = [rules, ...categories.flatMap(({ scorecard }) => scorecard ?? [])];
  return scorecards.every((each) => mostPoints(each) <= LIMITS.fractionalBox) || !scorecards.some(hasFractions);
}

export function checkExactTotals({ rules, categories }: Pick<Contest, 'rules' | 'categories'>): void {
  if (!staysExact(rules, [...categories, ...rules.defaultCategories]))
    throw new Refusal('Weights too large', INEXACT_TOTALS);
}
