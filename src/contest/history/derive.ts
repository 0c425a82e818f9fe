import { averageOf } from '../cards/lostCard';
import { withRuling } from '../cards/rulings';
import { conflictsAfter, undisputedOn } from '../conflicts/disputed';
import { BLANK_ENTRY, withEntries } from '../entries';
import { findById, rulesOf, takesVotes } from '../lookup';
import type { Card, Contest, Entry, EntryRef } from '../types';
import { changedRefs, extended, inIdOrder } from './inForce';
import { standingCards } from './twins';
import type { Change, EntryChange } from './types';

// Entries and conflicts follow from the changes that are in force.

function cardsFrom(contest: Contest, ref: EntryRef, changes: readonly EntryChange[]): Card[] {
  const standing = standingCards(changes);
  const cardsWith = (average: Card['values']) =>
    standing.map(({ change, verified }): Card => {
      const { cardId: id, judgeId, values, enteredAt, saved, averaged, surplus, guest, by } = change;
      const card = { id, judgeId, values: values ?? average, enteredAt, saved, verified, averaged, surplus, guest };
      return by ? { ...card, keyedBy: by } : card;
    });
  const keyed = cardsWith({});
  const average =
    standing.some(({ change }) => !change.values) && averageOf({ ...BLANK_ENTRY, cards: keyed }, rulesOf(contest, ref));
  const place = ({ judgeId }: Card) => findById(contest.judges, judgeId) ?? { table: 0, seat: 0 };
  return (average ? cardsWith(average) : keyed).sort(
    (a, b) => place(a).seat - place(b).seat || place(a).table - place(b).table,
  );
}

function entryFrom(contest: Contest, ref: EntryRef): Entry {
  const category = findById(contest.categories, ref.categoryId);
  // Another copy of the contest may have teams and categories that this one lacks.
  if (!category || !findById(contest.teams, ref.teamId)) return BLANK_ENTRY;
  const changes = undisputedOn(contest, ref);
  const cards = cardsFrom(contest, ref, changes);
  // Of several that agree in all that matters, every phone takes the same.
  const rest = changes.filter(({ kind }) => kind !== 'card' && kind !== 'verification').sort(inIdOrder);
  const checked = [...new Set(rest.flatMap((change) => (change.kind === 'tick' ? change.key : [])))].sort();
  const rulings = rest.flatMap((change) => (change.kind === 'ruling' ? change.ruling : []));
  const vote = takesVotes(category) ? rest.find((change) => change.kind === 'count') : undefined;
  const arrival = rest.find((change) => change.kind === 'arrival');
  const marks = { ...(vote && { count: vote.count }), ...(arrival && { arrivedAt: arrival.arrivedAt }) };
  const withReasonsLast = rulings.sort((a, b) => Number(Boolean(a.reason)) - Number(Boolean(b.reason)));
  return withReasonsLast.reduce<Entry>(withRuling, { cards, rulings: [], checked, ...marks });
}

function withDerived(before: Contest, touched: readonly EntryRef[]): Contest {
  const { conflicts, refs } = conflictsAfter(before, touched);
  const { conflicts: _outdated, ...rest } = before;
  const contest = conflicts.length > 0 ? { ...rest, conflicts } : rest;
  return withEntries(
    contest,
    refs.map(({ categoryId, teamId }) => ({ categoryId, teamId, entry: entryFrom(contest, { categoryId, teamId }) })),
  );
}

/** The contest with every entry and conflict worked out from its changes. */
export function replayed({ conflicts, ...setup }: Omit<Contest, 'entries'>): Contest {
  return withDerived({ ...setup, entries: new Map() }, changedRefs(setup));
}

/** Adds changes, and works out afresh the entries that they touch. */
export const withChanges = (contest: Contest, added: readonly Change[], touched: readonly EntryRef[] = []): Contest =>
  withDerived({ ...contest, changes: extended(contest.changes, added, touched) }, touched);
