import { cardAt, describeBox, describeCard, entryOf, fittingCards, updateEntry, valuesFit } from './entries';
import { judgeOf } from './lookup';
import { Refusal } from './refusal';
import type { Card, CardRef, CardValues, Contest, EditContext, EntryRef, Ruling } from './types';
import { countOf } from './wording';

export interface KeyedCard extends CardRef {
  readonly values: CardValues;
}

export const newCard = (judgeId: string, values: CardValues, { now, newId }: EditContext): Card => ({
  id: newId(),
  judgeId,
  values,
  saved: true,
  verified: 'no',
  enteredAt: now,
  averaged: false,
  surplus: false,
});

export interface Obstacle {
  readonly kind: 'duplicate' | 'seatBeyondRules' | 'entryFull';
  readonly refusal: Refusal;
}

export function oneTooMany(contest: Contest, ref: EntryRef): Obstacle {
  const reason = `${describeBox(contest, ref)} already has cards from ${countOf(contest.rules.judgesPerEntry, 'judge')}.`;
  return { kind: 'entryFull', refusal: new Refusal('One card too many', reason) };
}

/** What stops a further card from going to this place, if anything does. */
export function obstacleTo(contest: Contest, ref: CardRef): Obstacle | null {
  const { rules } = contest;
  const judges = countOf(rules.judgesPerEntry, 'judge');
  if (cardAt(contest, ref)) {
    const refusal = new Refusal('Duplicate card', `${describeCard(contest, ref)} is already saved.`);
    return { kind: 'duplicate', refusal };
  }
  const { seat } = judgeOf(contest, ref.judgeId);
  if (seat > rules.judgesPerEntry) {
    const refusal = new Refusal(`Seat ${seat} does not score`, `The rules take ${judges} per entry.`);
    return { kind: 'seatBeyondRules', refusal };
  }
  return fittingCards(entryOf(contest, ref), rules).length >= rules.judgesPerEntry ? oneTooMany(contest, ref) : null;
}

/** The only way that a card joins an entry. */
export function placeCard(contest: Contest, entryRef: EntryRef, card: Card): Contest {
  const obstacle = obstacleTo(contest, { ...entryRef, judgeId: card.judgeId });
  if (obstacle) throw obstacle.refusal;
  return updateEntry(contest, entryRef, (entry) => ({ ...entry, cards: [...entry.cards, card] }));
}

export function checkValues(contest: Contest, card: KeyedCard): void {
  if (!valuesFit(card.values, contest.rules)) {
    throw new Refusal('Card not saved', `${describeCard(contest, card)} needs an allowed score for every criterion.`);
  }
}

/** Saves all of the cards or, on a refusal, none. */
export function saveCards(contest: Contest, cards: readonly KeyedCard[], context: EditContext): Contest {
  return cards.reduce((saved, card) => {
    checkValues(saved, card);
    return placeCard(saved, card, newCard(card.judgeId, card.values, context));
  }, contest);
}

export const deleteCard = (contest: Contest, ref: CardRef): Contest =>
  updateEntry(contest, ref, (entry) => ({
    ...entry,
    cards: entry.cards.filter((card) => card.judgeId !== ref.judgeId),
  }));

/** New values for a saved card, which then needs verifying again. */
export function reviseCard(contest: Contest, revised: KeyedCard, context: EditContext): Contest {
  checkValues(contest, revised);
  const next = updateEntry(contest, revised, (entry) => ({
    ...entry,
    cards: entry.cards.map((card) =>
      card.judgeId === revised.judgeId ? { ...newCard(card.judgeId, revised.values, context), id: card.id } : card,
    ),
  }));
  // A card that did not count before may now be one too many.
  if (fittingCards(entryOf(next, revised), contest.rules).length > contest.rules.judgesPerEntry) {
    throw oneTooMany(contest, revised).refusal;
  }
  return next;
}

/** Makes a ruling, or undoes it with null. The cards stay as the judges wrote them. */
export const setRuling = (contest: Contest, ref: EntryRef, ruling: Ruling | null): Contest =>
  updateEntry(contest, ref, (entry) => ({ ...entry, ruling }));
