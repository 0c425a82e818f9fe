import { obstacleTo } from '../../contest/cardEdits';
import { describeBox, entryOf, fittingCards, tableOfEntry } from '../../contest/entries';
import { withCursorOn } from '../../contest/entry/keying';
import { chooserIn, type Place, placeOn } from '../../contest/entry/place';
import { blankCard, boxSheet, type Order, type Sheet, slipSheet, trayOf } from '../../contest/entry/sheet';
import { judgeOf, tablesOf } from '../../contest/lookup';
import type { Contest, EntryRef, Judge } from '../../contest/types';
import { rememberOrder } from './drafts';
import { goToCard } from './keying';
import { leaveSheet, wantsExisting } from './questions';
import { entryState, goTo, openSheet } from './state';
import { isOnTray, judgesWhoScore, openTable, slipHolding, tapOnTray } from './trays';

export const chooseCategory = (categoryId: string): Promise<void> =>
  leaveSheet(() => goTo({ ...chooserIn(categoryId, entryState().order), onErrand: false }));

export const chooseOrder = (order: Order): Promise<void> =>
  leaveSheet(() => {
    rememberOrder(order);
    goTo({ ...chooserIn(entryState().categoryId, order), onErrand: false });
  });

/** A box's sheet, or the question of its table where that is not known. */
export function placeForBox(contest: Contest, box: EntryRef): Place {
  const [first, ...others] = tablesOf(contest);
  const table = tableOfEntry(contest, box) ?? (others.length === 0 ? first?.number : undefined);
  if (table !== undefined) return placeOn(boxSheet(contest, box, table));
  return { order: 'box', categoryId: box.categoryId, step: { kind: 'chooseBoxTable', teamId: box.teamId } };
}

export async function chooseBox(teamId: string): Promise<void> {
  const { contest, categoryId, step } = entryState();
  const box = { categoryId, teamId };
  const cards = fittingCards(entryOf(contest, box), contest.rules);
  const first = cards.length >= contest.rules.judgesPerEntry ? cards[0] : undefined;
  if (step.kind === 'fillTray' && (!first || isOnTray(step, teamId))) return tapOnTray(step, teamId);
  if (!first) return leaveSheet(() => goTo({ ...placeForBox(contest, box), onErrand: false }));

  if (!(await wantsExisting(`${describeBox(contest, box)} already has all of its cards.`, 'cards'))) return;
  const sheet =
    step.kind === 'fillTray'
      ? slipSheet(contest, slipHolding(contest, { ...box, judgeId: first.judgeId }), first.judgeId)
      : boxSheet(contest, box, judgeOf(contest, first.judgeId).table);
  await leaveSheet(() => openSheet({ ...sheet, opened: true }, { onErrand: false }));
}

export function chooseTable(table: number): void {
  const { contest, categoryId, step } = entryState();
  judgesWhoScore(contest, table);
  if (step.kind === 'chooseBoxTable') openSheet(boxSheet(contest, { categoryId, teamId: step.teamId }, table));
  else openTable(table);
}

async function chooseSlip(sheet: Sheet, judge: Judge): Promise<void> {
  const { contest } = entryState();
  if (judge.table !== sheet.table) return leaveSheet(() => chooseTable(judge.table));
  if (judge.id === sheet.cards[0]?.judgeId) return;
  const slip = slipSheet(contest, trayOf(sheet), judge.id);
  const obstacle = slip.cursor === null && slip.cards[0] ? obstacleTo(contest, slip.cards[0]) : null;
  if (obstacle && obstacle.kind !== 'duplicate') throw obstacle.refusal;
  const opened = obstacle !== null;
  const question = `The slip of seat ${judge.seat} is already saved.`;
  if (opened && !sheet.opened && !(await wantsExisting(question, 'cards'))) return;
  await leaveSheet(() => openSheet({ ...slip, opened }));
}

/** By judge, opens that judge's slip. By box, goes to that judge's card; a box with none yet changes table. */
export async function chooseJudge(sheet: Sheet, judgeId: string): Promise<void> {
  const { contest } = entryState();
  const judge = judgeOf(contest, judgeId);
  const [first] = sheet.cards;
  if (sheet.order === 'judge' || !first) return chooseSlip(sheet, judge);
  const card = sheet.cards.find((each) => each.judgeId === judgeId) ?? blankCard(first, judgeId);
  const changesTable = judge.table !== sheet.table && tableOfEntry(contest, card) === undefined;
  if (!changesTable || obstacleTo(contest, card)) return goToCard(card);
  await leaveSheet(() => openSheet(withCursorOn(boxSheet(contest, card, judge.table), card)));
}
