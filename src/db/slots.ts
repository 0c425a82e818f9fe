import type { z } from 'zod';

import { slotSteps } from './migrations/slots';
import { ifRoom, type Outcome, unreadable } from './problems';
import { isNewer, seal, setAside, unseal } from './record';
import type { Shelf } from './shelf';

/** A small record that is read and written whole. One that is absent or unreadable reads as undefined. */
export interface Slot<Value> {
  /** The same for two slots only where they are the same record. */
  readonly id: string;
  read(): Value | undefined;
  write(value: Value): void;
  clear(): void;
}

export function slotOn<Value>(
  { name, main, copy, aside }: Shelf,
  key: string,
  schema: z.ZodType<Value>,
  report?: (outcome: Outcome) => void,
): Slot<Value> {
  function recover(text: string | undefined) {
    const spare = unseal(copy.get(key), schema, slotSteps(key));
    if (spare.state !== 'whole' && text === undefined) return undefined;
    report?.(spare.state === 'whole' ? 'restored' : 'damaged');
    ifRoom(() => {
      setAside(aside, key, text);
      if (spare.state === 'whole') main.set(key, spare.text);
      else main.remove(key);
    });
    return spare.state === 'whole' ? spare.data : undefined;
  }

  function checkVersion(): void {
    if (isNewer(main.get(key))) throw unreadable('newer');
  }

  return {
    id: `${name}/${key}`,
    read() {
      const text = main.get(key);
      const record = unseal(text, schema, slotSteps(key));
      if (record.state === 'whole') return record.data;
      if (record.state !== 'newer') return recover(text);
      report?.('newer');
      return undefined;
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
