import { keyedUnder } from '../conflicts/keyedUnder';
import { textOf } from '../differences';
import { cardAt } from '../entries';
import { type Batch, type BatchCard, unsavedCards } from '../keying/batch';
import type { Contest } from '../types';

const basisOf = (contest: Contest, card: BatchCard) =>
  textOf([keyedUnder(contest, card), card.revising && cardAt(contest, card)?.values]);

/** Whether a merge would put unsaved values under another number, or over a correction that their keyer never saw. */
export const isDisturbed = (draft: Batch, before: Contest, after: Contest): boolean =>
  unsavedCards(draft).some((card) => basisOf(before, card) !== basisOf(after, card));
