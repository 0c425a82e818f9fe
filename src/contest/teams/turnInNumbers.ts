import { storedEntries } from '../entries';
import { scoringHasStarted } from '../progress';
import type { Contest } from '../types';
import { isWithin, knownKind, numbersOf, roomFor } from './numberRanges';

const FIRST_NUMBER = 101;

export const numbersAreOnPaper = (contest: Contest): boolean =>
  contest.kitPrinted === true ||
  contest.retiredNumbers !== undefined ||
  scoringHasStarted(contest) ||
  storedEntries(contest).some(({ entry }) => entry.arrivedAt !== undefined);

export const isRetired = ({ retiredNumbers }: Contest, number: number): boolean =>
  retiredNumbers?.includes(number) ?? false;

/** The first number above `highest` that no paper carries. */
function numberAfter({ retiredNumbers }: Contest, highest = FIRST_NUMBER - 1): number {
  const retired = new Set(retiredNumbers);
  let number = highest + 1;
  while (retired.has(number)) number += 1;
  return number;
}

/**
 * The number to tell a new team, beside those that are `taken`. It is above the highest, so that a number that was
 * freed is never given out beside an old box, unless it would then lie among turn-in numbers that are on paper.
 */
export function nextKnownNumber(contest: Contest, taken = new Set(numbersOf(contest, knownKind(contest)))): number {
  const room = roomFor(contest, knownKind(contest));
  const next = numberAfter(contest, taken.size > 0 ? Math.max(...taken) : undefined);
  if (isWithin(room, next) || !numbersAreOnPaper(contest)) return next;
  let lowest = numberAfter(contest, room.lowest);
  while (taken.has(lowest)) lowest = numberAfter(contest, lowest);
  return lowest;
}

const heldNumbers = (contest: Contest) => [...numbersOf(contest, 'turnInNumber'), ...numbersOf(contest, 'teamNumber')];

/** Retires the numbers that an edit freed, however it did so. */
export function withFreedNumbersRetired(before: Contest, after: Contest): Contest {
  if (before.teams === after.teams || !numbersAreOnPaper(before)) return after;
  const held = new Set(heldNumbers(after));
  const known = [...(before.retiredNumbers ?? []), ...heldNumbers(before)];
  return { ...after, retiredNumbers: known.filter((number) => !held.has(number)) };
}
