import { teamOf } from '../contest/lookup';
import { remember } from '../contest/remember';
import type { Contest, ContestTeam } from '../contest/types';
import type { Placing } from './ranking';
import { championsOf, type Rankings } from './standings';

const sharedNames = remember((teams: readonly ContestTeam[]) => {
  const seen = new Set<string>();
  const shared = new Set<string>();
  for (const { name } of teams) (seen.has(name.toLowerCase()) ? shared : seen).add(name.toLowerCase());
  return shared;
});

/** A team as results name it: with its captain, where another team has the same name. */
export function nameInResults(contest: Contest, teamId: string): string {
  const { name, captainName } = teamOf(contest, teamId);
  return captainName && sharedNames(contest.teams).has(name.toLowerCase()) ? `${name} (${captainName})` : name;
}

/** Why a team has no place in a category, or overall where `categoryId` is null. */
export const unplacedReason = (categoryId: string | null): string =>
  categoryId === null ? 'No entry that counts' : 'No turn-in';

/** The title that an overall place carries, if any. */
export function championTitle({ place, shared }: Placing): string | null {
  const title = place === 1 ? 'Grand Champion' : place === 2 ? 'Reserve Champion' : null;
  return title && shared ? `Co-${title}` : title;
}

/** Grand first, then Reserve. */
export function championPlacings(rankings: Rankings): Placing[] {
  const { grand, reserve } = championsOf(rankings);
  return [...grand, ...reserve];
}

export interface Ranking {
  /** Null for overall. */
  readonly categoryId: string | null;
  readonly name: string;
  readonly placings: readonly Placing[];
}

/** Overall, then each category. Overall is left out where nothing counts towards it. */
export function rankingsOf({ overall, categories }: Rankings): Ranking[] {
  const counts = categories.some(({ category }) => category.countsForOverall);
  return [
    ...(counts ? [{ categoryId: null, name: 'Overall', placings: overall }] : []),
    ...categories.map(({ category, placings }) => ({ categoryId: category.id, name: category.name, placings })),
  ];
}
