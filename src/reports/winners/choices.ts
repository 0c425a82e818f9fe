import { currencyOf } from '../../contest/prizes/prizes';
import { moneyIn } from '../../contest/prizes/wording';
import type { Contest } from '../../contest/types';
import { prizesIn } from '../../scoring/prizeShares';
import type { Ranking } from '../../scoring/standings';
import { centsPerUnit } from '../../text/money';
import { type Cut, DEFAULT_CUT } from './placingsTable';

/** What the organizer wants in the Winners report. */
export interface WinnersChoices {
  /** For every list that has no depth of its own. */
  readonly cut: Cut;
  /** A null category is overall. */
  readonly depths?: readonly { readonly categoryId: string | null; readonly cut: Cut }[];
  readonly showsPrizes?: boolean;
}

export const USUAL_CHOICES: WinnersChoices = { cut: DEFAULT_CUT };

export const cutFor = (choices: WinnersChoices, categoryId: string | null): Cut =>
  (choices.depths?.find((depth) => depth.categoryId === categoryId) ?? choices).cut;

export const withDepth = (choices: WinnersChoices, categoryId: string | null, cut: Cut): WinnersChoices => ({
  ...choices,
  depths: [...(choices.depths ?? []).filter((depth) => depth.categoryId !== categoryId), { categoryId, cut }],
});

/** What each team wins in a ranking, as it is printed. One amount with cents gives them to all, to keep the column. */
export function printedPrizes(contest: Contest, ranking: Ranking, locale: string): Map<string, string> {
  const won = [...prizesIn(contest, ranking)];
  const aligned = won.some(([, cents]) => cents % centsPerUnit(currencyOf(contest)) !== 0);
  return new Map(won.map(([teamId, cents]) => [teamId, moneyIn(contest, locale, aligned)(cents)]));
}
