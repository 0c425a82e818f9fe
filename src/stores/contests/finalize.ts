import { thingsToCheck } from '../../contest/checks/thingsToCheck';
import { undecidedBoxes } from '../../contest/desk/desk';
import { describeUnsaved } from '../../contest/keying/wording';
import { contestProgress, finalize } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { countOf } from '../../text/wording';
import { discardUnsaved, readDraft } from '../keying/drafts';
import { helpersOutstanding } from '../phones/crew';
import { confirm } from '../prompts';
import { describeTyped, dropTyped } from '../votes/typedCounts';
import { currentContest, editContest } from './contests';

function stillOpen(contest: Contest): string[] {
  const draft = readDraft(contest);
  const typed = describeTyped(contest);
  const undecided = undecidedBoxes(contest).length;
  const toCheck = thingsToCheck(contest).length;
  const { keyed, verified } = contestProgress(contest);
  return [
    draft && `${describeUnsaved(contest, draft)} Finalizing discards that keying.`,
    typed && `${typed} Finalizing discards that typing.`,
    undecided > 0 && `${countOf(undecided, 'box', 'boxes')} came outside the turn-in window, and nobody has decided.`,
    ...helpersOutstanding(contest),
    toCheck > 0 && `${countOf(toCheck, 'thing')} to check, on the Scoring tab.`,
    keyed > verified && `${countOf(keyed - verified, 'card has', 'cards have')} not been verified.`,
  ].filter((line) => typeof line === 'string');
}

const LOCKS =
  'Finalizing takes “Provisional” off the reports, and locks everything but showing the tie method and the choice of report.';

export async function askToFinalize(): Promise<void> {
  const contest = currentContest();
  const message = [...stillOpen(contest), LOCKS].join('\n\n');
  const tone = readDraft(contest) || describeTyped(contest) ? 'danger' : 'primary';
  if (!(await confirm({ title: 'Finalize results?', message, confirmLabel: 'Finalize', tone }))) return;
  editContest(finalize);
  discardUnsaved(contest);
  dropTyped(contest);
}
