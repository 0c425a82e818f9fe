import type { Column } from './columns';
import { headingAt } from './guess';
import { findHeadings } from './headingRows';
import { bodyOf, type ListTable, tableUnder } from './table';
import { excerpt } from './words';

export interface ColumnSample {
  readonly position: number;
  readonly heading: string;
  /** The column's first value. */
  readonly example: string;
  readonly holds: Column | null;
}

/** The columns that have anything in them, for the user to correct. */
export function columnsOf(table: ListTable): ColumnSample[] {
  const headings = table.headings?.cells ?? [];
  const body = bodyOf(table);
  return table.mapping.flatMap((holds, position) => {
    const example = excerpt(body.find(({ cells }) => cells[position])?.cells[position] ?? '');
    const heading = excerpt(headingAt(headings, position));
    return headings[position] || example ? [{ position, heading, example, holds }] : [];
  });
}

const JOINED: readonly (Column | null)[] = ['address', 'areaCode', 'notes', 'status', 'categories'];
const RIVALS: Partial<Record<Column, readonly (Column | null)[]>> = {
  captainName: ['firstName', 'lastName'],
  firstName: ['captainName'],
};

/** The user's choice wins over any other column of its kind, unless columns of that kind are joined. */
export function withColumn(table: ListTable, position: number, holds: Column | null): ListTable {
  const displaced = (other: Column | null) =>
    holds && ((other === holds && !JOINED.includes(holds)) || RIVALS[holds]?.includes(other));
  const mapping = table.mapping.map((other, at) => (at === position ? holds : displaced(other) ? null : other));
  const doubts = new Map([...table.doubts].filter(([at]) => at !== position && mapping[at]));
  return { ...table, mapping, doubts };
}

/** Turned off, the headings become a row like any other and the columns stay as they are. */
export function withHeadings(table: ListTable, hasHeadings: boolean): ListTable {
  const { rows, target } = table;
  if (!hasHeadings && table.mapping.includes('name')) return { ...table, headings: undefined };
  const headings = findHeadings(rows) ?? { at: 0, rowCount: 1, cells: rows[0]?.cells ?? [] };
  const guessed = tableUnder(hasHeadings ? headings : undefined, rows, target);
  return guessed.mapping.includes('name') ? guessed : { ...table, headings: guessed.headings };
}
