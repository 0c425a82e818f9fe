import { isBackup, readJson } from '../../contest/file/json';
import { contestFromJson } from '../../contest/file/read';
import { backupFromJson } from '../../db/backup/file';
import { previewBackup } from './backup/restore';
import { importContest } from './importContest';

/** A file that has been read and checked, and that nothing has been done with yet. */
export interface CheckedFile {
  /** "Spring Smoke", or "this backup". */
  readonly name: string;
  readonly kind: 'contest' | 'backup';
  /** Gives the screen that follows, or nothing where the user cancels. */
  readonly open: () => Promise<'Hub' | 'RestoreBackup' | undefined>;
}

/** Tells a contest from a backup by its content. Throws a refusal that names the cause. */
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
  const contest = contestFromJson(json);
  return {
    name: contest.name,
    kind: 'contest',
    open: async () => ((await importContest(contest)) ? 'Hub' : undefined),
  };
}
