import { create } from 'zustand';

import type { Finding } from '../../contest/checks/finding';
import type { PlacedEntry } from '../../contest/entries';
import { findingsOn } from '../../contest/entry/keying';
import { chooserIn, type Place, placeOn, sheetOf, withoutValues } from '../../contest/entry/place';
import { type Sheet, unsavedCards } from '../../contest/entry/sheet';
import type { Contest } from '../../contest/types';
import { keepDraft, placeAid } from './drafts';

export { sheetOf };

interface LastSave {
  readonly sheet: Sheet;
  readonly entriesBefore: readonly PlacedEntry[];
}

export interface EntryState extends Place {
  /** The version that the rest of this state fits, so that no id in it ever dangles. */
  readonly contest: Contest;
  /** Sent here for one box or card. Until the scorekeeper chooses to work on, the place to resume stays as it was. */
  readonly onErrand: boolean;
  readonly findings: readonly Finding[];
  /** What Undo goes back through, oldest first. */
  readonly earlier: readonly Sheet[];
  readonly lastSave: LastSave | null;
  /** Says what the last action did, until the next. */
  readonly note: string | null;
  /** False while the unsaved values could not be written down, and so would not survive a restart. */
  readonly draftKept: boolean;
}

interface EntryStore {
  /** The key of the screen that shows it. A box's corrections can open a second entry screen above the first. */
  readonly owner: string | null;
  readonly entry: EntryState | null;
  /** Where each entry screen beneath was when it was covered, by its key. */
  readonly covered: ReadonlyMap<string, Place & Pick<EntryState, 'onErrand'>>;
}

export const useEntryStore = create<EntryStore>(() => ({ owner: null, entry: null, covered: new Map() }));

export function entryState(): EntryState {
  const { entry } = useEntryStore.getState();
  if (!entry) throw new Error('Score entry is not open.');
  return entry;
}

export const hasUnsaved = (state: EntryState): boolean => unsavedCards(sheetOf(state)).length > 0;

export type Standing = Omit<EntryState, 'findings' | 'draftKept'>;

/** A slip or a tray is worth coming back to. A box is chosen by hand each time. */
const placeToResume = ({ order, categoryId, step }: Place): Place =>
  order === 'box' ? chooserIn(categoryId, order) : withoutValues({ order, categoryId, step });

function keepPlace(state: Standing): void {
  const { entry: before } = useEntryStore.getState();
  const place = placeToResume(state);
  const isKept = before?.onErrand === false && JSON.stringify(placeToResume(before)) === JSON.stringify(place);
  if (!state.onErrand && !isKept) placeAid(state.contest).keep(place);
}

/** Every change passes here, so the checks, the draft and the place always follow what is on screen. */
export function publish(state: Standing): void {
  const sheet = sheetOf(state);
  const findings = sheet ? findingsOn(state.contest, sheet) : [];
  keepPlace(state);
  useEntryStore.setState({ entry: { ...state, findings, draftKept: keepDraft(state.contest, sheet) } });
}

export const change = (changed: Partial<Standing>): void => publish({ ...entryState(), note: null, ...changed });

/** Leaves the current step, and any values on it. Going anywhere from a chooser ends an errand. */
export function goTo(changed: Partial<Standing>): void {
  const { onErrand, step } = entryState();
  change({
    earlier: [],
    onErrand: onErrand && step.kind !== 'chooseBox' && step.kind !== 'chooseTrayTable',
    ...changed,
  });
}

export const openSheet = (sheet: Sheet, changed: Partial<Standing> = {}): void =>
  goTo({ ...placeOn(sheet), ...changed });
