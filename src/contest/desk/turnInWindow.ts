import { localTimeOf } from '../../text/calendarDate';
import { formatClock } from '../../text/clock';
import type { TurnInWindow } from '../types';

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

const secondOfDay = (instant: Date) => (instant.getHours() * 60 + instant.getMinutes()) * MINUTE + instant.getSeconds();

/** By the wall clock, from the nearest such time, so that a category may be due on any of a contest's days. */
export function secondsPast({ time }: TurnInWindow, instant: Date): number {
  return ((secondOfDay(instant) - secondOfDay(localTimeOf(time)) + 1.5 * DAY) % DAY) - DAY / 2;
}

/** Negative before the window opens, positive after it closes, and 0 within it. Its last second is on the minute. */
export function secondsOutside(window: TurnInWindow, instant: Date): number {
  const past = secondsPast(window, instant);
  return Math.min(0, past + window.minutesBefore * MINUTE) + Math.max(0, past - window.minutesAfter * MINUTE);
}

/** "20 s late" or "1 h 5 min early". */
export function describeOutside(seconds: number): string {
  const size = Math.abs(seconds);
  const parts = [
    [Math.floor(size / 3600), 'h'],
    [Math.floor(size / MINUTE) % 60, 'min'],
    [size < 3600 ? size % MINUTE : 0, 's'],
  ] as const;
  const amount = parts.flatMap(([count, unit]) => (count > 0 ? `${count} ${unit}` : [])).join(' ');
  return `${amount} ${seconds < 0 ? 'early' : 'late'}`;
}

/** "11:55 AM to 12:05 PM". */
export function describeWindow({ time, minutesBefore, minutesAfter }: TurnInWindow, locale: string): string {
  const at = (minutes: number) => formatClock(new Date(localTimeOf(time).getTime() + minutes * MINUTE * 1000), locale);
  return minutesBefore + minutesAfter === 0 ? at(0) : `${at(-minutesBefore)} to ${at(minutesAfter)}`;
}
