import { knownTrays, lacksCards, waitsForSecondKeying } from '../cards/trays';
import { coversCategory, ownAssignment } from '../crew/assignments';
import { judgedCategories } from '../lookup';
import { tableOfBox, traysOf } from '../plan/trays';
import type { Contest, EntryRef } from '../types';

// What a phone was asked to key guides the choosers, and forbids nothing.

/** None where it was given no particular tables, or other categories. */
export function ownTablesIn(contest: Contest, categoryId: string): readonly number[] {
  const assignment = ownAssignment(contest);
  return coversCategory(assignment, categoryId) ? assignment.tables : [];
}

export function isAtOthersTable(contest: Contest, box: EntryRef): boolean {
  const own = ownTablesIn(contest, box.categoryId);
  const table = own.length > 0 ? tableOfBox(contest, box) : undefined;
  return table !== undefined && !own.includes(table);
}

const hasOwnTraysLeft = (contest: Contest, categoryId: string) =>
  ownTablesIn(contest, categoryId)
    .flatMap((table) => knownTrays(contest, { categoryId, table }, []))
    .some((tray) => lacksCards(contest, tray) || waitsForSecondKeying(contest, tray));

/**
 * The category to go on with after keying at one of this phone's tables: the first from this one with trays left for
 * it. Other phones' tables stay empty here until an exchange, and only a plan tells which boxes those are.
 */
export function nextOwnCategory(contest: Contest, categoryId: string, table: number): string | undefined {
  if (!ownTablesIn(contest, categoryId).includes(table) || traysOf(contest, categoryId).length === 0) return undefined;
  const ids = judgedCategories(contest).map(({ id }) => id);
  return ids.slice(ids.indexOf(categoryId)).find((id) => hasOwnTraysLeft(contest, id));
}
