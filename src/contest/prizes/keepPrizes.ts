import { findById } from '../lookup';
import type { Contest, PrizeList } from '../types';
import { amountsFor, isRanked, prizesOf, rankingsIn, withPrizes } from './prizes';

function refitted(list: PrizeList, before: Contest, after: Contest): PrizeList | [] {
  const { categoryId, divisionId } = list;
  const { categories, divisions = [] } = after;
  if (categoryId !== null && !findById(categories, categoryId)) return [];
  if (isRanked(after, list)) return list;

  const isGone = divisionId !== null && !findById(divisions, divisionId);
  const wasTheField = divisions.length === 0 && before.divisions?.length === 1;
  if (isGone && !wasTheField) return [];
  // A lone division is the whole field under another name, so a list that moves between them pays the same teams.
  const heir = rankingsIn(after, categoryId)[0] ?? { categoryId, divisionId: isGone ? null : divisionId };
  if (divisions.length <= 1 && amountsFor(after, heir).length === 0) return { ...list, ...heir };
  return isGone ? [] : list;
}

/** The prizes of a removed category or division go with it. The same object where nothing has to change. */
export function keepPrizes(before: Contest, after: Contest): Contest {
  const lists = prizesOf(after);
  const kept = lists.flatMap((list) => refitted(list, before, after));
  const isSame = kept.length === lists.length && kept.every((list, index) => list === lists[index]);
  return isSame ? after : withPrizes(after, kept);
}
