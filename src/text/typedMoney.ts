import { centsPerUnit, decimalsOf, decimalsShown, type MoneyStyle, numberFormat } from './money';

/** Evens out what keyboards and formats differ in: kinds of space and apostrophe, width and direction marks. */
const evened = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u061c\u200e\u200f]/g, '')
    .replace(/’/g, "'")
    .trim();

function inAsciiDigits(text: string, locale: string): string {
  const digits = [...'0123456789'].map((digit) => numberFormat(locale, 0).format(Number(digit)));
  return [...evened(text)].map((each) => (digits.includes(each) ? digits.indexOf(each) : each)).join('');
}

/** Read from a written sample, since Hermes lacks `formatToParts` on iOS. */
function separatorsOf(locale: string) {
  const marks = inAsciiDigits(numberFormat(locale, 1).format(1234567.5), locale).replace(/\d/g, '');
  return { group: marks.charAt(0), decimal: marks.slice(-1) };
}

const squeezed = (text: string) => text.replace(/\s/g, '').toUpperCase();

/** "CAD", "CA$", "$" or nothing. Any other letters, such as the k of "1k", change the meaning. */
function isSignOf({ currency, locale }: MoneyStyle, text: string): boolean {
  const sign = squeezed(inAsciiDigits(numberFormat(locale, 0, currency).format(0), locale).replace('0', ''));
  return ['', currency, sign, sign.replace(/[A-Z]/g, '')].includes(squeezed(text));
}

/** An amount as its field shows it, with no sign. */
export const amountAsTyped = (cents: number, style: MoneyStyle): string =>
  numberFormat(style.locale, decimalsShown(cents, style)).format(cents / centsPerUnit(style.currency));

export type ReadAmount = { cents: number; error?: undefined } | { cents?: undefined; error: string };

/** In threes, or as in India. A separator anywhere else is more likely a decimal mark from another locale. */
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}(_\d{2,3})*_\d{3})$/;

/** Reads an amount as the locale writes it. Blank is 0. */
export function readAmount(typed: string, style: MoneyStyle): ReadAmount {
  const text = inAsciiDigits(typed, style.locale);
  if (text === '') return { cents: 0 };
  if (/^\D*[-−–(].*\d/.test(text)) return { error: 'A prize cannot be negative.' };

  const { group, decimal } = separatorsOf(style.locale);
  const decimals = decimalsOf(style.currency);
  const examples = [1000, ...(decimals > 0 ? [62.5] : [])].map((units) => units * centsPerUnit(style.currency));
  const unreadable = {
    error: `Enter an amount, such as ${examples.map((each) => amountAsTyped(each, style)).join(' or ')}.`,
  };

  const [, before = '', figure, after = ''] = /^(\D*)(\d(?:.*\d)?)(\D*)$/.exec(text) ?? [];
  const startsAtMark = before.endsWith(decimal) && !isSignOf(style, before + after);
  const sign = (startsAtMark ? before.slice(0, -1) : before) + (after === decimal ? '' : after);
  if (!figure || figure.includes('_') || !isSignOf(style, sign)) return unreadable;

  const [whole = '', fraction = '', extra] = ((startsAtMark ? decimal : '') + figure).split(decimal);
  const grouped = whole.split(group).join('_');
  if (extra !== undefined || !WHOLE_PART.test(grouped) || /\D/.test(fraction)) return unreadable;
  // "1.000" may mean a thousand, so three zeros are not passed over as two are.
  if (fraction.length > decimals && !/^00?$/.test(fraction)) {
    return { error: decimals > 0 ? `Use at most ${decimals} decimals.` : `${style.currency} has no decimals.` };
  }
  return { cents: Number(grouped.replace(/_/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals)) };
}
