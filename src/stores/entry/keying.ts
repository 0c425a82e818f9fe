import { cardAt } from '../../contest/entries';
import { findingsOn, goOver, keyValue } from '../../contest/entry/keying';
import { cursorCard, isBegun, obstacleOn, type Sheet, type SheetCard } from '../../contest/entry/sheet';
import { feel } from '../haptics';
import { dismissNotice, usePrompts } from '../prompts';
import { agreesTo, wantsExisting } from './questions';
import { change, entryState, sheetOf } from './state';

const show = (sheet: Sheet) => change({ step: { kind: 'key', sheet } });

export function enterValue(value: number): void {
  const before = entryState();
  const sheet = sheetOf(before);
  if (!sheet) return;
  const keyed = keyValue(before.contest, sheet, value);
  const earlier = keyed.surplusTap ? before.earlier : [...before.earlier, sheet];
  // An Undo on offer would also take back the keying that follows it.
  if (usePrompts.getState().notice) dismissNotice();
  change({ step: { kind: 'key', sheet: keyed }, earlier });
  const isNews = (key: string, teamId: string) =>
    !before.findings.some((old) => old.key === key && old.teamId === teamId);
  const warns = keyed.surplusTap || entryState().findings.some(({ key, teamId }) => isNews(key, teamId));
  feel(warns ? 'warning' : keyed.cursor === sheet.cursor ? 'step' : 'cardDone');
}

/** Goes to a card as the replacement for the one that is saved in its place. */
export function reviseOn(sheet: Sheet, card: SheetCard): void {
  show(goOver(sheet, { ...card, revising: cardAt(entryState().contest, card)?.id }));
}

/** Moves the cursor to a card, if the checks allow. */
export async function goToCard(card: SheetCard): Promise<void> {
  const state = entryState();
  const sheet = sheetOf(state);
  if (!sheet || (card === cursorCard(sheet) && !isBegun(card))) return;
  if (isBegun(card)) return show(goOver(sheet, card));

  const obstacle = obstacleOn(state.contest, sheet, card);
  if (obstacle?.kind === 'duplicate') {
    if (sheet.opened || (await wantsExisting(obstacle.refusal.reason, 'card'))) reviseOn(sheet, card);
    return;
  }
  if (obstacle) {
    feel('warning');
    throw obstacle.refusal;
  }
  const doubt = findingsOn(state.contest, sheet, [card]).find(({ level }) => level === 'ask');
  if (!doubt) show(goOver(sheet, card));
  else if (await agreesTo(doubt)) show(goOver(sheet, { ...card, agreed: true }));
}
