import { remember } from '../../base/remember';
import { listedName } from '../../contest/teams/namesakes';
import type { TeamDetails } from '../../contest/types';
import { contactLine } from '../../directory/details';
import type { DirectoryTeam } from '../../directory/types';
import { deviceRegion } from '../../services/locale';
import { directoryTeams } from '../../stores/teams/directory';

/** How a team reads in any list: its name over its captain and phone. Cached, since each keystroke redraws rows. */
export const teamRow = remember((team: TeamDetails) => ({ title: team.name, detail: contactLine(team, deviceRegion) }));

/** The same for a team of the directory, where it may need telling from a namesake. */
export function recordRow(record: DirectoryTeam) {
  const title = listedName(directoryTeams(), record);
  const { detail } = teamRow(record);
  const [street] = record.address.split('\n');
  const marks = title === record.name ? [] : [record.email, street];
  return { title, detail: [record.hidden && 'Hidden', detail, ...marks].filter(Boolean).join(' · ') };
}
