import { useMemo, useState } from 'react';

import { feel, useSettings } from '../../stores/device/settings';
import { clamp, type Dial, dialFor, type Grip, gripAt, type Point, windowShowing, withValueAt } from './dial';
import { readDigits } from './input';
import { keyOf, type RingKey, ringOf } from './ring';

interface Held {
  readonly promptId: string | undefined;
  /** Of the marked value, or -1. */
  readonly index: number;
  readonly digits: string;
  readonly refused: string;
  /** The whole number or the ten that has been tapped. */
  readonly opened: RingKey | null;
  /** How a long scale lies round the dial while one of its values is marked. */
  readonly wound: { readonly dial: Dial; readonly start: number } | null;
}

/** A finger's grip, and the dial of every value that it turns. */
export interface Turn {
  readonly dial: Dial;
  readonly grip: Grip;
}

const BLANK = { index: -1, digits: '', refused: '', opened: null, wound: null };

/** The value that is turned to, half tapped or half typed, but not yet confirmed. It is blank for each new prompt. */
export function useMarker(values: readonly number[], promptId: string | undefined, onConfirm: (value: number) => void) {
  const sense = useSettings(({ wheelDirection }) => (wheelDirection === 'clockwise' ? 1 : -1));
  const [held, setHeld] = useState<Held>({ promptId, ...BLANK });
  if (held.promptId !== promptId) setHeld({ promptId, ...BLANK });
  const { digits, refused, opened, wound } = held;
  const offered = opened?.values ?? values;
  const scale = dialFor(values.length, sense);

  const face = useMemo(() => {
    if (wound)
      return { ...wound, keys: values.slice(wound.start, wound.start + wound.dial.shown).map((value) => keyOf(value)) };
    const keys = ringOf(offered);
    return { dial: dialFor(keys.length, sense), start: 0, keys };
  }, [values, offered, wound, sense]);

  const hold = (change: Partial<Held>) => setHeld({ promptId, ...BLANK, ...change });

  function mark(index: number, typed = '', dial = wound?.dial ?? withValueAt(scale, index, 0)) {
    if (promptId === undefined) return;
    feel('step');
    const start = windowShowing(dial, wound?.start ?? index - dial.shown / 2, index);
    hold({ index, digits: typed, wound: index >= 0 && dial.shown < dial.count ? { dial, start } : null });
  }

  function confirm(value: number) {
    hold(BLANK);
    onConfirm(value);
  }

  function tap(key: RingKey) {
    if (!key.stem || promptId === undefined) return confirm(key.values[0]);
    feel('step');
    hold({ opened: key });
  }

  /** On a long scale, the values unwind from the numeral under the finger. Null in the gap between the two ends. */
  function grab(point: Point): Turn | null {
    const grip = gripAt(face.dial, point, face.start);
    if (!grip || face.dial.count === values.length) return grip && { dial: face.dial, grip };
    const index = values.indexOf(face.keys[grip.index]?.values[0] ?? NaN);
    return { dial: withValueAt(scale, index, grip.angle), grip: { ...grip, index } };
  }

  function step(by: 1 | -1) {
    const firstMet = values.indexOf(offered.at(by === 1 ? 0 : -1) ?? NaN);
    const index = held.index < 0 ? firstMet : clamp(held.index + by, 0, values.length - 1);
    if (index !== held.index) mark(index);
  }

  function type(sign: string) {
    const typed = digits + sign;
    const typing = readDigits(values, typed);
    if (typing.kind === 'whole') return confirm(typing.value);
    if (typed === '.') return hold({ digits: typed });
    if (typing.kind === 'partial') return mark(typing.index, typed);
    // The end of "10.0", whose value was taken as soon as it could be no other.
    if (typed === '.0') return hold(BLANK);
    feel('warning');
    hold({ refused: typed });
  }

  const clear = () => hold(BLANK);
  const isNarrowed = opened !== null || wound !== null;
  const value = values[held.index];
  return { face, value, digits, refused, stem: opened?.stem, isNarrowed, mark, confirm, tap, grab, step, type, clear };
}

export type Marker = ReturnType<typeof useMarker>;
