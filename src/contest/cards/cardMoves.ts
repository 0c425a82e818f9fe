import { Refusal } from '../../base/refusal';
import { cardAt, cardFits, entryOf, isSameBox, isSameCard } from '../entries';
import { judgeAt } from '../judges/seating';
import { judgeOf, rulesOf } from '../lookup';
import type { CardRef, Contest, EntryRef } from '../types';
import { addCard, liftCard, placeCard } from './cardEdits';
import { refreshAverages } from './lostCard';

/** What was keyed in the wrong place: one card, its whole box, or its judge's whole slip. */
export type MoveScope = 'card' | 'box' | 'slip';

export interface Leg<Ref = CardRef> {
  readonly from: Ref;
  readonly to: Ref;
}

/** Takes the card at `from` to `to`, and the rest of its box or slip along with it. */
export interface Move extends Leg {
  readonly scope: MoveScope;
  /** The boxes on the slip. Only a slip's move reads it. */
  readonly tray: readonly string[];
}

export interface MovePlan {
  readonly going: readonly Leg[];
  /** The cards in the way, which take the places that are left: a swap. */
  readonly returning: readonly Leg[];
}

const boxCards = (contest: Contest, { categoryId, teamId }: EntryRef): CardRef[] =>
  // Guests last, so that the box is tied to the same table where it arrives.
  [...entryOf(contest, { categoryId, teamId }).cards]
    .sort((a, b) => Number(a.guest) - Number(b.guest))
    .map(({ judgeId }) => ({ categoryId, teamId, judgeId }));

/** The saved cards on one side of a move. */
export function cardsInScope(contest: Contest, { scope, tray }: Move, ref: CardRef): CardRef[] {
  if (scope === 'slip') return tray.map((teamId) => ({ ...ref, teamId })).filter((card) => cardAt(contest, card));
  return scope === 'box' ? boxCards(contest, ref) : [ref];
}

function planCard(contest: Contest, { from, to }: Move): MovePlan {
  // An averaged card only stood in for the real one, so it gives way and does not swap.
  const swaps = cardAt(contest, to)?.averaged === false;
  return { going: [{ from, to }], returning: swaps ? [{ from: to, to: from }] : [] };
}

/** Where a card goes when its box moves: to the same seat, if the box changes table. */
export function boxMate(contest: Contest, { from, to }: Leg, card: CardRef): CardRef {
  const tableOf = ({ judgeId }: CardRef) => judgeOf(contest, judgeId).table;
  const own = judgeOf(contest, card.judgeId);
  const judge = tableOf(from) === tableOf(to) ? own : judgeAt(contest, { table: tableOf(to), seat: own.seat });
  if (!judge) throw new Refusal('No such seat', `Table ${tableOf(to)} has no judge in seat ${own.seat}.`);
  return { categoryId: to.categoryId, teamId: to.teamId, judgeId: judge.id };
}

function planBox(contest: Contest, move: Move): MovePlan {
  const { from, to } = move;
  const tableOf = ({ judgeId }: CardRef) => judgeOf(contest, judgeId).table;
  const going = boxCards(contest, from).map((card) => ({ from: card, to: boxMate(contest, move, card) }));
  const standing = isSameBox(from, to) ? [] : boxCards(contest, to);
  // One table's cards that were split over two boxes join up.
  const joins = standing.every(
    (card) => tableOf(card) === tableOf(to) && !going.some((step) => isSameCard(step.to, card)),
  );
  return {
    going,
    returning: joins ? [] : standing.map((card) => ({ from: card, to: { ...from, judgeId: card.judgeId } })),
  };
}

function planSlip(contest: Contest, move: Move): MovePlan {
  const steps = (source: CardRef, target: CardRef) =>
    cardsInScope(contest, move, source).map((card) => ({ from: card, to: { ...target, teamId: card.teamId } }));
  return { going: steps(move.from, move.to), returning: steps(move.to, move.from) };
}

const PLANNERS = { card: planCard, box: planBox, slip: planSlip };

export const planMove = (contest: Contest, move: Move): MovePlan => PLANNERS[move.scope](contest, move);

/** Cards keep their ids, so the history shows a move. They need verifying again in their new places. */
export function moveCards(contest: Contest, { going, returning }: MovePlan): Contest {
  const steps = [...going, ...returning];
  const places = steps.flatMap(({ from, to }) => [from, to]);
  const lifted = steps.flatMap(({ from, to }) => (cardAt(contest, to)?.averaged ? [from, to] : from));
  const moved = steps.reduce(
    (next, { from, to }) => {
      const was = cardAt(contest, from);
      if (!was) return next;
      const card = { ...was, judgeId: to.judgeId, verified: 'no' } as const;
      // A card that counts for nothing cannot be one too many, but it can be a duplicate.
      if (cardFits(card, rulesOf(contest, to)) || cardAt(next, to)) return placeCard(next, to, card);
      return addCard(next, to, card);
    },
    lifted.reduce(liftCard, contest),
  );
  return places.reduce(refreshAverages, moved);
}

/** The first box that a move leaves with cards from two tables, which needs a yes first. */
export function boxWithTwoTables(moved: Contest, { going, returning }: MovePlan): EntryRef | undefined {
  const tablesOn = (ref: EntryRef) => new Set(boxCards(moved, ref).map(({ judgeId }) => judgeOf(moved, judgeId).table));
  return [...going, ...returning].find(({ to }) => tablesOn(to).size > 1)?.to;
}

/** The steps whose cards count where they are, and would not fit the scorecard that they go to. */
export const misfitsOf = (contest: Contest, { going, returning }: MovePlan): Leg[] =>
  [...going, ...returning].filter(({ from, to }) => {
    const card = cardAt(contest, from);
    return card && cardFits(card, rulesOf(contest, from)) && !cardFits(card, rulesOf(contest, to));
  });

/** Where each box's cards go when a move takes them all. */
export function boxLegs({ scope, from, to }: Move, { returning }: MovePlan): Leg<EntryRef>[] {
  if (scope !== 'box' || isSameBox(from, to)) return [];
  return [{ from, to }, ...(returning.length > 0 ? [{ from: to, to: from }] : [])];
}
