import { cardAt } from '../../contest/entries';
import { findingsOn, keyValue, withCursorOn } from '../../contest/entry/keying';
import { cursorCard, isBegun, obstacleOn, type Sheet, type SheetCard } from '../../contest/entry/sheet';
import { feel } from '../haptics';
import { agreesTo, wantsExisting } from './questions';
import { change, entryState, sheetOf } from './state';

/** Shows a change to the sheet on screen, which Undo can take back if it touched a value. */
function amendSheet(before: Sheet, sheet: Sheet): void {
  const { earlier } = entryState();
  const valuesOn = ({ cards }: Sheet) => JSON.stringify(cards.filter(isBegun).map(({ values }) => values));
  change({
    step: { kind: 'key', sheet },
    earlier: valuesOn(before) === valuesOn(sheet) ? earlier : [...earlier, before],
  });
}

export function enterValue(value: number): void {
  const before = entryState();
  const sheet = sheetOf(before);
  if (!sheet) return;
  const keyed = keyValue(before.contest, sheet, value);
  amendSheet(sheet, keyed);
  const isNews = (key: string, teamId: string) =>
    !before.findings.some((old) => old.key === key && old.teamId === teamId);
  const warns = keyed.surplusTap || entryState().findings.some(({ key, teamId }) => isNews(key, teamId));
  feel(warns ? 'warning' : keyed.cursor === sheet.cursor ? 'step' : 'cardDone');
}

/** The card, blank, as a replacement for the one that is saved in its place. */
export const forRevising = (card: SheetCard): SheetCard => ({
  ...card,
  values: {},
  revising: cardAt(entryState().contest, card)?.id,
});

export function reviseOn(sheet: Sheet, card: SheetCard): void {
  amendSheet(sheet, withCursorOn(sheet, forRevising(card)));
}

/** Moves the cursor to a card, if the checks allow. An unsaved card is blanked to be keyed again. */
export async function goToCard(card: SheetCard): Promise<void> {
  const state = entryState();
  const sheet = sheetOf(state);
  if (!sheet || (card === cursorCard(sheet) && !isBegun(card))) return;
  if (isBegun(card)) return amendSheet(sheet, withCursorOn(sheet, { ...card, values: {} }));

  const obstacle = obstacleOn(state.contest, sheet, card);
  if (obstacle?.kind === 'duplicate') {
    if (await wantsExisting(obstacle.refusal.reason, 'card')) reviseOn(sheet, card);
    return;
  }
  if (obstacle) {
    feel('warning');
    throw obstacle.refusal;
  }
  const doubt = findingsOn(state.contest, sheet, [card]).find(({ level }) => level === 'ask');
  if (!doubt) amendSheet(sheet, withCursorOn(sheet, card));
  else if (await agreesTo(doubt)) amendSheet(sheet, withCursorOn(sheet, { ...card, agreed: true }));
}
