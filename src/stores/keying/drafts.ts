import { z } from 'zod';

import { type AtTable, knownTrays, type Tray } from '../../contest/cards/trays';
import {
  type Batch,
  type BatchCard,
  batchSchema,
  type Order,
  orderSchema,
  unsavedCards,
} from '../../contest/keying/batch';
import { type Place, placeOn, placeSchema, refitTray, resumedPlace, traySchema } from '../../contest/keying/place';
import { refit } from '../../contest/keying/values';
import { numbersAreOnPaper } from '../../contest/teams/turnInNumbers';
import type { Contest } from '../../contest/types';
import type { Slot } from '../../db/repository';
import { onTurn, repository } from '../../services/deviceRepository';

/** What could not be written, by its slot's id. */
const unwritten = new Map<string, unknown>();

onTurn(() => unwritten.clear());

/**
 * These records are only aids, so a full device must not stop the keying: what it will not take is held until the app
 * closes. A Save reports its own failure.
 */
const aid = <Value>(slot: Slot<Value>) => ({
  read: () => (unwritten.has(slot.id) ? (unwritten.get(slot.id) as Value | undefined) : slot.read()),
  /** Says whether it will survive a restart. */
  keep(value: Value | undefined): boolean {
    try {
      if (value === undefined) slot.clear();
      else slot.write(value);
      unwritten.delete(slot.id);
      return true;
    } catch {
      unwritten.set(slot.id, value);
      return false;
    }
  },
});

export const contestAid = <Value>({ id }: Contest, name: string, schema: z.ZodType<Value>) =>
  aid(repository.contestSlot(id, name, schema));

const orderAid = aid(repository.appSlot('entryOrder', orderSchema));

export const lastOrder = (): Order => orderAid.read() ?? 'box';

export const rememberOrder = orderAid.keep;

const draftAid = (contest: Contest) => contestAid(contest, 'draft', batchSchema.readonly());

const withUnsaved = (batch: Batch | null) => (unsavedCards(batch).length > 0 ? batch : null);

/** The batch whose values are waiting to be saved. */
export function readDraft(contest: Contest): Batch | null {
  const stored = draftAid(contest).read();
  return stored ? withUnsaved(refit(contest, stored)) : null;
}

export const keepDraft = (contest: Contest, batch: Batch | null): boolean =>
  draftAid(contest).keep(withUnsaved(batch) ?? undefined);

/** The cards that were keyed but not saved. They are in no total, report or file. */
export const unsavedIn = (contest: Contest): BatchCard[] => unsavedCards(readDraft(contest));

export const discardUnsaved = (contest: Contest): boolean => keepDraft(contest, null);

export const placeAid = (contest: Contest) => contestAid(contest, 'place', placeSchema.readonly());

export const placeToTakeUp = (contest: Contest): Place => resumedPlace(contest, placeAid(contest).read(), lastOrder());

/** Where score entry opens when it is not told where. */
export function nextUp(contest: Contest): Place {
  const draft = readDraft(contest);
  return draft ? placeOn(draft) : placeToTakeUp(contest);
}

const traysSchema = z.array(traySchema.pick({ teamIds: true, settled: true }));

const traysAid = (contest: Contest, { categoryId, table }: AtTable) =>
  contestAid(contest, `tray.${table}.${categoryId}`, traysSchema);

/** The trays that were tapped in on this device for a table and category, the latest last. */
export const tappedTrays = (contest: Contest, { categoryId, table }: AtTable): Tray[] =>
  (traysAid(contest, { categoryId, table }).read() ?? [])
    .map((tray) => refitTray(contest, { categoryId, table, ...tray }))
    .filter(({ teamIds }) => teamIds.length > 0);

/** Those, and the planned trays that they leave standing. */
export const traysAtTable = (contest: Contest, at: AtTable): Tray[] =>
  knownTrays(contest, at, tappedTrays(contest, at));

export const keepTrays = (contest: Contest, at: AtTable, trays: readonly Tray[]): boolean =>
  traysAid(contest, at).keep(trays.map(({ teamIds, settled }) => ({ teamIds, settled })));

/** Unsaved cards came from paper too, so the contest's numbers are on paper from the first of them. */
export const withPaperNoted = (contest: Contest): Contest =>
  !numbersAreOnPaper(contest) && readDraft(contest) ? { ...contest, retiredNumbers: [] } : contest;
