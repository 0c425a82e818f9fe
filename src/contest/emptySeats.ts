import { cardAt, entryOf, missingCards, tableOfEntry } from './entries';
import { scoringJudges } from './entry/sheet';
import type { Contest, EntryRef, Judge } from './types';

/** The judges at a begun box's table who still owe it a card. */
export function emptySeats(contest: Contest, ref: EntryRef): Judge[] {
  const table = tableOfEntry(contest, ref);
  if (table === undefined || missingCards(entryOf(contest, ref), contest.rules) === 0) return [];
  return scoringJudges(contest, table).filter(({ id }) => !cardAt(contest, { ...ref, judgeId: id }));
}
