import { obstacleTo } from '../../contest/cards/cardEdits';
import { isStruck } from '../../contest/cards/trays';
import { hasCardsKeyedElsewhere } from '../../contest/crew/secondKeying';
import { describeBox, hostCard, roomOn, tableOfEntry } from '../../contest/entries';
import { scoringJudges } from '../../contest/judges/seating';
import { type Batch, blankCard, boxBatch, type Order, slipBatch, trayOf } from '../../contest/keying/batch';
import { chooserIn, onlyTable, type Place, placeOn } from '../../contest/keying/place';
import { withCursorOn } from '../../contest/keying/values';
import { judgeOf } from '../../contest/lookup';
import { placeOf } from '../../contest/plan/trays';
import type { Contest, EntryRef, Judge } from '../../contest/types';
import { rememberOrder } from './drafts';
import { openTable } from './plannedTrays';
import { leaveBatch, wantsExisting } from './questions';
import { goTo, keyingState, openBatch } from './state';
import { isOnTray, judgesWhoScore, slipHolding, tapOnTray } from './trays';
import { goToCard } from './values';

export const chooseCategory = (categoryId: string): Promise<void> =>
  leaveBatch(() => goTo({ ...chooserIn(categoryId, keyingState().order), onErrand: false }));

export const chooseOrder = (order: Order): Promise<void> =>
  leaveBatch(() => {
    rememberOrder(order);
    goTo({ ...chooserIn(keyingState().categoryId, order), onErrand: false });
  });

/** A box's batch, or the question of its table where that is not known. */
export function placeForBox(contest: Contest, box: EntryRef): Place {
  const planned = placeOf(contest, box)?.tray.table;
  const isOpen = planned !== undefined && scoringJudges(contest, planned, box.categoryId).length > 0;
  const table = tableOfEntry(contest, box) ?? (isOpen ? planned : onlyTable(contest));
  if (table !== undefined) return placeOn(boxBatch(contest, box, table));
  return { order: 'box', categoryId: box.categoryId, step: { kind: 'chooseBoxTable', teamId: box.teamId } };
}

export async function chooseBox(teamId: string): Promise<void> {
  const { contest, categoryId, step } = keyingState();
  const box = { categoryId, teamId };
  const isFull = roomOn(contest, box) <= 0 && !hasCardsKeyedElsewhere(contest, box);
  const first = isFull && hostCard(contest, box);
  if (step.kind === 'fillTray' && (!first || isOnTray(step, teamId))) return tapOnTray(step, teamId);
  if (!first) return leaveBatch(() => goTo({ ...placeForBox(contest, box), onErrand: false }));

  if (!(await wantsExisting(`${describeBox(contest, box)} already has all of its cards.`, 'cards'))) return;
  const batch =
    step.kind === 'fillTray'
      ? slipBatch(contest, slipHolding(contest, { ...box, judgeId: first.judgeId }), first.judgeId)
      : boxBatch(contest, box, judgeOf(contest, first.judgeId).table);
  await leaveBatch(() => openBatch({ ...batch, opened: true }, { onErrand: false }));
}

export function chooseTable(table: number): Promise<void> | void {
  const { contest, categoryId, step } = keyingState();
  judgesWhoScore(contest, { categoryId, table });
  if (step.kind !== 'chooseBoxTable') return openTable(table);
  openBatch(boxBatch(contest, { categoryId, teamId: step.teamId }, table));
}

/** For a box that went to another table than was planned or chosen. */
export const changeTable = (teamId: string): Promise<void> =>
  leaveBatch(() => goTo({ step: { kind: 'chooseBoxTable', teamId } }));

async function chooseSlip(batch: Batch, judge: Judge): Promise<void> {
  const { contest } = keyingState();
  if (judge.table !== batch.table) return leaveBatch(() => chooseTable(judge.table));
  if (judge.id === batch.cards[0]?.judgeId) return;
  const slip = slipBatch(contest, trayOf(batch), judge.id);
  const first = slip.cards.find((card) => !isStruck(contest, card));
  const obstacle = slip.cursor === null && first ? obstacleTo(contest, first) : null;
  if (obstacle && obstacle.kind !== 'duplicate') throw obstacle.refusal;
  const opened = obstacle !== null;
  const question = `The slip of seat ${judge.seat} is already saved.`;
  if (opened && !batch.opened && !(await wantsExisting(question, 'cards'))) return;
  await leaveBatch(() => openBatch({ ...slip, opened }));
}

/** By judge, opens that judge's slip. By box, goes to that judge's card; a box with none yet changes table. */
export async function chooseJudge(batch: Batch, judgeId: string): Promise<void> {
  const { contest } = keyingState();
  const judge = judgeOf(contest, judgeId);
  const [first] = batch.cards;
  if (batch.order === 'judge' || !first) return chooseSlip(batch, judge);
  const card = batch.cards.find((each) => each.judgeId === judgeId) ?? blankCard(first, judgeId);
  const changesTable = judge.table !== batch.table && tableOfEntry(contest, card) === undefined;
  if (!changesTable || obstacleTo(contest, card)) return goToCard(card);
  await leaveBatch(() => openBatch(withCursorOn(boxBatch(contest, card, judge.table), card)));
}
