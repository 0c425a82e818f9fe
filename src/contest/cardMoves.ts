import { liftCard, placeCard } from './cardEdits';
import { cardAt, cardFits, entryOf, isSameBox, isSameCard, updateEntry } from './entries';
import { judgeOf } from './lookup';
import { refreshAverages } from './lostCard';
import { Refusal } from './refusal';
import { judgeAt } from './seating';
import { slipTeams } from './slips';
import type { CardRef, Contest, EntryRef } from './types';

/** What was keyed in the wrong place: one card, its whole box, or its judge's whole slip for the category. */
export type MoveScope = 'card' | 'box' | 'slip';

interface Step {
  readonly from: CardRef;
  readonly to: CardRef;
}

export interface MovePlan {
  readonly going: readonly Step[];
  /** The cards in the way, which take the places that are left: a swap. */
  readonly returning: readonly Step[];
}

const boxCards = (contest: Contest, { categoryId, teamId }: EntryRef): CardRef[] =>
  entryOf(contest, { categoryId, teamId }).cards.map(({ judgeId }) => ({ categoryId, teamId, judgeId }));

export function cardsInScope(contest: Contest, scope: MoveScope, ref: CardRef): CardRef[] {
  if (scope === 'slip') return slipTeams(contest, ref.categoryId, ref.judgeId).map((teamId) => ({ ...ref, teamId }));
  return scope === 'box' ? boxCards(contest, ref) : [ref];
}

function planCard(contest: Contest, from: CardRef, to: CardRef): MovePlan {
  // An averaged card only stood in for the real one, so it gives way and does not swap.
  const swaps = cardAt(contest, to)?.averaged === false;
  return { going: [{ from, to }], returning: swaps ? [{ from: to, to: from }] : [] };
}

function sameSeatAt(contest: Contest, judgeId: string, table: number): string {
  const { seat } = judgeOf(contest, judgeId);
  const judge = judgeAt(contest, { table, seat });
  if (!judge) throw new Refusal('No such seat', `Table ${table} has no judge in seat ${seat}.`);
  return judge.id;
}

function planBox(contest: Contest, from: CardRef, to: CardRef): MovePlan {
  const tableOf = ({ judgeId }: CardRef) => judgeOf(contest, judgeId).table;
  const going = boxCards(contest, from).map((card) => {
    const judgeId = tableOf(from) === tableOf(to) ? card.judgeId : sameSeatAt(contest, card.judgeId, tableOf(to));
    return { from: card, to: { ...to, judgeId } };
  });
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

function planSlip(contest: Contest, from: CardRef, to: CardRef): MovePlan {
  const steps = (source: CardRef, target: CardRef) =>
    cardsInScope(contest, 'slip', source).map((card) => ({ from: card, to: { ...target, teamId: card.teamId } }));
  return { going: steps(from, to), returning: steps(to, from) };
}

const PLANNERS = { card: planCard, box: planBox, slip: planSlip };

/** Takes the card at `from` to `to`, and the rest of its box or slip along with it. */
export const planMove = (contest: Contest, scope: MoveScope, from: CardRef, to: CardRef): MovePlan =>
  PLANNERS[scope](contest, from, to);

/** Cards keep their ids, so the history shows a move. They need verifying again in their new places. */
export function moveCards(contest: Contest, { going, returning }: MovePlan): Contest {
  const steps = [...going, ...returning];
  const places = steps.flatMap(({ from, to }) => [from, to]);
  const moved = steps.reduce(
    (next, { from, to }) => {
      const was = cardAt(contest, from);
      if (!was) return next;
      const card = { ...was, judgeId: to.judgeId, verified: 'no' } as const;
      // A card that counts for nothing cannot be one too many, but it can be a duplicate.
      if (cardFits(card, contest.rules) || cardAt(next, to)) return placeCard(next, to, card);
      return updateEntry(next, to, (entry) => ({ ...entry, cards: [...entry.cards, card] }));
    },
    places.reduce(liftCard, contest),
  );
  return places.reduce(refreshAverages, moved);
}

/** The first box that a move leaves with cards from two tables, which needs a yes first. */
export function boxWithTwoTables(moved: Contest, { going, returning }: MovePlan): EntryRef | undefined {
  const tablesOn = (ref: EntryRef) => new Set(boxCards(moved, ref).map(({ judgeId }) => judgeOf(moved, judgeId).table));
  return [...going, ...returning].find(({ to }) => tablesOn(to).size > 1)?.to;
}
