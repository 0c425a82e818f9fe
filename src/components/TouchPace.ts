import { createContext, use } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isStray, type Pace, type Touch, touchOf } from './doubleTap';

/** Gives the controls inside it a pace. */
export const TouchPace = createContext<Pace | undefined>(undefined);

// An ignored touch does not replace it, so steady tapping is never locked out.
let lastCounted: Touch | null = null;

function counts(touch: Touch | null): boolean {
  if (touch && lastCounted && isStray(lastCounted, touch)) return false;
  lastCounted = touch ?? lastCounted;
  return true;
}

/** A press handler that the second half of a double tap does not reach. */
export function useGuardedPress(onPress?: ((event: GestureResponderEvent) => void) | null) {
  const pace = use(TouchPace);
  return (event: GestureResponderEvent) => {
    const touch = touchOf(event?.nativeEvent);
    if (counts(touch && { ...touch, pace })) onPress?.(event);
  };
}
