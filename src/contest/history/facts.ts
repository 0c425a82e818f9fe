import { addToGroup } from '../../base/lists';
import { averageOf } from '../cards/lostCard';
import { isCardDisputed, undisputedOn } from '../conflicts/disputed';
import { textOf } from '../differences';
import { entryOf } from '../entries';
import { rulesOf } from '../lookup';
import type { Card, Contest, EntryRef } from '../types';
import { saySame, subjectOf, withdrawalOf } from './subjects';
import { type StandingCard, standingCards } from './twins';
import type { EntryChange, Fact } from './types';

function cardFact(contest: Contest, { categoryId, teamId }: EntryRef, card: Card): Fact {
  const { id: cardId, judgeId, enteredAt, saved, averaged, surplus, guest } = card;
  const ref = { categoryId, teamId };
  // A file's own idea of an average is kept, so that its totals stay as they were.
  const average = averaged && averageOf(entryOf(contest, ref), rulesOf(contest, ref));
  const isDerived = average && textOf(average) === textOf(card.values);
  const values = isDerived ? null : card.values;
  return { kind: 'card', categoryId, teamId, cardId, judgeId, values, enteredAt, saved, averaged, surplus, guest };
}

export type Stamper = (fact: Fact, replaces: readonly string[]) => EntryChange;

/** Whether a card is just as its keyings on several phones make it. */
const isAsKeyed = (contest: Contest, card: Card, { change, verified }: StandingCard) =>
  verified === card.verified && saySame(change, cardFact(contest, change, card));

/**
 * The changes that it takes for the contest's record to say what these of its entries hold.
 * What a conflict disputes is left alone, since only a person settles that.
 */
export function changesToRecord(contest: Contest, refs: readonly EntryRef[], stamp: Stamper): EntryChange[] {
  const unmatched = new Map<string, EntryChange[]>();
  const untouched = new Set<Card>();
  const copies = new Set<EntryChange>();
  for (const ref of refs) {
    const changes = undisputedOn(contest, ref);
    const left = new Set<string>();
    for (const standing of standingCards(changes).filter(({ twins }) => twins.length > 0)) {
      const card = entryOf(contest, ref).cards.find((each) => isAsKeyed(contest, each, standing));
      for (const twin of standing.twins) if (twin.cardId !== standing.change.cardId) copies.add(twin);
      if (!card) continue;
      untouched.add(card);
      for (const { id } of [standing.change, ...standing.twins]) left.add(id);
    }
    for (const change of changes) {
      if (!left.has('checked' in change ? change.checked : change.id)) addToGroup(unmatched, subjectOf(change), change);
    }
  }
  const made: EntryChange[] = [];

  /** Returns the id of the change that now says so. */
  function state(fact: Fact): string {
    const subject = subjectOf(fact);
    const held = unmatched.get(subject) ?? [];
    unmatched.delete(subject);
    const [first] = held;
    const isAgreed = held.length === 1 || fact.kind !== 'card';
    if (first && isAgreed && held.every((change) => saySame(change, fact))) return first.id;
    const change = stamp(
      fact,
      held.map(({ id }) => id),
    );
    made.push(change);
    for (const { id } of held) unmatched.delete(`verification ${id}`);
    return change.id;
  }

  for (const { categoryId, teamId } of refs) {
    const ref = { categoryId, teamId };
    const { cards, rulings, checked, count, arrivedAt } = entryOf(contest, ref);
    for (const card of cards) {
      if (untouched.has(card)) continue;
      if (!unmatched.has(`card ${card.id}`) && isCardDisputed(contest, card.id)) continue;
      const id = state(cardFact(contest, ref, card));
      if (card.verified !== 'no') state({ kind: 'verification', ...ref, checked: id, outcome: card.verified });
    }
    for (const ruling of rulings) state({ kind: 'ruling', ...ref, ruling });
    for (const key of new Set(checked)) state({ kind: 'tick', ...ref, key });
    if (count !== undefined) state({ kind: 'count', ...ref, count });
    if (arrivedAt !== undefined) state({ kind: 'arrival', ...ref, arrivedAt });
  }
  // A card comes before its verification here, and takes that with it.
  for (const [subject, [first]] of unmatched) {
    if (first) state(withdrawalOf(first, subject, copies.has(first)));
  }
  return made;
}
