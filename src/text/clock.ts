const formats = new Map<string, Intl.DateTimeFormat>();

/** A time of day as the locale writes it: "12:05 PM" or "12:05:20 PM". */
export function formatClock(instant: Date, locale: string, precision: 'minutes' | 'seconds' = 'minutes'): string {
  const key = `${locale} ${precision}`;
  const second = precision === 'seconds' ? '2-digit' : undefined;
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', second });
  formats.set(key, format);
  return format.format(instant);
}

/** The same instant, written with this device's distance from UTC: "2027-05-15T12:00:00.000-05:00". */
export function withLocalOffset(instant: string): string {
  const ahead = -new Date(instant).getTimezoneOffset();
  const local = new Date(Date.parse(instant) + ahead * 60_000).toISOString();
  const offset = new Date(Math.abs(ahead) * 60_000).toISOString().slice(11, 16);
  return local.replace('Z', `${ahead < 0 ? '-' : '+'}${offset}`);
}

/** A date that reads here as the clock did where the instant was written. One in UTC does not say where that was. */
export const onItsOwnClock = (instant: string): Date => new Date(instant.replace(/[+-]\d\d:\d\d$/, ''));
