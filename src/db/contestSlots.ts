import type { z } from 'zod';

import type { StoredContest } from './contestFormat';
import { ifRoom } from './problems';
import { shelfOf } from './shelf';
import { slotOn } from './slots';
import { NO_STORAGE, type Storage } from './storage';

// Slots are written on every touch of the wheel, so they stay out of the store that holds the cards.
export const slotsName = (contestStore: string): string => `slots-${contestStore}`;

/** Each import over a contest is a new edition of it, with slots of its own. The first has plain keys. */
export const FIRST_EDITION = 0;

export const editionsOf = (stored?: StoredContest) => stored?.editions ?? ([FIRST_EDITION, FIRST_EDITION + 1] as const);

const editionAt = (key: string) => Number(/^(\d+)#/.exec(key)?.[1] ?? FIRST_EDITION);

export function contestSlots(storage: Storage, contestStore: string) {
  const shelf = shelfOf(storage, NO_STORAGE, slotsName(contestStore));
  const { main } = shelf;
  return {
    slot: <Value>(edition: number, name: string, schema: z.ZodType<Value>) =>
      slotOn(shelf, edition === FIRST_EDITION ? name : `${edition}#${name}`, schema),
    unusedEdition: (stored?: StoredContest) => Math.max(...editionsOf(stored), ...main.keys().map(editionAt)) + 1,
    /** Clears the slots of the editions that are gone. */
    tidy(stored: StoredContest): void {
      const kept = [FIRST_EDITION, ...editionsOf(stored)];
      for (const key of main.keys()) if (!kept.includes(editionAt(key))) ifRoom(() => main.remove(key));
    },
    copyTo(otherStore: string): void {
      const other = storage.open(slotsName(otherStore));
      for (const key of main.keys()) other.set(key, main.get(key) ?? '');
    },
  };
}
