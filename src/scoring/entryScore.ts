import { fittingCards, isNoTurnIn, isPenalised, needsCards } from '../contest/entries';
import { type Points, pointsOf } from '../contest/points';
import { remember } from '../contest/remember';
import { countedCardsPerEntry, highestValue, lowestValue } from '../contest/rules';
import type { Card, Entry, RuleSet } from '../contest/types';

export interface ScoredCard {
  /** Null on an entry penalised on every criterion, which is scored without its cards. */
  readonly card: Card | null;
  /** What counts for each criterion, in the rules' order, after any penalty. */
  readonly values: readonly number[];
  readonly total: Points;
}

/** The figures that a ranking compares. */
export interface Score {
  readonly total: Points;
  /** Each criterion's unweighted sum, in the rules' order: over the counted cards, and over all. */
  readonly countedSums: readonly number[];
  readonly allSums: readonly number[];
  readonly droppedTotal: Points;
}

export interface EntryScore extends Score {
  readonly cards: readonly ScoredCard[];
  readonly dropped: ScoredCard | null;
}

const planFor = remember((rules: RuleSet) => {
  const keys = rules.criteria.map(({ key }) => key);
  const tieKeys = rules.tieBreakOrder.filter((step) => keys.includes(step));
  return {
    weights: rules.criteria.map(({ weight }) => pointsOf(weight)),
    /** Criterion positions in the order that picks the dropped card among equal totals. */
    dropOrder: [...new Set([...tieKeys, ...keys])].map((key) => keys.indexOf(key)),
    lowest: lowestValue(rules),
  };
});

/** Weighs one value per criterion, in the rules' order. */
export function weigh(values: readonly number[], rules: RuleSet): Points {
  return planFor(rules).weights.reduce((total, weight, index) => total + weight * (values[index] ?? 0), 0);
}

export const perfectScore = (rules: RuleSet): Points =>
  weigh(
    rules.criteria.map(() => highestValue(rules)),
    rules,
  ) * countedCardsPerEntry(rules);

function isLower(a: ScoredCard, b: ScoredCard, dropOrder: readonly number[]): boolean {
  if (a.total !== b.total) return a.total < b.total;
  const index = dropOrder.find((at) => a.values[at] !== b.values[at]);
  return index !== undefined && (a.values[index] ?? 0) < (b.values[index] ?? 0);
}

/** Null for a no turn-in and for an entry with a gap: neither has a score, and neither is a zero. */
export function scoreEntry(entry: Entry, rules: RuleSet): EntryScore | null {
  if (isNoTurnIn(entry)) return null;
  const papers = needsCards(entry, rules) ? fittingCards(entry, rules) : Array<null>(rules.judgesPerEntry).fill(null);
  if (papers.length !== rules.judgesPerEntry) return null;

  const { dropOrder, lowest } = planFor(rules);
  const cards = papers.map((card): ScoredCard => {
    const values = rules.criteria.map(({ key }) => (isPenalised(entry, key) ? lowest : (card?.values[key] ?? lowest)));
    return { card, values, total: weigh(values, rules) };
  });
  const dropped = rules.dropLowest ? cards.reduce((low, card) => (isLower(card, low, dropOrder) ? card : low)) : null;
  const allSums = rules.criteria.map((_, index) => cards.reduce((sum, { values }) => sum + (values[index] ?? 0), 0));
  const countedSums = allSums.map((sum, index) => sum - (dropped?.values[index] ?? 0));
  return { total: weigh(countedSums, rules), countedSums, allSums, droppedTotal: dropped?.total ?? 0, cards, dropped };
}

const addEach = (a: readonly number[], b: readonly number[]) => a.map((value, index) => value + (b[index] ?? 0));

export const addScores = (a: Score, b: Score): Score => ({
  total: a.total + b.total,
  countedSums: addEach(a.countedSums, b.countedSums),
  allSums: addEach(a.allSums, b.allSums),
  droppedTotal: a.droppedTotal + b.droppedTotal,
});
