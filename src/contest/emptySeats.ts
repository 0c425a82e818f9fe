import { entryOf, missingCards, tableOfEntry } from './entries';
import { tablesOf } from './lookup';
import type { Contest, EntryRef, Judge } from './types';

/** The judges at a begun box's table who still owe it a card. */
export function emptySeats(contest: Contest, ref: EntryRef): Judge[] {
  const entry = entryOf(contest, ref);
  if (missingCards(entry, contest.rules) === 0) return [];
  const table = tableOfEntry(contest, ref);
  const judges = tablesOf(contest).find(({ number }) => number === table)?.judges ?? [];
  return judges.filter(
    ({ id, seat }) => seat <= contest.rules.judgesPerEntry && !entry.cards.some(({ judgeId }) => judgeId === id),
  );
}
