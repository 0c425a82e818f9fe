import { create } from 'zustand';

import type { Finding } from '../../contest/checks/finding';
import type { PlacedEntry } from '../../contest/entries';
import { findingsOn } from '../../contest/entry/keying';
import { type Order, type Sheet, type Tray, unsavedCards } from '../../contest/entry/sheet';
import type { Contest } from '../../contest/types';
import { keepDraft } from './drafts';

/** Where the scorekeeper is: on a sheet, or at one of the steps that lead to one. */
export type Step =
  | { readonly kind: 'chooseBox' }
  | { readonly kind: 'chooseBoxTable'; readonly teamId: string }
  | { readonly kind: 'chooseTrayTable' }
  | { readonly kind: 'fillTray'; readonly tray: Tray }
  | { readonly kind: 'key'; readonly sheet: Sheet };

interface LastSave {
  readonly sheet: Sheet;
  readonly entriesBefore: readonly PlacedEntry[];
}

export interface EntryState {
  /** The version that the rest of this state fits, so that no id in it ever dangles. */
  readonly contest: Contest;
  readonly order: Order;
  readonly categoryId: string;
  readonly step: Step;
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
}

export const useEntryStore = create<EntryStore>(() => ({ owner: null, entry: null }));

export function entryState(): EntryState {
  const { entry } = useEntryStore.getState();
  if (!entry) throw new Error('Score entry is not open.');
  return entry;
}

export const sheetOf = ({ step }: EntryState): Sheet | null => (step.kind === 'key' ? step.sheet : null);

export const hasUnsaved = (state: EntryState): boolean => unsavedCards(sheetOf(state)).length > 0;

export const chooserFor = (order: Order): Step => ({ kind: order === 'box' ? 'chooseBox' : 'chooseTrayTable' });

export type Standing = Omit<EntryState, 'findings' | 'draftKept'>;

/** Every change passes here, so the checks and the draft always follow what is on screen. */
export function publish(state: Standing): void {
  const sheet = state.step.kind === 'key' ? state.step.sheet : null;
  const findings = sheet ? findingsOn(state.contest, sheet) : [];
  useEntryStore.setState({ entry: { ...state, findings, draftKept: keepDraft(state.contest, sheet) } });
}

export const change = (changed: Partial<Standing>): void => publish({ ...entryState(), note: null, ...changed });

/** Leaves the current step, and any values on it. */
export const goTo = (step: Step, changed: Partial<Standing> = {}): void => change({ step, earlier: [], ...changed });

export function openSheet(sheet: Sheet, changed: Partial<Standing> = {}): void {
  goTo({ kind: 'key', sheet }, { order: sheet.order, categoryId: sheet.categoryId, ...changed });
}
