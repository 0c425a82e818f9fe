import { remember } from '../base/remember';
import { fittingCards, isAbsent, needsCards, penaltyOn } from '../contest/entries';
import { exact, type Points, pointsOf } from '../contest/points';
import { countedCardsPerEntry } from '../contest/rules/rules';
import { lowestFor, perfectCard } from '../contest/rules/scale';
import type { Card, Entry, RuleSet, Scorecard } from '../contest/types';

export interface ScoredCard {
  /** Null on an entry penalised on every criterion, which is scored without its cards. */
  readonly card: Card | null;
  /** What counts for each criterion, in the rules' order, after any penalty. */
  readonly values: readonly number[];
  readonly total: Points;
}

/** One criterion's unweighted sum: over the counted cards, and over all. */
export interface CriterionSum {
  readonly key: string;
  readonly counted: number;
  readonly all: number;
}

/** The figures that a ranking compares. */
export interface Score {
  readonly total: Points;
  readonly sums: readonly CriterionSum[];
  readonly droppedTotal: Points;
}

export interface EntryScore extends Score {
  readonly cards: readonly ScoredCard[];
  readonly dropped: ScoredCard | null;
}

const weightsOf = remember((rules: Scorecard) => rules.criteria.map(({ weight }) => pointsOf(weight)));

const weighWith = (weights: readonly Points[], values: readonly number[]): Points =>
  exact(weights.reduce((total, weight, index) => total + weight * (values[index] ?? 0), 0));

/** Weighs one value per criterion, in the rules' order. */
export const weigh = (values: readonly number[], rules: Scorecard): Points => weighWith(weightsOf(rules), values);

export const perfectScore = (rules: Scorecard): Points =>
  exact(weigh(perfectCard(rules), rules) * countedCardsPerEntry(rules));

/** The cards that count so far, even where the entry has a gap and so no dropped card or total yet. */
export function scoredCards(entry: Entry, rules: RuleSet): ScoredCard[] {
  if (isAbsent(entry)) return [];
  const cards = needsCards(entry, rules) ? fittingCards(entry, rules) : Array<null>(rules.judgesPerEntry).fill(null);
  const penalised = penaltyOn(entry)?.criteria;
  const weights = weightsOf(rules);
  return cards.map((card) => {
    const values = rules.criteria.map(({ key }) =>
      penalised?.includes(key) ? lowestFor(rules, key) : (card?.values[key] ?? 0),
    );
    return { card, values, total: weighWith(weights, values) };
  });
}

/** Criterion positions in the order that picks the dropped card among equal totals. */
const dropOrderOf = remember((rules: RuleSet) => {
  const keys = rules.criteria.map(({ key }) => key);
  const tieKeys = rules.tieBreakOrder.filter((step) => keys.includes(step));
  return [...new Set([...tieKeys, ...keys])].map((key) => keys.indexOf(key));
});

function isLower(card: ScoredCard, other: ScoredCard, rules: RuleSet): boolean {
  if (card.total !== other.total) return card.total < other.total;
  const index = dropOrderOf(rules).find((at) => card.values[at] !== other.values[at]);
  return index !== undefined && (card.values[index] ?? 0) < (other.values[index] ?? 0);
}

/** Null for an absent box and for an entry with a gap: neither has a score, and neither is a zero. */
export function scoreEntry(entry: Entry, rules: RuleSet): EntryScore | null {
  const cards = scoredCards(entry, rules);
  if (cards.length !== rules.judgesPerEntry) return null;
  const dropped = rules.dropLowest ? cards.reduce((low, card) => (isLower(card, low, rules) ? card : low)) : null;
  const droppedTotal = dropped?.total ?? 0;
  const sums = rules.criteria.map(({ key }, index) => {
    const all = exact(cards.reduce((sum, { values }) => sum + (values[index] ?? 0), 0));
    return { key, counted: exact(all - (dropped?.values[index] ?? 0)), all };
  });
  const total = exact(cards.reduce((sum, card) => sum + card.total, 0) - droppedTotal);
  return { cards, dropped, sums, droppedTotal, total };
}

/** The score without its cards, which the standings would otherwise hold for every box. */
export function sumEntry(entry: Entry, rules: RuleSet): Score | null {
  const score = scoreEntry(entry, rules);
  return score && { total: score.total, sums: score.sums, droppedTotal: score.droppedTotal };
}

/** Zeros where the score has no such criterion. */
export const sumFor = (score: Score | null, key: string): CriterionSum =>
  score?.sums.find((sum) => sum.key === key) ?? { key, counted: 0, all: 0 };

/** Categories may be judged on different criteria, so each key adds up over those that have it. */
export function addScores(a: Score, b: Score): Score {
  const added = a.sums.map(({ key, counted, all }) => {
    const other = sumFor(b, key);
    return { key, counted: exact(counted + other.counted), all: exact(all + other.all) };
  });
  const onlyInB = b.sums.filter(({ key }) => !added.some((sum) => sum.key === key));
  return {
    total: exact(a.total + b.total),
    sums: added.concat(onlyInB),
    droppedTotal: exact(a.droppedTotal + b.droppedTotal),
  };
}
