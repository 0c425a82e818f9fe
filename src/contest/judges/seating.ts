import { countOf } from '../../text/wording';
import { type Table, tablesOf } from '../lookup';
import type { Contest, Judge, RuleSet } from '../types';

/** How many boxes one table tastes in a category. */
export const BOXES_PER_TABLE = 6;

export type Seat = Pick<Judge, 'table' | 'seat'>;

export const describeSeat = ({ table, seat }: Seat): string => `Table ${table}, seat ${seat}`;

export const describeSeating = (contest: Contest): string =>
  `${countOf(contest.judges.length, 'judge')} at ${countOf(tablesOf(contest).length, 'table')}`;

export const seatNumbers = (rules: RuleSet): number[] =>
  Array.from({ length: rules.judgesPerEntry }, (_, index) => index + 1);

export const judgeAt = (contest: Contest, { table, seat }: Seat): Judge | undefined =>
  tablesOf(contest)
    .find(({ number }) => number === table)
    ?.judges.find((judge) => judge.seat === seat);

export const freeSeatsAt = (table: Table, rules: RuleSet): Seat[] =>
  seatNumbers(rules)
    .filter((seat) => !table.judges.some((judge) => judge.seat === seat))
    .map((seat) => ({ table: table.number, seat }));

/** At the tables that exist, in order. */
export const freeSeats = (contest: Contest): Seat[] =>
  tablesOf(contest).flatMap((table) => freeSeatsAt(table, contest.rules));

export const nextTableNumber = (contest: Contest): number => (tablesOf(contest).at(-1)?.number ?? 0) + 1;

export const nextFreeSeat = (contest: Contest): Seat =>
  freeSeats(contest)[0] ?? { table: nextTableNumber(contest), seat: 1 };

export const tablesNeeded = (contest: Contest): number =>
  Math.max(1, Math.ceil(contest.teams.length / BOXES_PER_TABLE));

export const tablesMissing = (contest: Contest): number =>
  Math.max(0, tablesNeeded(contest) - tablesOf(contest).length);

export const scoringJudges = (contest: Contest, table: number): Judge[] =>
  tablesOf(contest)
    .find(({ number }) => number === table)
    ?.judges.filter(({ seat }) => seat <= contest.rules.judgesPerEntry) ?? [];
