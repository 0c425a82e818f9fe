import { z } from 'zod';

import { type KeyedCard, type Obstacle, obstacleTo, oneTooMany } from '../cardEdits';
import { cardAt, cardFits, entryOf, fittingCards, isSameBox, valuesFit } from '../entries';
import { judgeOf, tablesOf } from '../lookup';
import type { Tray } from '../trays';
import type { CardRef, Contest, Criterion, EntryRef, Judge } from '../types';

export const orderSchema = z.enum(['box', 'judge']);

const sheetCardSchema = z.object({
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
export const sheetSchema = z.object({
  order: orderSchema,
  categoryId: z.string(),
  table: z.number(),
  cards: z.array(sheetCardSchema).readonly(),
  /** The card being keyed, or null once the end has been reached. */
  cursor: z.number().nullable(),
  surplusTap: z.boolean(),
  /** Its saved cards were opened on purpose, so going to one is no duplicate. */
  opened: z.boolean().optional(),
});

export type Order = z.output<typeof orderSchema>;
export type SheetCard = Readonly<z.output<typeof sheetCardSchema>>;
export type Sheet = Readonly<z.output<typeof sheetSchema>>;

export const isBegun = ({ values }: KeyedCard): boolean => Object.keys(values).length > 0;

export const isFilled = (contest: Contest, { values }: KeyedCard): boolean => valuesFit(values, contest.rules);

export const unsavedCards = (sheet: Sheet | null): SheetCard[] => sheet?.cards.filter(isBegun) ?? [];

export const cursorCard = ({ cards, cursor }: Sheet): SheetCard | undefined =>
  cursor === null ? undefined : cards[cursor];

export const awaitedCriterion = ({ rules }: Contest, { values, keyingOver }: SheetCard): Criterion | undefined =>
  rules.criteria.find(({ key }, position) => position === keyingOver || values[key] === undefined);

export function isCounted(contest: Contest, ref: CardRef): boolean {
  const saved = cardAt(contest, ref);
  return saved !== undefined && cardFits(saved, contest.rules);
}

/** Keying here replaces a saved card: one that was opened on purpose, or one that counts for nothing as it is. */
export function replacesSaved(contest: Contest, card: SheetCard): boolean {
  const saved = cardAt(contest, card);
  return saved !== undefined && (saved.id === card.revising || !cardFits(saved, contest.rules));
}

/** What keeps the cursor off a card. The sheet's other unsaved cards count towards filling its box. */
export function obstacleOn(contest: Contest, sheet: Sheet, card: SheetCard): Obstacle | null {
  const obstacle = obstacleTo(contest, card);
  if (obstacle && (isCounted(contest, card) || !replacesSaved(contest, card))) return obstacle;
  const rivals = unsavedCards(sheet).filter(
    (other) => isSameBox(other, card) && other.judgeId !== card.judgeId && !isCounted(contest, other),
  );
  const taken = fittingCards(entryOf(contest, card), contest.rules).length + rivals.length;
  return taken >= contest.rules.judgesPerEntry ? oneTooMany(contest, card) : null;
}

export const takesValues = (contest: Contest, sheet: Sheet, card: SheetCard): boolean =>
  isBegun(card) ? awaitedCriterion(contest, card) !== undefined : obstacleOn(contest, sheet, card) === null;

/** Moves the cursor to the first card from `start` on that takes values. It never wraps round. */
export function cursorFrom(contest: Contest, sheet: Sheet, start: number): Sheet {
  const index = sheet.cards.findIndex((card, at) => at >= start && takesValues(contest, sheet, card));
  return { ...sheet, cursor: index < 0 ? null : index };
}

export const blankCard = ({ categoryId, teamId }: EntryRef, judgeId: string): SheetCard => ({
  categoryId,
  teamId,
  judgeId,
  values: {},
});

export const scoringJudges = (contest: Contest, table: number): Judge[] =>
  tablesOf(contest)
    .find(({ number }) => number === table)
    ?.judges.filter(({ seat }) => seat <= contest.rules.judgesPerEntry) ?? [];

/** The table's seats, and any other judge whose card is already on the box. */
export function boxSheet(contest: Contest, box: EntryRef, table: number): Sheet {
  const withCard = entryOf(contest, box).cards.map(({ judgeId }) => judgeOf(contest, judgeId));
  const judges = [...new Set([...scoringJudges(contest, table), ...withCard])].sort((a, b) => a.seat - b.seat);
  const cards = judges.map(({ id }) => blankCard(box, id));
  const { categoryId } = box;
  return cursorFrom(contest, { order: 'box', categoryId, table, cards, cursor: null, surplusTap: false }, 0);
}

export function slipSheet(contest: Contest, { categoryId, table, teamIds }: Tray, judgeId: string): Sheet {
  const cards = teamIds.map((teamId) => blankCard({ categoryId, teamId }, judgeId));
  return cursorFrom(contest, { order: 'judge', categoryId, table, cards, cursor: null, surplusTap: false }, 0);
}

export const trayOf = ({ categoryId, table, cards }: Sheet): Tray => ({
  categoryId,
  table,
  teamIds: cards.map(({ teamId }) => teamId),
});

/** The same sheet, with nothing keyed on it. */
export const blanked = (sheet: Sheet): Sheet => ({
  ...sheet,
  cards: sheet.cards.map((card) => blankCard(card, card.judgeId)),
  cursor: 0,
  surplusTap: false,
});
