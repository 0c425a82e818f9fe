import { addToGroup } from '../../base/lists';
import { remember } from '../../base/remember';
import { countOf, listOf } from '../../text/wording';
import { entryOf, isAbsent, tableOfEntry } from '../entries';
import { judgedCategories } from '../lookup';
import type { Category, Contest, EntryRef } from '../types';
import { waitingIn } from './keepPlan';
import { isScored } from './planTables';
import { countingCategories, isShortFor, unavoidableVisits } from './tables';
import { hasPlan, tableOfBox, traysOf } from './trays';

const visitsOf = remember((contest: Contest) => {
  const byTeam = new Map<string, Map<number, Category[]>>(contest.teams.map(({ id }) => [id, new Map()]));
  for (const category of countingCategories(contest)) {
    for (const [teamId, byTable] of byTeam) {
      const box = { categoryId: category.id, teamId };
      const table = isAbsent(entryOf(contest, box)) ? tableOfEntry(contest, box) : tableOfBox(contest, box);
      if (table !== undefined) addToGroup(byTable, table, category);
    }
  }
  return { byTeam, allowed: unavoidableVisits(contest) };
});

/** The other categories in which a box's team meets a table, where this box would be one visit too many. */
function repeatAt(contest: Contest, { categoryId, teamId }: EntryRef, table: number): Category[] {
  if (!contest.categories.some(({ id, countsForOverall }) => id === categoryId && countsForOverall)) return [];
  const { byTeam, allowed } = visitsOf(contest);
  const others =
    byTeam
      .get(teamId)
      ?.get(table)
      ?.filter(({ id }) => id !== categoryId) ?? [];
  return others.length >= allowed ? others : [];
}

/** "Meets table 2 in Ribs too", where the box is a repeat at that table, or at its own. */
export function describeRepeat(contest: Contest, box: EntryRef, table = tableOfBox(contest, box)): string | undefined {
  if (table === undefined || isAbsent(entryOf(contest, box))) return undefined;
  const names = repeatAt(contest, box, table).map(({ name }) => name);
  return names.length > 0 ? `Meets table ${table} in ${listOf(names)} too` : undefined;
}

/** The teams that meet a table more often than they must, in a box that can still be moved. */
export function teamsRepeating(contest: Contest): string[] {
  const { byTeam, allowed } = visitsOf(contest);
  return [...byTeam].flatMap(([teamId, byTable]) => {
    const isUnjudged = ({ id: categoryId }: Category) => entryOf(contest, { categoryId, teamId }).cards.length === 0;
    return [...byTable.values()].some((met) => met.length > allowed && met.some(isUnjudged)) ? teamId : [];
  });
}

function faultsOf(contest: Contest, { id, name }: Category): string[] {
  const trays = traysOf(contest, id);
  if (isScored(contest, id)) return [];
  const waiting = waitingIn(contest, id).length;
  const short = [...new Set(trays.map(({ table }) => table))].filter((table) => isShortFor(contest, id, table));
  const shortTables =
    short.length > 3
      ? `${short.length} tables are`
      : short.length > 1
        ? `Tables ${listOf(short)} are`
        : `Table ${short.join()} is`;
  return [
    ...(waiting > 0 ? [`${name} has ${countOf(waiting, 'box', 'boxes')} on no tray`] : []),
    ...(short.length > 0 ? [`${shortTables} short of judges`] : []),
  ];
}

/** What is wrong with the plan and can still be mended. */
export function planProblems(contest: Contest): string[] {
  if (!hasPlan(contest)) return [];
  const repeating = teamsRepeating(contest).length;
  const messages = new Set(judgedCategories(contest).flatMap((category) => faultsOf(contest, category)));
  if (repeating > 0) messages.add(`${countOf(repeating, 'team meets', 'teams meet')} a table again`);
  return [...messages];
}
