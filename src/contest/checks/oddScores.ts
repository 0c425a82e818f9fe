import { remember } from '../../base/remember';
import { listOf } from '../../text/wording';
import type { KeyedCard } from '../cards/cardEdits';
import { entryOf, isPenalised } from '../entries';
import { judgeOf, rulesOf } from '../lookup';
import { exact } from '../points';
import { valuesFor } from '../rules/scale';
import type { Contest } from '../types';
import { type Finding, finding } from './finding';

/** On a coarser scale every value is an ordinary one. */
const FEWEST_VALUES = 5;
const FEWEST_OTHER_JUDGES = 3;

// From 1 to 9: a 1 or 2 is a penalty, and an outlier is 3 from the others' median and 2 from the nearest of them.
// From 7 to 10 by tenths: only a 7 is a penalty, and an outlier is 1.5 from the median and 0.6 from the nearest.
const thresholdsOf = remember((scale: readonly number[]) => {
  const [lowest, highest] = [Math.min(...scale), Math.max(...scale)];
  const span = highest - lowest;
  const step = Math.min(1, ...scale.slice(1).map((value, index) => value - (scale[index] ?? 0)));
  // A scale that starts high keeps no values at its foot for penalties.
  const penalty = lowest <= highest / 4 ? lowest + span / 8 : lowest;
  return { penalty, fromMedian: Math.max(exact(3 * step), Math.min(3, span / 2), span / 3), fromNearest: span / 5 };
});

/** The others' median, where `value` stands far from them. */
function farFrom(value: number, others: readonly number[], scale: readonly number[]): number | undefined {
  const { fromMedian, fromNearest } = thresholdsOf(scale);
  const distance = (other: number) => exact(Math.abs(other - value));
  if (others.length < FEWEST_OTHER_JUDGES || others.some((other) => distance(other) < fromNearest)) return undefined;
  const median = [...others].sort((a, b) => distance(a) - distance(b))[Math.floor((others.length - 1) / 2)] ?? value;
  return distance(median) >= fromMedian ? median : undefined;
}

/** At most one warning for a card, which may be part-filled. `box` is all of its box's cards. */
export function oddScores(contest: Contest, card: KeyedCard, box: readonly KeyedCard[]): Finding[] {
  const rules = rulesOf(contest, card);
  const entry = entryOf(contest, card);
  const otherCards = box.filter(({ judgeId }) => judgeId !== card.judgeId);
  const scores = rules.criteria.flatMap(({ key, label }) => {
    const value = card.values[key];
    const scale = valuesFor(rules, key);
    if (value === undefined || scale.length < FEWEST_VALUES || isPenalised(entry, key)) return [];
    const others = otherCards.map(({ values }) => values[key]).filter((other) => other !== undefined);
    return { key, label, value, isLow: value <= thresholdsOf(scale).penalty, median: farFrom(value, others, scale) };
  });
  const warn = (kind: 'penaltyLevel' | 'outlier', odd: typeof scores, remark: string) => {
    const gave = `Seat ${judgeOf(contest, card.judgeId).seat} gave ${listOf(odd.map(({ label, value }) => `${label.toLowerCase()} ${value}`))}`;
    return [finding(kind, card, gave + remark, odd.map(({ key, value }) => `${key}=${value}`).join())];
  };

  const low = scores.filter(({ isLow }) => isLow);
  if (low.length > 0) return warn('penaltyLevel', low, ', a penalty-level score.');
  const far = scores.filter(({ median }) => median !== undefined);
  const medians = far.flatMap(({ median }) => median ?? []);
  return far.length > 0 ? warn('outlier', far, `; the others gave about ${listOf(medians)}.`) : [];
}
