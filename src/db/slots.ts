import type { z } from 'zod';

import { ifRoom, type Outcome, unreadable } from './problems';
import { isNewer, seal, setAside, unseal } from './record';
import type { Shelf } from './shelf';

/** A small record that is read and written whole. One that is absent or unreadable reads as undefined. */
export interface Slot<Value> {
  read(): Value | undefined;
  write(value: Value): void;
  clear(): void;
}

export function slotOn<Value>(
  { main, copy, aside }: Shelf,
  key: string,
  schema: z.ZodType<Value>,
  report?: (outcome: Outcome) => void,
): Slot<Value> {
  function recover(text: string | undefined) {
    const spare = unseal(copy.get(key));
    if (spare.state !== 'whole' && text === undefined) return undefined;
    report?.(spare.state === 'whole' ? 'restored' : 'damaged');
    ifRoom(() => {
      setAside(aside, key, text);
      if (spare.state === 'whole') main.set(key, spare.text);
      else main.remove(key);
    });
    return spare.state === 'whole' ? spare.data : undefined;
  }

  function readData(): unknown {
    const text = main.get(key);
    const record = unseal(text);
    if (record.state === 'whole') return record.data;
    return record.state === 'newer' ? report?.('newer') : recover(text);
  }

  function checkVersion(): void {
    if (isNewer(main.get(key))) throw unreadable('newer');
  }

  return {
    read() {
      const data = readData();
      return data === undefined ? undefined : schema.safeParse(data).data;
    },
    write(value) {
      checkVersion();
      const text = seal(value);
      main.set(key, text);
      ifRoom(() => copy.set(key, text));
    },
    clear() {
      checkVersion();
      copy.remove(key);
      main.remove(key);
    },
  };
}
