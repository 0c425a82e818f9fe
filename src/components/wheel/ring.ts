import { groupedBy } from '../../base/lists';
import { MOST_AT_ONCE } from './dial';

/** A numeral on the wheel. One that stands for several values opens a ring of those, and is no score by itself. */
export interface RingKey {
  /** The value, or the whole number or the ten that its values share. */
  readonly numeral: number;
  readonly label: string;
  readonly values: readonly [number, ...number[]];
  /** What the hub shows while its ring is open, such as "7._". Absent where it is one value. */
  readonly stem?: string;
}

export const keyOf = (value: number, label = String(value)): RingKey => ({ numeral: value, label, values: [value] });

function groupsOf(values: readonly number[], size: 1 | 10): RingKey[] {
  const groups = groupedBy(values, (value) => Math.floor(value / size) * size);
  return [...groups].map(([numeral, [first = numeral, ...rest]]) => {
    if (rest.length === 0) return keyOf(first);
    const tens = numeral > 0 ? `${numeral}s` : `${Math.floor(first)}–${Math.floor(rest.at(-1) ?? first)}`;
    const [label, stem] = size === 1 ? [String(numeral), `${numeral}._`] : [tens, `${numeral / 10 || ''}_`];
    return { numeral, label, stem, values: [first, ...rest] };
  });
}

/** The values themselves where they fit round the wheel, else their whole numbers, else their tens. */
export function ringOf(values: readonly number[]): RingKey[] {
  const wholes = groupsOf(values, 1);
  if (values.length > MOST_AT_ONCE) return wholes.length > MOST_AT_ONCE ? groupsOf(values, 10) : wholes;
  return values.map((value) => keyOf(value, wholes.length === 1 ? value.toFixed(1) : undefined));
}

/** The numerals that are tapped to key a value. */
export function touchesFor(values: readonly number[], value: number): number[] {
  const key = ringOf(values).find((each) => each.values.includes(value));
  if (!key) throw new Error(`${value} is not on the scale.`);
  return [key.numeral, ...(key.stem ? touchesFor(key.values, value) : [])];
}
