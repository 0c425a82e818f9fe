import { Refusal } from '../../base/refusal';
import { judgedCategories } from '../lookup';
import { categoryProgress } from '../progress';
import type { Category, Contest } from '../types';
import { freshTrays } from './freshTrays';
import { openTables } from './tables';
import { isFixed, traysOf, withTrays } from './trays';

export const isScored = (contest: Contest, categoryId: string): boolean =>
  categoryProgress(contest, categoryId).stored > 0;

/** The judged categories with no card and no fixed tray, which the app is free to plan. */
export const freeCategories = (contest: Contest): Category[] =>
  judgedCategories(contest).filter(
    ({ id }) => !isScored(contest, id) && !traysOf(contest, id).some((tray) => isFixed(contest, tray)),
  );

/** Plans these categories afresh, and leaves the others as they are. */
export function withFreshTrays(contest: Contest, categories: readonly Category[]): Contest {
  if (categories.length === 0) return contest;
  const kept = (contest.trays ?? []).filter(({ categoryId }) => !categories.some(({ id }) => id === categoryId));
  return withTrays(contest, [...kept, ...freshTrays(contest, categories)]);
}

/** What a contest lacks for a plan, if anything. */
export function whyNoPlan(contest: Contest): string | undefined {
  if (contest.teams.length === 0) return 'The contest has no teams yet.';
  if (openTables(contest).length === 0) return 'The contest has no table of judges yet.';
  if (judgedCategories(contest).length === 0) return 'The contest has no judged category yet.';
  return freeCategories(contest).length === 0 ? 'Every category is already under way.' : undefined;
}

/** Plans every category that is free to be planned, which may be none. */
export function planTables(contest: Contest): Contest {
  const free = freeCategories(contest);
  const obstacle = free.length > 0 && whyNoPlan(contest);
  if (obstacle) throw new Refusal("The tables can't be planned", obstacle);
  return withFreshTrays(contest, free);
}
