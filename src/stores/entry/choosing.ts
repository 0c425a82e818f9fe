import { obstacleTo } from '../../contest/cardEdits';
import { checkCards } from '../../contest/checks/checkCards';
import { describeBox, entryOf, fittingCards, tableOfEntry } from '../../contest/entries';
import { withCursorOn } from '../../contest/entry/keying';
import { nextSlip } from '../../contest/entry/saving';
import {
  blankCard,
  boxSheet,
  type Order,
  scoringJudges,
  type Sheet,
  slipSheet,
  type Tray,
  trayOf,
} from '../../contest/entry/sheet';
import { judgeOf, tablesOf } from '../../contest/lookup';
import { Refusal } from '../../contest/refusal';
import type { Contest, EntryRef, Judge } from '../../contest/types';
import { readTray, rememberOrder, rememberTray } from './drafts';
import { goToCard } from './keying';
import { agreesTo, leaveSheet, wantsExisting } from './questions';
import { chooserFor, entryState, goTo, openSheet } from './state';

export const chooseCategory = (categoryId: string): Promise<void> =>
  leaveSheet(() => goTo(chooserFor(entryState().order), { categoryId }));

export const chooseOrder = (order: Order): Promise<void> =>
  leaveSheet(() => {
    rememberOrder(order);
    goTo(chooserFor(order), { order });
  });

/** Opens a box's sheet, by way of the question of its table where that is not known. */
export function openBox(box: EntryRef): void {
  const { contest } = entryState();
  const [first, ...others] = tablesOf(contest);
  const table = tableOfEntry(contest, box) ?? (others.length === 0 ? first?.number : undefined);
  if (table !== undefined) openSheet(boxSheet(contest, box, table));
  else goTo({ kind: 'chooseBoxTable', teamId: box.teamId }, { order: 'box', categoryId: box.categoryId });
}

export async function chooseBox(teamId: string): Promise<void> {
  const { contest, categoryId, step } = entryState();
  const box = { categoryId, teamId };
  if (step.kind === 'fillTray' && step.tray.teamIds.includes(teamId)) {
    return showTray({ ...step.tray, teamIds: step.tray.teamIds.filter((id) => id !== teamId) });
  }
  if (fittingCards(entryOf(contest, box), contest.rules).length >= contest.rules.judgesPerEntry) {
    if (!(await wantsExisting(`${describeBox(contest, box)} already has all of its cards.`, 'cards'))) return;
  } else if (step.kind === 'fillTray') return addToTray(step.tray, box);
  await leaveSheet(() => openBox(box));
}

function judgesWhoScore(contest: Contest, table: number): [Judge, ...Judge[]] {
  const [first, ...others] = scoringJudges(contest, table);
  if (first) return [first, ...others];
  throw new Refusal(`Table ${table} cannot score`, `It has no judge in seats 1 to ${contest.rules.judgesPerEntry}.`);
}

export function chooseTable(table: number): void {
  const { contest, categoryId, step } = entryState();
  judgesWhoScore(contest, table);
  if (step.kind === 'chooseBoxTable') return openSheet(boxSheet(contest, { categoryId, teamId: step.teamId }, table));
  const remembered = readTray(contest, categoryId, table);
  showTray(nextSlip(contest, remembered) ? remembered : { ...remembered, teamIds: [] });
}

export const showTray = (tray: Tray): void => goTo({ kind: 'fillTray', tray });

async function addToTray(tray: Tray, box: EntryRef): Promise<void> {
  const { contest } = entryState();
  const [judge] = judgesWhoScore(contest, tray.table);
  const doubt = checkCards(contest, [blankCard(box, judge.id)]).find(({ level }) => level === 'ask');
  if (!doubt || (await agreesTo(doubt))) showTray({ ...tray, teamIds: [...tray.teamIds, box.teamId] });
}

export function startTray(tray: Tray): void {
  const { contest } = entryState();
  const slip = nextSlip(contest, tray);
  if (!slip) throw new Refusal('Nothing to key', `Every judge at table ${tray.table} has a card on these boxes.`);
  rememberTray(contest, tray);
  openSheet(slip);
}

async function chooseSlip(sheet: Sheet, judge: Judge): Promise<void> {
  const { contest } = entryState();
  if (judge.table !== sheet.table) return leaveSheet(() => chooseTable(judge.table));
  if (judge.id === sheet.cards[0]?.judgeId) return;
  const slip = slipSheet(contest, trayOf(sheet), judge.id);
  const obstacle = slip.cursor === null && slip.cards[0] && obstacleTo(contest, slip.cards[0]);
  if (obstacle && obstacle.kind !== 'duplicate') throw obstacle.refusal;
  if (obstacle && !(await wantsExisting(`The slip of seat ${judge.seat} is already saved.`, 'cards'))) return;
  await leaveSheet(() => openSheet(slip));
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
