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

/** What all of a team's charts have in common, so that equal distances weigh the same on any scale. */
export interface ChartFrame {
  /** How much of its scale each shows, from the top: enough to reach a whole number below every mark. */
  readonly share: number;
  readonly width: number;
  /** The scales differ, so each chart names its own ends. */
  readonly showsEnds: boolean;
}

export function chartFrameFor({ categories }: TeamResult, width: number): ChartFrame {
  const marks = categories.flatMap(({ rules, criteria }) =>
    criteria.map((result) => ({ ...scaleOf(rules, result.criterion.key), ...averagesOf(result, rules) })),
  );
  const shares = marks.map(
    ({ low, high, own, field, topQuarter }) =>
      (high - Math.floor(Math.min(high - 1, own, field, topQuarter))) / (high - low),
  );
  return {
    share: Math.min(1, Math.max(0, ...shares)),
    width,
    showsEnds: new Set(marks.map(({ low, high }) => `${low} ${high}`)).size > 1,
  };
}

const FLOAT_ERROR = 1e-9;

export const axisOf = ({ low, high }: Axis, { share }: ChartFrame): Axis => ({
  low: Math.floor(10 * (high - share * (high - low)) + FLOAT_ERROR) / 10,
  high,
});
