import { BLANK_TEAM } from '../src/contest/teams/teamDetails';
import type { Contest, TeamDetails } from '../src/contest/types';
import { newRecord } from '../src/directory/records';
import { unscoredContest } from './contests';

export const team = (name: string, details: Partial<TeamDetails> = {}): TeamDetails => ({
  ...BLANK_TEAM,
  name,
  ...details,
});

export const record = (id: string, name: string, details: Partial<TeamDetails> = {}) =>
  newRecord(id, team(name, details));

/** An unscored contest of these teams, with the ids "t1", "t2" and so on. */
export const contestWith = (...teams: TeamDetails[]): Contest => ({
  ...unscoredContest(1),
  teams: teams.map((details, at) => ({
    ...details,
    id: `t${at + 1}`,
    directoryId: `t${at + 1}`,
    revision: 0,
    turnInNumber: 101 + at,
  })),
});
