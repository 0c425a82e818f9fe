import { leads } from '../contest/crew/crew';
import type { Points } from '../contest/points';
import type { Category, Contest } from '../contest/types';
import { positionsOf } from '../scoring/analysis/team';
import { championTitle, rankingTitle, unplacedReason } from '../scoring/placingWording';
import type { DirectoryTeam } from './types';

export interface Finish {
  /** Null for overall. */
  readonly category: Category | null;
  /** "Ribs" or "Overall", with the division that the place is in. */
  readonly name: string;
  /** Null where the team has no entry to rank. */
  readonly place: number | null;
  /** In a vote category, the count. */
  readonly total: Points;
  /** The title that the place carries, or why there is no place. */
  readonly note: string | null;
}

/** How a team did overall and in each category that it entered. Empty while the contest has a gap, or another phone leads it. */
export function finishesIn(contest: Contest, { id, formerIds }: DirectoryTeam): Finish[] {
  const team = contest.teams.find(({ directoryId }) => directoryId === id || formerIds.includes(directoryId));
  if (!team || !(contest.finalized || leads(contest))) return [];
  return positionsOf(contest, team.id).map(({ ranking, placing }) => {
    const { category } = ranking;
    const { place, total } = placing;
    const note = place === null ? unplacedReason(placing) : category ? null : championTitle(placing);
    return { category, name: rankingTitle(ranking), place, total, note };
  });
}
