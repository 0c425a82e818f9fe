import type { ContestTeam } from '../../contest/types';
import { writeCsv } from '../csv';
import { formatPhone } from '../phone';
import type { DirectoryTeam } from '../types';
import { COLUMN_LABELS } from './columns';

const COLUMNS = ['name', 'captainName', 'address', 'phone', 'email', 'notes', 'id'] as const;

export type ExportedTeam = DirectoryTeam | ContestTeam;

/** Imports back unchanged. It holds no turn-in numbers, since a mailing list is passed around and judging is blind. */
export function writeTeamList(teams: readonly ExportedTeam[], region: string): string {
  const readable = teams.map((team) => ({
    ...team,
    id: 'directoryId' in team ? team.directoryId : team.id,
    // Excel would turn an E.164 phone into a number.
    phone: formatPhone(team.phone, region),
  }));
  return writeCsv([COLUMN_LABELS, ...readable].map((row) => COLUMNS.map((column) => row[column])));
}
