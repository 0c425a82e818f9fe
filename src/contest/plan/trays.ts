import { groupedBy } from '../../base/lists';
import { remember } from '../../base/remember';
import { entryOf, tableOfEntry } from '../entries';
import { teamOf } from '../lookup';
import type { Contest, EntryRef, PlannedTray } from '../types';
import { isClosed } from './tables';

interface TrayPlace {
  readonly tray: PlannedTray;
  /** From 1. It is the box's row on the tray's slips. */
  readonly place: number;
}

const NO_TRAYS: readonly PlannedTray[] = [];

/** A tray's boxes by place, with null where one has left a place that paper still shows. */
export function rowsOf({ teamIds, vacant = [] }: PlannedTray): (string | null)[] {
  const rows: (string | null)[] = [...teamIds];
  for (const place of [...vacant].sort((a, b) => a - b)) rows.splice(place - 1, 0, null);
  return rows;
}

const byCategory = remember((trays: readonly PlannedTray[]) =>
  groupedBy(
    [...trays].sort((a, b) => a.table - b.table),
    (tray) => tray.categoryId,
  ),
);

const byTable = remember((trays: readonly PlannedTray[]) => groupedBy(trays, (tray) => tray.table));

const byTeam = remember((trays: readonly PlannedTray[]) => {
  const places = new Map<string, TrayPlace>();
  for (const tray of trays) {
    rowsOf(tray).forEach((teamId, index) => teamId !== null && places.set(teamId, { tray, place: index + 1 }));
  }
  return places;
});

export const hasPlan = ({ trays = NO_TRAYS }: Contest): boolean => trays.length > 0;

/** By table, and then as they are served. None where the category has no plan. */
export const traysOf = ({ trays = NO_TRAYS }: Contest, categoryId: string): readonly PlannedTray[] =>
  byCategory(trays).get(categoryId) ?? NO_TRAYS;

export const traysAt = (contest: Contest, categoryId: string, table: number): readonly PlannedTray[] =>
  byTable(traysOf(contest, categoryId)).get(table) ?? NO_TRAYS;

export const placeOf = (contest: Contest, { categoryId, teamId }: EntryRef): TrayPlace | undefined =>
  byTeam(traysOf(contest, categoryId)).get(teamId);

/** Where a box was judged, or else where it is planned to be. */
export const tableOfBox = (contest: Contest, box: EntryRef): number | undefined =>
  tableOfEntry(contest, box) ?? placeOf(contest, box)?.tray.table;

/** From 1, among its table's trays. Undefined for a table's only one. */
function numberAmong<Tray>(trays: readonly Tray[], tray: Tray): number | undefined {
  return trays.length > 1 ? trays.indexOf(tray) + 1 : undefined;
}

/** "Table 2", or "Table 2, tray 2" where that table takes several. */
export function nameAmong(trays: readonly PlannedTray[], tray: PlannedTray): string {
  const number = numberAmong(trays, tray);
  return number ? `Table ${tray.table}, tray ${number}` : `Table ${tray.table}`;
}

export const trayName = (contest: Contest, tray: PlannedTray): string =>
  nameAmong(traysAt(contest, tray.categoryId, tray.table), tray);

/** Where the desk sends a box. */
export interface Destination {
  readonly table: number;
  /** Only where the table takes several. */
  readonly tray?: number;
  readonly place: number;
}

export function destinationOf(contest: Contest, box: EntryRef): Destination | undefined {
  const found = placeOf(contest, box);
  if (!found) return undefined;
  const { tray, place } = found;
  return { table: tray.table, tray: numberAmong(traysAt(contest, box.categoryId, tray.table), tray), place };
}

export const numbersOn = (contest: Contest, { teamIds }: PlannedTray): number[] =>
  teamIds.map((id) => teamOf(contest, id).turnInNumber);

export const hasCards = (contest: Contest, { categoryId, teamIds }: PlannedTray): boolean =>
  teamIds.some((teamId) => entryOf(contest, { categoryId, teamId }).cards.length > 0);

/** A box of it is checked in or has a card. */
export const isUnderWay = (contest: Contest, tray: PlannedTray): boolean =>
  hasCards(contest, tray) ||
  tray.teamIds.some((teamId) => entryOf(contest, { categoryId: tray.categoryId, teamId }).arrivedAt !== undefined);

/** Its order is on paper or in the room, so only a person may change it. A closed table keeps only what it tasted. */
export const isFixed = (contest: Contest, tray: PlannedTray): boolean =>
  tray.printed === true || isClosed(contest, tray.table) || isUnderWay(contest, tray);

/** Notes that paper now carries these trays. */
export function markPrinted(contest: Contest, printed: readonly PlannedTray[]): Contest {
  const fresh = new Set(printed.filter((tray) => !tray.printed));
  if (fresh.size === 0) return contest;
  return { ...contest, trays: contest.trays?.map((tray) => (fresh.has(tray) ? { ...tray, printed: true } : tray)) };
}

/** Sets the whole plan, less any tray with no box. It is the same contest where nothing differs. */
export function withTrays(contest: Contest, trays: readonly PlannedTray[]): Contest {
  const { trays: old = NO_TRAYS, ...unplanned } = contest;
  const loaded = trays.filter(({ teamIds }) => teamIds.length > 0);
  if (loaded.length === old.length && loaded.every((tray, index) => tray === old[index])) return contest;
  return loaded.length > 0 ? { ...unplanned, trays: loaded } : unplanned;
}

/** Takes boxes off their trays. On a fixed tray their places stay empty, so that every other box keeps its row. */
export function offTrays(contest: Contest, leaves: (box: EntryRef, tray: PlannedTray) => boolean): Contest {
  const trays = (contest.trays ?? NO_TRAYS).map((tray) => {
    const teamIds = tray.teamIds.filter((teamId) => !leaves({ categoryId: tray.categoryId, teamId }, tray));
    if (teamIds.length === tray.teamIds.length) return tray;
    if (!isFixed(contest, tray)) return { ...tray, teamIds };
    const vacant = rowsOf(tray).flatMap((id, index) => (id !== null && teamIds.includes(id) ? [] : index + 1));
    return { ...tray, teamIds, vacant };
  });
  return withTrays(contest, trays);
}
