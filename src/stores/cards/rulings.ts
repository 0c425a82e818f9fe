import type { Leg } from '../../contest/cards/cardMoves';
import { carryPenalties, liftRuling, NO_TURN_IN, setRuling } from '../../contest/cards/rulings';
import { describeBox, entryOf, isAbsent, isSameBox, penaltyOn } from '../../contest/entries';
import { describeRuling } from '../../contest/history/wording';
import { rulesOf } from '../../contest/lookup';
import type { Contest, EntryRef, Ruling } from '../../contest/types';
import { countOf } from '../../text/wording';
import { currentContest, editContestWithUndo } from '../contests/contests';
import { feel } from '../device/settings';
import { ask, confirm } from '../prompts';

export function makeRuling(box: EntryRef, ruling: Ruling): void {
  const contest = currentContest();
  const message = `${describeBox(contest, box)}: ${describeRuling(ruling, rulesOf(contest, box))}`;
  editContestWithUndo(message, (current) => setRuling(current, box, ruling));
}

/** A box that has cards did reach the judges, so calling it a no turn-in is more likely a slip than a ruling. */
export async function ruleNoTurnIn(box: EntryRef): Promise<void> {
  const contest = currentContest();
  const cards = entryOf(contest, box).cards.length;
  const isSure =
    cards === 0 ||
    (await confirm({
      title: 'Rule No turn-in?',
      message: `${describeBox(contest, box)} already has ${countOf(cards, 'card')}. As a no turn-in it scores 0 and takes no place.`,
      confirmLabel: 'No turn-in',
      tone: 'danger',
    }));
  if (isSure) makeRuling(box, NO_TURN_IN);
}

/** What was decided about rulings, to be applied in the same edit as the cards. */
export type Settlement = (contest: Contest) => Contest;

export const NO_CHANGE: Settlement = (contest) => contest;

function askToLift(contest: Contest, box: EntryRef) {
  feel('warning');
  return ask({
    title: 'Lift the No turn-in?',
    message: `${describeBox(contest, box)} is ruled No turn-in. While that stands, it scores 0 whatever its cards say.`,
    choices: [
      { label: 'Lift the ruling', answer: 'lift' },
      { label: 'Keep the ruling', answer: 'keep' },
    ],
  });
}

function askToCarry(contest: Contest, steps: readonly Leg<EntryRef>[]) {
  const lines = steps.map(
    ({ from, to }) => `${describeBox(contest, from)} has a penalty, and its cards go to ${describeBox(contest, to)}.`,
  );
  return ask({
    title: 'Does the penalty go with the cards?',
    message: lines.join('\n'),
    choices: [
      { label: 'Move the penalty too', answer: 'carry' },
      { label: 'Leave the penalty', answer: 'leave' },
    ],
  });
}

/**
 * Asks about the rulings that cards run into: a No turn-in on a box that they arrive at, and a penalty on a box that
 * they all leave. Undefined where the user cancels.
 */
export async function settleRulings(
  arrivals: readonly EntryRef[],
  boxSteps: readonly Leg<EntryRef>[] = [],
): Promise<Settlement | undefined> {
  const contest = currentContest();
  const ruled = arrivals.filter(
    (box, index) => isAbsent(entryOf(contest, box)) && arrivals.findIndex((each) => isSameBox(each, box)) === index,
  );
  const lifted: EntryRef[] = [];
  for (const box of ruled) {
    const answer = await askToLift(contest, box);
    if (!answer) return undefined;
    if (answer === 'lift') lifted.push(box);
  }
  const penalised = boxSteps.filter(({ from }) => penaltyOn(entryOf(contest, from)));
  const answer = penalised.length > 0 ? await askToCarry(contest, penalised) : 'leave';
  if (!answer) return undefined;
  return (edited) =>
    lifted.reduce(
      (next, box) => liftRuling(next, box, 'noTurnIn'),
      answer === 'carry' ? carryPenalties(edited, penalised) : edited,
    );
}
