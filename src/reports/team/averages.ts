import { formatPoints, POINT } from '../../contest/points';
import { countedCardsPerEntry } from '../../contest/rules/rules';
import { highestFor, lowestFor } from '../../contest/rules/scale';
import type { RuleSet } from '../../contest/types';
import type { CriterionResult, TeamResult } from '../../scoring/analysis/team';

/** Averages over the counted cards. */
export interface Averages {
  readonly own: number;
  readonly field: number;
  readonly topQuarter: number;
}

export function averagesOf({ own, field, topQuarter }: CriterionResult, rules: RuleSet): Averages {
  const cards = countedCardsPerEntry(rules);
  return { own: own / cards, field: field / cards, topQuarter: topQuarter / cards };
}

/** Half up, as totals are. `toFixed` would show 9.075 as 9.07. */
export const formatAverage = (average: number): string => formatPoints(Math.round(average * POINT), 2);

/** The ends of a scale, or of the part that a chart shows. */
export interface Axis {
  readonly low: number;
  readonly high: number;
}

export const scaleOf = (rules: RuleSet, key: string): Axis => ({
  low: lowestFor(rules, key),
  high: highestFor(rules, key),
});

/** How much of each scale, from the top, a team's charts must show to reach a whole number below every mark. */
export function shareToShow({ categories }: TeamResult): number {
  const shares = categories.flatMap(({ rules, criteria }) =>
    criteria.map((result) => {
      const { low, high } = scaleOf(rules, result.criterion.key);
      const { own, field, topQuarter } = averagesOf(result, rules);
      return (high - Math.floor(Math.min(high - 1, own, field, topQuarter))) / (high - low);
    }),
  );
  return Math.min(1, Math.max(0, ...shares));
}

const FLOAT_ERROR = 1e-9;

/** All of a team's charts show the same share of their scales, so that equal distances weigh the same on any. */
export const axisOf = ({ low, high }: Axis, share: number): Axis => ({
  low: Math.floor(10 * (high - share * (high - low)) + FLOAT_ERROR) / 10,
  high,
});
