import { listOf } from '../../text/wording';
import { keyedCards, storedEntries } from '../entries';
import type { Change } from '../history/types';
import { findById, judgeOf, rulesOf } from '../lookup';
import type { CardRef, Contest } from '../types';
import { phoneOf, signerOf } from './crew';
import type { Assignment, CrewPhone } from './types';

const NO_ASSIGNMENT: Assignment = { tables: [], categoryIds: [] };

const hasWork = ({ tables, categoryIds }: Assignment): boolean => tables.length + categoryIds.length > 0;

/** What this device was asked to key. It guides, and forbids nothing. */
export const ownAssignment = (contest: Contest): Assignment =>
  (contest.phoneId === undefined ? undefined : phoneOf(contest, contest.phoneId)) ?? NO_ASSIGNMENT;

const covers = <Item>(listed: readonly Item[], item: Item) => listed.length === 0 || listed.includes(item);

export const coversCategory = ({ categoryIds }: Assignment, categoryId: string): boolean =>
  covers(categoryIds, categoryId);

/** "Tables 1 and 2 in Chicken", or nothing where there is no particular work. */
export function describeAssignment(contest: Contest, { tables, categoryIds }: Assignment): string | undefined {
  const names = contest.categories.filter(({ id }) => categoryIds.includes(id)).map(({ name }) => name);
  const atTables = tables.length > 0 && `${tables.length > 1 ? 'Tables' : 'Table'} ${listOf(tables)}`;
  return [atTables, listOf(names)].filter(Boolean).join(' in ') || undefined;
}

export function describeOwnWork(contest: Contest): string | undefined {
  const work = describeAssignment(contest, ownAssignment(contest));
  return work && `This phone’s work: ${work}`;
}

const seatOf = ({ categoryId, teamId, judgeId }: CardRef) => [categoryId, teamId, judgeId].join('\n');

/** How many of the cards in a phone's assignment it is not known to have keyed or verified. */
export function cardsOutstanding(contest: Contest, phone: CrewPhone): number {
  if (!hasWork(phone)) return 0;
  const cardOf = (change: Change) =>
    change.kind === 'verification' ? findById(contest.changes, change.checked) : change;
  const handled = new Set(
    contest.changes.flatMap((change) => {
      const card = signerOf(change.by) === phone.id && cardOf(change);
      return card && card.kind === 'card' ? seatOf(card) : [];
    }),
  );
  return storedEntries(contest)
    .filter(({ categoryId }) => coversCategory(phone, categoryId))
    .flatMap(({ entry, ...box }) =>
      keyedCards(entry, rulesOf(contest, box)).map(({ judgeId }) => ({ ...box, judgeId })),
    )
    .filter((card) => covers(phone.tables, judgeOf(contest, card.judgeId).table) && !handled.has(seatOf(card))).length;
}
