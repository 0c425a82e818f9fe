import { liftRuling, NO_TURN_IN, setRuling, withReason } from '../../contest/cards/rulings';
import { checkIn, deskStateOf, outsideBy, ruleNeverCame } from '../../contest/desk/arrivals';
import { deskOf } from '../../contest/desk/desk';
import { describeOutside } from '../../contest/desk/turnInWindow';
import { entryOf } from '../../contest/entries';
import { categoryOf } from '../../contest/lookup';
import type { EntryRef } from '../../contest/types';
import { countOf, listOf } from '../../text/wording';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { feel } from '../device/settings';
import { ask } from '../prompts';

function stateOf(box: EntryRef) {
  const contest = currentContest();
  return deskStateOf(categoryOf(contest, box.categoryId), entryOf(contest, box));
}

/** Checks in a box that is still out, and says whether it was. Any other is only looked up. */
export function receive(box: EntryRef): boolean {
  const isNew = stateOf(box) === 'out';
  if (isNew) editContest((contest, context) => checkIn(contest, box, context));
  feel(isNew && stateOf(box) === 'in' ? 'cardDone' : 'warning');
  return isNew;
}

/** For a box that turns up after all. */
export const liftAndReceive = (box: EntryRef): void =>
  editContestWithUndo('Ruling undone', (contest, context) => {
    const lifted = liftRuling(contest, box, 'noTurnIn');
    return entryOf(contest, box).cards.length > 0 ? lifted : checkIn(lifted, box, context);
  });

export const ruleOutsideWindow = (box: EntryRef): void =>
  editContestWithUndo('Ruled No turn-in', (contest) => {
    const seconds = outsideBy(categoryOf(contest, box.categoryId), entryOf(contest, box));
    return setRuling(contest, box, withReason(NO_TURN_IN, `Turned in ${describeOutside(seconds)}`));
  });

/** Offers No turn-in for the boxes that are still out. Says whether the desk may close. */
export async function askToClose(categoryId: string): Promise<boolean> {
  const contest = currentContest();
  const { boxes, out, undecided } = deskOf(contest, categoryId);
  if (out.length === 0) return true;
  const { name } = categoryOf(contest, categoryId);
  const missing = countOf(out.length, 'box', 'boxes');
  const lines = [
    out.length === boxes.length && `No ${name} box has been checked in. Is this the right category?`,
    `Still out: ${listOf(out.map(({ number }) => number))}. A No turn-in scores 0 and takes no place.`,
    undecided.length > 0 &&
      `${countOf(undecided.length, 'box', 'boxes')} outside the window will still be yours to decide.`,
  ];
  const answer = await ask({
    title: `Close the ${name} desk?`,
    message: lines.filter(Boolean).join('\n\n'),
    choices: [
      { label: `No turn-in for ${missing}`, answer: 'rule', tone: 'danger' },
      { label: 'Close without ruling', answer: 'leave' },
    ],
  });
  if (answer === 'rule') editContestWithUndo(`${name}: No turn-in for ${missing}`, (open) => ruleNeverCame(open, out));
  return answer !== undefined;
}
