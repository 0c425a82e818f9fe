import { isOnePanel, scoringJudges } from '../judges/seating';
import { judgedCategories, rulesOf, tablesOf } from '../lookup';
import type { Category, Contest } from '../types';

export const MOST_ON_A_TRAY = 8;

export const trayCapacity = (contest: Contest): number => (isOnePanel(contest) ? Infinity : MOST_ON_A_TRAY);

/** The categories in which a team should meet no table twice. */
export const countingCategories = (contest: Contest): Category[] =>
  judgedCategories(contest).filter(({ countsForOverall }) => countsForOverall);

export const isClosed = ({ closedTables = [] }: Contest, table: number): boolean => closedTables.includes(table);

export const openTables = (contest: Contest): number[] =>
  tablesOf(contest).flatMap(({ number }) => (isClosed(contest, number) ? [] : number));

export const isShortFor = (contest: Contest, categoryId: string, table: number): boolean =>
  scoringJudges(contest, table, categoryId).length < rulesOf(contest, { categoryId }).judgesPerEntry;

/** The tables that a category's boxes may go to: those with judges enough for it, or all where none has yet. */
export function tablesFor(contest: Contest, categoryId: string): number[] {
  const open = openTables(contest);
  const full = open.filter((table) => !isShortFor(contest, categoryId, table));
  return full.length > 0 ? full : open;
}

/** How often a team must go to some one table over the categories that count. It is 1 with tables enough. */
export function unavoidableVisits(contest: Contest): number {
  // A table that suits a large scorecard suits the smaller ones, so the fussiest categories crowd the fewest tables.
  const choices = countingCategories(contest)
    .map(({ id }) => Math.max(1, tablesFor(contest, id).length))
    .sort((a, b) => a - b);
  return Math.max(1, ...choices.map((tables, index) => Math.ceil((index + 1) / tables)));
}

export function reopenTable({ closedTables = [], ...contest }: Contest, table: number): Contest {
  const still = closedTables.filter((closed) => closed !== table);
  return still.length > 0 ? { ...contest, closedTables: still } : contest;
}
