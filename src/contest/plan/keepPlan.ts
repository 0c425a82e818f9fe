import { changedEntries } from '../differences';
import { entryOf, isEntered } from '../entries';
import { BOXES_PER_TABLE } from '../judges/seating';
import { findById, judgedCategories, rulesOf, tablesOf } from '../lookup';
import type { Category, Contest, EntryRef, PlannedTray } from '../types';
import { withLatecomers, withTablesOpened } from './placing';
import { freeCategories, isScored, withFreshTrays } from './planTables';
import { openTables, reopenTable, tablesFor } from './tables';
import { hasPlan, offTrays, placeOf, traysOf } from './trays';

const PARTS = ['teams', 'categories', 'judges', 'rules', 'closedTables'] as const;

/** A tray of a side category is not worth a table's time with this few. */
const THIN_TRAY = 2;

const bearsOnPlan = (before: Contest, after: Contest) =>
  PARTS.some((part) => before[part] !== after[part]) ||
  changedEntries(before, after).some((entry) => isEntered(entry.before) !== isEntered(entry.after));

const enteredIn = (contest: Contest, categoryId: string) =>
  contest.teams.map(({ id }) => id).filter((teamId) => isEntered(entryOf(contest, { categoryId, teamId })));

/** The teams whose box is still to be judged, and is on no tray. */
export const waitingIn = (contest: Contest, categoryId: string): string[] =>
  enteredIn(contest, categoryId).filter(
    (teamId) =>
      !placeOf(contest, { categoryId, teamId }) && entryOf(contest, { categoryId, teamId }).cards.length === 0,
  );

/** A table that is removed is not closed, or the next to take its number would be. */
const withoutLostTables = (contest: Contest) =>
  (contest.closedTables ?? [])
    .filter((table) => !contest.judges.some((judge) => judge.table === table))
    .reduce(reopenTable, contest);

/** Takes off the boxes that no longer exist, and those whose table is gone. */
function withoutStrays(contest: Contest): Contest {
  const seated = new Set(tablesOf(contest).map(({ number }) => number));
  return offTrays(contest, (box: EntryRef, { table }: PlannedTray) => {
    if (!findById(contest.teams, box.teamId) || !findById(judgedCategories(contest), box.categoryId)) return true;
    const entry = entryOf(contest, box);
    return !seated.has(table) || (!isEntered(entry) && entry.cards.length === 0);
  });
}

/** Whether a category is new to the plan, or now falls under other rules of it. */
function needsFreshTrays(before: Contest, after: Contest, { id: categoryId, countsForOverall }: Category): boolean {
  const was = findById(judgedCategories(before), categoryId);
  if (!was) return true;
  const trays = traysOf(after, categoryId);
  if (trays.length === 0) return enteredIn(before, categoryId).length === 0;
  if (was.countsForOverall !== countsForOverall) return true;
  // With twice the boxes or twice the tables, too little of the old plan would be left to be worth building on.
  const doubles = (listed: typeof tablesFor | typeof enteredIn) =>
    listed(after, categoryId).length >= 2 * listed(before, categoryId).length;
  if (countsForOverall && (doubles(enteredIn) || doubles(tablesFor))) return true;
  const [took, takes] = [before, after].map((contest) => rulesOf(contest, { categoryId }).judgesPerEntry);
  const tables = tablesFor(after, categoryId);
  return took !== takes && trays.some(({ table }) => !tables.includes(table));
}

/** Where a side category has lost entrants, empties the trays that it no longer needs. */
function withoutThinTrays(before: Contest, contest: Contest, { id, countsForOverall }: Category): Contest {
  const boxes = enteredIn(contest, id).length;
  if (countsForOverall || !findById(before.categories, id) || boxes >= enteredIn(before, id).length) return contest;
  const trays = traysOf(contest, id);
  const thin = trays
    .filter(({ teamIds }) => teamIds.length <= THIN_TRAY)
    .sort((a, b) => a.teamIds.length - b.teamIds.length)
    .slice(0, Math.max(0, trays.length - Math.ceil(boxes / BOXES_PER_TABLE)));
  return offTrays(contest, (_box, tray) => thin.includes(tray));
}

/** Finds a tray for every box of these categories that has none. Those with the fewest tables to go to choose first. */
export const withWaitingPlaced = (contest: Contest, categories: readonly Category[]): Contest =>
  categories
    .map(({ id }) => ({ id, tables: tablesFor(contest, id).length }))
    .sort((a, b) => a.tables - b.tables)
    .reduce((current, { id }) => withLatecomers(current, id, waitingIn(current, id)), contest);

/** The tables that a category can use now and could not before. */
function openedFor(before: Contest, after: Contest, categoryId: string): number[] {
  if (isScored(after, categoryId)) return [];
  const had = [...tablesFor(before, categoryId), ...traysOf(before, categoryId).map(({ table }) => table)];
  return tablesFor(after, categoryId).filter((table) => !had.includes(table));
}

/**
 * Brings the plan into line with an edit, changing as little as it can. A box only ever joins the end of a tray, and
 * leaves a fixed one only when it or its table is gone. A no-show stays where it is.
 */
export function withPlanKept(before: Contest, after: Contest): Contest {
  if (!hasPlan(after) || after.finalized || !bearsOnPlan(before, after)) return after;
  const tidied = withoutStrays(withoutLostTables(after));
  if (openTables(tidied).length === 0) return tidied;

  const free = freeCategories(tidied);
  const fresh = free.filter((category) => needsFreshTrays(before, after, category));
  const kept = judgedCategories(after).filter((each) => !fresh.includes(each) && traysOf(after, each.id).length > 0);
  const thinned = kept
    .filter((category) => free.includes(category))
    .reduce((current, category) => withoutThinTrays(before, current, category), tidied);
  const spread = kept.reduce(
    (current, { id }) => withTablesOpened(current, id, openedFor(before, after, id)),
    withWaitingPlaced(thinned, kept),
  );
  return withFreshTrays(spread, fresh);
}
