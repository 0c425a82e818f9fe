import type { Points } from '../contest/points';
import type { Contest } from '../contest/types';
import { rankingsOf, standingsOf } from '../scoring/standings';
import type { DirectoryTeam } from './types';

export interface Finish {
  /** Null for overall. */
  readonly categoryId: string | null;
  /** A category's name, or "Overall". */
  readonly name: string;
  /** Null where the team has no entry to rank. */
  readonly place: number | null;
  readonly total: Points;
}

/** How a team did in a contest, overall first where anything counts towards it. Empty while the contest has a gap. */
export function finishesIn(contest: Contest, { id, formerIds }: DirectoryTeam): Finish[] {
  const team = contest.teams.find(({ directoryId }) => directoryId === id || formerIds.includes(directoryId));
  return rankingsOf(standingsOf(contest)).flatMap(({ categoryId, name, placings }) =>
    placings
      .filter(({ teamId }) => teamId === team?.id)
      .map(({ place, total }) => ({ categoryId, name, place, total })),
  );
}
