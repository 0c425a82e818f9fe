import { describeCard } from '../entries';
import { categoryOf, judgeOf, teamOf } from '../lookup';
import { UnsavedInTheWay } from '../refusal';
import type { CardRef, Contest } from '../types';
import { countOf } from '../wording';
import { filledCards } from './saving';
import { type Sheet, unsavedCards } from './sheet';

/** What tells a card from the others on its sheet: "Seat 3", or "Box 101" on a slip. */
export function cardTitle(contest: Contest, sheet: Sheet, card: CardRef): string {
  if (sheet.order === 'judge') return `Box ${teamOf(contest, card.teamId).turnInNumber}`;
  const { table, seat } = judgeOf(contest, card.judgeId);
  return table === sheet.table ? `Seat ${seat}` : `T${table} · Seat ${seat}`;
}

/** "Brisket, box 101", or "Brisket, table 1, seat 3" for a slip. */
function describeSheet(contest: Contest, { order, categoryId, table, cards: [first] }: Sheet): string {
  const { name } = categoryOf(contest, categoryId);
  if (!first) return name;
  return order === 'box'
    ? `${name}, box ${teamOf(contest, first.teamId).turnInNumber}`
    : `${name}, table ${table}, seat ${judgeOf(contest, first.judgeId).seat}`;
}

/** "6 cards of Brisket, box 101". */
export const describeSaving = (contest: Contest, sheet: Sheet): string =>
  `${countOf(filledCards(contest, sheet).length, 'card')} of ${describeSheet(contest, sheet)}`;

/** "2 cards of Brisket, box 101 are not saved." */
export function describeUnsaved(contest: Contest, sheet: Sheet): string {
  const { length } = unsavedCards(sheet);
  return `${countOf(length, 'card')} of ${describeSheet(contest, sheet)} ${length === 1 ? 'is' : 'are'} not saved.`;
}

export const unsavedOn = (contest: Contest, card: CardRef): UnsavedInTheWay =>
  new UnsavedInTheWay(`${describeCard(contest, card)} has scores that are not saved.`);
