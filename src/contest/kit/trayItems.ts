import { entryOf, isAbsent, isEntered } from '../entries';
import { BOXES_PER_TABLE, judgeAt, scoringJudges, seatNumbers } from '../judges/seating';
import { judgedCategories, rulesOf, tablesOf, teamOf } from '../lookup';
import { isScored } from '../plan/planTables';
import { MOST_ON_A_TRAY, trayCapacity } from '../plan/tables';
import { hasCards, rowsOf, trayName, traysOf } from '../plan/trays';
import type { Category, Contest, PlannedTray, TurnInWindow } from '../types';
import type { KitItem } from './item';
import { explainScale } from './scaleWording';

/** A place on a tray. Without a number, it is for the judge to fill in or, where it is struck, stays empty. */
interface TrayRow {
  readonly number?: number;
  readonly isStruck: boolean;
}

/** Without a seat, any judge of the table may take the slip. */
export interface SlipSeat {
  readonly seat?: number;
  readonly name?: string;
}

interface TrayContent {
  readonly categoryName: string;
  /** "Table 2, tray 1". Absent on blanks that serve any table. */
  readonly trayName?: string;
  readonly rows: readonly TrayRow[];
  readonly seats: readonly SlipSeat[];
}

export interface SlipContent extends TrayContent {
  readonly criteria: readonly string[];
  readonly scale: string;
}

export interface CaptainContent extends TrayContent {
  readonly turnIn?: TurnInWindow;
}

function seatsAt(contest: Contest, categoryId: string, table?: number): SlipSeat[] {
  const rules = rulesOf(contest, { categoryId });
  const seated = table === undefined ? [] : scoringJudges(contest, table, categoryId);
  if (seated.length === rules.judgesPerEntry) return seated.map(({ seat, name }) => ({ seat, name }));
  const isAnySeat = rules.judgesPerEntry < contest.rules.judgesPerEntry;
  return seatNumbers(rules).map((seat) =>
    isAnySeat ? {} : { seat, name: table === undefined ? undefined : judgeAt(contest, { table, seat })?.name },
  );
}

function rowOf(contest: Contest, categoryId: string, teamId: string | null): TrayRow {
  if (teamId === null) return { isStruck: true };
  const entry = entryOf(contest, { categoryId, teamId });
  return isEntered(entry)
    ? { number: teamOf(contest, teamId).turnInNumber, isStruck: isAbsent(entry) }
    : { isStruck: true };
}

function trayItem(contest: Contest, category: Category, tray: PlannedTray): KitItem<TrayContent> {
  const content = {
    categoryName: category.name,
    trayName: trayName(contest, tray),
    rows: rowsOf(tray).map((teamId) => rowOf(contest, category.id, teamId)),
    seats: seatsAt(contest, category.id, tray.table),
  };
  return { category, content, trays: [tray], number: tray.table, isUsed: hasCards(contest, tray) };
}

const trayItems = (contest: Contest, category: Category) =>
  traysOf(contest, category.id)
    .map((tray) => trayItem(contest, category, tray))
    .filter(({ content }) => content.rows.some(({ isStruck }) => !isStruck));

/** One table's slips, with room for the boxes that it can expect. */
function blankItems(contest: Contest, category: Category): KitItem<TrayContent>[] {
  const { id: categoryId } = category;
  const boxes = contest.teams.filter(({ id: teamId }) => !isAbsent(entryOf(contest, { categoryId, teamId }))).length;
  if (boxes === 0) return [];
  const tables = tablesOf(contest);
  const table = tables.length === 1 ? tables[0]?.number : undefined;
  const share =
    tables.length > 0
      ? Math.min(trayCapacity(contest), Math.ceil(boxes / tables.length))
      : Math.min(boxes, MOST_ON_A_TRAY);
  const content = {
    categoryName: category.name,
    trayName: table === undefined ? undefined : `Table ${table}`,
    rows: Array.from({ length: Math.max(BOXES_PER_TABLE, share) }, () => ({ isStruck: false })),
    seats: seatsAt(contest, categoryId, table),
  };
  return [{ category, content, isUsed: isScored(contest, categoryId) }];
}

/** A slip for each seat of each tray, or one table's blanks for a category that has no plan. */
export const slipItems = (contest: Contest): KitItem<SlipContent>[] =>
  judgedCategories(contest).flatMap((category) => {
    const rules = rulesOf(contest, { categoryId: category.id });
    const scorecard = { criteria: rules.criteria.map(({ label }) => label), scale: explainScale(rules) };
    const items =
      traysOf(contest, category.id).length > 0 ? trayItems(contest, category) : blankItems(contest, category);
    return items.map((item) => ({ ...item, content: { ...item.content, ...scorecard } }));
  });

export const captainItems = (contest: Contest): KitItem<CaptainContent>[] =>
  judgedCategories(contest).flatMap((category) =>
    trayItems(contest, category).map((item) => ({
      ...item,
      content: { ...item.content, turnIn: category.turnIn },
    })),
  );
