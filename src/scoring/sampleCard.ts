import type { Points } from '../contest/points';
import { perfectCard, valuesFor } from '../contest/rules/scale';
import type { Scorecard } from '../contest/types';
import { perfectScore, weigh } from './entryScore';

export interface SampleMark {
  readonly value: number;
  readonly highest: number;
  /** The criterion's part of a perfect card, from 0 to 1. */
  readonly share: number;
}

export interface Sample {
  readonly marks: readonly SampleMark[];
  readonly total: Points;
  readonly perfect: Points;
}

/** A good card, with every other score one step short so that the step shows. */
export function sampleUnder(rules: Scorecard): Sample {
  const best = perfectCard(rules);
  const marks = rules.criteria.map(({ key }, index) => {
    const alone = best.map((value, at) => (at === index ? value : 0));
    return {
      value: valuesFor(rules, key).at(index % 2 === 0 ? -2 : -1) ?? 0,
      highest: best[index] ?? 0,
      share: weigh(alone, rules) / weigh(best, rules),
    };
  });
  const total = weigh(
    marks.map(({ value }) => value),
    rules,
  );
  return { marks, total, perfect: perfectScore(rules) };
}
