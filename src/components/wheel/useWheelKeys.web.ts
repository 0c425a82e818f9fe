import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';

import type { WheelKeys } from './input';

function actionFor({ key, repeat }: KeyboardEvent, { step, ...keys }: WheelKeys): (() => void) | null {
  if (step && (key === 'ArrowUp' || key === 'ArrowRight')) return () => step(1);
  if (step && (key === 'ArrowDown' || key === 'ArrowLeft')) return () => step(-1);
  // A key that is held down must not fill a batch, or empty it.
  if (repeat) return null;
  if (key === 'Enter') return keys.enter;
  if (key === 'Backspace') return keys.backspace;
  if (key === '.' || key === ',') return keys.point ?? null;
  return /^\d$/.test(key) ? () => keys.digit(key) : null;
}

/** Takes the keyboard while the screen is in front and no dialog or text field has it. */
export function useWheelKeys(keys: WheelKeys): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = actionFor(event, keys);
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal="true"], input:focus')) return;
    const control = document.querySelector<HTMLElement>('[role]:focus:not([data-testid="wheel"] *)');
    if (control && event.key === 'Enter') return;
    // Otherwise a later Enter would press whatever was last clicked.
    control?.blur();
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useLayoutEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
