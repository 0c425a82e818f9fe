import { isSameBox, isSameCard, tableOfEntry } from '../../contest/entries';
import { chooserIn, type Place, placeOn, refitPlace, withoutValues } from '../../contest/entry/place';
import { blankCard, boxSheet, type Sheet } from '../../contest/entry/sheet';
import { judgeOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';
import type { StackRoutes } from '../../navigation/routes';
import { chooseCategory, placeForBox } from './choosing';
import { discardUnsaved, nextUp, placeAid, readDraft } from './drafts';
import { goToCard } from './keying';
import { leaveSheet } from './questions';
import { entryState, goTo, openSheet, publish, useEntryStore } from './state';

/** Starts with nothing to undo. */
function start(contest: Contest, place: Place, onErrand: boolean): void {
  publish({ ...place, contest, onErrand, earlier: [], lastSave: null, note: null });
}

async function openCard(contest: Contest, ref: CardRef, draft: Sheet | null): Promise<void> {
  const show = (sheet: Sheet) => {
    openSheet({ ...sheet, opened: true }, sheet === draft ? {} : { onErrand: true });
    return goToCard(sheet.cards.find((card) => isSameCard(card, ref)) ?? blankCard(ref, ref.judgeId));
  };
  if (draft?.cards.some((card) => isSameCard(card, ref))) return show(draft);
  await leaveSheet(() =>
    show(boxSheet(contest, ref, tableOfEntry(contest, ref) ?? judgeOf(contest, ref.judgeId).table)),
  );
}

/** Unsaved values that are not at the place to resume were keyed on an errand. */
function wasErrand(contest: Contest, { categoryId, order }: Sheet): boolean {
  const place = placeAid(contest).read();
  return place !== undefined && (place.categoryId !== categoryId || place.order !== order);
}

/** Opens on the unsaved values if there are any, and asks before leaving them for somewhere else. */
async function open(contest: Contest, target: StackRoutes['ScoreEntry']): Promise<void> {
  const draft = readDraft(contest);
  const place = nextUp(contest);
  start(contest, place, draft ? wasErrand(contest, draft) : target?.teamId !== undefined);
  if (!target) return;
  const { categoryId, teamId, judgeId } = target;
  if (teamId === undefined) return place.categoryId === categoryId ? undefined : chooseCategory(categoryId);
  const box = { categoryId, teamId };
  if (judgeId !== undefined) return openCard(contest, { ...box, judgeId }, draft);
  if (draft?.cards.some((card) => isSameBox(card, box))) return;
  await leaveSheet(() => goTo({ ...placeForBox(contest, box), onErrand: true }));
}

/**
 * Gives the store to the screen in front, as that screen left it. `target` is read only on the screen's first showing.
 * Whatever was changed meanwhile, such as a box's corrections, is caught up with.
 */
export async function showEntry(owner: string, contest: Contest, target: StackRoutes['ScoreEntry']): Promise<void> {
  const store = useEntryStore.getState();
  const { entry } = store;
  if (store.owner === owner && entry) {
    if (entry.contest !== contest) start(contest, refitPlace(contest, entry), entry.onErrand);
    return;
  }
  const covered = new Map(store.covered);
  if (store.owner && entry) covered.set(store.owner, { ...withoutValues(entry), onErrand: entry.onErrand });
  const left = covered.get(owner);
  covered.delete(owner);
  useEntryStore.setState({ owner, entry: null, covered });
  if (!left) return open(contest, target);
  const draft = readDraft(contest);
  start(contest, draft ? placeOn(draft) : refitPlace(contest, left), left.onErrand);
}

export const discardDraft = (): boolean => discardUnsaved(entryState().contest);

/** Leaving on purpose puts the slip down, so the next visit asks for the table. The category is kept. */
export function closeEntry(owner: string): void {
  const store = useEntryStore.getState();
  const covered = new Map([...store.covered].filter(([key]) => key !== owner));
  if (store.owner !== owner) return useEntryStore.setState({ covered });
  const { entry } = store;
  if (entry && !entry.onErrand) placeAid(entry.contest).keep(chooserIn(entry.categoryId, entry.order));
  useEntryStore.setState({ owner: null, entry: null, covered });
}
