import { entryOf, penaltyOn, updateEntry } from '../entries';
import type { Contest, Entry, EntryRef, Ruling } from '../types';
import type { Leg } from './cardMoves';

export const NO_TURN_IN: Ruling = { kind: 'noTurnIn' };

export const withoutRuling = (entry: Entry, kind: Ruling['kind']): Entry => ({
  ...entry,
  rulings: entry.rulings.filter((ruling) => ruling.kind !== kind),
});

/** In place of any of its kind, and beside one of the other kind. */
export function withRuling(entry: Entry, ruling: Ruling): Entry {
  const others = withoutRuling(entry, ruling.kind).rulings;
  return { ...entry, rulings: ruling.kind === 'penalty' ? [...others, ruling] : [ruling, ...others] };
}

/** The cards stay as the judges wrote them. */
export const setRuling = (contest: Contest, ref: EntryRef, ruling: Ruling): Contest =>
  updateEntry(contest, ref, (entry) => withRuling(entry, ruling));

export const liftRuling = (contest: Contest, ref: EntryRef, kind: Ruling['kind']): Contest =>
  updateEntry(contest, ref, (entry) => withoutRuling(entry, kind));

/** Like `withRuling`, but a penalty joins the one that is there. */
export function withRulingAdded(entry: Entry, added: Ruling): Entry {
  if (added.kind !== 'penalty') return withRuling(entry, NO_TURN_IN);
  const criteria = [...new Set([...(penaltyOn(entry)?.criteria ?? []), ...added.criteria])];
  return withRuling(entry, { kind: 'penalty', criteria });
}

/** Takes each box's penalty to where its cards have gone. */
export function carryPenalties(contest: Contest, steps: readonly Leg<EntryRef>[]): Contest {
  return steps.reduce(
    (next, { from, to }) => {
      const penalty = penaltyOn(entryOf(contest, from));
      return penalty ? updateEntry(next, to, (entry) => withRulingAdded(entry, penalty)) : next;
    },
    steps.reduce((next, { from }) => liftRuling(next, from, 'penalty'), contest),
  );
}
