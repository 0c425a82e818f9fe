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

/** Plans every category that is free to be planned. */
export function planTables(contest: Contest): Contest {
  const refusal = (reason: string) => new Refusal("The tables can't be planned", reason);
  if (contest.teams.length === 0) throw refusal('The contest has no teams.');
  if (openTables(contest).length === 0) throw refusal('The contest has no table of judges.');
  return withFreshTrays(contest, freeCategories(contest));
}
