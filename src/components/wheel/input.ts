/** No finger lifts twice in this time. A quick one takes 100 ms. */
const BOUNCE_MS = 25;

export interface Tap {
  readonly target: number | 'hub';
  /** The numerals that were in sight. Where a tap changes them, its bounce lands on another. */
  readonly ring?: unknown;
  /** The event's own time, which a busy app cannot squeeze closer to the next. */
  readonly at: number;
}

export const isBounce = (previous: Tap | null, tap: Tap): boolean =>
  previous !== null &&
  (previous.target === tap.target || previous.ring !== tap.ring) &&
  tap.at - previous.at < BOUNCE_MS;

export type Typing =
  | { readonly kind: 'whole'; readonly value: number }
  /** More digits may follow, as after the 1 of 10. `index` is -1 until they spell a value. */
  | { readonly kind: 'partial'; readonly index: number }
  | { readonly kind: 'refused' };

export function readDigits(values: readonly number[], digits: string): Typing {
  // A point that follows a finished value waits for its digit, which must not be taken for the next score.
  if (digits === '.') return { kind: 'partial', index: -1 };
  const candidates = values.filter((value) => value.toFixed(1).startsWith(digits));
  if (candidates.length === 0) return { kind: 'refused' };
  if (candidates.every((value) => value === Number(digits))) return { kind: 'whole', value: Number(digits) };
  return { kind: 'partial', index: values.indexOf(Number(digits)) };
}

export interface WheelKeys {
  readonly digit: (digit: string) => void;
  readonly point?: () => void;
  readonly step?: (by: 1 | -1) => void;
  readonly enter: () => void;
  readonly backspace: () => void;
}
