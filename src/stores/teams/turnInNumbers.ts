import { numberQuestion, shuffleQuestion } from '../../contest/teams/numberQuestions';
import { shuffleNumbers } from '../../contest/teams/teamEdits';
import { numbersAreOnPaper } from '../../contest/teams/turnInNumbers';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { withPaperNoted } from '../keying/drafts';
import { confirm } from '../prompts';

/** Whether a team may take `wanted` in place of `held`. It asks where another team or some paper is in the way. */
export async function confirmNumber(wanted: number, held: number): Promise<boolean> {
  const question = numberQuestion(withPaperNoted(currentContest()), wanted, held);
  return !question || confirm(question);
}

export async function askToShuffle(): Promise<void> {
  const question = shuffleQuestion(withPaperNoted(currentContest()));
  if (question && !(await confirm({ ...question, tone: 'danger' }))) return;
  editContestWithUndo('Shuffled the turn-in numbers', shuffleNumbers);
}

/** Called as the kit goes to the printer, since no system says for sure whether anything came out. */
export function noteKitPrinted(): void {
  const contest = currentContest();
  if (contest.finalized || numbersAreOnPaper(contest)) return;
  try {
    editContest((current) => ({ ...current, kitPrinted: true }));
  } catch {
    // A full device must still print. The first card protects the numbers in any case.
  }
}
