import { isKeyedElsewhere } from '../../contest/crew/secondKeying';
import { cardAt, entryOf, isAbsent, isSameBox, withEntries } from '../../contest/entries';
import { type Batch, unsavedCards } from '../../contest/keying/batch';
import { batchOf, placeAfter } from '../../contest/keying/place';
import { afterSave, filledCards, saveBatch } from '../../contest/keying/saving';
import { findingsOn, stepBack } from '../../contest/keying/values';
import { describeSaving } from '../../contest/keying/wording';
import type { Edit } from '../../contest/types';
import { countOf } from '../../text/wording';
import { NO_CHANGE, type Settlement, settleRulings } from '../cards/rulings';
import { currentContest, editContest, editContestWithUndo } from '../contests/contests';
import { feel } from '../device/settings';
import { confirm } from '../prompts';
import { lastOrder, placeToTakeUp } from './drafts';
import { mismatchesIn, withMismatchesSettled } from './mismatches';
import { agreesTo, wantsExisting } from './questions';
import { goTo, hasUnsaved, type KeyingBasis, keyingState, openBatch, update } from './state';
import { reviseOn } from './values';

/** Leaves a finished batch. An errand is keyed by box, but that is no choice of order. */
export function moveOn(batch: Batch, changed: Partial<KeyingBasis> = {}): void {
  const order = keyingState().onErrand ? lastOrder() : batch.order;
  goTo({ ...placeAfter(currentContest(), batch, order), ...changed });
}

/** A failed write throws before anything on screen changes. */
function store(batch: Batch, settle: Settlement): void {
  const before = keyingState().contest;
  const cards = filledCards(before, batch);
  const edit: Edit = (contest, context) => settle(saveBatch(contest, batch, context));
  const revised = cards.filter((card) => cardAt(before, card) && !isKeyedElsewhere(before, card)).length;
  // Undo takes back the whole Save, so it is not offered where that would also drop new cards.
  if (revised === cards.length) editContestWithUndo(`${countOf(revised, 'card')} changed`, edit);
  else editContest(edit);
  const contest = currentContest();
  const entriesBefore = cards.map((card) => ({ ...card, entry: entryOf(before, card) }));
  const saved = { contest, lastSave: { batch, entriesBefore }, note: `Saved ${describeSaving(before, batch)}.` };
  const left = afterSave(contest, batch);
  const endsErrand = keyingState().onErrand && revised === cards.length && unsavedCards(left).length === 0;
  if (endsErrand) goTo({ ...placeToTakeUp(contest), ...saved, onErrand: false });
  else if (left.cursor === null) moveOn(left, saved);
  else openBatch(left, saved);
  feel('cardDone');
}

/** Stores the complete cards, and says whether that leaves nothing unsaved. */
export async function save(): Promise<boolean> {
  const state = keyingState();
  const batch = batchOf(state);
  if (!batch) return false;
  const cards = filledCards(state.contest, batch);
  if (cards.length === 0) {
    // Enter pressed twice finds the first press's note, and leaves it.
    update({ note: state.note ?? 'Nothing to save yet. Finish a card first.' });
    return false;
  }

  const findings = findingsOn(state.contest, batch, cards);
  const duplicate = findings.find(({ kind }) => kind === 'duplicate');
  if (duplicate) {
    const card = cards.find((each) => isSameBox(each, duplicate) && each.judgeId === duplicate.judgeId);
    if (card && (await wantsExisting(duplicate.message, 'card'))) reviseOn(batch, card);
    return false;
  }
  // Any other stop is refused by the edit itself.
  for (const doubt of findings.filter(({ level }) => level === 'ask')) if (!(await agreesTo(doubt))) return false;
  // Only a question may come between the touch and the write, so that a second touch finds the cards saved.
  const settle = cards.some((card) => isAbsent(entryOf(state.contest, card))) ? await settleRulings(cards) : NO_CHANGE;
  if (!settle) return false;
  const agreed =
    mismatchesIn(state.contest, batch).length > 0 ? await withMismatchesSettled(state.contest, batch) : batch;
  if (!agreed) return false;
  store(agreed, settle);
  return !hasUnsaved(keyingState());
}

/** Steps back one value. With none left, it offers to take back the last Save. */
export async function undo(): Promise<void> {
  const state = keyingState();
  const { contest, earlier, lastSave } = state;
  const batch = batchOf(state);
  if (batch && (earlier.length > 0 || hasUnsaved(state))) {
    feel('step');
    const previous = earlier.at(-1) ?? stepBack(contest, batch);
    return update({ step: { kind: 'key', batch: previous }, earlier: earlier.slice(0, -1) });
  }
  if (!lastSave) return;
  const message = `This returns ${describeSaving(contest, lastSave.batch)} to the screen, unsaved.`;
  if (!(await confirm({ title: 'Take back the last Save?', message, confirmLabel: 'Take it back' }))) return;
  editContest((saved) => withEntries(saved, lastSave.entriesBefore));
  openBatch(lastSave.batch, { contest: currentContest(), lastSave: null });
}
