import { addToGroup } from '../../base/lists';
import { entryOf, isAbsent, tableOfEntry } from '../entries';
import type { Contest, PlannedTray } from '../types';
import { trayCapacity } from './tables';
import { placeOf } from './trays';

type Company = Pick<PlannedTray, 'table' | 'teamIds'>;

/** The boxes that meet a table together in a category: as cards show it, and else as the plan has it. */
export function servedTogether(contest: Contest, categoryId: string): Company[] {
  const asPlanned = new Map<PlannedTray, string[]>();
  const elsewhere = new Map<number, string[]>();
  for (const { id: teamId } of contest.teams) {
    const box = { categoryId, teamId };
    const judgedAt = tableOfEntry(contest, box);
    if (judgedAt === undefined && isAbsent(entryOf(contest, box))) continue;
    const tray = placeOf(contest, box)?.tray;
    if (judgedAt !== undefined && judgedAt !== tray?.table) addToGroup(elsewhere, judgedAt, teamId);
    else if (tray) addToGroup(asPlanned, tray, teamId);
  }
  return [
    ...[...asPlanned].map(([{ table }, teamIds]) => ({ table, teamIds })),
    // Cards do not say which of a table's several trays a box came on.
    ...[...elsewhere].flatMap(([table, teamIds]) =>
      teamIds.length > trayCapacity(contest) ? teamIds.map((id) => ({ table, teamIds: [id] })) : { table, teamIds },
    ),
  ];
}
