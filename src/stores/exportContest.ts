import { contestFileName, writeContestFile } from '../contest/file/write';
import type { Contest } from '../contest/types';
import { shareFile } from '../services/shareFile';

/** Hands the contest's file to the share sheet. It stores nothing, so it works when saving does not. */
export const exportContest = (contest: Contest): Promise<void> =>
  shareFile({ name: contestFileName(contest), type: 'contest', contents: writeContestFile(contest) });
