import { create } from 'zustand';

import type { Finding } from '../../contest/checks/finding';
import type { PlacedEntry } from '../../contest/entries';
import { type Batch, unsavedCards } from '../../contest/keying/batch';
import { batchOf, chooserIn, type Place, placeOn, withoutValues } from '../../contest/keying/place';
import { findingsOn } from '../../contest/keying/values';
import type { Contest } from '../../contest/types';
import { keepDraft, placeAid } from './drafts';
import { stepWithoutTable } from './trayOnOffer';

interface LastSave {
  readonly batch: Batch;
  readonly entriesBefore: readonly PlacedEntry[];
}

export interface KeyingState extends Place {
  /** The version that the rest of this state fits, so that no id in it ever dangles. */
  readonly contest: Contest;
  /** Sent here for one box or card. Until the scorekeeper chooses to work on, the place to resume stays as it was. */
  readonly onErrand: boolean;
  readonly findings: readonly Finding[];
  /** What Undo goes back through, oldest first. */
  readonly earlier: readonly Batch[];
  readonly lastSave: LastSave | null;
  /** Says what the last action did, until the next. */
  readonly note: string | null;
  /** False while the unsaved values could not be written down, and so would not survive a restart. */
  readonly draftKept: boolean;
}

interface KeyingStore {
  /** The key of the screen that shows it. A box's corrections can open a second keying screen above the first. */
  readonly owner: string | null;
  readonly keying: KeyingState | null;
  /** Where each keying screen beneath was when it was covered, by its key. */
  readonly covered: ReadonlyMap<string, Place & Pick<KeyingState, 'onErrand'>>;
}

export const useKeyingStore = create<KeyingStore>(() => ({ owner: null, keying: null, covered: new Map() }));

export function keyingState(): KeyingState {
  const { keying } = useKeyingStore.getState();
  if (!keying) throw new Error('Score entry is not open.');
  return keying;
}

export const hasUnsaved = (state: KeyingState): boolean => unsavedCards(batchOf(state)).length > 0;

export type KeyingBasis = Omit<KeyingState, 'findings' | 'draftKept'>;

/** A slip or a tray is worth coming back to. A box is chosen by hand each time. */
const placeToResume = ({ order, categoryId, step }: Place): Place =>
  order === 'box' ? chooserIn(categoryId, order) : withoutValues({ order, categoryId, step });

function keepPlace(state: KeyingBasis): void {
  const { keying: before } = useKeyingStore.getState();
  const place = placeToResume(state);
  const isKept = before?.onErrand === false && JSON.stringify(placeToResume(before)) === JSON.stringify(place);
  if (!state.onErrand && !isKept) placeAid(state.contest).keep(place);
}

/** Every change passes here, so the checks, the draft and the place always follow what is on screen. */
export function publish(basis: KeyingBasis): void {
  const state = { ...basis, step: stepWithoutTable(basis.contest, basis) };
  const batch = batchOf(state);
  const findings = batch ? findingsOn(state.contest, batch) : [];
  keepPlace(state);
  useKeyingStore.setState({ keying: { ...state, findings, draftKept: keepDraft(state.contest, batch) } });
}

export const update = (changed: Partial<KeyingBasis>): void => publish({ ...keyingState(), note: null, ...changed });

/** Leaves the current step, and any values on it. Going anywhere from a chooser ends an errand. */
export function goTo(changed: Partial<KeyingBasis>): void {
  const { onErrand, step } = keyingState();
  update({
    earlier: [],
    onErrand: onErrand && (step.kind === 'key' || step.kind === 'chooseBoxTable'),
    ...changed,
  });
}

export const openBatch = (batch: Batch, changed: Partial<KeyingBasis> = {}): void =>
  goTo({ ...placeOn(batch), ...changed });
