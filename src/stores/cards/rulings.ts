import type { Leg } from '../../contest/cards/cardMoves';
import { carryPenalties, liftRuling, NO_TURN_IN, setRuling } from '../../contest/cards/rulings';
import { leadName, leads } from '../../contest/crew/crew';
import { absenceOf, describeBox, entryOf, isSameBox, penaltyOn } from '../../contest/entries';
import { ABSENCE_LABELS, describeRuling } from '../../contest/history/wording';
import { rulesOf } from '../../contest/lookup';
import type { Absence, Contest, EntryRef, Ruling } from '../../contest/types';
import { describeEntry } from '../../contest/votes/wording';
import { countOf } from '../../text/wording';
import { currentContest, editContestWithUndo } from '../contests/contests';
import { feel } from '../device/settings';
import { ask, confirm } from '../prompts';

export function makeRuling(box: EntryRef, ruling: Ruling): void {
  const contest = currentContest();
  const message = `${describeEntry(contest, box)}: ${describeRuling(ruling, rulesOf(contest, box))}`;
  editContestWithUndo(message, (current) => setRuling(current, box, ruling));
}

/** A box that has cards did reach the judges, so saying that it never came is more likely a slip than a ruling. */
export async function ruleMissing(box: EntryRef, absence: Absence): Promise<void> {
  const contest = currentContest();
  const cards = entryOf(contest, box).cards.length;
  const label = ABSENCE_LABELS[absence.kind];
  const isSure =
    cards === 0 ||
    (await confirm({
      title: `Rule ${label}?`,
      message: `${describeBox(contest, box)} already has ${countOf(cards, 'card')}. As ${label} it scores 0 and takes no place.`,
      confirmLabel: label,
      tone: 'danger',
    }));
  if (isSure) makeRuling(box, absence);
}

export const ruleNoTurnIn = (box: EntryRef): Promise<void> => ruleMissing(box, NO_TURN_IN);

/** What was decided about rulings, to be applied in the same edit as the cards. */
export type Settlement = (contest: Contest) => Contest;

export const NO_CHANGE: Settlement = (contest) => contest;

function askToLift(contest: Contest, box: EntryRef, { kind, reason }: Absence) {
  feel('warning');
  const label = ABSENCE_LABELS[kind];
  return ask({
    title: kind === 'noTurnIn' ? 'Lift the No turn-in?' : `Lift the ${label} ruling?`,
    message: `${describeBox(contest, box)} is ruled ${label}${reason ? ` (${reason})` : ''}. While that stands, it scores 0 whatever its cards say.${leads(contest) ? '' : ` Only ${leadName(contest)} can lift it.`}`,
    choices: [
      ...(leads(contest) ? [{ label: 'Lift the ruling', answer: 'lift' } as const] : []),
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
      ...(leads(contest) ? [{ label: 'Move the penalty too', answer: 'carry' } as const] : []),
      { label: 'Leave the penalty', answer: 'leave' },
    ],
  });
}

/**
 * Asks about the rulings that cards run into: an absence on a box that they arrive at, and a penalty on a box that
 * they all leave. Undefined where the user cancels.
 */
export async function settleRulings(
  arrivals: readonly EntryRef[],
  boxSteps: readonly Leg<EntryRef>[] = [],
): Promise<Settlement | undefined> {
  const contest = currentContest();
  const boxes = arrivals.filter((box, index) => arrivals.findIndex((each) => isSameBox(each, box)) === index);
  const lifted: EntryRef[] = [];
  for (const box of boxes) {
    const absence = absenceOf(entryOf(contest, box));
    if (!absence) continue;
    const answer = await askToLift(contest, box, absence);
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
