import { entryOf } from '../contest/entries';
import { knownNumber } from '../contest/teams/numberRanges';
import { removeTeam, setSites } from '../contest/teams/teamEdits';
import type { Contest, ContestTeam } from '../contest/types';
import type { Pair } from './duplicates';
import { workOf } from './teamWork';

/** A contest that holds both teams of a pair, and so one team twice if they are merged. */
export interface Overlap {
  readonly contest: Contest;
  readonly staying: ContestTeam;
  /** The one without scores, or else without a box at a table, or else with the later number. */
  readonly leaving: ContestTeam;
  readonly bothScored: boolean;
}

export function overlapIn(contest: Contest, pair: Pair): Overlap | undefined {
  const isScored = ({ id }: ContestTeam) => workOf(contest, id) !== '';
  const hasArrived = ({ id: teamId }: ContestTeam) =>
    contest.categories.some(({ id }) => entryOf(contest, { categoryId: id, teamId }).arrivedAt);
  const claimOf = (team: ContestTeam) => (isScored(team) ? 2 : Number(hasArrived(team)));
  const [staying, leaving] = pair
    .flatMap(({ id, formerIds }) => contest.teams.find((team) => [id, ...formerIds].includes(team.directoryId)) ?? [])
    .sort((a, b) => claimOf(b) - claimOf(a) || knownNumber(a) - knownNumber(b));
  return staying && leaving && { contest, staying, leaving, bothScored: isScored(leaving) };
}

export const withoutDouble = ({ contest, staying, leaving }: Overlap): Contest =>
  setSites(removeTeam(contest, leaving.id), new Map([[staying.id, staying.site ?? leaving.site ?? '']]));
