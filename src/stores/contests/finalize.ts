import { thingsToCheck } from '../../contest/checks/thingsToCheck';
import { undecidedBoxes } from '../../contest/desk/desk';
import { describeUnsaved } from '../../contest/keying/wording';
import { hasPrizes } from '../../contest/prizes/prizes';
import { describeStrays } from '../../contest/prizes/wording';
import { contestProgress, finalize } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { prizeBoxes, unverifiedAmong } from '../../scoring/prizeBoxes';
import { deviceLocale } from '../../services/locale';
import { countOf, formatCount } from '../../text/wording';
import { ceremonyChoices } from '../awards/choices';
import { discardUnsaved, readDraft } from '../keying/drafts';
import { helpersOutstanding } from '../phones/crew';
import { confirm } from '../prompts';
import { describeTyped, dropTyped } from '../votes/typedCounts';
import { currentContest, editContest } from './contests';

/** Where nothing is paid and no depth was chosen, it has only good news to give. */
function prizePlacesLine(contest: Contest): string | undefined {
  const choices = ceremonyChoices(contest.id);
  const boxes = prizeBoxes(contest, choices);
  const waiting = unverifiedAmong(contest, boxes).length;
  if (boxes.length === 0) return undefined;
  if (waiting === 0) return 'Every box in or near a prize place is verified.';
  if (!hasPrizes(contest) && choices.depths.length === 0) return undefined;
  const share = `${formatCount(waiting)} of ${countOf(boxes.length, 'box', 'boxes')}`;
  return `${share} in or near a prize place ${waiting === 1 ? 'is' : 'are'} not verified. Verify cards can take those first.`;
}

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
    (keyed > verified || hasPrizes(contest)) && prizePlacesLine(contest),
    describeStrays(contest, deviceLocale),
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
