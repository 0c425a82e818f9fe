import { ifRoom } from './problems';
import type { KeyValueStore } from './storage';

const KEY = 'room';
/** More than the patches that a directory gathers before they are folded. */
const SIZE = 32_000;
const SMALLEST = 100;

/** Room that is held back, because even a deletion must write a little before it can free anything. */
export function reserveIn(store: KeyValueStore) {
  const held = () => store.get(KEY)?.length ?? 0;

  function holdUpTo(size: number): void {
    for (let step = size - held(); step >= SMALLEST && held() < size; step = Math.floor(step / 2)) {
      ifRoom(() => store.set(KEY, '.'.repeat(held() + step)));
    }
  }

  return {
    fill: () => holdUpTo(SIZE),
    /** Makes the write with the reserve's room free, and takes back what is left of it. */
    spendOn(write: () => void): void {
      const size = held();
      store.remove(KEY);
      try {
        write();
      } finally {
        holdUpTo(size);
      }
    },
  };
}

export type Reserve = ReturnType<typeof reserveIn>;
