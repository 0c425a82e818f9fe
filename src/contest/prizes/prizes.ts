import { z } from 'zod';

import { sumOf } from '../../base/lists';
import { remember } from '../../base/remember';
import { findById } from '../lookup';
import type { Contest, PrizeList, RankingRef } from '../types';

/** Together they keep the largest purse a safe integer. */
export const MOST_PAID_PLACES = 100;
export const MOST_CENTS = 99_999_999_999;

export const currencyField = z.string().regex(/^[A-Z]{3}$/, 'A currency is a code of three capitals, such as USD.');

export const currencyOf = ({ currency = 'USD' }: Contest): string => currency;

const NONE: readonly never[] = [];

export const prizesOf = ({ prizes = NONE }: Contest): readonly PrizeList[] => prizes;

export const hasPrizes = (contest: Contest): boolean => prizesOf(contest).length > 0;

export const rankingKey = ({ categoryId, divisionId }: RankingRef): string => JSON.stringify([categoryId, divisionId]);

const byRanking = remember((lists: readonly PrizeList[]) => new Map(lists.map((list) => [rankingKey(list), list])));

/** What each place pays, from first to the last that pays anything. */
export const amountsFor = (contest: Contest, ranking: RankingRef): readonly number[] =>
  byRanking(prizesOf(contest)).get(rankingKey(ranking))?.cents ?? NONE;

export const worthOf = (lists: readonly PrizeList[]): number => sumOf(lists.map(({ cents }) => sumOf(cents)));

export const purseOf = (contest: Contest): number => worthOf(prizesOf(contest));

/** The rankings that the setup gives a category, or overall. Overall has none while nothing counts towards it. */
export function rankingsIn({ categories, divisions = [] }: Contest, categoryId: string | null): RankingRef[] {
  if (categoryId === null && !categories.some(({ countsForOverall }) => countsForOverall)) return [];
  const isWhole = divisions.length === 0 || findById(categories, categoryId ?? '')?.acrossDivisions;
  return isWhole ? [{ categoryId, divisionId: null }] : divisions.map(({ id }) => ({ categoryId, divisionId: id }));
}

/** Overall, then each category, each by division. */
export const payableRankings = (contest: Contest): RankingRef[] =>
  [null, ...contest.categories.map(({ id }) => id)].flatMap((categoryId) => rankingsIn(contest, categoryId));

export const isRanked = (contest: Contest, { categoryId, divisionId }: RankingRef): boolean =>
  rankingsIn(contest, categoryId).some((ranking) => ranking.divisionId === divisionId);

/**
 * Lists for a ranking that the setup does not make, such as the whole field's where a category is ranked by division.
 * Any guess could pay the wrong team, so they stay in the purse and pay nobody until a person moves or removes them.
 */
export const strayPrizes = (contest: Contest): PrizeList[] =>
  prizesOf(contest).filter((list) => !isRanked(contest, list));

/** The one way that the lists are set. Places after the last that pays are left off, and so is a list with none. */
export function withPrizes({ prizes: _old, ...contest }: Contest, lists: readonly PrizeList[]): Contest {
  const prizes = lists.flatMap(({ categoryId, divisionId, cents }) => {
    const paid = cents.reduce((last, amount, index) => (amount > 0 ? index + 1 : last), 0);
    return paid > 0 ? { categoryId, divisionId, cents: cents.slice(0, paid) } : [];
  });
  return prizes.length > 0 ? { ...contest, prizes } : contest;
}
