import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { type Point, turnGrip } from './dial';
import { isBounce, type Tap } from './input';
import type { Marker, Turn } from './useMarker';
import { useNoFling } from './useNoFling';

/** A tap may slide this far. */
const DRAG_FROM = 12;
/** Of the wheel's width. Nearer the centre than this, a tremor would swing the angle. */
const DEAD_CENTRE = 0.12;

/** Tells the three kinds of touch apart: a drag turns the marker, a tap counts, and a bounce does not. */
export function useTouches({ face, grab, mark }: Marker, size: number) {
  const held = useRef<Turn | null>(null);
  const dragged = useRef(false);
  const lastTap = useRef<Tap | null>(null);
  useNoFling(dragged);

  function follow({ x, y }: Point) {
    dragged.current = true;
    const point = { x: x - size / 2, y: y - size / 2 };
    if (Math.hypot(point.x, point.y) < size * DEAD_CENTRE) return;
    const before = held.current;
    const now = before ? { ...before, grip: turnGrip(before.dial, before.grip, point) } : grab(point);
    held.current = now;
    if (now && now.grip.index !== before?.grip.index) mark(now.grip.index, '', now.dial);
  }

  /* eslint-disable react-hooks/refs -- the builder keeps these callbacks, and calls none while rendering */
  const turn = Gesture.Pan()
    .withTestId('wheel-turn')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_FROM)
    .onBegin(() => {
      held.current = null;
      dragged.current = false;
    })
    .onStart(follow)
    .onUpdate(follow);
  /* eslint-enable react-hooks/refs */

  function isTap(target: Tap['target'], event?: GestureResponderEvent): boolean {
    const { pointerType } = (event?.nativeEvent ?? {}) as Partial<PointerEvent>;
    // Only a mouse sends a click at the end of a drag, and only a finger bounces.
    if (pointerType === 'mouse') return !dragged.current;
    const previous = lastTap.current;
    lastTap.current = { target, ring: face, at: event?.timeStamp ?? NaN };
    return !isBounce(previous, lastTap.current);
  }

  return { turn, isTap };
}
