import { UnsavedInTheWay } from '../../base/refusal';
import { countOf } from '../../text/wording';
import { describeCard } from '../entries';
import { categoryOf, judgeOf, teamOf } from '../lookup';
import type { CardRef, Contest } from '../types';
import { type Batch, unsavedCards } from './batch';
import { filledCards } from './saving';

/** What tells a card from the others on its batch: "Seat 3", or "Box 101" on a slip. */
export function cardTitle(contest: Contest, batch: Batch, card: CardRef): string {
  if (batch.order === 'judge') return `Box ${teamOf(contest, card.teamId).turnInNumber}`;
  const { table, seat } = judgeOf(contest, card.judgeId);
  return table === batch.table ? `Seat ${seat}` : `T${table} · Seat ${seat}`;
}

/** "Brisket, box 101", or "Brisket, table 1, seat 3" for a slip. */
function describeBatch(contest: Contest, { order, categoryId, table, cards: [first] }: Batch): string {
  const { name } = categoryOf(contest, categoryId);
  if (!first) return name;
  return order === 'box'
    ? `${name}, box ${teamOf(contest, first.teamId).turnInNumber}`
    : `${name}, table ${table}, seat ${judgeOf(contest, first.judgeId).seat}`;
}

/** "6 cards of Brisket, box 101". */
export const describeSaving = (contest: Contest, batch: Batch): string =>
  `${countOf(filledCards(contest, batch).length, 'card')} of ${describeBatch(contest, batch)}`;

/** "2 cards of Brisket, box 101 are not saved." */
export function describeUnsaved(contest: Contest, batch: Batch): string {
  const { length } = unsavedCards(batch);
  return `${countOf(length, 'card')} of ${describeBatch(contest, batch)} ${length === 1 ? 'is' : 'are'} not saved.`;
}

export const unsavedOn = (contest: Contest, card: CardRef): UnsavedInTheWay =>
  new UnsavedInTheWay(`${describeCard(contest, card)} has scores that are not saved.`);
