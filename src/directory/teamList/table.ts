import { PLAIN_CONTEST } from './columns';
import { type Guess, guessColumns } from './guess';
import { findHeadings, type Headings, MOST_COLUMNS } from './headingRows';
import { emptyList, type SheetRow, tooManyTeams } from './rows';
import { MOST_ROWS, rowsOfText } from './text';
import type { ListTarget } from './types';
import { isPlaceholder } from './words';

/** A team list's cells, and how they are to be read. The user can correct the headings and the mapping. */
export interface ListTable extends Guess {
  readonly rows: readonly SheetRow[];
  readonly target: ListTarget;
  readonly headings?: Headings;
}

export const bodyOf = ({ rows, headings }: Pick<ListTable, 'rows' | 'headings'>): readonly SheetRow[] =>
  headings ? rows.slice(headings.at + headings.rowCount) : rows;

/** It says one thing. Some exports repeat a merged cell in each of its columns. */
export function isLone({ cells }: SheetRow): boolean {
  const first = cells.find(Boolean);
  return cells.every((cell) => !cell || cell === first);
}

/** Works out the columns afresh under these headings. */
export function tableUnder(headings: Headings | undefined, rows: readonly SheetRow[], target: ListTarget): ListTable {
  const lastFilled = (last: number, { cells }: SheetRow) => Math.max(last, cells.findLastIndex(Boolean));
  const width = Math.min(MOST_COLUMNS, rows.reduce(lastFilled, 0) + 1);
  const body = bodyOf({ rows, headings });
  // Section headings say nothing about the column that they stand in.
  const full = body.filter((row) => !isLone(row));
  const telling = full.length > body.length / 3 ? full : body;
  const columns = Array.from({ length: width }, (_, at) => ({
    heading: headings?.cells[at] ?? '',
    values: telling.map(({ cells }) => cells[at] ?? '').filter((cell) => cell && !isPlaceholder(cell)),
  }));
  return { rows, target, headings, ...guessColumns(columns, target) };
}

export function tableOf(rows: readonly SheetRow[], target: ListTarget): ListTable {
  if (rows.length === 0) throw emptyList();
  if (rows.length > MOST_ROWS) throw tooManyTeams();
  return tableUnder(findHeadings(rows), rows, target);
}

/** Reads a file's text or pasted rows. */
export const readTable = (text: string, target = PLAIN_CONTEST): ListTable => tableOf(rowsOfText(text), target);
