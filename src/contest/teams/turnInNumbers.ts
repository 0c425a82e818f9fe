import { scoringHasStarted } from '../progress';
import type { Contest } from '../types';

const FIRST_NUMBER = 101;

export const numbersAreOnPaper = (contest: Contest): boolean =>
  contest.kitPrinted === true || contest.retiredNumbers !== undefined || scoringHasStarted(contest);

export const isRetired = ({ retiredNumbers }: Contest, number: number): boolean =>
  retiredNumbers?.includes(number) ?? false;

/** The first number above `highest` that no paper carries. */
export function numberAfter({ retiredNumbers }: Contest, highest = FIRST_NUMBER - 1): number {
  const retired = new Set(retiredNumbers);
  let number = highest + 1;
  while (retired.has(number)) number += 1;
  return number;
}

/** Above the highest, so that a number that was freed is never given out beside an old box. */
export const nextTurnInNumber = (contest: Contest): number => numberAfter(contest, contest.teams.at(-1)?.turnInNumber);

/** Retires the numbers that an edit freed, however it did so. */
export function withFreedNumbersRetired(before: Contest, after: Contest): Contest {
  if (before.teams === after.teams || !numbersAreOnPaper(before)) return after;
  const held = new Set(after.teams.map(({ turnInNumber }) => turnInNumber));
  const known = [...(before.retiredNumbers ?? []), ...before.teams.map(({ turnInNumber }) => turnInNumber)];
  return { ...after, retiredNumbers: known.filter((number) => !held.has(number)) };
}
