import { isSameBox, isSameCard, tableOfEntry } from '../../contest/entries';
import { refit, withCursorOn } from '../../contest/entry/keying';
import { blankCard, boxSheet, isBegun, isCounted, type Sheet } from '../../contest/entry/sheet';
import { findById, judgeOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';
import type { StackRoutes } from '../../navigation/routes';
import { chooseCategory, openBox } from './choosing';
import { keepDraft, lastOrder, nextUp } from './drafts';
import { forRevising, goToCard } from './keying';
import { leaveSheet } from './questions';
import { chooserFor, entryState, openSheet, publish, sheetOf, useEntryStore } from './state';

/** Starts on the draft or on a chooser, with nothing to undo. */
function start(contest: Contest, sheet: Sheet | null, categoryId = contest.categories[0]?.id ?? ''): void {
  const order = sheet?.order ?? lastOrder();
  const step = sheet ? ({ kind: 'key', sheet } as const) : chooserFor(order);
  publish({
    contest,
    order,
    categoryId: sheet?.categoryId ?? categoryId,
    step,
    earlier: [],
    lastSave: null,
    note: null,
  });
}

async function openCard(contest: Contest, ref: CardRef, draft: Sheet | null): Promise<void> {
  const onDraft = draft?.cards.find((card) => isSameCard(card, ref));
  if (onDraft && isBegun(onDraft)) return;
  const card = onDraft ?? blankCard(ref, ref.judgeId);
  const show = (sheet: Sheet) => {
    if (isCounted(contest, card)) return openSheet(withCursorOn(sheet, forRevising(card)));
    openSheet(sheet);
    return goToCard(card);
  };
  if (draft && onDraft) return show(draft);
  await leaveSheet(() =>
    show(boxSheet(contest, ref, tableOfEntry(contest, ref) ?? judgeOf(contest, ref.judgeId).table)),
  );
}

/** Opens on the unsaved values if there are any, and asks before leaving them for somewhere else. */
export async function openEntry(contest: Contest, target: StackRoutes['ScoreEntry']): Promise<void> {
  const { draft, categoryId } = nextUp(contest);
  start(contest, draft, categoryId);
  if (!target) return;
  const { teamId, judgeId } = target;
  if (teamId === undefined)
    return draft?.categoryId === target.categoryId ? undefined : chooseCategory(target.categoryId);
  const box = { categoryId: target.categoryId, teamId };
  if (judgeId !== undefined) return openCard(contest, { ...box, judgeId }, draft);
  if (!draft?.cards.some((card) => isSameBox(card, box))) await leaveSheet(() => openBox(box));
}

/** Catches up with changes that were made on another screen, such as a box's corrections. */
export function followContest(contest: Contest): void {
  const { entry } = useEntryStore.getState();
  if (!entry || entry.contest === contest) return;
  const sheet = sheetOf(entry);
  start(contest, sheet && refit(contest, sheet), findById(contest.categories, entry.categoryId)?.id);
}

export function discardDraft(): void {
  keepDraft(entryState().contest, null);
}

/** Says whether the store has changed hands, and so is empty and must be opened. */
export function claimEntry(owner: string): boolean {
  if (useEntryStore.getState().owner === owner) return false;
  useEntryStore.setState({ owner, entry: null });
  return true;
}

export function closeEntry(owner: string): void {
  if (useEntryStore.getState().owner === owner) useEntryStore.setState({ owner: null, entry: null });
}
