import { isScoringSeat } from '../cards/cardEdits';
import { checkCards } from '../checks/checkCards';
import type { Finding } from '../checks/finding';
import { isKeyedElsewhere } from '../crew/secondKeying';
import { cardAt, isSameCard } from '../entries';
import { findById, judgedCategories, rulesOf } from '../lookup';
import { valuesFor } from '../rules/scale';
import type { Contest } from '../types';
import {
  awaitedCriterion,
  cursorCard,
  cursorFrom,
  isBegun,
  isFilled,
  replacesSaved,
  takesValues,
  unsavedCards,
  type Batch,
  type BatchCard,
} from './batch';

/** Puts the cursor on a card, in place of the one for the same box and judge or else at the end. */
export function withCursorOn(batch: Batch, card: BatchCard): Batch {
  const found = batch.cards.findIndex((each) => isSameCard(each, card));
  const cursor = found < 0 ? batch.cards.length : found;
  const others = batch.cards.map((each) => (each.keyingOver === undefined ? each : { ...each, keyingOver: undefined }));
  const cards = [...others.slice(0, cursor), card, ...others.slice(cursor + 1)];
  return { ...batch, cards, cursor, surplusTap: false };
}

/** Goes to a card's first value. What it holds stays, until each value is keyed over. */
export const goOver = (batch: Batch, card: BatchCard): Batch =>
  withCursorOn(batch, isBegun(card) ? { ...card, keyingOver: 0 } : card);

export function keyValue(contest: Contest, batch: Batch, value: number): Batch {
  const card = cursorCard(batch);
  const criterion = card && awaitedCriterion(contest, card);
  if (!criterion) return { ...batch, surplusTap: true };
  const values = { ...card.values, [criterion.key]: value };
  const next = card.keyingOver === undefined ? undefined : card.keyingOver + 1;
  const keyed = withCursorOn(batch, { ...card, values, keyingOver: next });
  return cursorFrom(contest, keyed, batch.cards.indexOf(card));
}

/** Blanks the batch's last unsaved value. */
export function stepBack(contest: Contest, batch: Batch): Batch {
  const card = batch.cards.filter(isBegun).at(-1);
  if (!card) return batch;
  const kept = usableValues(contest, card).slice(0, -1);
  return withCursorOn(batch, { ...card, values: Object.fromEntries(kept), keyingOver: undefined });
}

/** In the order that they are keyed. */
function usableValues(contest: Contest, card: BatchCard): [string, number][] {
  const rules = rulesOf(contest, card);
  return rules.criteria.flatMap(({ key }) => {
    const value = card.values[key];
    return value !== undefined && valuesFor(rules, key).includes(value) ? [[key, value]] : [];
  });
}

/** Keeps what still makes sense of a batch after the contest has changed beneath it. */
export function refit(contest: Contest, batch: Batch): Batch | null {
  if (!findById(judgedCategories(contest), batch.categoryId)) return null;
  const cards = batch.cards
    .filter(({ teamId, judgeId }) => findById(contest.teams, teamId) && findById(contest.judges, judgeId))
    .filter((card) => isScoringSeat(contest, card) || (!isBegun(card) && cardAt(contest, card)))
    .map((card) => {
      const usable = usableValues(contest, card);
      // The app can be killed between storing a Save and clearing the draft.
      const wasSaved =
        isFilled(contest, card) &&
        !isKeyedElsewhere(contest, card) &&
        usable.every(([key, value]) => cardAt(contest, card)?.values[key] === value);
      return { ...card, values: wasSaved ? {} : Object.fromEntries(usable) };
    });
  if (cards.length === 0) return null;

  const fitted = { ...batch, cards };
  const partFilled = cards.findIndex((card) => isBegun(card) && !isFilled(contest, card));
  const was = cursorCard(batch);
  const kept = cards.findIndex((card) => was && isSameCard(card, was));
  if (was) return cursorFrom(contest, fitted, partFilled >= 0 && partFilled < kept ? partFilled : kept);
  return cursorFrom(contest, fitted, partFilled < 0 ? cards.length : partFilled);
}

/** What the checks make of the given cards: by default, all that are unsaved or still to be keyed. */
export function findingsOn(
  contest: Contest,
  batch: Batch,
  cards = batch.cards.filter((card) => isBegun(card) || takesValues(contest, batch, card)),
): Finding[] {
  const revising = cards.filter((card) => replacesSaved(contest, card) || isKeyedElsewhere(contest, card));
  const agreed = ({ level, teamId, judgeId }: Finding) =>
    level === 'ask' && cards.some((card) => card.agreed && card.teamId === teamId && card.judgeId === judgeId);
  return checkCards(contest, cards, { revising, surplusTap: batch.surplusTap }).filter((found) => !agreed(found));
}

const valueCount = (batch: Batch | null) => unsavedCards(batch).flatMap(({ values }) => Object.keys(values)).length;

/** Whether some of a batch's unsaved values would have no place in the contest. */
export const losesValues = (contest: Contest, batch: Batch): boolean =>
  valueCount(refit(contest, batch)) < valueCount(batch);
