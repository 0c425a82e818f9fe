import type { Contest, ContestTeam } from '../contest/types';
import { newRecord, recordFor, withRecords } from './records';
import type { Directory } from './types';

export const teamsWithoutRecord = ({ teams }: Contest, directory: Directory): ContestTeam[] =>
  teams.filter(({ directoryId }) => !recordFor(directory, directoryId));

/** Teams that were deleted while their contest was away come back hidden, as they would be had it stayed. */
export const withHiddenRecords = (directory: Directory, teams: readonly ContestTeam[]): Directory =>
  withRecords(
    directory,
    teams.map((team) => ({ ...newRecord(team.directoryId, team), revision: team.revision, hidden: true })),
  );
