import type { Points } from '../contest/points';
import type { Contest } from '../contest/types';
import type { Placing } from '../scoring/ranking';
import { standingsOf } from '../scoring/standings';
import type { DirectoryTeam } from './types';

export interface Finish {
  /** A category's name, or "Overall". */
  readonly name: string;
  /** Null for a no turn-in. */
  readonly place: number | null;
  readonly total: Points;
}

/** How a team did in a contest, overall first. Empty while the contest has a gap. */
export function finishesIn(contest: Contest, { id, formerIds }: DirectoryTeam): Finish[] {
  const team = contest.teams.find(({ directoryId }) => directoryId === id || formerIds.includes(directoryId));
  const finishIn = (name: string, placings: readonly Placing[]) =>
    placings.filter(({ teamId }) => teamId === team?.id).map(({ place, total }) => ({ name, place, total }));
  const { overall, categories } = standingsOf(contest);
  return [
    ...finishIn('Overall', overall),
    ...categories.flatMap(({ category, placings }) => finishIn(category.name, placings)),
  ];
}
