import { hashOf } from '../../base/hash';
import { entryOf, isEntered } from '../entries';
import { BOXES_PER_TABLE } from '../judges/seating';
import type { Category, Contest, PlannedTray } from '../types';
import { deal } from './dealing';
import { countingPrices, type Entrant, type Entrants, entrantsAfter, type Load, SIDE_PRICES } from './ledger';
import { mix } from './mixing';
import { inServingOrder } from './servingOrder';
import { countingCategories, tablesFor, trayCapacity } from './tables';

/** By division, and within it by lot, so that a tray says nothing of who signed up beside whom. */
function lineUp({ divisions = [] }: Contest, entrants: Entrants, seed: number): Entrant[] {
  return [...entrants.values()]
    .map((entrant) => ({
      entrant,
      division: divisions.findIndex(({ id }) => id === entrant.divisionId),
      lot: hashOf(entrant.id, seed),
    }))
    .sort((a, b) => a.division - b.division || a.lot - b.lot)
    .map(({ entrant }) => entrant);
}

/** New trays for these categories, around whatever the other categories have. The same contest always gets the same. */
export function freshTrays(contest: Contest, categories: readonly Category[]): PlannedTray[] {
  const counting = countingCategories(contest);
  const seed = hashOf(`table plan ${contest.drawSeed}`);
  const capacity = trayCapacity(contest);
  const entrants = entrantsAfter(
    contest,
    counting.filter((category) => !categories.includes(category)),
  );
  const line = lineUp(contest, entrants, seed);
  const lineFor = (categoryId: string) =>
    line.filter(({ id: teamId }) => isEntered(entryOf(contest, { categoryId, teamId })));
  const loads = new Map<string, Load[]>();

  for (const [turn, category] of counting.entries()) {
    if (!categories.includes(category)) continue;
    const tables = tablesFor(contest, category.id);
    const stride = Math.max(1, Math.floor(tables.length / counting.length));
    loads.set(category.id, deal(lineFor(category.id), tables, capacity, turn * stride));
  }
  mix([...loads.values()], countingPrices(contest), seed);

  // Side categories take the tables in turn, so that the same judges do not get them all.
  let tablesTaken = 0;
  for (const { id } of categories.filter((category) => !counting.includes(category))) {
    const [entered, tables] = [lineFor(id), tablesFor(contest, id)];
    if (entered.length === 0) continue;
    const first = tablesTaken % tables.length;
    const used = [...tables.slice(first), ...tables.slice(0, first)].slice(
      0,
      Math.ceil(entered.length / BOXES_PER_TABLE),
    );
    const dealt = deal(entered, used, capacity);
    mix([dealt], SIDE_PRICES, seed);
    loads.set(id, dealt);
    tablesTaken += used.length;
  }

  const fresh = categories.flatMap(({ id: categoryId }) =>
    (loads.get(categoryId) ?? [])
      .filter((load) => load.entrants.length > 0)
      .sort((a, b) => a.table - b.table)
      .map((load) => ({ categoryId, table: load.table, teamIds: load.entrants.map(({ id }) => id) })),
  );
  const settled = (contest.trays ?? []).filter(({ categoryId }) => !categories.some(({ id }) => id === categoryId));
  return inServingOrder(fresh, settled);
}
