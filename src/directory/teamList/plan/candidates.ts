import type { TeamDetails } from '../../../contest/types';
import { findLookalikes } from '../../lookalikes';
import { recordFor } from '../../records';
import type { Directory } from '../../types';
import type { ListRow } from '../types';
import { choiceFor } from './choices';
import type { ListedTeam } from './knownTeams';
import type { Candidate, Choices } from './types';

const MOST_OFFERED = 3;

export const matchOf = ({ record, first }: ListedTeam): string | number => record?.id ?? first.line;

/** Finds the known teams, and the new ones of earlier rows, that a row could be. A sure match has no rival until the user doubts it. */
export function candidateFinder(records: Directory, teams: ReadonlyMap<ListedTeam, TeamDetails>, choices: Choices) {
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
    const isSettled = own !== row.line && choiceFor(choices, row).match === undefined;
    const found = (isSettled ? [] : lookalikesOf(details))
      .filter(({ item: { match } }) => isOffered(match) && (typeof match === 'string' || match < row.line))
      .slice(0, MOST_OFFERED)
      .map(({ item, clue }) => ({ ...item, reason: clue.reason }));
    // The team that a row was taken for stays on offer, even where nothing else points to it.
    const record = team.record ?? (row.id ? recordFor(records, row.id) : undefined);
    const match = record?.id ?? own;
    if (match === row.line || found.some((each) => each.match === match)) return found;
    const reason = record && record === recordFor(records, row.id ?? '') ? 'Same directory ID' : 'Same name';
    return [{ match, details: record ?? teams.get(team) ?? details, reason }, ...found];
  };
}
