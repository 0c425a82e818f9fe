import { addToGroup } from '../../base/lists';
import { averageOf } from '../cards/lostCard';
import { textOf } from '../differences';
import { entryOf } from '../entries';
import { rulesOf } from '../lookup';
import type { Card, Contest, EntryRef } from '../types';
import { inForceOn } from './derive';
import type { EntryChange, Fact } from './types';

/** What a fact is about. A later change on the same subject replaces it. */
function subjectOf(fact: Fact): string {
  if (fact.kind === 'withdrawal') return fact.subject;
  if (fact.kind === 'card') return `card ${fact.cardId}`;
  if (fact.kind === 'verification') return `verification ${fact.checked}`;
  if (fact.kind === 'count' || fact.kind === 'arrival')
    return `${fact.kind} ${JSON.stringify([fact.categoryId, fact.teamId])}`;
  return JSON.stringify([fact.categoryId, fact.teamId, fact.kind === 'tick' ? fact.key : fact.ruling.kind]);
}

function detailsOf(fact: Fact): unknown[] {
  if (fact.kind === 'ruling') {
    const { ruling } = fact;
    const reason = ruling.reason ? [null, ruling.reason] : [];
    return ruling.kind === 'penalty' ? [ruling.partial, ...ruling.criteria, ...reason] : reason;
  }
  if (fact.kind === 'count') return [fact.count];
  if (fact.kind === 'arrival') return [fact.arrivedAt];
  if (fact.kind !== 'card') return fact.kind === 'verification' ? [fact.outcome] : [];
  const { judgeId, values, enteredAt, saved, averaged, surplus, guest } = fact;
  const keys = Object.keys(values ?? {}).sort();
  return [judgeId, enteredAt, saved, averaged, surplus, guest, !values, ...keys, ...keys.map((key) => values?.[key])];
}

/** Equal for facts that say the same, on any device. Inherited ids hang on it, so it must not change. */
export const partsOf = (fact: Fact): unknown[] => [
  fact.kind,
  subjectOf(fact),
  fact.categoryId,
  fact.teamId,
  ...detailsOf(fact),
];

function saySame(a: Fact, b: Fact): boolean {
  const [ours, theirs] = [partsOf(a), partsOf(b)];
  return ours.length === theirs.length && ours.every((part, index) => part === theirs[index]);
}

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

/** The changes that it takes for the contest's record to say what these of its entries hold. */
export function changesToRecord(contest: Contest, refs: readonly EntryRef[], stamp: Stamper): EntryChange[] {
  const unmatched = new Map<string, EntryChange[]>();
  for (const change of refs.flatMap((ref) => inForceOn(contest, ref))) addToGroup(unmatched, subjectOf(change), change);
  const made: EntryChange[] = [];

  /** Returns the id of the change that now says so. */
  function state(fact: Fact): string {
    const subject = subjectOf(fact);
    const held = unmatched.get(subject) ?? [];
    unmatched.delete(subject);
    const [only] = held;
    if (only && held.length === 1 && saySame(only, fact)) return only.id;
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
    if (first) state({ kind: 'withdrawal', categoryId: first.categoryId, teamId: first.teamId, subject });
  }
  return made;
}
