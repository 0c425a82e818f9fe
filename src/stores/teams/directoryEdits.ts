import type { TeamDetails } from '../../contest/types';
import { storedDetails } from '../../directory/details';
import { setHidden, withEdits, withoutRecord } from '../../directory/edits';
import { newRecord, recordFor, withRecords } from '../../directory/records';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { editContext } from '../../services/editContext';
import { deviceRegion } from '../../services/locale';
import { withEditsReceived } from '../contests/catchUp';
import { commitContest, commitDirectory, useOpenContest } from '../contests/commit';
import { notify } from '../prompts';
import { directoryTeams } from './directory';

/** The open contest catches up in the same step, and the others when they are opened. Returns the way back. */
export function storeDirectory(directory: Directory): () => void {
  const directoryBefore = directoryTeams();
  const before = useOpenContest.getState().contest;
  const after = before && withEditsReceived(before, directory);
  if (!after || after === before) {
    if (directory === directoryBefore) return () => undefined;
    commitDirectory(directory);
    return () => commitDirectory(directoryBefore);
  }
  const stored = commitContest({ before, after, directory });
  return () => void commitContest({ before: stored, after: before, bringsBack: true, directory: directoryBefore });
}

export function createRecord(details: TeamDetails): void {
  storeDirectory(withRecords(directoryTeams(), [newRecord(editContext().newId(), details)]));
}

/** `opened` is the record as its form was opened on it. Only what differs from that is written. */
export function editRecord(opened: DirectoryTeam, details: TeamDetails): void {
  const record = recordFor(directoryTeams(), opened.id) ?? opened;
  const edited = withEdits(record, storedDetails(opened, deviceRegion), details, editContext().now);
  storeDirectory(withRecords(directoryTeams(), [edited]));
}

/** Writes to no contest, since deleting a team must work on a device that is full. */
function removeWithUndo(message: string, directory: Directory): void {
  const before = directoryTeams();
  commitDirectory(directory);
  notify({ message, action: { label: 'Undo', run: () => commitDirectory(before) } });
}

export const deleteRecord = (record: DirectoryTeam): void =>
  removeWithUndo(`Deleted ${record.name}`, withoutRecord(directoryTeams(), record));

export const hideRecord = (record: DirectoryTeam): void =>
  removeWithUndo(`Hid ${record.name}. Its contests keep it.`, setHidden(directoryTeams(), record, true));

export function restoreRecord(record: DirectoryTeam): void {
  storeDirectory(setHidden(directoryTeams(), record, false));
}

export function storeDirectoryWithUndo(message: string, directory: Directory): void {
  const undo = storeDirectory(directory);
  notify({ message, action: { label: 'Undo', run: undo } });
}
