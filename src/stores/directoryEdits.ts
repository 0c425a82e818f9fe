import type { TeamDetails } from '../contest/types';
import { mergeRecords, setHidden, withChanges, withoutRecord } from '../directory/edits';
import { catchUp } from '../directory/link';
import { newRecord, withRecords } from '../directory/records';
import { applyPlan, type ImportPlan } from '../directory/teamList/plan';
import type { Directory, DirectoryTeam } from '../directory/types';
import { editContext } from '../services/editContext';
import { commit, useOpenContest } from './commit';
import { directoryTeams } from './directory';
import { notify } from './prompts';

/** The open contest catches up in the same step. The others do when they are opened. */
function storeDirectory(directory: Directory): void {
  const before = useOpenContest.getState().contest;
  const after = before && catchUp(before, directory);
  commit({ directory, contest: after && after !== before ? { before, after } : undefined });
}

function storeWithUndo(message: string, directory: Directory): void {
  const before = directoryTeams();
  storeDirectory(directory);
  notify({ message, action: { label: 'Undo', run: () => storeDirectory(before) } });
}

export const createRecord = (details: TeamDetails): void =>
  storeDirectory(withRecords(directoryTeams(), [newRecord(editContext().newId(), details)]));

export const editRecord = (record: DirectoryTeam, details: TeamDetails): void =>
  storeDirectory(withRecords(directoryTeams(), [withChanges(record, record, details)]));

export const deleteRecord = (record: DirectoryTeam): void =>
  storeWithUndo(`Deleted ${record.name}`, withoutRecord(directoryTeams(), record));

export const hideRecord = (record: DirectoryTeam): void =>
  storeWithUndo(`Hid ${record.name}. Its contests keep it.`, setHidden(directoryTeams(), record, true));

export const restoreRecord = (record: DirectoryTeam): void =>
  storeDirectory(setHidden(directoryTeams(), record, false));

export const mergeDuplicate = (kept: DirectoryTeam, duplicate: DirectoryTeam): void =>
  storeWithUndo(`Merged into ${kept.name}`, mergeRecords(directoryTeams(), kept, duplicate));

export const importIntoDirectory = (plan: ImportPlan): void =>
  storeDirectory(applyPlan(plan, directoryTeams(), editContext()).directory);
