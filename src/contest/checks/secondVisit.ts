import { remember } from '../../base/remember';
import { listOf } from '../../text/wording';
import { entryOf, isAbsent, tableOfEntry } from '../entries';
import { countingCategories, unavoidableVisits } from '../plan/tables';
import type { Category, Contest, EntryRef } from '../types';
import { type Finding, finding } from './finding';
import { rememberByEntry } from './papers';

/** The categories in which a team should meet no table twice. None where there are too few tables for that. */
const apart = remember((contest: Contest) => (unavoidableVisits(contest) === 1 ? countingCategories(contest) : []));

const tableVisited = rememberByEntry((contest, ref) =>
  isAbsent(entryOf(contest, ref)) ? undefined : tableOfEntry(contest, ref),
);

/**
 * A team's box at a table that has judged it in another category: a wrong tray, or paper keyed under the wrong table.
 * Given the `table` that a new box is being keyed at, it looks at every other category. Of two saved boxes, only the later is reported.
 */
export function secondVisit(contest: Contest, { categoryId, teamId }: EntryRef, keyedAt?: number): Finding[] {
  const categories = apart(contest);
  const position = categories.findIndex(({ id }) => id === categoryId);
  const table = keyedAt ?? tableVisited(contest, { categoryId, teamId });
  if (position < 0 || table === undefined) return [];
  const wasThere = ({ id }: Category) =>
    id !== categoryId && tableVisited(contest, { categoryId: id, teamId }) === table;
  const visits = categories.slice(0, keyedAt === undefined ? position : undefined).filter(wasThere);
  if (visits.length === 0) return [];
  const message = `Table ${table} also judged this team's ${listOf(visits.map(({ name }) => name))}. Is the table right?`;
  return [finding('secondVisit', { categoryId, teamId }, message, String(table))];
}
