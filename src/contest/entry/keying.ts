import { checkCards } from '../checks/checkCards';
import type { Finding } from '../checks/finding';
import { cardAt, isSameCard } from '../entries';
import { findById } from '../lookup';
import type { CardValues, Contest } from '../types';
import {
  awaitedCriterion,
  cursorCard,
  cursorFrom,
  isBegun,
  isFilled,
  replacesSaved,
  type Sheet,
  type SheetCard,
  takesValues,
  unsavedCards,
} from './sheet';

/** Puts the cursor on a card, in place of the one for the same box and judge or else at the end. */
export function withCursorOn(sheet: Sheet, card: SheetCard): Sheet {
  const found = sheet.cards.findIndex((each) => isSameCard(each, card));
  const cursor = found < 0 ? sheet.cards.length : found;
  const others = sheet.cards.map((each) => (each.keyingOver === undefined ? each : { ...each, keyingOver: undefined }));
  const cards = [...others.slice(0, cursor), card, ...others.slice(cursor + 1)];
  return { ...sheet, cards, cursor, surplusTap: false };
}

/** Goes to a card's first value. What it holds stays, until each value is keyed over. */
export const goOver = (sheet: Sheet, card: SheetCard): Sheet =>
  withCursorOn(sheet, isBegun(card) ? { ...card, keyingOver: 0 } : card);

export function keyValue(contest: Contest, sheet: Sheet, value: number): Sheet {
  const card = cursorCard(sheet);
  const criterion = card && awaitedCriterion(contest, card);
  if (!criterion) return { ...sheet, surplusTap: true };
  const values = { ...card.values, [criterion.key]: value };
  const next = card.keyingOver === undefined ? undefined : card.keyingOver + 1;
  const keyed = withCursorOn(sheet, { ...card, values, keyingOver: next });
  return cursorFrom(contest, keyed, sheet.cards.indexOf(card));
}

/** Blanks the sheet's last unsaved value. */
export function stepBack(contest: Contest, sheet: Sheet): Sheet {
  const card = sheet.cards.filter(isBegun).at(-1);
  if (!card) return sheet;
  const kept = usableValues(contest, card.values).slice(0, -1);
  return withCursorOn(sheet, { ...card, values: Object.fromEntries(kept), keyingOver: undefined });
}

/** In the order that they are keyed. */
function usableValues({ rules }: Contest, values: CardValues): [string, number][] {
  return rules.criteria.flatMap(({ key }) => {
    const value = values[key];
    return value !== undefined && rules.allowedValues.includes(value) ? [[key, value]] : [];
  });
}

/** Keeps what still makes sense of a sheet after the contest has changed beneath it. */
export function refit(contest: Contest, sheet: Sheet): Sheet | null {
  const cards = sheet.cards
    .filter(({ teamId, judgeId }) => findById(contest.teams, teamId) && findById(contest.judges, judgeId))
    .map((card) => {
      const usable = usableValues(contest, card.values);
      // The app can be killed between storing a Save and clearing the draft.
      const wasSaved =
        isFilled(contest, card) && usable.every(([key, value]) => cardAt(contest, card)?.values[key] === value);
      return { ...card, values: wasSaved ? {} : Object.fromEntries(usable) };
    });
  if (cards.length === 0 || !findById(contest.categories, sheet.categoryId)) return null;

  const fitted = { ...sheet, cards };
  const partFilled = cards.findIndex((card) => isBegun(card) && !isFilled(contest, card));
  const was = cursorCard(sheet);
  const kept = cards.findIndex((card) => was && isSameCard(card, was));
  if (was) return cursorFrom(contest, fitted, partFilled >= 0 && partFilled < kept ? partFilled : kept);
  return cursorFrom(contest, fitted, partFilled < 0 ? cards.length : partFilled);
}

/** What the checks make of the given cards: by default, all that are unsaved or still to be keyed. */
export function findingsOn(
  contest: Contest,
  sheet: Sheet,
  cards = sheet.cards.filter((card) => isBegun(card) || takesValues(contest, sheet, card)),
): Finding[] {
  const revising = cards.filter((card) => replacesSaved(contest, card));
  const agreed = ({ level, teamId, judgeId }: Finding) =>
    level === 'ask' && cards.some((card) => card.agreed && card.teamId === teamId && card.judgeId === judgeId);
  return checkCards(contest, cards, { revising, surplusTap: sheet.surplusTap }).filter((found) => !agreed(found));
}

const valueCount = (sheet: Sheet | null) => unsavedCards(sheet).flatMap(({ values }) => Object.keys(values)).length;

/** Whether some of a sheet's unsaved values would have no place in the contest. */
export const losesValues = (contest: Contest, sheet: Sheet): boolean =>
  valueCount(refit(contest, sheet)) < valueCount(sheet);
