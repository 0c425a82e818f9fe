import { z } from 'zod';

import { absenceOf, entryOf, penaltyOn, storedEntries, updateEntry, withEntries } from '../entries';
import { findById, rulesOf } from '../lookup';
import type { Absence, Contest, Entry, EntryRef, RuleSet, Ruling } from '../types';
import type { Leg } from './cardMoves';

export const NO_TURN_IN: Absence = { kind: 'noTurnIn' };
export const NOT_ENTERED: Absence = { kind: 'notEntered' };

const LONGEST_REASON = 200;

export const reasonField = z
  .string()
  .trim()
  .refine((reason) => [...reason].length <= LONGEST_REASON, `Use at most ${LONGEST_REASON} characters.`);

/** A blank reason is none. */
export const withReason = ({ reason: _replaced, ...ruling }: Ruling, reason?: string): Ruling =>
  reason ? { ...ruling, reason } : ruling;

/** Any kind of absence stands for all three, since an entry has only one. */
export const withoutRuling = (entry: Entry, kind: Ruling['kind']): Entry => ({
  ...entry,
  rulings: entry.rulings.filter((ruling) => (ruling.kind === 'penalty') !== (kind === 'penalty')),
});

/** A penalty takes the place of a penalty, and an absence that of an absence. */
export function withRuling(entry: Entry, ruling: Ruling): Entry {
  const others = withoutRuling(entry, ruling.kind).rulings;
  return { ...entry, rulings: ruling.kind === 'penalty' ? [...others, ruling] : [ruling, ...others] };
}

/** The cards stay as the judges wrote them. */
export const setRuling = (contest: Contest, ref: EntryRef, ruling: Ruling): Contest =>
  updateEntry(contest, ref, (entry) => withRuling(entry, ruling));

export const liftRuling = (contest: Contest, ref: EntryRef, kind: Ruling['kind']): Contest =>
  updateEntry(contest, ref, (entry) => withoutRuling(entry, kind));

const reasonIn = (ruling?: Ruling) => (ruling?.reason ? { reason: ruling.reason } : {});

/** Like `withRuling`, but a penalty joins the one that is there. */
export function withRulingAdded(entry: Entry, added: Ruling): Entry {
  if (added.kind !== 'penalty') return withRuling(entry, { kind: added.kind, ...reasonIn(added) });
  const criteria = [...new Set([...(penaltyOn(entry)?.criteria ?? []), ...added.criteria])];
  return withRuling(entry, {
    kind: 'penalty',
    criteria,
    ...(added.partial && { partial: true }),
    ...reasonIn(penaltyOn(entry)),
    ...reasonIn(added),
  });
}

/** A penalty on every criterion stays one, any other never grows, and one on a criterion that is gone goes with it. */
export function refitRuling(ruling: Ruling, before: RuleSet, after: RuleSet): Ruling[] {
  if (ruling.kind !== 'penalty') return [ruling];
  const onAll = !ruling.partial && before.criteria.every(({ key }) => ruling.criteria.includes(key));
  const criteria = after.criteria.map(({ key }) => key).filter((key) => onAll || ruling.criteria.includes(key));
  const partial = !onAll && criteria.length === after.criteria.length;
  return criteria.length > 0 ? [{ kind: 'penalty', criteria, ...(partial && { partial }), ...reasonIn(ruling) }] : [];
}

/** Takes each box's penalty to where its cards have gone, as far as the criteria there allow. */
export function carryPenalties(contest: Contest, steps: readonly Leg<EntryRef>[]): Contest {
  return steps.reduce(
    (next, { from, to }) => {
      const penalty = penaltyOn(entryOf(contest, from));
      if (!penalty) return next;
      const [left, joined] = [rulesOf(contest, from), rulesOf(contest, to)];
      const carried = left === joined ? [penalty] : refitRuling(penalty, left, joined);
      return updateEntry(next, to, (entry) => carried.reduce(withRulingAdded, entry));
    },
    steps.reduce((next, { from }) => liftRuling(next, from, 'penalty'), contest),
  );
}

/** Version 1 had only No turn-in to say that a team did not enter a side category. */
export function withNonEntrantsMarked(contest: Contest): Contest {
  const nonEntrants = storedEntries(contest).filter(
    ({ categoryId, entry }) =>
      absenceOf(entry) &&
      entry.cards.length === 0 &&
      findById(contest.categories, categoryId)?.countsForOverall === false,
  );
  return withEntries(
    contest,
    nonEntrants.map((placed) => ({ ...placed, entry: withRuling(placed.entry, NOT_ENTERED) })),
  );
}
