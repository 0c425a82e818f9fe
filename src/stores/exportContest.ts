import { describeUnsaved } from '../contest/entry/wording';
import { contestFileName, writeContestFile } from '../contest/file/write';
import type { Contest } from '../contest/types';
import { shareFile } from '../services/shareFile';
import { readDraft } from './entry/drafts';
import { confirm } from './prompts';

/** Hands the contest's file to the share sheet. It stores nothing, so it works when saving does not. */
export async function exportContest(contest: Contest): Promise<void> {
  const draft = readDraft(contest);
  const message = draft && `${describeUnsaved(contest, draft)} Only saved cards are in the file.`;
  if (message && !(await confirm({ title: 'Share without unsaved scores?', message, confirmLabel: 'Share anyway' })))
    return;
  await shareFile({ name: contestFileName(contest), type: 'contest', contents: writeContestFile(contest) });
}
