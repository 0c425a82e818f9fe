import type { TeamDetails } from '../../contest/types';
import { writeCsv } from '../csv';
import { formatPhone } from '../phone';
import { COLUMN_LABELS } from './columns';

const COLUMNS = ['name', 'captainName', 'address', 'phone', 'email', 'notes'] as const;

/** Imports back unchanged. It holds no turn-in numbers, since a mailing list is passed around and judging is blind. */
export function writeTeamList(teams: readonly TeamDetails[], region: string): string {
  // Excel would turn an E.164 phone into a number.
  const readable = teams.map((team) => ({ ...team, phone: formatPhone(team.phone, region) }));
  return writeCsv([COLUMN_LABELS, ...readable].map((row) => COLUMNS.map((column) => row[column])));
}
