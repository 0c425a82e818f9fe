import { digestOf } from '../../base/hash';
import { keyedUnder } from '../conflicts/keyedUnder';
import { signatureOf } from '../crew/crew';
import { changedEntries, setupChanged } from '../differences';
import { storedEntries } from '../entries';
import { findById } from '../lookup';
import type { Contest, EditContext, Judge } from '../types';
import { withChanges } from './derive';
import { changesToRecord, type Stamper } from './facts';
import { changedRefs } from './inForce';
import { remarksOn } from './remarks';
import { partsOf } from './subjects';
import type { Change, Happening, Milestone, Stamp } from './types';

export function freshStamp(contest: Contest, { now, newId }: EditContext, replaces: readonly string[] = []): Stamp {
  const by = signatureOf(contest);
  return { id: digestOf(newId()), at: now, replaces, ...(by && { by }) };
}

/** Stamps what a person does now, on this phone. */
export const stamperFor =
  (contest: Contest, context: EditContext): Stamper =>
  (fact, replaces) => {
    const under = contest.crew && fact.kind === 'card' && keyedUnder(contest, fact);
    return { ...freshStamp(contest, context, replaces), ...fact, ...(under && { under }) };
  };

const emptiedRefs = (contest: Contest) =>
  changedRefs(contest).filter(({ categoryId, teamId }) => !contest.entries.get(categoryId)?.has(teamId));

/** Another phone's card that fitted no rules can come to count, on a box that is full by then. */
const mayDispute = (before: Contest, after: Contest) =>
  after.conflicts ?? (after.crew && (before.rules !== after.rules || before.categories !== after.categories));

/**
 * Turns an edit into changes by comparing its two sides, and works the entries out again from those. What no change
 * records is therefore not in the contest, so History cannot miss anything. An Undo is an edit like any other.
 */
export function recordEdit(before: Contest, edited: Contest, context: EditContext): Contest {
  const after = { ...edited, changes: before.changes, conflicts: before.conflicts };
  const touched = changedEntries(before, after);
  const remarks = remarksOn(before, after, touched).map((remark) => ({ ...freshStamp(after, context), ...remark }));
  const changes = changesToRecord(after, touched, stamperFor(after, context));
  // A team that is back, or a seat more, can give a place to what had none.
  const waiting = setupChanged(before, after) ? (mayDispute(before, after) ? changedRefs : emptiedRefs)(after) : [];
  return withChanges(after, [...remarks, ...changes], [...touched, ...waiting]);
}

/** Records what no comparison can show, because the whole contest came back or took another's place. */
export const withMilestone = (contest: Contest, kind: Milestone, context: EditContext): Contest =>
  withChanges(contest, [{ ...freshStamp(contest, context), kind: 'note', note: { kind } }]);

/**
 * Gives a change to each card and ruling that has none, as in version 1 or a file made elsewhere. Each id follows from
 * what its change says, so two devices that inherit the same data arrive at the same changes.
 */
export function inheritEntries(contest: Contest): Contest {
  // An id is taken only in a file whose changes were altered by hand.
  const freeId = (id: string): string => (findById(contest.changes, id) ? freeId(digestOf(id)) : id);
  const stamp: Stamper = (fact, replaces) => ({
    id: freeId(digestOf(JSON.stringify([partsOf(fact), replaces]))),
    at: fact.kind === 'card' ? fact.enteredAt : contest.createdAt,
    replaces,
    inherited: true,
    ...fact,
  });
  const refs = [...storedEntries(contest), ...emptiedRefs(contest)];
  return withChanges(contest, changesToRecord(contest, refs, stamp), refs);
}

/** Version 1's History, line for line. */
export const inheritNotes = (history: readonly (Happening & Pick<Stamp, 'at'>)[]): Change[] =>
  history.map(({ at, ...note }, line) => ({
    id: digestOf([line, at, note.kind].join()),
    at,
    replaces: [],
    kind: 'note',
    note,
  }));

/** In version 1, the order of an entry's cards said which had tied it to its table. */
export function withGuestsMarked<Held extends { judgeId: string }>(cards: readonly Held[], judges: readonly Judge[]) {
  const tables = cards.map(({ judgeId }) => findById(judges, judgeId)?.table);
  return cards.map((card, index) => ({ ...card, guest: tables[index] !== tables[0] }));
}
