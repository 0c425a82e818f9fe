import { type RefObject, useEffect } from 'react';

/** Chrome takes a brisk turn for a fling, and then swallows the next tap as the touch that stops it. */
export function useNoFling(dragged: RefObject<boolean>): void {
  useEffect(() => {
    const claim = (event: TouchEvent) => {
      const isOnWheel = event.target instanceof Element && event.target.closest('[data-testid="wheel"]');
      if (dragged.current && isOnWheel) event.preventDefault();
    };
    window.addEventListener('touchmove', claim, { passive: false });
    return () => window.removeEventListener('touchmove', claim);
  }, [dragged]);
}
