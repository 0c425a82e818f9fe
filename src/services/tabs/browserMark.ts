// The tab that writes leaves its mark in localStorage. Unlike a lock, it can be checked at the moment of each write,
// and its removal reaches the other tabs only after everything else that the tab wrote.

const KEY = 'writer';

// Of one length, so that it can take the place of another's in a full store.
const THIS_TAB = Math.random().toFixed(12);

/** Storage can be blocked or full, and the lock alone must then do. */
export function ifPossible<Result>(action: () => Result): Result | undefined {
  try {
    return action();
  } catch {
    return undefined;
  }
}

export const isMarkedByOther = (): boolean => (ifPossible(() => localStorage.getItem(KEY)) ?? THIS_TAB) !== THIS_TAB;

export const setMark = (): void => ifPossible(() => localStorage.setItem(KEY, THIS_TAB));

export function clearMark(): void {
  ifPossible(() => localStorage.getItem(KEY) === THIS_TAB && localStorage.removeItem(KEY));
}

/** Resolves once no other tab has its mark there, or the signal ends the wait. */
export function markCleared(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const check = () => !isMarkedByOther() && resolve();
    window.addEventListener('storage', check, { signal });
    signal.addEventListener('abort', () => resolve());
    check();
  });
}
