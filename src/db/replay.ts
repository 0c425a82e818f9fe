import { type Chain, patchKey, readChain, SNAPSHOT_KEY } from './chain';
import { type Steps, stepsFrom, type WholeRecord } from './record';
import type { Shelf } from './shelf';
import type { KeyValueStore } from './storage';

/** How one kind of value becomes a snapshot and patches. */
export interface Format<Value, Packed, Patch> {
  /** Each makes one snapshot of the next version from a snapshot and its patches. */
  readonly steps?: Steps<(packed: unknown, patches: readonly unknown[]) => unknown>;
  pack(value: Value): Packed;
  /** Undefined where the change needs a new snapshot. */
  diff(before: Value, after: Value): Patch | undefined;
  /** Throws where a record cannot be applied. */
  unpack(packed: Packed, patches: readonly Patch[]): Value;
}

/** The shelf as it would be if this record had failed its checksum. */
function spoiling(shelf: Shelf, badKey: string, { text }: WholeRecord): Shelf {
  const spoil = (store: KeyValueStore): KeyValueStore => ({
    ...store,
    get: (key) => (key === badKey && store.get(key) === text ? '' : store.get(key)),
  });
  return { ...shelf, main: spoil(shelf.main), copy: spoil(shelf.copy) };
}

/** The first count from 0 to `last` that fails, given that `last` does and that no later one recovers. */
function firstFailing(last: number, works: (count: number) => boolean): number {
  let [low, high] = [0, last];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (works(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function unpack<Value>(
  format: Format<Value, unknown, unknown>,
  version: number,
  snapshot: unknown,
  patches: readonly WholeRecord[],
): Value {
  const left = [...patches];
  const dataOf = ({ data }: WholeRecord) => data;
  const packed = stepsFrom(version, format.steps ?? {}).reduce(
    (older, { from, step }) =>
      step(older, left.splice(0, left.filter((patch) => patch.version <= from).length).map(dataOf)),
    snapshot,
  );
  return format.unpack(packed, left.map(dataOf));
}

/** The latest value that the shelf holds. A record that cannot be applied is damaged, whatever its checksum says. */
export function replay<Value>(
  shelf: Shelf,
  format: Format<Value, unknown, unknown>,
): { chain: Chain; value: Value | undefined } | 'newer' {
  const chain = readChain(shelf);
  if (chain === 'newer') return chain;
  const { snapshot, patches } = chain;
  if (!snapshot) return { chain, value: undefined };

  const valueAfter = (count: number) => {
    try {
      return unpack(format, snapshot.version, snapshot.data.value, patches.slice(0, count));
    } catch {
      return undefined;
    }
  };
  const value = valueAfter(patches.length);
  if (value !== undefined) return { chain, value };

  const count = firstFailing(patches.length, (each) => valueAfter(each) !== undefined);
  const patch = patches[count - 1];
  const key = patch ? patchKey(snapshot.data.revision + count) : SNAPSHOT_KEY;
  return replay(spoiling(shelf, key, patch ?? snapshot), format);
}
