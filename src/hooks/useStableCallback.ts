import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life that runs the latest `callback`, so that a memo child stays still. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => unknown) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => void latest.current(...args), []);
}
