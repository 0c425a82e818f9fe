import { changedFields } from '../base/lists';
import { Refusal } from '../base/refusal';
import { remember } from '../base/remember';
import { LIMITS } from '../contest/limits';
import { DETAIL_FIELDS, detailsOf } from '../contest/teams/teamDetails';
import type { TeamDetails } from '../contest/types';
import { formatCount } from '../text/wording';
import { fillBlanks } from './matching';
import type { Directory, DirectoryTeam, EditStamps } from './types';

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

/** A record that does not say which details were edited may have had any of them edited. */
export const stampsOf = ({ edits, revision }: DirectoryTeam): EditStamps =>
  edits ?? Object.fromEntries(revision > 0 ? DETAIL_FIELDS.map((field) => [field, { revision }]) : []);

/** An edit, which contests will catch up with. Returns `record` itself for an empty one. */
export function revised(record: DirectoryTeam, change: Partial<TeamDetails>, at?: string): DirectoryTeam {
  const revision = record.revision + 1;
  const stamps = Object.keys(change).map((field) => [field, { revision, ...(at && { at }) }] as const);
  if (stamps.length === 0) return record;
  return { ...record, ...change, revision, edits: { ...stampsOf(record), ...Object.fromEntries(stamps) } };
}

export const filledFrom = (record: DirectoryTeam, details: TeamDetails, at?: string): DirectoryTeam =>
  revised(record, changedFields(record, fillBlanks(record, details)), at);

/** Replaces the records that are there, and adds the others. */
export function withRecords(directory: Directory, records: readonly DirectoryTeam[]): Directory {
  if (records.every((record) => recordFor(directory, record.id) === record)) return directory;
  const byId = new Map([...directory, ...records].map((record) => [record.id, record]));
  if (byId.size > LIMITS.directoryTeams) {
    throw new Refusal('Too many teams', `The directory can hold at most ${formatCount(LIMITS.directoryTeams)} teams.`);
  }
  return [...byId.values()];
}
