import { messageFromJson } from '../../contest/exchange/message';
import { isBackup, isExchange, readJson } from '../../contest/file/json';
import { contestFromJson } from '../../contest/file/read';
import { backupFromJson } from '../../db/backup/file';
import type { Received } from '../../routes/routes';
import { takeMessage } from '../phones/exchange';
import { previewBackup } from './backup/restore';
import { importContest } from './importContest';

/** The screen that follows an import, or the leg of an exchange that came in it. */
export type Landing = 'Hub' | 'Conflicts' | 'RestoreBackup' | Received;

/** A file that has been read and checked, and that nothing has been done with yet. */
export interface CheckedFile {
  /** "Spring Smoke", or "this backup". */
  readonly name: string;
  readonly kind: 'contest' | 'backup' | 'exchange';
  /** Gives nothing where the user cancels. */
  readonly open: () => Promise<Landing | undefined>;
}

/** Tells the app's files apart by their content. Throws a refusal that names the cause. */
export function checkFile(bytes: Uint8Array): CheckedFile {
  const json = readJson(bytes);
  if (isBackup(json)) {
    const backup = backupFromJson(json);
    const open = async () => {
      previewBackup(backup);
      return 'RestoreBackup' as const;
    };
    return { name: 'this backup', kind: 'backup', open };
  }
  if (isExchange(json)) {
    const message = messageFromJson(json);
    return { name: message.contestName, kind: 'exchange', open: () => takeMessage(message) };
  }
  const contest = contestFromJson(json);
  return { name: contest.name, kind: 'contest', open: () => importContest(contest) };
}
