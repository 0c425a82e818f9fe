import { itemsOf, type KitPart } from '../../contest/kit/parts';
import { withPrinted } from '../../contest/kit/reprints';
import { setDoubleBlind } from '../../contest/teams/doubleBlind';
import { numberQuestion, shuffleQuestion } from '../../contest/teams/numberQuestions';
import type { NumberKind } from '../../contest/teams/numberRanges';
import { shuffleNumbers } from '../../contest/teams/teamEdits';
import { numbersAreOnPaper } from '../../contest/teams/turnInNumbers';
import type { Contest } from '../../contest/types';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { withPaperNoted } from '../keying/drafts';
import { confirm } from '../prompts';

/** Whether a team may take `wanted` in place of `held`. It asks where another team or some paper is in the way. */
export async function confirmNumber(wanted: number, held: number, kind?: NumberKind): Promise<boolean> {
  const question = numberQuestion(withPaperNoted(currentContest()), wanted, held, kind);
  return !question || confirm(question);
}

export async function askToShuffle(): Promise<void> {
  const question = shuffleQuestion(withPaperNoted(currentContest()));
  if (question && !(await confirm({ ...question, tone: 'danger' }))) return;
  editContestWithUndo('Shuffled the turn-in numbers', shuffleNumbers);
}

export const blindSwitchIsLocked = (contest: Contest): boolean => numbersAreOnPaper(withPaperNoted(contest));

export function switchDoubleBlind(on: boolean): void {
  const message = on ? 'Teams keep their numbers. Secret turn-in numbers are drawn.' : 'Each team has one number again';
  editContestWithUndo(message, (contest, context) => setDoubleBlind(withPaperNoted(contest), on, context));
}

/** Called as a part of the kit goes to the printer, since no system says for sure whether anything came out. */
export function noteKitPrinted(part: KitPart, items = itemsOf(currentContest(), part)): void {
  const contest = currentContest();
  const noted = contest.finalized ? contest : withPrinted(contest, part, items);
  try {
    if (noted !== contest) editContest(() => noted);
  } catch {
    // A full device must still print. The first card protects the numbers in any case.
  }
}
