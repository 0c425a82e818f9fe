import type { Column } from './columns';
import { excerpt } from './rows';
import { headingsOf, type ListTable } from './table';

export interface ColumnSample {
  readonly position: number;
  readonly heading: string;
  /** The column's first value. */
  readonly example: string;
  readonly holds: Column | null;
}

/** The columns that have anything in them, for the user to correct. */
export function columnsOf(table: ListTable): ColumnSample[] {
  const headings = headingsOf(table) ?? [];
  const body = table.rows.slice((table.headingsAt ?? -1) + 1);
  return table.mapping.flatMap((holds, position) => {
    const heading = excerpt(headings[position] ?? '');
    const example = excerpt(body.find(({ cells }) => cells[position])?.cells[position] ?? '');
    return heading || example ? [{ position, heading: heading || `Column ${position + 1}`, example, holds }] : [];
  });
}

const JOINED: readonly (Column | null)[] = ['address', 'notes'];

/** The user's choice wins over any other column of its kind, unless columns of that kind are joined. */
export function withColumn(table: ListTable, position: number, holds: Column | null): ListTable {
  const displaced = (other: Column | null) => other === holds && !JOINED.includes(holds);
  const mapping = table.mapping.map((other, at) => (at === position ? holds : displaced(other) ? null : other));
  return { ...table, mapping };
}
