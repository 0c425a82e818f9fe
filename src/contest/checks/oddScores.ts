import { remember } from '../../base/remember';
import { listOf } from '../../text/wording';
import type { KeyedCard } from '../cards/cardEdits';
import { entryOf, isPenalised } from '../entries';
import { judgeOf, rulesOf } from '../lookup';
import { highestValue, lowestValue } from '../rules/rules';
import type { Contest, RuleSet } from '../types';
import { type Finding, finding } from './finding';

/** On a coarser scale every value is an ordinary one. */
const FEWEST_VALUES = 5;
const FEWEST_OTHER_JUDGES = 3;

// From 1 to 9: a 1 or 2 is a penalty, and an outlier is 3 from the others' median and 2 from the nearest of them.
const thresholdsOf = remember((rules: RuleSet) => {
  const span = highestValue(rules) - lowestValue(rules);
  return { penalty: lowestValue(rules) + span / 8, fromMedian: Math.max(3, span / 3), fromNearest: span / 5 };
});

/** The others' median, where `value` stands far from them. */
function farFrom(value: number, others: readonly number[], rules: RuleSet): number | undefined {
  const { fromMedian, fromNearest } = thresholdsOf(rules);
  const distance = (other: number) => Math.abs(other - value);
  if (others.length < FEWEST_OTHER_JUDGES || others.some((other) => distance(other) < fromNearest)) return undefined;
  const median = [...others].sort((a, b) => distance(a) - distance(b))[Math.floor((others.length - 1) / 2)] ?? value;
  return distance(median) >= fromMedian ? median : undefined;
}

/** At most one warning for a card, which may be part-filled. `box` is all of its box's cards. */
export function oddScores(contest: Contest, card: KeyedCard, box: readonly KeyedCard[]): Finding[] {
  const rules = rulesOf(contest, card);
  if (rules.allowedValues.length < FEWEST_VALUES) return [];
  const entry = entryOf(contest, card);
  const otherCards = box.filter(({ judgeId }) => judgeId !== card.judgeId);
  const scores = rules.criteria.flatMap(({ key, label }) => {
    const value = card.values[key];
    if (value === undefined || isPenalised(entry, key)) return [];
    const others = otherCards.map(({ values }) => values[key]).filter((other) => other !== undefined);
    return { key, label, value, median: farFrom(value, others, rules) };
  });
  const warn = (kind: 'penaltyLevel' | 'outlier', odd: typeof scores, remark: string) => {
    const gave = `Seat ${judgeOf(contest, card.judgeId).seat} gave ${listOf(odd.map(({ label, value }) => `${label.toLowerCase()} ${value}`))}`;
    return [finding(kind, card, gave + remark, odd.map(({ key, value }) => `${key}=${value}`).join())];
  };

  const low = scores.filter(({ value }) => value <= thresholdsOf(rules).penalty);
  if (low.length > 0) return warn('penaltyLevel', low, ', a penalty-level score.');
  const far = scores.filter(({ median }) => median !== undefined);
  const medians = far.flatMap(({ median }) => median ?? []);
  return far.length > 0 ? warn('outlier', far, `; the others gave about ${listOf(medians)}.`) : [];
}
