import { fillLostCard } from '../../contest/cards/cardEdits';
import { isSameCard } from '../../contest/entries';
import { unsavedOn } from '../../contest/keying/wording';
import type { CardRef } from '../../contest/types';
import { currentContest, editContestWithUndo } from '../contests/contests';
import { unsavedIn } from '../keying/drafts';

/** Fills one judge's cards on these boxes with averages. A card that is being keyed is not lost. */
export function averageLostCards(slip: Omit<CardRef, 'teamId'>, teamIds: readonly string[]): void {
  const contest = currentContest();
  const lost = teamIds.map((teamId) => ({ ...slip, teamId }));
  const keyed = unsavedIn(contest).find((card) => lost.some((ref) => isSameCard(ref, card)));
  if (keyed) throw unsavedOn(contest, keyed);
  editContestWithUndo(`Lost ${lost.length === 1 ? 'card' : 'slip'} averaged`, (current, context) =>
    lost.reduce((filled, ref) => fillLostCard(filled, ref, context), current),
  );
}
