import { ABSENCE_LABELS } from '../contest/history/wording';
import { teamOf } from '../contest/lookup';
import { formatPoints } from '../contest/points';
import { distinctName } from '../contest/teams/namesakes';
import type { Category, Contest } from '../contest/types';
import { formatCount } from '../text/wording';
import type { Placing } from './ranking';
import { isChampion, type Ranking, ranksVotes } from './standings';

/** "Ribs", or "Ribs · Pro" within a division. */
export const rankingTitle = ({ name, division }: Pick<Ranking, 'name' | 'division'>): string =>
  division ? `${name} · ${division.name}` : name;

/** "197.5000", or "1,250" in a vote category. The category is null for overall. */
export const formatTotal = (category: Category | null, total: number): string =>
  ranksVotes({ category }) ? formatCount(total) : formatPoints(total);

/** As a program reads it: a count has no separators. */
export const plainTotal = (category: Category | null, total: number): string =>
  ranksVotes({ category }) ? String(total) : formatPoints(total);

export const totalLabel = (ranking: Ranking): string => (ranksVotes(ranking) ? 'Count' : 'Total');

/** What a team is compared with in a ranking. */
export const fieldName = ({ division }: Ranking): string => (division ? 'division' : 'field');

export const ALL_DIVISIONS = 'All divisions together';

/** A team as results name it: told apart from any other of its name, and never by its turn-in number. */
export const nameInResults = (contest: Contest, teamId: string): string =>
  distinctName(contest.teams, teamOf(contest, teamId));

/** Why a team has no place. A ruling's own reason is for that team alone, and is never given here. */
export const unplacedReason = ({ absence }: Placing): string =>
  absence ? ABSENCE_LABELS[absence] : 'No entry that counts';

/** The title that an overall place carries, if any. */
export function championTitle(placing: Placing): string | null {
  if (!isChampion(placing)) return null;
  return `${placing.shared ? 'Co-' : ''}${placing.place === 1 ? 'Grand' : 'Reserve'} Champion`;
}

/** "Grand Champion", or "Grand Champion · Pro". */
export const championLabel = ({ division }: Ranking, placing: Placing): string =>
  rankingTitle({ name: championTitle(placing) ?? '', division });
