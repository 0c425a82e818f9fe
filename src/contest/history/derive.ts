import { averageOf } from '../cards/lostCard';
import { withRuling } from '../cards/rulings';
import { BLANK_ENTRY, withEntries } from '../entries';
import { findById, rulesOf } from '../lookup';
import type { Card, Contest, Entry, EntryRef } from '../types';
import type { Change, EntryChange } from './types';

// Entries follow from the changes that are in force: those that no other replaces. The order of changes plays no part.

type InForce = ReadonlyMap<string, ReadonlyMap<string, readonly EntryChange[]>>;

const known = new WeakMap<readonly Change[], InForce>();

const isOfEntry = (change: Change): change is EntryChange => 'teamId' in change;

/** `touched` are the entries that hold what `added` replaces, so that a Save looks at no others. */
function inForceAfter(before: InForce, added: readonly Change[], touched: readonly EntryRef[]): InForce {
  const replaced = new Set(added.flatMap(({ replaces }) => replaces));
  const stands = (change: EntryChange) =>
    !replaced.has(change.id) && !(change.kind === 'verification' && replaced.has(change.checked));
  const copied = new Map<string, Map<string, readonly EntryChange[]>>();
  const update = ({ categoryId, teamId }: EntryRef, more: readonly EntryChange[]) => {
    const byTeam = copied.get(categoryId) ?? new Map(before.get(categoryId));
    copied.set(categoryId, byTeam.set(teamId, [...(byTeam.get(teamId) ?? []), ...more].filter(stands)));
  };
  for (const ref of touched) update(ref, []);
  for (const change of added) if (isOfEntry(change)) update(change, [change]);
  return new Map([...before, ...copied]);
}

function inForceOf(changes: readonly Change[]): InForce {
  const inForce = known.get(changes) ?? inForceAfter(new Map(), changes, []);
  known.set(changes, inForce);
  return inForce;
}

export const inForceOn = ({ changes }: Contest, { categoryId, teamId }: EntryRef): readonly EntryChange[] =>
  inForceOf(changes).get(categoryId)?.get(teamId) ?? [];

/** Every entry that a change has been made to. */
export const changedRefs = ({ changes }: Contest): EntryRef[] =>
  [...inForceOf(changes)].flatMap(([categoryId, byTeam]) =>
    [...byTeam.keys()].map((teamId) => ({ categoryId, teamId })),
  );

function cardsFrom(contest: Contest, ref: EntryRef, changes: readonly EntryChange[]): Card[] {
  const verifications = changes.filter((change) => change.kind === 'verification');
  const facts = changes.filter((change) => change.kind === 'card');
  const cardsWith = (average: Card['values']) =>
    facts.map(({ id, cardId, judgeId, values, enteredAt, saved, averaged, surplus, guest }): Card => {
      const verified = verifications.find(({ checked }) => checked === id)?.outcome ?? 'no';
      return { id: cardId, judgeId, values: values ?? average, enteredAt, saved, verified, averaged, surplus, guest };
    });
  const keyed = cardsWith({});
  const average =
    facts.some(({ values }) => !values) && averageOf({ ...BLANK_ENTRY, cards: keyed }, rulesOf(contest, ref));
  const place = ({ judgeId }: Card) => findById(contest.judges, judgeId) ?? { table: 0, seat: 0 };
  return (average ? cardsWith(average) : keyed).sort(
    (a, b) => place(a).seat - place(b).seat || place(a).table - place(b).table,
  );
}

function entryFrom(contest: Contest, ref: EntryRef): Entry {
  const changes = inForceOn(contest, ref);
  const cards = cardsFrom(contest, ref, changes);
  const checked = changes.flatMap((change) => (change.kind === 'tick' ? change.key : [])).sort();
  const rulings = changes.flatMap((change) => (change.kind === 'ruling' ? change.ruling : []));
  const vote = changes.find((change) => change.kind === 'count');
  const arrival = changes.find((change) => change.kind === 'arrival');
  const marks = { ...(vote && { count: vote.count }), ...(arrival && { arrivedAt: arrival.arrivedAt }) };
  return rulings.reduce<Entry>(withRuling, { cards, rulings: [], checked, ...marks });
}

const withDerived = (contest: Contest, refs: readonly EntryRef[]): Contest =>
  withEntries(
    contest,
    refs.map(({ categoryId, teamId }) => ({ categoryId, teamId, entry: entryFrom(contest, { categoryId, teamId }) })),
  );

/** The contest with every entry worked out from its changes. */
export function replayed(setup: Omit<Contest, 'entries'>): Contest {
  const contest = { ...setup, entries: new Map() };
  return withDerived(contest, changedRefs(contest));
}

/** Adds changes, and works out afresh the entries that they touch. */
export function withChanges(contest: Contest, added: readonly Change[], touched: readonly EntryRef[] = []): Contest {
  const changes = added.length > 0 ? contest.changes.concat(added) : contest.changes;
  known.set(changes, inForceAfter(inForceOf(contest.changes), added, touched));
  return withDerived({ ...contest, changes }, touched);
}
