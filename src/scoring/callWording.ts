import { ordinal } from '../text/wording';
import type { Call } from './ceremony';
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
