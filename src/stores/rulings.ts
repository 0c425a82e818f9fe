import { setRuling } from '../contest/rulings';
import { describeBox, entryOf } from '../contest/entries';
import { describeRuling } from '../contest/historyWording';
import type { EntryRef, Ruling } from '../contest/types';
import { countOf } from '../contest/wording';
import { currentContest, editContestWithUndo } from './contests';
import { confirm } from './prompts';

export function makeRuling(box: EntryRef, ruling: Ruling): void {
  const contest = currentContest();
  const message = `${describeBox(contest, box)}: ${describeRuling(ruling, contest.rules)}`;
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
  if (isSure) makeRuling(box, { kind: 'noTurnIn' });
}
