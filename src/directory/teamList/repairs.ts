// Undoes what spreadsheets and word processors do to a cell.
import { isSheetError, quoted } from './words';

/** Without what keeps a cell from being taken for a number: `="06103"` or `'06103`. */
const asTyped = (cell: string) => /^="(.*)"$|^'(?=[\d(+])(.*)$/.exec(cell)?.slice(1).join('') ?? cell;

/** `8165550102.0` and `8,165,550,102` as their digits. */
export const plainNumber = (cell: string): string =>
  asTyped(cell)
    .replace(/^(\d+|\d{1,3}(?:,\d{3})+)[.,]0{1,2}$/, '$1')
    .replace(/^\d{1,3}(,\d{3})+$/, (grouped) => grouped.replace(/,/g, ''));

const SCIENTIFIC = /^(\d)[.,]?(\d*)e\+?(\d{1,2})$/i;
// Rounded for display and then saved, or +1-816-555-0102 worked out as a sum.
const CALCULATED = /^\d{5,7}0{5}$|^-\d{1,5}$/;

const PHONE_LABEL = /^(tel|ph|phone|cell|mobile|home)[.:]? ?(?=[\d(+])| \(?(cell|mobile|home)\)?$/i;

export const isScientific = (cell: string): boolean => SCIENTIFIC.test(cell);

/** A phone whose digits are gone comes back blank with a flag, so that it never replaces a good one. */
export function repairedPhone(cell: string): { phone: string; flag?: string } {
  const phone = plainNumber(cell).replace(PHONE_LABEL, '');
  const [, first, rest = '', exponent] = SCIENTIFIC.exec(phone) ?? [];
  if (first && rest.length === Number(exponent)) return { phone: first + rest };
  if (!first && !CALCULATED.test(phone) && !isSheetError(phone)) return { phone };
  return {
    phone: '',
    flag: `A spreadsheet turned the phone into ${quoted(cell)}, so it is left out. Type it in again.`,
  };
}

const ZIPS_START_WITH_ZERO =
  /^(ct|conn|ma|mass|me|nh|nj|ny|ri|vt|pr|vi|ae|connecticut|massachusetts|maine|new (hampshire|jersey|york)|rhode island|vermont|puerto rico)$/i;
const UNITED_STATES = /^(us|usa|united states( of america)?)$/i;

/** Other countries have postal codes of four digits, so the zero goes back only on an American one. */
export function repairedZip(cell: string, state: string, country: string, region: string): string {
  const zip = plainNumber(cell);
  const isAmerican = UNITED_STATES.test(country.replace(/\./g, '') || (state ? 'US' : region));
  if (!isAmerican || (state && !ZIPS_START_WITH_ZERO.test(state.replace(/\./g, '')))) return zip;
  if (/^\d{3,4}$/.test(zip)) return zip.padStart(5, '0');
  return /^\d{4}-?\d{4}$/.test(zip) ? `0${zip.slice(0, 4)}-${zip.slice(-4)}` : zip;
}

/** Out of a link, or `Ann Lee <ann@example.com>`. */
export const repairedEmail = (cell: string): string =>
  /^[^<>@]*<([^<>\s]+@[^<>\s]+)>$/.exec(cell)?.[1] ?? cell.replace(/^mailto:/i, '');

// No name starts with one of these. A dash that also ends the name is its decoration.
const SURE_MARK = /^(?:\(?\d{1,4}(?:\.?\)|\.)\s+|[•◦▪▫■●○‣⁃·➢☐\uf0b7]\s*|([-–—])\s+(?!.*\1$))(?=\S)/;
// Names do start with these: "3 Little Pigs", "#1 Smokers", "4-Alarm", "*Smokers".
const NUMBER = /^#?(\d{1,4})(?:\s*[-–—:]\s*|[.)](?!\d)|\s+)(?=\S)/;
const BULLET = /^(?:[-–](?![-–])|\*(?!.*\*$))\s*(?=\S)(?!.*[-–]$)/;
const FEWEST_TO_COUNT_UP = 3;

function countsUp(names: readonly string[]): boolean {
  const numbers = names.flatMap((name) => NUMBER.exec(name)?.[1] ?? []).map(Number);
  const inStep = numbers.filter((number, at) => number === (numbers[at - 1] ?? 0) + 1 || number % 100 === 1);
  const startsAtOne = (numbers[0] ?? 0) % 100 === 1;
  return startsAtOne && inStep.length >= Math.max(FEWEST_TO_COUNT_UP, names.length * 0.8);
}

/** How to take the list marks off these names. A mark that could start a name goes only where the whole list has it. */
export function listMarksOf(names: readonly string[]): { strip: (name: string) => string; doubt?: string } {
  const without = (mark: RegExp) => (name: string) => name.replace(SURE_MARK.test(name) ? SURE_MARK : mark, '');
  const unmarked = names.filter((name) => !SURE_MARK.test(name));
  if (unmarked.length > names.length / 2 && countsUp(unmarked)) {
    const [example = ''] = unmarked.filter((name) => NUMBER.test(name));
    const doubt = `The names are numbered in order, so the numbers are taken off, as in ${quoted(example)}.`;
    return { strip: without(NUMBER), doubt };
  }
  const isBulleted = names.filter((name) => BULLET.test(name) || SURE_MARK.test(name)).length > names.length / 2;
  return { strip: without(isBulleted ? BULLET : SURE_MARK) };
}
