import { isMarkedByOther, markCleared } from './browserMark';

const NAME = 'bbq-contest-scoring';

/** Long enough for a tab that is only reloading to come back first. */
const GRACE_MS = 1000;

type Way = 'ifFree' | 'inTurn' | 'byForce';

export const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

/** Plain HTTP away from localhost has no Web Locks. The mark then stands in, though a crash leaves it behind. */
async function holdByMark(way: Way, signal: AbortSignal): Promise<boolean> {
  if (way !== 'inTurn') return way === 'byForce' || !isMarkedByOther();
  do {
    await markCleared(signal);
    await pause(GRACE_MS);
  } while (isMarkedByOther() && !signal.aborted);
  return true;
}

/** Says whether the lock is now held. It is held, or waited for, until the signal ends it or another tab takes it. */
export function holdLock(way: Way, signal: AbortSignal, onTaken: () => void): Promise<boolean> {
  if (!('locks' in navigator)) return holdByMark(way, signal);
  const options = { ifFree: { ifAvailable: true }, inTurn: { signal }, byForce: { steal: true } }[way];
  return new Promise((resolve) => {
    const hold = (lock: Lock | null) => {
      resolve(way === 'inTurn' ? pause(GRACE_MS).then(() => true) : lock !== null);
      return lock && !signal.aborted && new Promise((release) => signal.addEventListener('abort', release));
    };
    navigator.locks.request(NAME, options, hold).catch((error: DOMException) => {
      if (signal.aborted) resolve(false);
      else if (error.name === 'AbortError') onTaken();
      // A browser that blocks site data refuses locks too.
      else resolve(holdByMark(way, signal));
    });
  });
}
