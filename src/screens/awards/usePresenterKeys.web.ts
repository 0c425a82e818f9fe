import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { setFullScreen } from '../../services/fullScreen';

// A presenter's remote sends the page keys or the arrows, and F5 from its Play button, which would reload the app.
const FORWARD = ['ArrowRight', 'ArrowDown', 'PageDown', ' ', 'Enter'];
const BACK = ['ArrowLeft', 'ArrowUp', 'PageUp', 'Backspace'];
const PLAY = 'F5';

/** Takes the keyboard while the screen is in front and no sheet or dialog has it. */
export function usePresenterKeys(move: (by: -1 | 1) => void): void {
  const isFocused = useIsFocused();
  const onKeyDown = useEffectEvent((event: KeyboardEvent, wasTabbed: boolean) => {
    const { key, repeat, ctrlKey, metaKey, altKey } = event;
    if (![...FORWARD, ...BACK, PLAY].includes(key) || ctrlKey || metaKey || altKey) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    // A button that was reached with Tab keeps its own keys. One that was only clicked does not.
    if ((key === 'Enter' || key === ' ') && wasTabbed && document.querySelector('[role="button"]:focus')) return;
    document.querySelector<HTMLElement>(':focus')?.blur();
    event.preventDefault();
    event.stopPropagation();
    // A key that is held down must not run through the winners.
    if (repeat) return;
    if (key === PLAY) setFullScreen(true);
    else move(FORWARD.includes(key) ? 1 : -1);
  });

  useEffect(() => {
    if (!isFocused) return;
    let wasTabbed = false;
    const onKey = (event: KeyboardEvent) => {
      wasTabbed ||= event.key === 'Tab';
      onKeyDown(event, wasTabbed);
    };
    const listening = new AbortController();
    window.addEventListener('keydown', onKey, { capture: true, signal: listening.signal });
    window.addEventListener('pointerdown', () => (wasTabbed = false), { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [isFocused]);
}
