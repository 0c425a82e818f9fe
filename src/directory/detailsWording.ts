import { distinctName } from '../contest/teams/namesakes';
import { DETAIL_LABELS } from '../contest/teams/teamDetails';
import type { Contest, TeamDetails } from '../contest/types';
import { countOf, listOf } from '../text/wording';
import { newerDetails } from './newerDetails';
import { formatPhone } from './phone';
import type { Directory } from './types';

const MOST_TEAMS_LISTED = 20;
const MOST_CONTESTS_NAMED = 3;

/** A value in quotation marks, as it is read. */
export const quoted = (field: string, value: string, region: string): string =>
  value === '' ? 'blank' : `“${field === 'phone' ? formatPhone(value, region) : value}”`;

/** A paragraph for each team whose copy is behind the directory, with each detail as old and new. */
export function describeNewerDetails(contest: Contest, directory: Directory, region: string): string[] {
  const shown = (field: keyof TeamDetails, value: string) => quoted(field, value, region);
  const paragraphs = contest.teams.flatMap((team) => {
    const lines = newerDetails(contest, team, directory).map(
      ({ field, value }) => `${DETAIL_LABELS[field]}: ${shown(field, team[field])} to ${shown(field, value)}`,
    );
    return lines.length > 0 ? [[distinctName(contest.teams, team), ...lines].join('\n')] : [];
  });
  const more = paragraphs.splice(MOST_TEAMS_LISTED).length;
  return more > 0 ? [...paragraphs, `And ${countOf(more, 'more team')}.`] : paragraphs;
}

function contestsNamed(names: readonly string[]): string {
  if (names.length <= MOST_CONTESTS_NAMED) return listOf(names);
  const named = names.slice(0, MOST_CONTESTS_NAMED - 1);
  return listOf([...named, countOf(names.length - named.length, 'more contest')]);
}

/** What a team's form says about where its changes go, given the names of the team's contests. */
export function describeReach(reached: readonly string[], kept: readonly string[]): string {
  const reach = `Changes are saved in the directory${reached.length > 0 ? `, and in ${contestsNamed(reached)}` : ''}.`;
  return kept.length > 0 ? `${reach} Past and final contests stay as they are: ${contestsNamed(kept)}.` : reach;
}
