import { teamOf } from '../contest/lookup';
import { distinctName } from '../contest/teams/namesakes';
import type { Contest } from '../contest/types';
import type { Placing } from './ranking';

/** A team as results name it: told apart from any other of its name, and never by its turn-in number. */
export const nameInResults = (contest: Contest, teamId: string): string =>
  distinctName(contest.teams, teamOf(contest, teamId));

/** Why a team has no place in a category, or overall where `categoryId` is null. */
export const unplacedReason = (categoryId: string | null): string =>
  categoryId === null ? 'No entry that counts' : 'No turn-in';

/** The title that an overall place carries, if any. */
export function championTitle({ place, shared }: Placing): string | null {
  const title = place === 1 ? 'Grand Champion' : place === 2 ? 'Reserve Champion' : null;
  return title && shared ? `Co-${title}` : title;
}
