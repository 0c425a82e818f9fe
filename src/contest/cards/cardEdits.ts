import { digestOf } from '../../base/hash';
import { Refusal } from '../../base/refusal';
import { countOf } from '../../text/wording';
import { isInConflict } from '../conflicts/disputed';
import { cardAt, describeBox, describeCard, entryOf, roomOn, tableOfEntry, updateEntry, valuesFit } from '../entries';
import { categoryOf, judgeOf, rulesOf, takesVotes } from '../lookup';
import { seatsIn } from '../rules/seats';
import type { Card, CardRef, CardValues, Contest, EditContext, EntryRef } from '../types';
import { averageOf, refreshAverages } from './lostCard';

export interface KeyedCard extends CardRef {
  readonly values: CardValues;
}

const FRESHLY_KEYED = { saved: true, verified: 'no', averaged: false, surplus: false } as const;

export const newCard = (judgeId: string, values: CardValues, { now, newId }: EditContext): Card => ({
  id: digestOf(newId()),
  judgeId,
  values,
  enteredAt: now,
  guest: false,
  ...FRESHLY_KEYED,
});

export interface Obstacle {
  readonly kind: 'duplicate' | 'inConflict' | 'seatBeyondRules' | 'entryFull';
  readonly refusal: Refusal;
}

export function oneTooMany(contest: Contest, ref: EntryRef): Obstacle {
  const judges = countOf(rulesOf(contest, ref).judgesPerEntry, 'judge');
  const reason = `${describeBox(contest, ref)} already has cards from ${judges}.`;
  return { kind: 'entryFull', refusal: new Refusal('One card too many', reason) };
}

export const isScoringSeat = (contest: Contest, ref: CardRef): boolean =>
  judgeOf(contest, ref.judgeId).seat <= seatsIn(contest, ref);

/** What stops a further card from going to this place, if anything does. */
export function obstacleTo(contest: Contest, ref: CardRef): Obstacle | null {
  if (cardAt(contest, ref)) {
    const refusal = new Refusal('Duplicate card', `${describeCard(contest, ref)} is already saved.`);
    return { kind: 'duplicate', refusal };
  }
  if (isInConflict(contest, ref)) {
    const reason = `The phones disagree about ${describeCard(contest, ref)}. Settle it first, from the Scoring tab.`;
    return { kind: 'inConflict', refusal: new Refusal('Card in conflict', reason) };
  }
  if (!isScoringSeat(contest, ref)) {
    const judges = countOf(seatsIn(contest, ref), 'judge');
    const { seat } = judgeOf(contest, ref.judgeId);
    const refusal = new Refusal(`Seat ${seat} does not score`, `The rules take ${judges} per entry.`);
    return { kind: 'seatBeyondRules', refusal };
  }
  return roomOn(contest, ref) > 0 ? null : oneTooMany(contest, ref);
}

/** The only way that a card joins an entry. The first ties it to that judge's table. */
export function addCard(contest: Contest, ref: EntryRef, card: Card): Contest {
  const category = categoryOf(contest, ref.categoryId);
  if (takesVotes(category)) throw new Refusal('No cards here', `${category.name} takes votes, not judges' cards.`);
  const { table } = judgeOf(contest, card.judgeId);
  const guest = (tableOfEntry(contest, ref) ?? table) !== table;
  return updateEntry(contest, ref, (entry) => ({ ...entry, cards: [...entry.cards, { ...card, guest }] }));
}

/** The same, where nothing is in its way. */
export function placeCard(contest: Contest, entryRef: EntryRef, card: Card): Contest {
  const obstacle = obstacleTo(contest, { ...entryRef, judgeId: card.judgeId });
  if (obstacle) throw obstacle.refusal;
  return addCard(contest, entryRef, card);
}

export function checkValues(contest: Contest, card: KeyedCard): void {
  if (!valuesFit(card.values, rulesOf(contest, card))) {
    throw new Refusal('Card not saved', `${describeCard(contest, card)} needs an allowed score for every criterion.`);
  }
}

/** Saves all of the cards or, on a refusal, none. */
export function saveCards(contest: Contest, cards: readonly KeyedCard[], context: EditContext): Contest {
  return cards.reduce((saved, card) => {
    checkValues(saved, card);
    return refreshAverages(placeCard(saved, card, newCard(card.judgeId, card.values, context)), card);
  }, contest);
}

/** Takes a card off its box, and leaves the box's averaged cards for the caller to refresh. */
export const liftCard = (contest: Contest, ref: CardRef): Contest =>
  updateEntry(contest, ref, (entry) => ({
    ...entry,
    cards: entry.cards.filter((card) => card.judgeId !== ref.judgeId),
  }));

export const deleteCard = (contest: Contest, ref: CardRef): Contest => refreshAverages(liftCard(contest, ref), ref);

/** Changes the card at `ref`, which keeps its id and its place in the paper pile. */
export const amendCard = (contest: Contest, ref: CardRef, change: Partial<Omit<Card, 'id' | 'judgeId'>>): Contest =>
  refreshAverages(
    updateEntry(contest, ref, (entry) => ({
      ...entry,
      cards: entry.cards.map((card) => (card.judgeId === ref.judgeId ? { ...card, ...change } : card)),
    })),
    ref,
  );

/** New values for a saved card, which then needs verifying again. */
export function reviseCard(contest: Contest, revised: KeyedCard): Contest {
  checkValues(contest, revised);
  const next = amendCard(contest, revised, { ...FRESHLY_KEYED, values: revised.values });
  // A card that did not count before may now be one too many.
  if (roomOn(next, revised) < 0) throw oneTooMany(contest, revised).refusal;
  return next;
}

export function fillLostCard(contest: Contest, ref: CardRef, context: EditContext): Contest {
  const values = averageOf(entryOf(contest, ref), rulesOf(contest, ref));
  if (!values) throw new Refusal('Nothing to average', `${describeBox(contest, ref)} has no other card yet.`);
  return placeCard(contest, ref, { ...newCard(ref.judgeId, values, context), averaged: true });
}
