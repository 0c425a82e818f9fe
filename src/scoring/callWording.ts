import { categoryNameIn, describeStrays } from '../contest/prizes/wording';
import type { Contest } from '../contest/types';
import { listOf, ordinal } from '../text/wording';
import { type Call, callsTooFew, type CeremonyChoices } from './ceremony';
import { championTitle } from './placingWording';

export const PERFECT_SCORE = 'Perfect score';

/** "Grand Champion" or "Reserve Champion", where the call crowns one. */
export const titleCalled = ({ ranking, placings: [first] }: Call): string | null =>
  ranking.category === null && first ? championTitle(first) : null;

/** "3rd place", "Tied for 3rd place", "Co-Grand Champions". */
export function callHeading(call: Call): string {
  const isShared = call.placings.length > 1;
  if (call.place === null) return isShared ? `${PERFECT_SCORE}s` : PERFECT_SCORE;
  const title = titleCalled(call);
  if (title) return isShared ? `${title}s` : title;
  return `${isShared ? 'Tied for ' : ''}${ordinal(call.place)} place`;
}

/** "$250", "$62.50 each", or nothing. */
export const prizeCalled = ({ prize, placings }: Call, money: (cents: number) => string): string =>
  prize === 0 ? '' : `${money(prize)}${placings.length > 1 ? ' each' : ''}`;

/** A sentence for each kind of prize money that the ceremony would pass over. */
export function describeUncalled(contest: Contest, choices: CeremonyChoices, locale: string): string[] {
  const names = callsTooFew(contest, choices).map((categoryId) => categoryNameIn(contest, { categoryId }));
  const tooFew = names.length > 0 ? `Some paid places are not called in ${listOf(names)}.` : undefined;
  return [tooFew, describeStrays(contest, locale)].filter((line) => line !== undefined);
}
