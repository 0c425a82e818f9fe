const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The local day of an instant, as `YYYY-MM-DD`. */
export const calendarDateOf = (instant: Date): string =>
  `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;

/** Local noon of a calendar date. A bare date would be read as UTC, a day early in the Americas. */
export const localNoonOf = (date: string): Date => new Date(`${date}T12:00:00`);

/** The local time of an instant, as `HH:MM`. */
export const wallClockOf = (instant: Date): string =>
  `${twoDigits(instant.getHours())}:${twoDigits(instant.getMinutes())}`;

/** A wall-clock time, on a day when no clock changes. */
export const localTimeOf = (time: string): Date => new Date(`2001-01-15T${time}:00`);

export const formatCalendarDate = (date: string, locale: string): string =>
  new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'long', day: 'numeric' }).format(localNoonOf(date));

export const formatInstant = (instant: string, locale: string): string =>
  new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  }).format(new Date(instant));
