import { takesVotes, teamOf } from '../contest/lookup';
import { formatPoints } from '../contest/points';
import { distinctName } from '../contest/teams/namesakes';
import type { Category, Contest } from '../contest/types';
import { formatCount } from '../text/wording';
import type { Placing } from './ranking';
import type { Ranking } from './standings';

/** "Ribs", or "Ribs · Pro" within a division. */
export const rankingTitle = ({ name, division }: Pick<Ranking, 'name' | 'division'>): string =>
  division ? `${name} · ${division.name}` : name;

/** "197.5000", or "1,250" in a vote category. The category is null for overall. */
export const formatTotal = (category: Category | null, total: number): string =>
  category && takesVotes(category) ? formatCount(total) : formatPoints(total);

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
