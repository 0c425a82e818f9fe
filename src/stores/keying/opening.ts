import { isSameBox, isSameCard, tableOfEntry } from '../../contest/entries';
import { blankCard, boxBatch, type Batch } from '../../contest/keying/batch';
import { chooserIn, placeOn, refitPlace, withoutValues, type Place } from '../../contest/keying/place';
import { findById, judgedCategories, judgeOf } from '../../contest/lookup';
import type { CardRef, Contest } from '../../contest/types';
import type { StackRoutes } from '../../routes/routes';
import { chooseCategory, placeForBox } from './choosing';
import { discardUnsaved, nextUp, placeAid, readDraft } from './drafts';
import { leaveBatch } from './questions';
import { goTo, keyingState, openBatch, publish, useKeyingStore } from './state';
import { goToCard } from './values';

/** Starts with nothing to undo. */
function start(contest: Contest, place: Place, onErrand: boolean): void {
  publish({ ...place, contest, onErrand, earlier: [], lastSave: null, note: null });
}

async function openCard(contest: Contest, ref: CardRef, draft: Batch | null): Promise<void> {
  const show = (batch: Batch) => {
    openBatch({ ...batch, opened: true }, batch === draft ? {} : { onErrand: true });
    return goToCard(batch.cards.find((card) => isSameCard(card, ref)) ?? blankCard(ref, ref.judgeId));
  };
  if (draft?.cards.some((card) => isSameCard(card, ref))) return show(draft);
  await leaveBatch(() =>
    show(boxBatch(contest, ref, tableOfEntry(contest, ref) ?? judgeOf(contest, ref.judgeId).table)),
  );
}

/** Unsaved values that are not at the place to resume were keyed on an errand. */
function wasErrand(contest: Contest, { categoryId, order }: Batch): boolean {
  const place = placeAid(contest).read();
  return place !== undefined && (place.categoryId !== categoryId || place.order !== order);
}

/** Opens on the unsaved values if there are any, and asks before leaving them for somewhere else. */
async function open(contest: Contest, target: StackRoutes['Keying']): Promise<void> {
  const draft = readDraft(contest);
  const place = nextUp(contest);
  start(contest, place, draft ? wasErrand(contest, draft) : target?.teamId !== undefined);
  if (!target || !findById(judgedCategories(contest), target.categoryId)) return;
  const { categoryId, teamId, judgeId } = target;
  if (teamId === undefined) return place.categoryId === categoryId ? undefined : chooseCategory(categoryId);
  const box = { categoryId, teamId };
  if (judgeId !== undefined) return openCard(contest, { ...box, judgeId }, draft);
  if (draft?.cards.some((card) => isSameBox(card, box))) return;
  await leaveBatch(() => goTo({ ...placeForBox(contest, box), onErrand: true }));
}

/**
 * Gives the store to the screen in front, as that screen left it. `target` is read only on the screen's first showing.
 * Whatever was changed meanwhile, such as a box's corrections, is caught up with.
 */
export async function showKeying(owner: string, contest: Contest, target: StackRoutes['Keying']): Promise<void> {
  const store = useKeyingStore.getState();
  const { keying } = store;
  if (store.owner === owner && keying) {
    if (keying.contest !== contest) start(contest, refitPlace(contest, keying), keying.onErrand);
    return;
  }
  const covered = new Map(store.covered);
  if (store.owner && keying) covered.set(store.owner, { ...withoutValues(keying), onErrand: keying.onErrand });
  const left = covered.get(owner);
  covered.delete(owner);
  useKeyingStore.setState({ owner, keying: null, covered });
  if (!left) return open(contest, target);
  const draft = readDraft(contest);
  start(contest, draft ? placeOn(draft) : refitPlace(contest, left), left.onErrand);
}

export const discardDraft = (): boolean => discardUnsaved(keyingState().contest);

/** Leaving on purpose puts the slip down, so the next visit asks for the table. The category is kept. */
export function closeKeying(owner: string): void {
  const store = useKeyingStore.getState();
  const covered = new Map([...store.covered].filter(([key]) => key !== owner));
  if (store.owner !== owner) return useKeyingStore.setState({ covered });
  const { keying } = store;
  if (keying && !keying.onErrand) placeAid(keying.contest).keep(chooserIn(keying.categoryId, keying.order));
  useKeyingStore.setState({ owner: null, keying: null, covered });
}
