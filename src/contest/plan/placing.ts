import { categoryOf } from '../lookup';
import { BOXES_PER_TABLE } from '../judges/seating';
import type { Contest, PlannedTray } from '../types';
import {
  COST,
  costOn,
  countingPrices,
  type Entrant,
  entrantsAfter,
  join,
  leave,
  type Load,
  loadOf,
  SIDE_PRICES,
} from './ledger';
import { countingCategories, MOST_ON_A_TRAY, tablesFor, trayCapacity } from './tables';
import { hasCards, isFixed, traysOf, withTrays } from './trays';

interface Slot {
  readonly tray: PlannedTray;
  readonly load: Load;
  /** Of changing this tray at all. */
  readonly bother: number;
}

/** A tray with cards has most likely gone to its table, and a fixed one may need printing again. */
const BOTHER = { perBox: 20, fixed: 10, judged: COST.tableAgain / 4 };

const cheapest = <Item>(items: readonly Item[], costOf: (item: Item) => number): Item | undefined =>
  items.map((item) => ({ item, cost: costOf(item) })).sort((a, b) => a.cost - b.cost)[0]?.item;

/** One category's trays, open to boxes joining at the end and leaving. Nothing here reorders a tray. */
function traysInHand(contest: Contest, categoryId: string) {
  const { countsForOverall } = categoryOf(contest, categoryId);
  const prices = countsForOverall ? countingPrices(contest) : SIDE_PRICES;
  const capacity = trayCapacity(contest);
  const entrants = entrantsAfter(
    contest,
    countingCategories(contest).filter(({ id }) => id !== categoryId),
  );
  const slotOf = (tray: PlannedTray): Slot => ({
    tray,
    load: loadOf(entrants, tray.table, tray.teamIds),
    bother: hasCards(contest, tray) ? BOTHER.judged : Number(isFixed(contest, tray)) * BOTHER.fixed,
  });
  const slots = traysOf(contest, categoryId).map(slotOf);
  const slotsAt = (table: number) => slots.filter(({ tray }) => tray.table === table);

  /** A table's trays that have room, or else a further one, which is the last resort. */
  function choicesAt(table: number): { slot: Slot; size: number }[] {
    const own = slotsAt(table);
    const roomy = own.filter(({ load }) => load.entrants.length < capacity);
    if (roomy.length > 0) return roomy.map((slot) => ({ slot, size: slot.load.entrants.length }));
    // A side category takes up another table only once its trays have their six.
    const idle = countsForOverall ? 0 : BOXES_PER_TABLE - 0.5;
    const size = own.length > 0 ? (own.length + 1) * MOST_ON_A_TRAY : idle;
    return [{ slot: slotOf({ categoryId, table, teamIds: [] }), size }];
  }

  function place(entrant: Entrant, tables: readonly number[]): void {
    const best = cheapest(
      tables.flatMap(choicesAt),
      ({ slot, size }) => costOn(slot.load, entrant, prices) + slot.bother + size * BOTHER.perBox,
    );
    if (!best) return;
    if (!slots.includes(best.slot)) slots.push(best.slot);
    join(best.slot.load, entrant);
  }

  function finish(): Contest {
    const changed = new Map(
      slots.map(({ tray, load }) => {
        const teamIds = load.entrants.map(({ id }) => id);
        return [tray, teamIds.join() === tray.teamIds.join() ? tray : { ...tray, teamIds }];
      }),
    );
    const trays = new Set([...(contest.trays ?? []), ...changed.keys()]);
    return withTrays(
      contest,
      [...trays].map((tray) => changed.get(tray) ?? tray),
    );
  }

  return { entrants, prices, slots, slotsAt, place, finish };
}

/** Puts each of these boxes last on the tray where it does the least harm. */
export function withLatecomers(contest: Contest, categoryId: string, teamIds: readonly string[]): Contest {
  if (teamIds.length === 0) return contest;
  const { entrants, place, finish } = traysInHand(contest, categoryId);
  const tables = tablesFor(contest, categoryId);
  for (const entrant of teamIds.flatMap((id) => entrants.get(id) ?? [])) place(entrant, tables);
  return finish();
}

/** Gives tables that have just opened their share of a category, from the fullest tables' trays that are not fixed. */
export function withTablesOpened(contest: Contest, categoryId: string, opened: readonly number[]): Contest {
  if (opened.length === 0) return contest;
  const { prices, slots, slotsAt, place, finish } = traysInHand(contest, categoryId);
  const boxesAt = (table: number) => slotsAt(table).reduce((sum, { load }) => sum + load.entrants.length, 0);
  const fewest = categoryOf(contest, categoryId).countsForOverall ? 1 : BOXES_PER_TABLE;
  const loose = slots.filter(({ bother, tray }) => bother === 0 && !opened.includes(tray.table));

  for (;;) {
    const table = cheapest(opened, boxesAt) ?? 0;
    // A table gives from its last tray, so that it ends with fewer trays and not with thinner ones.
    const lastLoads = new Map(loose.flatMap(({ load }) => (load.entrants.length > 0 ? [[load.table, load]] : [])));
    const givers = [...lastLoads.values()].map((load) => ({ load, boxes: boxesAt(load.table) }));
    const most = Math.max(...givers.map(({ boxes }) => boxes));
    if (most <= Math.max(fewest, boxesAt(table) + 1)) break;
    const target = slotsAt(table).at(-1)?.load ?? { table, entrants: [] };
    const moving = cheapest(
      givers.flatMap(({ load, boxes }) => (boxes === most ? load.entrants.map((entrant) => ({ load, entrant })) : [])),
      ({ load, entrant }) => costOn(target, entrant, prices) - costOn(load, entrant, prices),
    );
    if (!moving) break;
    leave(moving.load, moving.entrant);
    place(moving.entrant, [table]);
  }
  return finish();
}
