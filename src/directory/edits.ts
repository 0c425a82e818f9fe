import { changedFields } from '../base/lists';
import { detailsOf } from '../contest/teams/teamDetails';
import type { EditContext, TeamDetails } from '../contest/types';
import { createMatcher, fillBlanks } from './matching';
import { joinNotes } from './notes';
import { newRecord, revised, stampsOf, withRecords } from './records';
import type { Directory, DirectoryTeam } from './types';
import { recordsFor } from './usage';

/** Takes only the fields that the user changed, since a contest's copy may hold less than the record does. */
export const withEdits = (record: DirectoryTeam, before: TeamDetails, after: TeamDetails, at: string): DirectoryTeam =>
  revised(record, changedFields(detailsOf(before), detailsOf(after)), at);

/** The record for a team typed into a contest: a new one, unless the directory already knows its name and phone. */
export function recordToEnter(
  typed: TeamDetails,
  directory: Directory,
  roster: readonly string[],
  { newId, now }: EditContext,
): DirectoryTeam {
  const entered = recordsFor(directory, roster);
  const known = createMatcher(directory).find(typed, (record) => !entered.has(record));
  return known
    ? { ...withEdits(known, known, fillBlanks(typed, known), now), hidden: false }
    : newRecord(newId(), typed);
}

export const setHidden = (directory: Directory, record: DirectoryTeam, hidden: boolean): Directory =>
  withRecords(directory, [{ ...record, hidden }]);

export const withoutRecord = (directory: Directory, { id }: DirectoryTeam): Directory =>
  directory.filter((record) => record.id !== id);

/** The first team's details, with the other's where it has none, and the notes of both. */
export const mergedDetails = (first: TeamDetails, other: TeamDetails): TeamDetails => ({
  ...fillBlanks(detailsOf(first), other),
  notes: joinNotes([first.notes, other.notes]),
});

/** `kept` takes the duplicate's history, and `details`. */
export function mergeRecords(
  directory: Directory,
  kept: DirectoryTeam,
  duplicate: DirectoryTeam,
  at: string,
  details = mergedDetails(kept, duplicate),
): Directory {
  // Past both, so that the contests of either one catch up.
  const latest = Math.max(kept.revision, duplicate.revision);
  const edited = revised(
    { ...kept, edits: stampsOf(kept), revision: latest },
    changedFields(detailsOf(kept), details),
    at,
  );
  const distinctFrom = [...(kept.distinctFrom ?? []), ...(duplicate.distinctFrom ?? [])];
  const merged = {
    ...edited,
    revision: latest + 1,
    edits: { ...edited.edits, merge: { revision: latest + 1, at } },
    hidden: kept.hidden && duplicate.hidden,
    formerIds: [...kept.formerIds, duplicate.id, ...duplicate.formerIds],
    ...(distinctFrom.length > 0 && { distinctFrom }),
  };
  return withRecords(withoutRecord(directory, duplicate), [merged]);
}
