import { LIMITS } from '../contest/limits';
import { Refusal } from '../contest/refusal';
import { remember } from '../contest/remember';
import { detailsOf } from '../contest/teamDetails';
import type { TeamDetails } from '../contest/types';
import { formatCount } from '../contest/wording';
import { fillBlanks } from './matching';
import type { Directory, DirectoryTeam } from './types';

const indexByAnyId = remember(
  (directory: Directory) =>
    new Map(directory.flatMap((record) => [record.id, ...record.formerIds].map((id) => [id, record] as const))),
);

/** The record that an id leads to, through any merge. The sample contest's teams have none. */
export const recordFor = (directory: Directory, id: string): DirectoryTeam | undefined =>
  indexByAnyId(directory).get(id);

export const newRecord = (id: string, details: TeamDetails): DirectoryTeam => ({
  ...detailsOf(details),
  id,
  revision: 0,
  hidden: false,
  formerIds: [],
});

/** An edit, which contests will catch up with. */
export const revised = (record: DirectoryTeam, change: Partial<TeamDetails>): DirectoryTeam => ({
  ...record,
  ...change,
  revision: record.revision + 1,
});

export function filledFrom(record: DirectoryTeam, details: TeamDetails): DirectoryTeam {
  const filled = fillBlanks(record, details);
  return filled === record ? record : revised(record, detailsOf(filled));
}

/** Replaces the records that are there, and adds the others. */
export function withRecords(directory: Directory, records: readonly DirectoryTeam[]): Directory {
  if (records.every((record) => recordFor(directory, record.id) === record)) return directory;
  const byId = new Map([...directory, ...records].map((record) => [record.id, record]));
  if (byId.size > LIMITS.directoryTeams) {
    throw new Refusal('Too many teams', `The directory can hold at most ${formatCount(LIMITS.directoryTeams)} teams.`);
  }
  return [...byId.values()];
}
