import type { Category, Contest } from '../types';
import { servedTogether } from './served';
import { countingCategories, openTables, unavoidableVisits } from './tables';

/** A team while boxes are being placed, with the tables and the other teams that it has met. */
export interface Entrant {
  readonly id: string;
  readonly index: number;
  readonly divisionId: string | undefined;
  /** By table number. */
  readonly visits: Map<number, number>;
  /** By the other entrant's index. */
  readonly meetings: Uint8Array;
}

/** A tray while it is being filled. */
export interface Load {
  readonly table: number;
  readonly entrants: Entrant[];
}

/** Each outweighs any number of those below it that one exchange of boxes can bring. */
export const COST = {
  tableTooOften: 1e8,
  pairTooOften: 1e5,
  tableAgain: 2e3,
  otherDivision: 8,
} as const;

export const BREAKS_A_RULE = COST.pairTooOften;

/** From this many tables on, there is room to keep two teams from sharing most of their trays. */
const TABLES_TO_PART_PAIRS = 6;

/** What one more visit to a table, or one more tray with the same team, costs after so many. */
export interface Prices {
  readonly visit: (earlier: number) => number;
  readonly meeting: (earlier: number) => number;
}

const slight = (earlier: number) => Math.min(earlier, 3);

/** No rule speaks of side categories, so variety there gives way to everything else. */
export const SIDE_PRICES: Prices = { visit: slight, meeting: slight };

export function countingPrices(contest: Contest): Prices {
  const visits = unavoidableVisits(contest);
  const meetings =
    openTables(contest).length < TABLES_TO_PART_PAIRS
      ? Infinity
      : Math.max(2, Math.floor(countingCategories(contest).length / 3));
  return {
    visit: (earlier) => earlier * (earlier < visits ? COST.tableAgain : COST.tableTooOften),
    meeting: (earlier) => (earlier < meetings ? slight(earlier) : (earlier - meetings + 1) * COST.pairTooOften),
  };
}

/** What an entrant costs on a tray that it is on, or would cost on one that it is not. */
export function costOn(load: Load, entrant: Entrant, prices: Prices): number {
  const counted = load.entrants.includes(entrant) ? 1 : 0;
  let cost = prices.visit((entrant.visits.get(load.table) ?? 0) - counted);
  for (const other of load.entrants) {
    if (other === entrant) continue;
    cost += prices.meeting((entrant.meetings[other.index] ?? 0) - counted);
    if (other.divisionId !== entrant.divisionId) cost += COST.otherDivision;
  }
  return cost;
}

function tally({ table, entrants }: Load, entrant: Entrant, by: 1 | -1): void {
  entrant.visits.set(table, (entrant.visits.get(table) ?? 0) + by);
  for (const other of entrants) {
    const meetings = (entrant.meetings[other.index] ?? 0) + by;
    entrant.meetings[other.index] = meetings;
    other.meetings[entrant.index] = meetings;
  }
}

export function join(load: Load, entrant: Entrant): void {
  tally(load, entrant, 1);
  load.entrants.push(entrant);
}

export function leave(load: Load, entrant: Entrant): void {
  load.entrants.splice(load.entrants.indexOf(entrant), 1);
  tally(load, entrant, -1);
}

export type Entrants = ReadonlyMap<string, Entrant>;

export function loadOf(entrants: Entrants, table: number, teamIds: readonly string[]): Load {
  const load: Load = { table, entrants: [] };
  for (const entrant of teamIds.flatMap((id) => entrants.get(id) ?? [])) join(load, entrant);
  return load;
}

/** Every team by id, having met whatever it meets in the `settled` categories. */
export function entrantsAfter(contest: Contest, settled: readonly Category[]): Entrants {
  const { teams } = contest;
  const entrants = new Map(
    teams.map(({ id, divisionId }, index): [string, Entrant] => [
      id,
      { id, index, divisionId, visits: new Map(), meetings: new Uint8Array(teams.length) },
    ]),
  );
  for (const { id } of settled) {
    for (const { table, teamIds } of servedTogether(contest, id)) loadOf(entrants, table, teamIds);
  }
  return entrants;
}
