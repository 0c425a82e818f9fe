import { z } from 'zod';

import { type KeyedCard, type Obstacle, obstacleTo, oneTooMany } from '../cards/cardEdits';
import { usualJudges } from '../cards/slips';
import { isStruck, type Tray } from '../cards/trays';
import { isKeyedElsewhere } from '../crew/secondKeying';
import { cardAt, cardFits, entryOf, isSameBox, roomOn, valuesFit } from '../entries';
import { scoringJudges } from '../judges/seating';
import { judgeOf, rulesOf } from '../lookup';
import type { CardRef, Contest, Criterion, EntryRef } from '../types';

export const orderSchema = z.enum(['box', 'judge']);

const batchCardSchema = z.object({
  categoryId: z.string(),
  teamId: z.string(),
  judgeId: z.string(),
  /** Keyed and not yet saved. */
  values: z.record(z.string(), z.number()),
  /** The position of the value that the next one is keyed over, while a begun card is being gone through again. */
  keyingOver: z.number().optional(),
  /** The id of the saved card that was opened here on purpose. */
  revising: z.string().optional(),
  /** Taking this card from another table has been agreed to. */
  agreed: z.boolean().optional(),
});

/** The cards on screen together: one box's seats, or one judge's slip. */
export const batchSchema = z.object({
  order: orderSchema,
  categoryId: z.string(),
  table: z.number(),
  cards: z.array(batchCardSchema).readonly(),
  /** The card being keyed, or null once the end has been reached. */
  cursor: z.number().nullable(),
  surplusTap: z.boolean(),
  /** Its saved cards were opened on purpose, so going to one is no duplicate. */
  opened: z.boolean().optional(),
  /** As on its tray. */
  settled: z.array(z.string()).readonly().optional(),
});

export type Order = z.output<typeof orderSchema>;
export type BatchCard = Readonly<z.output<typeof batchCardSchema>>;
export type Batch = Readonly<z.output<typeof batchSchema>>;

export const isBegun = ({ values }: KeyedCard): boolean => Object.keys(values).length > 0;

export const isFilled = (contest: Contest, card: KeyedCard): boolean => valuesFit(card.values, rulesOf(contest, card));

export const unsavedCards = (batch: Batch | null): BatchCard[] => batch?.cards.filter(isBegun) ?? [];

export const cursorCard = ({ cards, cursor }: Batch): BatchCard | undefined =>
  cursor === null ? undefined : cards[cursor];

export const awaitedCriterion = (contest: Contest, card: BatchCard): Criterion | undefined =>
  rulesOf(contest, card).criteria.find(
    ({ key }, position) => position === card.keyingOver || card.values[key] === undefined,
  );

export function isCounted(contest: Contest, ref: CardRef): boolean {
  const saved = cardAt(contest, ref);
  return saved !== undefined && cardFits(saved, rulesOf(contest, ref));
}

/** Keying here replaces a saved card: one that was opened on purpose, or one that counts for nothing as it is. */
export function replacesSaved(contest: Contest, card: BatchCard): boolean {
  const saved = cardAt(contest, card);
  if (isKeyedElsewhere(contest, card)) return false;
  return saved !== undefined && (saved.id === card.revising || !cardFits(saved, rulesOf(contest, card)));
}

/** What keeps the cursor off a card. The batch's other unsaved cards count towards filling its box. */
export function obstacleOn(contest: Contest, batch: Batch, card: BatchCard): Obstacle | null {
  if (isKeyedElsewhere(contest, card)) return null;
  const obstacle = obstacleTo(contest, card);
  if (obstacle && (isCounted(contest, card) || !replacesSaved(contest, card))) return obstacle;
  const rivals = unsavedCards(batch).filter(
    (other) => isSameBox(other, card) && other.judgeId !== card.judgeId && !isCounted(contest, other),
  );
  return rivals.length >= roomOn(contest, card) ? oneTooMany(contest, card) : null;
}

/** A blank card that there is no paper for: a slip's struck row, or a seat that is not judging this category. */
function isPassedOver(contest: Contest, batch: Batch, card: BatchCard): boolean {
  if (batch.order === 'judge') return isStruck(contest, card);
  const usual = usualJudges(contest, batch.categoryId, batch.table);
  const isOther = ({ judgeId }: BatchCard) =>
    judgeOf(contest, judgeId).table === batch.table && !usual.some(({ id }) => id === judgeId);
  return isOther(card) && !unsavedCards(batch).some(isOther);
}

/** Whether the cursor stops at a card by itself. */
export const takesValues = (contest: Contest, batch: Batch, card: BatchCard): boolean =>
  isBegun(card)
    ? awaitedCriterion(contest, card) !== undefined
    : obstacleOn(contest, batch, card) === null && !isPassedOver(contest, batch, card);

/** Moves the cursor to the first card from `start` on that takes values. It never wraps round. */
export function cursorFrom(contest: Contest, batch: Batch, start: number): Batch {
  const index = batch.cards.findIndex((card, at) => at >= start && takesValues(contest, batch, card));
  return { ...batch, cursor: index < 0 ? null : index };
}

export const blankCard = ({ categoryId, teamId }: EntryRef, judgeId: string): BatchCard => ({
  categoryId,
  teamId,
  judgeId,
  values: {},
});

/** The table's seats, and any other judge whose card is already on the box. */
export function boxBatch(contest: Contest, box: EntryRef, table: number): Batch {
  const withCard = entryOf(contest, box).cards.map(({ judgeId }) => judgeOf(contest, judgeId));
  const judges = [...new Set([...scoringJudges(contest, table, box.categoryId), ...withCard])].sort(
    (a, b) => a.seat - b.seat,
  );
  const cards = judges.map(({ id }) => blankCard(box, id));
  const { categoryId } = box;
  return cursorFrom(contest, { order: 'box', categoryId, table, cards, cursor: null, surplusTap: false }, 0);
}

export function slipBatch(contest: Contest, { categoryId, table, teamIds, settled }: Tray, judgeId: string): Batch {
  const cards = teamIds.map((teamId) => blankCard({ categoryId, teamId }, judgeId));
  return cursorFrom(contest, { order: 'judge', categoryId, table, settled, cards, cursor: null, surplusTap: false }, 0);
}

export const trayOf = ({ categoryId, table, cards, settled }: Batch): Tray => ({
  categoryId,
  table,
  settled,
  teamIds: cards.map(({ teamId }) => teamId),
});

/** The same batch, with nothing keyed on it. */
export const blanked = (batch: Batch): Batch => ({
  ...batch,
  cards: batch.cards.map((card) => blankCard(card, card.judgeId)),
  cursor: 0,
  surplusTap: false,
});
