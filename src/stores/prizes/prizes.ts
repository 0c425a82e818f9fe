import { movePrizes, setCurrency, setPrizes } from '../../contest/prizes/prizeEdits';
import { currencyOf, hasPrizes, purseOf } from '../../contest/prizes/prizes';
import { describePrizeChange, moneyIn, prizeTitle } from '../../contest/prizes/wording';
import type { Contest, Edit, RankingRef } from '../../contest/types';
import { editContext } from '../../services/editContext';
import { deviceCurrency, deviceLocale } from '../../services/locale';
import type { MoneyStyle } from '../../text/money';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';

/** The region's currency, until the contest has one. It is stored with the first prize. */
export const moneyStyleOf = (contest: Contest): MoneyStyle => ({
  currency: hasPrizes(contest) ? currencyOf(contest) : (contest.currency ?? deviceCurrency),
  locale: deviceLocale,
});

export function savePrizes(rankings: readonly RankingRef[], cents: readonly number[]): void {
  const edit = (contest: Contest) =>
    setPrizes({ ...contest, currency: moneyStyleOf(contest).currency }, rankings, cents);
  const after = edit(currentContest());
  editContestWithUndo(`The purse is now ${moneyIn(after, deviceLocale)(purseOf(after))}`, edit);
}

export const moveStrayPrizes = (from: RankingRef, to: RankingRef): void =>
  editContestWithUndo(`Moved to ${prizeTitle(currentContest(), to)}`, (contest) => movePrizes(contest, from, to));

export function changeCurrency(currency: string): void {
  const edit = (contest: Contest) => setCurrency(contest, currency);
  if (currency === moneyStyleOf(currentContest()).currency) return;
  if (hasPrizes(currentContest())) editContestWithUndo(`The same figures, now in ${currency}`, edit);
  else editContest(edit);
}

/** What an edit that has not been made yet would do to the open contest's prizes, if anything. */
export const prizeNote = (edit: Edit): string | undefined =>
  describePrizeChange(currentContest(), edit(currentContest(), editContext()), deviceLocale);
