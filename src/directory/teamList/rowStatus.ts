import { keysOf } from '../likeness';
import { once } from './placement';
import { sentBefore } from './sendingOrder';
import { positionsOf } from './sources';
import { isWithdrawal, meansLeaving, type Verdict, verdictOn } from './status';
import type { ListTable } from './table';
import type { ListRow } from './types';
import { quoted } from './words';

const MENTIONS_LEAVING = /\b(cancell?ed|withdr(ew|awn)|refunded|dropped out|not coming|wait ?list(ed)?)\b/i;

/** A row's status comes from its status columns, or else from a bare "Cancelled" typed in place of a detail. */
export function createStatusReader(table: ListTable) {
  const statuses = positionsOf(table, 'status').map((at) => ({
    at,
    judge: once((status) => verdictOn(status, table.headings?.cells[at])),
  }));
  const details = positionsOf(
    table,
    'name',
    'captainName',
    'phone',
    'email',
    'notes',
    'site',
    'division',
    'turnInNumber',
  );
  const notes = positionsOf(table, 'notes');

  /** `afterName` is what followed the team's name in its own cell. Notes in our own export are only notes. */
  return (cells: readonly string[], afterName: string, isOurs: boolean): Verdict => {
    const cellsAt = (positions: readonly number[]) => (isOurs ? [] : positions.flatMap((at) => cells[at] || []));
    const verdicts = [
      ...statuses.flatMap(({ at, judge }) => (cells[at] ? judge(cells[at]) : [])),
      ...[afterName, ...cellsAt(details)].filter(isWithdrawal).map((status) => verdictOn(status)),
      ...cellsAt(notes)
        .filter((note) => MENTIONS_LEAVING.test(note))
        .map((note): Verdict => ({ flag: `Its notes say ${quoted(note)}. Check that it is taking part.` })),
    ];
    return verdicts.find(({ skipped }) => skipped) ?? verdicts.find(({ flag }) => flag) ?? {};
  };
}

const comesAfter = (a: ListRow, b: ListRow) => sentBefore(b, a) || (a.line > b.line && !sentBefore(a, b));

/** A team may have sent the form again to pull out, or only had a second payment refunded. A person must say which. */
export function withWithdrawalsFlagged(rows: readonly ListRow[]): readonly ListRow[] {
  const withdrawals = new Map<string, ListRow>();
  for (const row of rows.filter(({ skipped }) => skipped && meansLeaving(skipped))) {
    const known = withdrawals.get(keysOf(row.details).name);
    if (!known || comesAfter(row, known)) withdrawals.set(keysOf(row.details).name, row);
  }
  return rows.map((row) => {
    const later = withdrawals.size > 0 && !row.skipped && withdrawals.get(keysOf(row.details).name);
    if (!later || !comesAfter(later, row)) return row;
    const flag = `Row ${later.line} has this name too, and says ${quoted(later.skipped ?? '')}. Check that it is taking part.`;
    return { ...row, flags: [...row.flags, flag] };
  });
}
