import { cardAt, cardFits, entryOf } from '../entries';
import { rulesOf } from '../lookup';
import type { Card, CardRef, Contest, EntryRef } from '../types';
import { isOwnWork } from './crew';

// Another phone's unverified card stays out of sight, so that keying it here is blind verification.

export const awaitsSecondKeying = (contest: Contest, box: EntryRef, card: Card): boolean =>
  !isOwnWork(contest, card.keyedBy) &&
  card.verified === 'no' &&
  !card.averaged &&
  cardFits(card, rulesOf(contest, box));

export function isKeyedElsewhere(contest: Contest, ref: CardRef): boolean {
  const card = contest.crew && cardAt(contest, ref);
  return card !== undefined && awaitsSecondKeying(contest, ref, card);
}

export const hasCardsKeyedElsewhere = (contest: Contest, box: EntryRef): boolean =>
  contest.crew !== undefined && entryOf(contest, box).cards.some((card) => awaitsSecondKeying(contest, box, card));

/** Outside score entry only a helper is kept from them, since the lead must be able to look into any box. */
export const isHiddenFromHelper = (contest: Contest, ref: CardRef): boolean =>
  contest.isHelperCopy === true && isKeyedElsewhere(contest, ref);
