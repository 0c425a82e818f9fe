const formats = new Map<string, Intl.DateTimeFormat>();

/** A time of day as the locale writes it: "12:05 PM" or "12:05:20 PM". */
export function formatClock(instant: Date, locale: string, precision: 'minutes' | 'seconds' = 'minutes'): string {
  const key = `${locale} ${precision}`;
  const second = precision === 'seconds' ? '2-digit' : undefined;
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', second });
  formats.set(key, format);
  return format.format(instant);
}
