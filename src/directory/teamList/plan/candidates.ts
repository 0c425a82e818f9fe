import type { TeamDetails } from '../../../contest/types';
import { findLookalikes } from '../../likeness';
import type { Directory } from '../../types';
import type { ListRow } from '../types';
import type { ListedTeam } from './knownTeams';
import type { Candidate } from './types';

const MOST_OFFERED = 3;

export const matchOf = ({ record, first }: ListedTeam): string | number => record?.id ?? first.line;

/** Finds the known teams, and the new ones of earlier rows, that a row could be. */
export function candidateFinder(records: Directory, teams: ReadonlyMap<ListedTeam, TeamDetails>) {
  const others = [
    ...records.map((record) => ({ match: record.id as string | number, details: record as TeamDetails })),
    ...[...teams].flatMap(([team, details]) => (team.record ? [] : [{ match: matchOf(team), details }])),
  ];
  const lookalikesOf = findLookalikes(others, ({ details }) => details);
  // The teams of one export were apart where it was made.
  const exported = new Set([...teams.keys()].filter(({ first }) => first.id).map(matchOf));

  return (row: ListRow, details: TeamDetails, team: ListedTeam): Candidate[] => {
    const own = matchOf(team);
    const isOffered = (match: string | number) => match === own || !(row.id && exported.has(match));
    const found = lookalikesOf(details)
      .filter(({ item: { match } }) => isOffered(match) && (typeof match === 'string' || match < row.line))
      .slice(0, MOST_OFFERED)
      .map(({ item, clue }) => ({ ...item, reason: clue.reason }));
    if (own === row.line || found.some(({ match }) => match === own)) return found;
    const ownDetails = team.record ?? teams.get(team) ?? details;
    return [{ match: own, details: ownDetails, reason: row.id ? 'Same directory ID' : 'Same team' }, ...found];
  };
}
