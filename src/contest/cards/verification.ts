import { cardAt, keyedCards } from '../entries';
import { judgedCategories, judgeOf, rulesOf } from '../lookup';
import type { Card, CardRef, CardValues, Contest, Criterion, EntryRef, RuleSet } from '../types';
import { amendCard, checkValues, type KeyedCard } from './cardEdits';

export const VERIFY_ORDERS = ['random', 'pile', 'prizes'] as const;

export interface VerifyPlan {
  /** `pile` is the order in which the cards were first keyed. `prizes` is that too, after some boxes are put first. */
  readonly order: (typeof VERIFY_ORDERS)[number];
  /** Null for every category. */
  readonly categoryId: string | null;
}

/** The cards still to verify, in the plan's order. `random` gives numbers from 0 up to 1. */
export function cardsToVerify(contest: Contest, plan: VerifyPlan, random: () => number): CardRef[] {
  const seatOf = (card: Card) => judgeOf(contest, card.judgeId).seat;
  const categories = judgedCategories(contest).filter(({ id }) => id === (plan.categoryId ?? id));
  // One Save's cards share a time. The sort is stable, so they stay in seat order, or in the tray's order of boxes.
  const waiting = categories.flatMap(({ id: categoryId }) =>
    [...(contest.entries.get(categoryId) ?? [])].flatMap(([teamId, entry]) =>
      keyedCards(entry, rulesOf(contest, { categoryId }))
        .filter((card) => card.verified === 'no')
        .sort((a, b) => seatOf(a) - seatOf(b))
        .map(({ judgeId, enteredAt }) => ({
          ref: { categoryId, teamId, judgeId },
          rank: plan.order === 'random' ? random() : Date.parse(enteredAt),
        })),
    ),
  );
  return waiting.sort((a, b) => a.rank - b.rank).map(({ ref }) => ref);
}

/** Brings the cards of the boxes to the front, a box at a time and seat by seat. The others keep their order. */
export function withBoxesFirst(contest: Contest, cards: readonly CardRef[], boxes: readonly EntryRef[]): CardRef[] {
  const keyOf = ({ categoryId, teamId }: EntryRef) => JSON.stringify([categoryId, teamId]);
  const seatOf = ({ judgeId }: CardRef) => judgeOf(contest, judgeId).seat;
  const first = new Map(boxes.map((box): [string, CardRef[]] => [keyOf(box), []]));
  const others: CardRef[] = [];
  for (const card of cards) (first.get(keyOf(card)) ?? others).push(card);
  return [...first.values()].flatMap((box) => box.sort((a, b) => seatOf(a) - seatOf(b))).concat(others);
}

export const differingCriteria = (a: CardValues, b: CardValues, { criteria }: RuleSet): Criterion[] =>
  criteria.filter(({ key }) => a[key] !== b[key]);

/** Records what the paper says. Where that differs from the saved card, the card is corrected. */
export function verifyCard(contest: Contest, paper: KeyedCard): Contest {
  checkValues(contest, paper);
  const saved = cardAt(contest, paper)?.values ?? {};
  const matches = differingCriteria(saved, paper.values, rulesOf(contest, paper)).length === 0;
  return amendCard(
    contest,
    paper,
    matches ? { verified: 'ok' } : { verified: 'corrected', values: { ...saved, ...paper.values } },
  );
}
