import { formatMoney } from '../../text/money';
import { categoryOf, findById } from '../lookup';
import type { Contest, RankingRef } from '../types';
import { keepPrizes } from './keepPrizes';
import { currencyOf, purseOf, rankingsIn, strayPrizes, worthOf } from './prizes';

/** Writes amounts in the contest's currency. */
export const moneyIn =
  (contest: Contest, locale: string, aligned = false) =>
  (cents: number): string =>
    formatMoney(cents, { currency: currencyOf(contest), locale, aligned });

export const categoryNameIn = (contest: Contest, { categoryId }: Pick<RankingRef, 'categoryId'>): string =>
  categoryId === null ? 'Overall' : categoryOf(contest, categoryId).name;

export const divisionNameIn = ({ divisions = [] }: Contest, { divisionId }: RankingRef): string | undefined =>
  findById(divisions, divisionId ?? '')?.name;

/** "Ribs", or "Ribs · Pro". */
export const prizeTitle = (contest: Contest, ranking: RankingRef): string =>
  [categoryNameIn(contest, ranking), divisionNameIn(contest, ranking)].filter(Boolean).join(' · ');

export function whyStray(contest: Contest, { categoryId, divisionId }: RankingRef): string {
  if (rankingsIn(contest, categoryId).length === 0) return 'No category counts overall';
  return divisionId === null
    ? 'Set for the whole field, but ranked by division'
    : 'Set for one division, but ranked across them all';
}

const strayWorth = (contest: Contest) => worthOf(strayPrizes(contest));

export function describeStrays(contest: Contest, locale: string): string | undefined {
  const cents = strayWorth(contest);
  if (cents === 0) return undefined;
  return `${moneyIn(contest, locale)(cents)} in prizes pays nobody until it is moved, under Prizes in the contest’s menu.`;
}

/** What an edit to the categories or divisions does to the money, where it does anything. */
export function describePrizeChange(before: Contest, edited: Contest, locale: string): string | undefined {
  const after = keepPrizes(before, edited);
  const lost = purseOf(before) - purseOf(after);
  if (lost > 0) return `The purse is ${moneyIn(before, locale)(lost)} smaller.`;
  if (strayWorth(after) > strayWorth(before)) return describeStrays(after, locale);
  const heir = !before.divisions?.length && after.divisions?.[0];
  return heir && after.prizes !== before.prizes ? `The prizes now belong to ${heir.name}.` : undefined;
}
