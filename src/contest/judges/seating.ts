import { countOf } from '../../text/wording';
import { type Table, tablesOf } from '../lookup';
import { seatsIn, seatsPerTable } from '../rules/seats';
import type { Contest, Judge, RuleSet } from '../types';

/** How many boxes one table tastes in a category. */
export const BOXES_PER_TABLE = 6;

/** One panel can taste this many boxes of a category, and a slip can list them. */
const MOST_FOR_ONE_PANEL = 30;

export type Seat = Pick<Judge, 'table' | 'seat'>;

export const describeSeat = ({ table, seat }: Seat): string => `Table ${table}, seat ${seat}`;

export const describeSeating = (contest: Contest): string =>
  `${countOf(contest.judges.length, 'judge')} at ${countOf(tablesOf(contest).length, 'table')}`;

type Panel = Pick<RuleSet, 'judgesPerEntry'>;

/** What a table needs to score every category. */
export const fullPanel = (contest: Contest): Panel => ({ judgesPerEntry: seatsPerTable(contest) });

export const seatNumbers = (rules: Panel): number[] =>
  Array.from({ length: rules.judgesPerEntry }, (_, index) => index + 1);

export const judgeAt = (contest: Contest, { table, seat }: Seat): Judge | undefined =>
  tablesOf(contest)
    .find(({ number }) => number === table)
    ?.judges.find((judge) => judge.seat === seat);

export const freeSeatsAt = (table: Table, rules: Panel): Seat[] =>
  seatNumbers(rules)
    .filter((seat) => !table.judges.some((judge) => judge.seat === seat))
    .map((seat) => ({ table: table.number, seat }));

/** At the tables that exist, in order. */
export const freeSeats = (contest: Contest): Seat[] =>
  tablesOf(contest).flatMap((table) => freeSeatsAt(table, fullPanel(contest)));

export const nextTableNumber = (contest: Contest): number => (tablesOf(contest).at(-1)?.number ?? 0) + 1;

export const nextFreeSeat = (contest: Contest): Seat =>
  freeSeats(contest)[0] ?? { table: nextTableNumber(contest), seat: 1 };

export const tablesNeeded = (contest: Contest): number =>
  Math.max(1, Math.ceil(contest.teams.length / BOXES_PER_TABLE));

export const fitsOnePanel = ({ teams }: Contest): boolean => teams.length <= MOST_FOR_ONE_PANEL;

/** A single table that tastes everything, as is usual at small events. */
export const isOnePanel = (contest: Contest): boolean => tablesOf(contest).length === 1 && fitsOnePanel(contest);

export const tablesMissing = (contest: Contest): number =>
  Math.max(0, tablesNeeded(contest) - tablesOf(contest).length);

/** The judges of a table who may score a category, or with none given, who may score any. */
export function scoringJudges(contest: Contest, table: number, categoryId?: string): Judge[] {
  const seats = categoryId === undefined ? seatsPerTable(contest) : seatsIn(contest, { categoryId });
  const judges = tablesOf(contest).find(({ number }) => number === table)?.judges ?? [];
  return judges.filter(({ seat }) => seat <= seats);
}
