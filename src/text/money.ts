// ISO 4217's minor units. Engines disagree about some, and a stored amount must mean the same on every device.
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

export const centsPerUnit = (currency: string): number => 10 ** decimalsOf(currency);

const formats = new Map<string, Intl.NumberFormat>();

/** Making a format costs far more than using one. Without a currency, it writes a bare number. */
export function numberFormat(locale: string, decimals: number, currency?: string): Intl.NumberFormat {
  const key = [locale, decimals, currency].join();
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formats.set(key, format);
  return format;
}

export interface MoneyStyle {
  readonly currency: string;
  readonly locale: string;
  /** Whole amounts show their decimals too, so that a column lines up. */
  readonly aligned?: boolean;
}

export const decimalsShown = (cents: number, { currency, aligned }: MoneyStyle): number =>
  aligned || cents % centsPerUnit(currency) !== 0 ? decimalsOf(currency) : 0;

/** "$1,000", "$62.50". */
export const formatMoney = (cents: number, style: MoneyStyle): string =>
  numberFormat(style.locale, decimalsShown(cents, style), style.currency).format(cents / centsPerUnit(style.currency));

/** "1000.00", as a program reads it. */
export const plainMoney = (cents: number, currency: string): string =>
  (cents / centsPerUnit(currency)).toFixed(decimalsOf(currency));
