import { remember } from '../base/remember';
import { cardFits, isNoTurnIn, isPenalised, needsCards } from '../contest/entries';
import { type Points, pointsOf } from '../contest/points';
import { countedCardsPerEntry, highestValue, lowestValue } from '../contest/rules/rules';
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

interface Workings {
  cards: ScoredCard[];
  dropped: ScoredCard | null;
}

const planFor = remember((rules: RuleSet) => {
  const keys = rules.criteria.map(({ key }) => key);
  const tieKeys = rules.tieBreakOrder.filter((step) => keys.includes(step));
  return {
    weights: rules.criteria.map(({ weight }) => pointsOf(weight)),
    /** Criterion positions in the order that picks the dropped card among equal totals. */
    dropOrder: [...new Set([...tieKeys, ...keys])].map((key) => keys.indexOf(key)),
    zeros: Array.from(keys, () => 0),
  };
});

function weighWith(weights: readonly Points[], values: readonly number[]): Points {
  let total = 0;
  for (let index = 0; index < weights.length; index += 1) total += (weights[index] ?? 0) * (values[index] ?? 0);
  return total;
}

/** Weighs one value per criterion, in the rules' order. */
export const weigh = (values: readonly number[], rules: RuleSet): Points => weighWith(planFor(rules).weights, values);

export function perfectScore(rules: RuleSet): Points {
  const perfectCard = rules.criteria.map(() => highestValue(rules));
  return weigh(perfectCard, rules) * countedCardsPerEntry(rules);
}

function penalise(values: number[], entry: Entry, rules: RuleSet): void {
  rules.criteria.forEach(({ key }, index) => {
    if (isPenalised(entry, key)) values[index] = lowestValue(rules);
  });
}

/** Parts two cards of equal weighted total. */
function dropsFirst(values: readonly number[], other: readonly number[], dropOrder: readonly number[]): boolean {
  for (const index of dropOrder) {
    const difference = (values[index] ?? 0) - (other[index] ?? 0);
    if (difference !== 0) return difference < 0;
  }
  return false;
}

/**
 * Null for a no turn-in and for an entry with a gap: neither has a score, and neither is a zero.
 * It runs for every card while the organizer waits, so it makes nothing per card unless given `workings` to fill.
 */
export function sumEntry(entry: Entry, rules: RuleSet, workings?: Workings): Score | null {
  if (isNoTurnIn(entry)) return null;
  const { weights, dropOrder, zeros } = planFor(rules);
  const allSums = zeros.slice();
  let values = zeros.slice();
  let dropped = zeros.slice();
  let droppedTotal = 0;
  let count = 0;
  const cards = needsCards(entry, rules) ? entry.cards : Array<null>(rules.judgesPerEntry).fill(null);

  for (let at = 0; at < cards.length; at += 1) {
    const card = cards[at] ?? null;
    if (card && !cardFits(card, rules, values)) continue;
    if (entry.rulings.length > 0) penalise(values, entry, rules);
    for (let index = 0; index < values.length; index += 1)
      allSums[index] = (allSums[index] ?? 0) + (values[index] ?? 0);
    const total = weighWith(weights, values);
    workings?.cards.push({ card, values: [...values], total });
    count += 1;
    const isLowest =
      count === 1 || total < droppedTotal || (total === droppedTotal && dropsFirst(values, dropped, dropOrder));
    if (rules.dropLowest && isLowest) {
      const spare = dropped;
      dropped = values;
      values = spare;
      droppedTotal = total;
      if (workings) workings.dropped = workings.cards.at(-1) ?? null;
    }
  }
  if (count !== rules.judgesPerEntry) return null;

  for (let index = 0; index < values.length; index += 1) values[index] = (allSums[index] ?? 0) - (dropped[index] ?? 0);
  return { total: weighWith(weights, values), countedSums: values, allSums, droppedTotal };
}

/** The score together with each card's part in it. */
export function scoreEntry(entry: Entry, rules: RuleSet): EntryScore | null {
  const workings: Workings = { cards: [], dropped: null };
  const score = sumEntry(entry, rules, workings);
  return score && { ...score, ...workings };
}

/** The cards that count so far, even where the entry has a gap and so no dropped card or total yet. */
export function scoredCards(entry: Entry, rules: RuleSet): readonly ScoredCard[] {
  const workings: Workings = { cards: [], dropped: null };
  sumEntry(entry, rules, workings);
  return workings.cards;
}

const addEach = (a: readonly number[], b: readonly number[]) => a.map((value, index) => value + (b[index] ?? 0));

export const addScores = (a: Score, b: Score): Score => ({
  total: a.total + b.total,
  countedSums: addEach(a.countedSums, b.countedSums),
  allSums: addEach(a.allSums, b.allSums),
  droppedTotal: a.droppedTotal + b.droppedTotal,
});
