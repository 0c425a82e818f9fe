import { entryOf, isSameBox, withEntries } from '../../contest/entries';
import { findingsOn, stepBack } from '../../contest/entry/keying';
import { afterSave, filledCards, nextSlip, saveSheet, unfinishedCategory } from '../../contest/entry/saving';
import { type Sheet, trayOf } from '../../contest/entry/sheet';
import { describeSaving } from '../../contest/entry/wording';
import { currentContest, editContest } from '../contests';
import { feel } from '../haptics';
import { confirm } from '../prompts';
import { reviseOn } from './keying';
import { agreesTo, wantsExisting } from './questions';
import { change, chooserFor, entryState, goTo, hasUnsaved, openSheet, sheetOf, type Standing } from './state';

/** After a finished sheet: the tray's next slip, or else a chooser. A box or a table is never guessed. */
export function moveOn(sheet: Sheet, changed: Partial<Standing> = {}): void {
  const contest = currentContest();
  const slip = sheet.order === 'judge' && nextSlip(contest, trayOf(sheet), sheet.cards[0]?.judgeId);
  if (slip) return openSheet(slip, changed);
  const categoryId = unfinishedCategory(contest, sheet.categoryId) ?? sheet.categoryId;
  goTo(chooserFor(sheet.order), { categoryId, ...changed });
}

/** A failed write throws before anything on screen changes. */
function store(sheet: Sheet): void {
  const before = entryState().contest;
  editContest((contest, context) => saveSheet(contest, sheet, context));
  const contest = currentContest();
  const entriesBefore = filledCards(before, sheet).map((card) => ({ ...card, entry: entryOf(before, card) }));
  const saved = { contest, lastSave: { sheet, entriesBefore }, note: `Saved ${describeSaving(before, sheet)}.` };
  const left = afterSave(contest, sheet);
  if (left.cursor === null) moveOn(left, saved);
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
    // The second tap of a double tap finds the first one's note, and leaves it.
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
  store(sheet);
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
