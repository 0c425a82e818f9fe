import { UnsavedInTheWay } from '../../base/refusal';
import { boxMate, type Move } from '../cards/cardMoves';
import type { Tray } from '../cards/trays';
import { cardAt, isSameBox, tableOfEntry } from '../entries';
import { hasRepeats } from '../fields';
import { judgeOf, rulesOf } from '../lookup';
import type { CardRef, Contest } from '../types';
import { type Batch, boxBatch, cursorFrom, replacesSaved, trayOf, unsavedCards } from './batch';
import { type Place, placeOn } from './place';
import { withCursorOn } from './values';
import { describeUnsaved, unsavedOn } from './wording';

// A move says that some paper was keyed under the wrong heading. What is still being keyed from it goes the same way.

export interface MadeMove extends Move {
  /** The contest once the saved cards have moved. */
  readonly contest: Contest;
  readonly swaps: boolean;
}

/** A box that moves within its table and category was the wrong row of its tray. A swap can mend two trays. */
export function trayAfter({ scope, from, to, contest, swaps }: MadeMove, tray: Tray): Tray {
  const isHere = ({ judgeId }: CardRef) => judgeOf(contest, judgeId).table === tray.table;
  const staysHere = (isHere(from) && isHere(to)) || (swaps && tableOfEntry(contest, from) === tray.table);
  if (scope !== 'box' || !staysHere || [from, to].some(({ categoryId }) => categoryId !== tray.categoryId)) return tray;
  const exchanged = (id: string) => (id === from.teamId ? to.teamId : id === to.teamId ? from.teamId : id);
  return { ...tray, teamIds: tray.teamIds.map(exchanged) };
}

function isOnPaper({ scope, tray }: Move, side: CardRef, card: CardRef): boolean {
  if (scope === 'box') return isSameBox(side, card);
  const onSlip = card.categoryId === side.categoryId && card.judgeId === side.judgeId;
  return onSlip && (scope === 'slip' ? tray.includes(card.teamId) : card.teamId === side.teamId);
}

/** A box's batch under the box's new number. */
function boxFollowing(move: MadeMove, batch: Batch, first: CardRef): Batch {
  const { contest, from, to } = move;
  // Cards that come back in a swap keep their own table.
  const step = isSameBox(from, first) ? move : { from: first, to: { ...from, judgeId: first.judgeId } };
  const table = step === move ? judgeOf(contest, to.judgeId).table : batch.table;
  const cards = unsavedCards(batch).map((card) => ({ ...card, ...boxMate(contest, step, card) }));
  if (hasRepeats(cards.map(({ judgeId }) => judgeId))) throw new UnsavedInTheWay(describeUnsaved(contest, batch));
  return cursorFrom(contest, cards.reduce(withCursorOn, boxBatch(contest, step.to, table)), 0);
}

/** A slip under its new seat. */
function slipFollowing(move: MadeMove, batch: Batch, first: CardRef): Batch {
  const { categoryId, judgeId } = isOnPaper(move, move.from, first) ? move.to : move.from;
  const cards = batch.cards.map((card) => ({ ...card, categoryId, judgeId }));
  return { ...batch, categoryId, table: judgeOf(move.contest, judgeId).table, cards };
}

/** Refuses where unsaved values belong with the moved cards but cannot go with them on this batch. */
function batchFollowing(move: MadeMove, batch: Batch): Batch {
  const { contest, scope, from, to, swaps } = move;
  const rows = trayOf(batch);
  const tray = batch.order === 'judge' ? trayAfter(move, rows) : rows;
  if (tray !== rows) {
    return { ...batch, cards: batch.cards.map((card, row) => ({ ...card, teamId: tray.teamIds[row] ?? card.teamId })) };
  }

  const isLeaving = (card: CardRef) => isOnPaper(move, from, card) || (swaps && isOnPaper(move, to, card));
  const [first] = batch.cards.filter(isLeaving);
  // Values that were keyed for one scorecard may have no place on another.
  const canFollow = first && (rulesOf(contest, from) === rulesOf(contest, to) || !unsavedCards(batch).some(isLeaving));
  if (canFollow && scope === 'box' && batch.order === 'box') return boxFollowing(move, batch, first);
  const isWholeSlip = scope === 'slip' && batch.order === 'judge' && unsavedCards(batch).every(isLeaving);
  if (canFollow && isWholeSlip) return slipFollowing(move, batch, first);

  const stranded = unsavedCards(batch).find(isLeaving);
  if (stranded) throw unsavedOn(contest, stranded);
  return batch;
}

/** Refuses too where a moved card would land beneath unsaved values, which a Save would then put over it. */
export function batchAfter(move: MadeMove, batch: Batch): Batch {
  const followed = batchFollowing(move, batch);
  const covering = unsavedCards(followed).find(
    (card) => cardAt(move.contest, card) && !replacesSaved(move.contest, card),
  );
  if (covering) throw unsavedOn(move.contest, covering);
  return followed;
}

export function placeAfterMove(move: MadeMove, place: Place): Place {
  const { step } = place;
  if (step.kind === 'key') return placeOn(batchAfter(move, step.batch));
  if (step.kind !== 'fillTray' || !step.was) return place;
  // Boxes that have been tapped afresh are already what the paper says.
  const was = trayAfter(move, step.was);
  return {
    ...place,
    step: { ...step, was, tray: step.tray.teamIds.join() === step.was.teamIds.join() ? was : step.tray },
  };
}
