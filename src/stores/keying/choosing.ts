import { obstacleTo } from '../../contest/cards/cardEdits';
import { describeBox, hostCard, roomOn, tableOfEntry } from '../../contest/entries';
import { type Batch, blankCard, boxBatch, type Order, slipBatch, trayOf } from '../../contest/keying/batch';
import { chooserIn, type Place, placeOn } from '../../contest/keying/place';
import { withCursorOn } from '../../contest/keying/values';
import { judgeOf, tablesOf } from '../../contest/lookup';
import type { Contest, EntryRef, Judge } from '../../contest/types';
import { rememberOrder } from './drafts';
import { leaveBatch, wantsExisting } from './questions';
import { goTo, keyingState, openBatch } from './state';
import { isOnTray, judgesWhoScore, openTable, slipHolding, tapOnTray } from './trays';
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
  const [first, ...others] = tablesOf(contest);
  const table = tableOfEntry(contest, box) ?? (others.length === 0 ? first?.number : undefined);
  if (table !== undefined) return placeOn(boxBatch(contest, box, table));
  return { order: 'box', categoryId: box.categoryId, step: { kind: 'chooseBoxTable', teamId: box.teamId } };
}

export async function chooseBox(teamId: string): Promise<void> {
  const { contest, categoryId, step } = keyingState();
  const box = { categoryId, teamId };
  const isFull = roomOn(contest, box) <= 0;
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

export function chooseTable(table: number): void {
  const { contest, categoryId, step } = keyingState();
  judgesWhoScore(contest, table);
  if (step.kind === 'chooseBoxTable') openBatch(boxBatch(contest, { categoryId, teamId: step.teamId }, table));
  else openTable(table);
}

async function chooseSlip(batch: Batch, judge: Judge): Promise<void> {
  const { contest } = keyingState();
  if (judge.table !== batch.table) return leaveBatch(() => chooseTable(judge.table));
  if (judge.id === batch.cards[0]?.judgeId) return;
  const slip = slipBatch(contest, trayOf(batch), judge.id);
  const obstacle = slip.cursor === null && slip.cards[0] ? obstacleTo(contest, slip.cards[0]) : null;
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
