import { Refusal } from '../../base/refusal';
import { messageFor, writeMessage } from '../../contest/exchange/message';
import { contestFileName, writeContestFile } from '../../contest/file/write';
import { describeUnsaved } from '../../contest/keying/wording';
import type { Contest } from '../../contest/types';
import { repository } from '../../services/deviceRepository';
import { shareFile } from '../../services/shareFile';
import { readDraft } from '../keying/drafts';
import { usualPartner } from '../phones/contacts';
import { shareMessage } from '../phones/exchange';
import { confirm } from '../prompts';
import { describeTyped } from '../votes/typedCounts';

/** Hands the contest's file to the share sheet. It stores nothing, so it works when saving does not. */
export async function exportContest(contest: Contest): Promise<void> {
  const draft = readDraft(contest);
  const message = [
    draft && `${describeUnsaved(contest, draft)} Only saved cards are in the file.`,
    describeTyped(contest),
  ]
    .filter(Boolean)
    .join('\n\n');
  if (message && !(await confirm({ title: 'Share without unsaved scores?', message, confirmLabel: 'Share anyway' })))
    return;
  if (contest.isHelperCopy) {
    // It has no names, and so is no contest by itself. All that it holds goes to the lead instead.
    const to = usualPartner(contest);
    return shareMessage(contest, to, writeMessage(messageFor(contest, to)));
  }
  await shareFile({ name: contestFileName(contest), type: 'contest', contents: writeContestFile(contest) });
}

/** Exports a contest without opening it, for when its screens cannot be shown. */
export async function exportStoredContest(id: string): Promise<void> {
  const contest = repository.readContest(id);
  if (!contest) throw new Refusal("This contest can't be exported", 'It is no longer on this device.');
  await exportContest(contest);
}
