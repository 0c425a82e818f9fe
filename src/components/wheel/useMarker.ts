import { useMemo, useState } from 'react';

import { feel, useSettings } from '../../stores/device/settings';
import { clamp, clampWindow, dialFor, windowShowing } from './dial';
import { readDigits } from './input';

interface Held {
  readonly promptId: string | undefined;
  /** Of the marked value, or -1. */
  readonly index: number;
  readonly digits: string;
  readonly refused: string;
}

const BLANK = { index: -1, digits: '', refused: '' };

/** The value that is turned to or half typed, but not yet confirmed. It is blank for each new prompt. */
export function useMarker(values: readonly number[], promptId: string | undefined, onConfirm: (value: number) => void) {
  const sense = useSettings(({ wheelDirection }) => (wheelDirection === 'clockwise' ? 1 : -1));
  const dial = useMemo(() => dialFor(values.length, sense), [values.length, sense]);
  const [held, setHeld] = useState<Held>({ promptId, ...BLANK });
  // Judges score high, so a long scale opens at its top.
  const [scrolledTo, setScrolledTo] = useState(values.length);
  if (held.promptId !== promptId) setHeld({ promptId, ...BLANK });

  const windowStart = clampWindow(dial, scrolledTo);
  const hold = (change: Partial<Held>) => setHeld({ promptId, ...BLANK, ...change });

  function mark(index: number, digits = '') {
    if (promptId === undefined) return;
    feel('step');
    hold({ index, digits });
    if (index >= 0) setScrolledTo((start) => windowShowing(dial, clampWindow(dial, start), index));
  }

  function confirm(value: number) {
    hold(BLANK);
    onConfirm(value);
  }

  function step(by: 1 | -1) {
    const firstMet = by === 1 ? windowStart : windowStart + dial.shown - 1;
    const index = held.index < 0 ? firstMet : clamp(held.index + by, 0, dial.count - 1);
    if (index !== held.index) mark(index);
  }

  function type(digit: string) {
    const digits = held.digits + digit;
    const typing = readDigits(values, digits);
    if (typing.kind === 'whole') return confirm(typing.value);
    if (typing.kind === 'partial') return mark(typing.index, digits);
    feel('warning');
    hold({ refused: digits });
  }

  function page(by: 1 | -1) {
    hold(BLANK);
    setScrolledTo(windowStart + by * dial.shown);
  }

  const { digits, refused } = held;
  const clear = () => hold(BLANK);
  return { dial, windowStart, value: values[held.index], digits, refused, mark, confirm, step, type, page, clear };
}

export type Marker = ReturnType<typeof useMarker>;
