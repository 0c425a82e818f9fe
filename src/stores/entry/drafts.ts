import { z } from 'zod';

import { refit } from '../../contest/entry/keying';
import { unfinishedCategory } from '../../contest/entry/saving';
import {
  type Order,
  orderSchema,
  type Sheet,
  type SheetCard,
  sheetSchema,
  type Tray,
  unsavedCards,
} from '../../contest/entry/sheet';
import { findById } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { repository } from '../../services/deviceRepository';

const orderSlot = repository.appSlot('entryOrder', orderSchema);

const draftSlot = (contest: Contest) => repository.contestSlot(contest.id, 'draft', sheetSchema);

const traySlot = (contest: Contest, categoryId: string, table: number) =>
  repository.contestSlot(contest.id, `tray.${table}.${categoryId}`, z.array(z.string()).readonly());

/** These records are only aids, so a full device must not stop the keying. A Save reports its own failure. */
function succeeds(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

export const lastOrder = (): Order => orderSlot.read() ?? 'box';

export const rememberOrder = (order: Order): boolean => succeeds(() => orderSlot.write(order));

/** The sheet that was on screen when the app last closed, if it still has unsaved values. */
function readDraft(contest: Contest): Sheet | null {
  const stored = draftSlot(contest).read();
  const sheet = stored ? refit(contest, stored) : null;
  return unsavedCards(sheet).length > 0 ? sheet : null;
}

export const keepDraft = (contest: Contest, sheet: Sheet | null): boolean =>
  succeeds(() =>
    sheet && unsavedCards(sheet).length > 0 ? draftSlot(contest).write(sheet) : draftSlot(contest).clear(),
  );

export function readTray(contest: Contest, categoryId: string, table: number): Tray {
  const stored = traySlot(contest, categoryId, table).read() ?? [];
  return { categoryId, table, teamIds: stored.filter((id) => findById(contest.teams, id)) };
}

export const rememberTray = (contest: Contest, { categoryId, table, teamIds }: Tray): boolean =>
  succeeds(() => traySlot(contest, categoryId, table).write(teamIds));

export interface NextUp {
  /** Undefined where no card is missing and nothing is unsaved. */
  readonly categoryId: string | undefined;
  /** The sheet whose values are waiting to be saved. */
  readonly draft: Sheet | null;
}

/** Where score entry opens when it is not told where. */
export function nextUp(contest: Contest): NextUp {
  const draft = readDraft(contest);
  return { categoryId: draft?.categoryId ?? unfinishedCategory(contest), draft };
}

/** The cards that were keyed but not saved. They are in no total, report or file. */
export const unsavedIn = (contest: Contest): SheetCard[] => unsavedCards(readDraft(contest));
