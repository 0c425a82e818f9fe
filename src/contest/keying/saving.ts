import { reviseCard, saveCards } from '../cards/cardEdits';
import { usualJudges } from '../cards/slips';
import type { Tray } from '../cards/trays';
import { verifyCard } from '../cards/verification';
import { coversCategory, ownAssignment } from '../crew/assignments';
import { isKeyedElsewhere } from '../crew/secondKeying';
import { judgedCategories } from '../lookup';
import { categoryProgress, hasGap } from '../progress';
import type { Contest, EditContext } from '../types';
import {
  blankCard,
  cursorFrom,
  isBegun,
  isCounted,
  isFilled,
  replacesSaved,
  slipBatch,
  type Batch,
  type BatchCard,
} from './batch';

export const filledCards = (contest: Contest, batch: Batch): BatchCard[] =>
  batch.cards.filter((card) => isFilled(contest, card));

/** Stores the complete cards: all of them or, on a refusal, none. */
export function saveBatch(contest: Contest, batch: Batch, context: EditContext): Contest {
  return filledCards(contest, batch).reduce((saved, card) => {
    if (isKeyedElsewhere(saved, card)) return verifyCard(saved, card);
    return replacesSaved(saved, card) ? reviseCard(saved, card) : saveCards(saved, [card], context);
  }, contest);
}

/** What stays on screen once the complete cards are in `contest`. Its cursor is null where it is finished. */
export function afterSave(contest: Contest, batch: Batch): Batch {
  const cards = batch.cards.map((card) => (isFilled(contest, card) ? blankCard(card, card.judgeId) : card));
  const left = { ...batch, cards, surplusTap: false };
  const partFilled = cards.findIndex(isBegun);
  const next = cursorFrom(contest, left, batch.cursor ?? cards.length);
  return next.cursor === null && partFilled >= 0 ? cursorFrom(contest, left, partFilled) : next;
}

/**
 * The tray's first slip that has cards to key, or the next after a judge's.
 * It goes back only for a slip that was never begun: a card skipped on purpose must not trap the scorekeeper.
 */
export function nextSlip(contest: Contest, tray: Tray, afterJudgeId?: string): Batch | undefined {
  const judges = usualJudges(contest, tray.categoryId, tray.table);
  const from = judges.findIndex(({ id }) => id === afterJudgeId) + 1;
  const slips = judges.map(({ id }) => slipBatch(contest, tray, id));
  const untouched = slips.slice(0, from).filter(({ cards }) => !cards.some((card) => isCounted(contest, card)));
  return [...slips.slice(from), ...untouched].find(({ cursor }) => cursor !== null);
}

/** The first category with a missing card, looking from the given one onwards and then from the start.
 * After the given one, this phone's own come first. */
export function unfinishedCategory(contest: Contest, fromId?: string): string | undefined {
  const ids = judgedCategories(contest).map(({ id }) => id);
  const from = fromId === undefined ? 0 : ids.indexOf(fromId);
  const inTurn = [...ids.slice(from), ...ids];
  const own = inTurn.filter((id) => id === fromId || coversCategory(ownAssignment(contest), id));
  return [...own, ...inTurn].find((id) => hasGap(categoryProgress(contest, id)));
}
