import { cardsWrittenBy, moveJudge, nameJudge, seatJudges } from '../../contest/judges/judgeEdits';
import { describeSeat, judgeAt } from '../../contest/judges/seating';
import type { Judge } from '../../contest/types';
import { currentContest, editContest, editContestWithUndo } from '../../stores/contests/contests';
import { confirm } from '../../stores/prompts';
import { countOf } from '../../text/wording';

type TypedJudge = Omit<Judge, 'id'>;

export function addJudge(typed: TypedJudge): void {
  editContestWithUndo(`${typed.name || describeSeat(typed)} added`, (contest, context) =>
    seatJudges(contest, [typed], context),
  );
}

/** Renames, moves or swaps a judge. False where the user thinks better of it. */
export async function changeJudge(judge: Judge, typed: TypedJudge): Promise<boolean> {
  if (typed.table === judge.table && typed.seat === judge.seat) {
    editContest((contest) => nameJudge(contest, judge.id, typed.name));
    return true;
  }
  const other = judgeAt(currentContest(), typed);
  const cards = cardsWrittenBy(currentContest(), other ? [judge, other] : [judge]);
  const goAhead =
    cards === 0 ||
    (await confirm({
      title: other ? 'Swap these judges?' : 'Move this judge?',
      message: `Saved cards stay with the seat where they were written, and show the name of whoever sits there. That affects ${countOf(cards, 'card')}. No score changes.`,
      confirmLabel: other ? 'Swap' : 'Move',
    }));
  if (goAhead) {
    editContestWithUndo(other ? 'Judges swapped' : 'Judge moved', (contest, context) =>
      moveJudge(nameJudge(contest, judge.id, typed.name), judge.id, typed, context),
    );
  }
  return goAhead;
}
