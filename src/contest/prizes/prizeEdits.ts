import { Refusal } from '../../base/refusal';
import { centsPerUnit } from '../../text/money';
import { findById } from '../lookup';
import type { Category, Contest, RankingRef } from '../types';
import { amountsFor, currencyOf, isRanked, MOST_CENTS, prizesOf, rankingKey, rankingsIn, withPrizes } from './prizes';

const fits = (cents: number) => Number.isInteger(cents) && cents >= 0 && cents <= MOST_CENTS;

/** Gives each of the rankings the whole list, in place of what it had. */
export function setPrizes(contest: Contest, rankings: readonly RankingRef[], cents: readonly number[]): Contest {
  if (!cents.every(fits)) throw new Refusal("These prizes can't be saved", 'An amount is too large.');
  const replaced = new Set(rankings.map(rankingKey));
  const others = prizesOf(contest).filter((list) => !replaced.has(rankingKey(list)));
  return withPrizes(contest, [...others, ...rankings.map((ranking) => ({ ...ranking, cents }))]);
}

/** Adds one list to another, place by place, so that the purse stays as it is. */
export function movePrizes(contest: Contest, from: RankingRef, to: RankingRef): Contest {
  const emptied = setPrizes(contest, [from], []);
  const [moved, held] = [amountsFor(contest, from), amountsFor(emptied, to)];
  const length = Math.max(moved.length, held.length);
  const sums = Array.from({ length }, (_, index) => (moved[index] ?? 0) + (held[index] ?? 0));
  return setPrizes(emptied, [to], sums);
}

/** Each amount keeps its figure: 500 dollars become 500 yen. */
export function setCurrency(contest: Contest, currency: string): Contest {
  const [from, to] = [centsPerUnit(currencyOf(contest)), centsPerUnit(currency)];
  const lists = prizesOf(contest).map((list) => ({ ...list, cents: list.cents.map((cents) => (cents * to) / from) }));
  if (!lists.every(({ cents }) => cents.every(fits))) {
    const fault = to < from ? 'has more decimals than it allows' : 'is too large for it';
    throw new Refusal(`The currency can't be changed to ${currency}`, `A prize ${fault}. Change that prize first.`);
  }
  return withPrizes({ ...contest, currency }, lists);
}

/** For a category that counts overall, the others that do and are ranked as it is: by division, or across them. */
export function fellowCategories(contest: Contest, { categoryId, divisionId }: RankingRef): Category[] {
  if (!findById(contest.categories, categoryId ?? '')?.countsForOverall) return [];
  return contest.categories.filter(
    ({ id, countsForOverall }) =>
      countsForOverall && id !== categoryId && isRanked(contest, { categoryId: id, divisionId }),
  );
}

export interface Copying {
  readonly toCategories: boolean;
  readonly toDivisions: boolean;
}

/** The ranking itself, and those that its list is copied to. */
export function copyTargets(
  contest: Contest,
  ranking: RankingRef,
  { toCategories, toDivisions }: Copying,
): RankingRef[] {
  const others = toCategories ? fellowCategories(contest, ranking).map(({ id }) => id) : [];
  return [ranking.categoryId, ...others]
    .flatMap((categoryId) => rankingsIn(contest, categoryId))
    .filter(({ divisionId }) => toDivisions || divisionId === ranking.divisionId);
}
