import { z } from 'zod';

import { ifRoom, type Outcome } from './problems';
import { freeName, holdsId, type Shelf } from './shelf';
import { slotOn } from './slots';

/** Small records that are stored one by one, so that damage to one leaves the others. */
export interface Collection<Item> {
  read(): Item[];
  /** Adds an item, or replaces the one with its id. */
  put(item: Item): void;
  remove(id: string): void;
}

const idSchema = z.object({ id: z.string() });

export function collectionOn<Item extends { id: string }>(
  shelf: Shelf,
  name: string,
  schema: z.ZodType<Item>,
  report: (outcome: Outcome) => void,
): Collection<Item> {
  const prefix = `${name}.`;
  const keys = () => [...new Set([...shelf.main.keys(), ...shelf.copy.keys()])].filter((key) => key.startsWith(prefix));
  const keysHolding = (id: string) => keys().filter((key) => holdsId(shelf, key, id));
  // Of two keys that hold one id, the last is the one that is read.
  const keyOf = (id: string) => keysHolding(id).at(-1) ?? freeName(prefix, id, (key) => !keys().includes(key));
  const slotAt = (key: string) => slotOn(shelf, key, schema, report);
  // Earlier versions kept them all in one record.
  const together = slotOn(shelf, name, z.array(z.unknown()), report);

  function separate(): void {
    const items = together.read();
    if (!items) return;
    for (const item of items) {
      const key = keyOf(idSchema.safeParse(item).data?.id ?? JSON.stringify(item));
      slotOn(shelf, key, z.unknown()).write(item);
    }
    together.clear();
  }

  return {
    read() {
      ifRoom(separate);
      const items = [
        ...keys().flatMap((key) => slotAt(key).read() ?? []),
        ...(together.read() ?? []).flatMap((item) => schema.safeParse(item).data ?? []),
      ];
      return [...new Map(items.map((item) => [item.id, item])).values()];
    },
    put(item) {
      separate();
      slotAt(keyOf(item.id)).write(item);
    },
    remove(id) {
      separate();
      for (const key of keysHolding(id)) slotAt(key).clear();
    },
  };
}
