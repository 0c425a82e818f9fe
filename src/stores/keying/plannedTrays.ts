import type { Tray } from '../../contest/cards/trays';
import { boxNumbers } from '../../contest/entries';
import { type Batch, slipBatch } from '../../contest/keying/batch';
import { nextSlip } from '../../contest/keying/saving';
import { slipsQuestion, trayCautions } from '../../contest/keying/trayCautions';
import { hasCards, traysAt } from '../../contest/plan/trays';
import { feel } from '../device/settings';
import { ask } from '../prompts';
import { traysAtTable } from './drafts';
import { goTo, keyingState, openBatch } from './state';
import { trayOnOffer } from './trayOnOffer';
import { changeTray, judgesWhoScore, showTray } from './trays';

async function openSlip(tray: Tray, slip: Batch): Promise<void> {
  const { contest } = keyingState();
  const question = slipsQuestion(contest, tray);
  if (question || trayCautions(contest, tray).length > 0) feel('warning');
  if (!question) return openBatch(slip);
  const answer = await ask({
    ...question,
    choices: [
      { label: 'Key it as it is now', answer: 'key', tone: 'tonal' },
      { label: 'Change the tray', answer: 'change', tone: 'tonal' },
    ],
  });
  if (answer === 'key') openBatch(slip);
  if (answer === 'change') changeTray(tray);
}

/** Straight to the tray's first slip that has cards to key. */
export async function chooseTray(tray: Tray): Promise<void> {
  const { contest } = keyingState();
  const [judge] = judgesWhoScore(contest, tray);
  const slip = nextSlip(contest, tray);
  if (slip) return openSlip(tray, slip);
  if (!hasCards(contest, tray)) return changeTray(tray);
  feel('warning');
  const answer = await ask({
    title: 'Duplicate card',
    message: `Table ${tray.table}'s slips for ${boxNumbers(contest, tray.teamIds)} are already saved.`,
    choices: [
      { label: 'Open existing cards', answer: 'open' },
      { label: 'Tap in another tray', answer: 'another' },
    ],
  });
  if (answer === 'open') openBatch({ ...slipBatch(contest, tray, judge.id), opened: true });
  if (answer === 'another') showTray({ categoryId: tray.categoryId, table: tray.table, teamIds: [] });
}

/** A planned table's next tray needs no tapping in. Any other's is shown first. */
export async function openTable(table: number): Promise<void> {
  const { contest, categoryId } = keyingState();
  const step = trayOnOffer(contest, { categoryId, table });
  const planned = traysAt(contest, categoryId, table).length > 0 && (step.was ?? traysAtTable(contest, step.tray)[0]);
  if (planned) await chooseTray(planned);
  else goTo({ step });
}
