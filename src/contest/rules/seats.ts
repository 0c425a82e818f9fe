import { rulesOf } from '../lookup';
import type { Category, Contest, Scorecard } from '../types';

/** Seats up to this one may score a category. Where it takes fewer judges than that, any of them may fill it. */
export const seatsIn = (contest: Contest, ref: { categoryId: string | null }): number =>
  Math.max(contest.rules.judgesPerEntry, rulesOf(contest, ref).judgesPerEntry);

/** How many judges make a full table: the most that the rules or any category's scorecard take. */
export const seatsPerTable = ({
  rules,
  categories,
}: {
  rules: Scorecard;
  categories: readonly Pick<Category, 'scorecard'>[];
}): number => Math.max(rules.judgesPerEntry, ...categories.map(({ scorecard }) => scorecard?.judgesPerEntry ?? 0));

export const takingOnly = (judgesPerEntry: number, scorecard: Scorecard): Scorecard => ({
  ...scorecard,
  judgesPerEntry,
  dropLowest: scorecard.dropLowest && judgesPerEntry > 1,
});

/**
 * A category once the contest's judges go from `was` to `is`. A scorecard that took the whole table still does, so
 * that changing back undoes the change. One that took fewer shrinks only as far as it must, and one that took more stays.
 */
export function followingTables<Held extends Pick<Category, 'scorecard'>>(
  category: Held,
  was: number,
  is: number,
): Held {
  const { scorecard } = category;
  const judges = scorecard?.judgesPerEntry ?? is;
  const follows = judges === was ? judges !== is : is < judges && judges < was;
  return scorecard && follows ? { ...category, scorecard: takingOnly(is, scorecard) } : category;
}
