import { create } from 'zustand';

import { holdLock, pause } from './browserLock';
import { clearMark, ifPossible, isMarkedByOther, markCleared, setMark } from './browserMark';
import type { Tabs, Turn } from './types';

/** A tab that takes longer than this to answer is frozen, or gone. */
const PATIENCE_MS = 2000;

/** A tab that was writing this recently is reloading, and keeps its turn. */
const RELOAD_MS = 10_000;
const LEFT_AT = 'leftAt';

type Message = 'anyInput?' | 'someInput' | 'noInput' | 'stop';

export const useTurn = create<Turn>(() => 'starting');

const isWriting = () => useTurn.getState() === 'writing';

/** A frozen tab can wake to a tap before it hears that its turn is over, so the mark is checked too. */
export const mayWrite = (): boolean => isWriting() && !isMarkedByOther();

const channel = 'BroadcastChannel' in window ? new BroadcastChannel('tabs') : undefined;
const tell = (message: Message) => channel?.postMessage(message);
const listen = (hear: (message: Message) => void, signal?: AbortSignal) =>
  channel?.addEventListener('message', ({ data }: MessageEvent<Message>) => hear(data), { signal });

let stage = new AbortController();

/** Stops writing, and lets go of whatever this tab held or waited for. */
function enter(turn: Exclude<Turn, 'writing'>): AbortSignal {
  useTurn.setState(turn);
  clearMark();
  stage.abort();
  stage = new AbortController();
  return stage.signal;
}

function write(signal: AbortSignal): void {
  if (signal.aborted) return;
  setMark();
  useTurn.setState('writing');
}

function wait(): void {
  const signal = enter('waiting');
  void holdLock('inTurn', signal, wait).then(() => write(signal));
}

async function seize(signal: AbortSignal): Promise<void> {
  await holdLock('byForce', signal, wait);
  tell('stop');
  await Promise.race([markCleared(signal), pause(PATIENCE_MS)]);
  write(signal);
}

async function start(): Promise<void> {
  const signal = enter('starting');
  const leftAt = Number(ifPossible(() => sessionStorage.getItem(LEFT_AT)));
  if (leftAt) sessionStorage.removeItem(LEFT_AT);
  if (Date.now() - leftAt < RELOAD_MS) return seize(signal);
  if (await holdLock('ifFree', signal, wait)) write(signal);
  else wait();
}

function leave(): void {
  if (!isWriting()) return;
  clearMark();
  ifPossible(() => sessionStorage.setItem(LEFT_AT, String(Date.now())));
}

function otherHasInput(signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    listen((message) => message.endsWith('Input') && resolve(message === 'someInput'), signal);
    setTimeout(resolve, PATIENCE_MS, false);
    tell('anyInput?');
  });
}

export const tabs: Tabs = {
  join(hasInput) {
    listen((message) => {
      if (!isWriting()) return;
      if (message === 'anyInput?') tell(hasInput() ? 'someInput' : 'noInput');
      if (message === 'stop') wait();
    });
    window.addEventListener('storage', () => isWriting() && isMarkedByOther() && wait());
    window.addEventListener('pagehide', leave);
    window.addEventListener('pageshow', ({ persisted }) => persisted && void start());
    void start();
  },
  async takeOver(agrees) {
    if (useTurn.getState() !== 'waiting') return;
    const signal = enter('taking');
    if (!(await otherHasInput(signal)) || (await agrees())) await seize(signal);
    else wait();
  },
};
