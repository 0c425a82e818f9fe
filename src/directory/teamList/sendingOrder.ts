// Form tools export the newest answer first as often as last, so position does not say which is the correction.
import { mostly } from './contents';
import type { SheetRow } from './rows';
import { bodyOf, type ListTable } from './table';
import type { ListRow } from './types';
import { wordsOf } from './words';

const SAYS_WHEN_SENT =
  /time ?stamp|\bsubmi(t|ssion)|created|completion time|\b(order|entry|registration|purchase|sign ?up|response) date|^date( added| registered| received)?$/;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const STAMP =
  /^(?:[a-z]+day,? )?(\w+)[-/. ]+(\w+)[-/., ]+(\d{1,4})(?:[t, ]+(?:at )?(\d\d?):(\d\d)(?::(\d\d))?\s?([ap]m)?|$)/i;

const monthIn = (part: string) => MONTHS.indexOf(part.slice(0, 3).toLowerCase()) + 1;

/** It only has to sort, so time zones are left aside. NaN for what is no date. */
function timeIn(cell: string, isDayFirst: boolean): number {
  const [, a = '', b = '', c = '', hour = 0, minute = 0, second = 0, half] = STAMP.exec(cell.slice(0, 60)) ?? [];
  const startsWithDay = monthIn(b) > 0 || (isDayFirst && monthIn(a) === 0);
  const [year, month, day] = /^\d{4}$/.test(a) ? [a, b, c] : startsWithDay ? [c, b, a] : [c, a, b];
  const monthNumber = monthIn(month) || Number(month);
  if (!(monthNumber >= 1 && monthNumber <= 12)) return NaN;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return Date.UTC(2000 + (Number(year) % 100), monthNumber - 1, parseInt(day), hours, Number(minute), Number(second));
}

/** 3/4 is read the way that makes dates of more of the column, and otherwise the region's way. */
function timesIn(cells: readonly string[], region: string): number[] {
  const read = (isDayFirst: boolean) => cells.map((cell) => timeIn(cell, isDayFirst));
  const usual = read(region !== 'US');
  const other = usual.every(Number.isFinite) ? usual : read(region === 'US');
  return other.filter(Number.isFinite).length > usual.filter(Number.isFinite).length ? other : usual;
}

/** For each row that says when it was sent, a number that is higher for a later one. */
export function sendingOrder(table: ListTable, region: string): Map<SheetRow, number> {
  const body = bodyOf(table);
  const column = (at: number) => body.map(({ cells }) => cells[at] ?? '');
  const at = table.mapping.findIndex(
    (_, each) =>
      SAYS_WHEN_SENT.test(wordsOf(table.headings?.cells[each] ?? '')) &&
      mostly(column(each), (cell) => timeIn(cell, true) > 0 || timeIn(cell, false) > 0),
  );
  const times = at < 0 ? [] : timesIn(column(at), region);
  const dated = body.map((row, each) => ({ row, time: times[each] ?? NaN })).filter(({ time }) => time > 0);
  // Rows of one day, or one minute, keep to the way that the list runs.
  const isNewestFirst = (dated[0]?.time ?? 0) > (dated.at(-1)?.time ?? 0);
  const inOrder = (isNewestFirst ? dated.reverse() : dated).sort((a, b) => a.time - b.time);
  return new Map(inOrder.map(({ row }, order) => [row, order]));
}

/** False where either does not say. */
export const sentBefore = (a: ListRow, b: ListRow): boolean => (a.sent ?? Infinity) < (b.sent ?? -Infinity);
