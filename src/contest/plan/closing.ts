import { Refusal } from '../../base/refusal';
import { findById, judgedCategories } from '../lookup';
import type { Category, Contest } from '../types';
import { withWaitingPlaced } from './keepPlan';
import { openTables } from './tables';
import { hasCards, offTrays, traysAt } from './trays';

/** The categories in which a table has a tray with no card. Only a person knows which of those it has tasted. */
export const categoriesAwaitedFrom = (contest: Contest, table: number): Category[] =>
  judgedCategories(contest).filter(({ id }) => traysAt(contest, id, table).some((tray) => !hasCards(contest, tray)));

/** The table keeps its judges and its cards. In the `untasted` categories, its trays with no card go to other tables. */
export function closeTable(contest: Contest, table: number, untasted: readonly Category[]): Contest {
  if (openTables(contest).every((open) => open === table)) {
    throw new Refusal(`Table ${table} can't be closed`, 'It is the only table that is open.');
  }
  const closed = { ...contest, closedTables: [...new Set([...(contest.closedTables ?? []), table])] };
  const emptied = offTrays(
    closed,
    ({ categoryId }, tray) => tray.table === table && !!findById(untasted, categoryId) && !hasCards(contest, tray),
  );
  return withWaitingPlaced(emptied, untasted);
}
