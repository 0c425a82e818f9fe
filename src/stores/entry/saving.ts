import { cardAt, entryOf, isNoTurnIn, isSameBox, withEntries } from '../../contest/entries';
import { findingsOn, stepBack } from '../../contest/entry/keying';
import { placeAfter } from '../../contest/entry/place';
import { afterSave, filledCards, saveSheet } from '../../contest/entry/saving';
import { type Sheet, unsavedCards } from '../../contest/entry/sheet';
import { describeSaving } from '../../contest/entry/wording';
import type { Edit } from '../../contest/types';
import { countOf } from '../../contest/wording';
import { currentContest, editContest, editContestWithUndo } from '../contests';
import { feel } from '../haptics';
import { confirm } from '../prompts';
import { NO_CHANGE, type Settlement, settleRulings } from '../rulings';
import { lastOrder, placeToTakeUp } from './drafts';
import { reviseOn } from './keying';
import { agreesTo, wantsExisting } from './questions';
import { change, entryState, goTo, hasUnsaved, openSheet, sheetOf, type Standing } from './state';

/** Leaves a finished sheet. An errand is keyed by box, but that is no choice of order. */
export function moveOn(sheet: Sheet, changed: Partial<Standing> = {}): void {
  const order = entryState().onErrand ? lastOrder() : sheet.order;
  goTo({ ...placeAfter(currentContest(), sheet, order), ...changed });
}

/** A failed write throws before anything on screen changes. */
function store(sheet: Sheet, settle: Settlement): void {
  const before = entryState().contest;
  const cards = filledCards(before, sheet);
  const edit: Edit = (contest, context) => settle(saveSheet(contest, sheet, context));
  const revised = cards.filter((card) => cardAt(before, card)).length;
  // Undo takes back the whole Save, so it is not offered where that would also drop new cards.
  if (revised === cards.length) editContestWithUndo(`${countOf(revised, 'card')} changed`, edit);
  else editContest(edit);
  const contest = currentContest();
  const entriesBefore = cards.map((card) => ({ ...card, entry: entryOf(before, card) }));
  const saved = { contest, lastSave: { sheet, entriesBefore }, note: `Saved ${describeSaving(before, sheet)}.` };
  const left = afterSave(contest, sheet);
  const endsErrand = entryState().onErrand && revised === cards.length && unsavedCards(left).length === 0;
  if (endsErrand) goTo({ ...placeToTakeUp(contest), ...saved, onErrand: false });
  else if (left.cursor === null) moveOn(left, saved);
  else openSheet(left, saved);
  feel('cardDone');
}

/** Stores the complete cards, and says whether that leaves nothing unsaved. */
export async function save(): Promise<boolean> {
  const state = entryState();
  const sheet = sheetOf(state);
  if (!sheet) return false;
  const cards = filledCards(state.contest, sheet);
  if (cards.length === 0) {
    // Enter pressed twice finds the first press's note, and leaves it.
    change({ note: state.note ?? 'Nothing to save yet. Finish a card first.' });
    return false;
  }

  const findings = findingsOn(state.contest, sheet, cards);
  const duplicate = findings.find(({ kind }) => kind === 'duplicate');
  if (duplicate) {
    const card = cards.find((each) => isSameBox(each, duplicate) && each.judgeId === duplicate.judgeId);
    if (card && (await wantsExisting(duplicate.message, 'card'))) reviseOn(sheet, card);
    return false;
  }
  // Any other stop is refused by the edit itself.
  for (const doubt of findings.filter(({ level }) => level === 'ask')) if (!(await agreesTo(doubt))) return false;
  // Only a question may come between the touch and the write, so that a second touch finds the cards saved.
  const settle = cards.some((card) => isNoTurnIn(entryOf(state.contest, card)))
    ? await settleRulings(cards)
    : NO_CHANGE;
  if (!settle) return false;
  store(sheet, settle);
  return !hasUnsaved(entryState());
}

/** Steps back one value. With none left, it offers to take back the last Save. */
export async function undo(): Promise<void> {
  const state = entryState();
  const { contest, earlier, lastSave } = state;
  const sheet = sheetOf(state);
  if (sheet && (earlier.length > 0 || hasUnsaved(state))) {
    feel('step');
    const previous = earlier.at(-1) ?? stepBack(contest, sheet);
    return change({ step: { kind: 'key', sheet: previous }, earlier: earlier.slice(0, -1) });
  }
  if (!lastSave) return;
  const message = `This returns ${describeSaving(contest, lastSave.sheet)} to the screen, unsaved.`;
  if (!(await confirm({ title: 'Take back the last Save?', message, confirmLabel: 'Take it back' }))) return;
  editContest((saved) => withEntries(saved, lastSave.entriesBefore));
  openSheet(lastSave.sheet, { contest: currentContest(), lastSave: null });
}
