import Papa from 'papaparse';

import { unreadableFile } from '../../base/refusal';
import { unguarded } from '../csv';

export interface SheetRow {
  /** As a spreadsheet counts it: from 1, with blank rows. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** Makes well-formed CSV of two things that people type: a space before a quoted cell, and `"Big" Al’s BBQ`. */
function mendQuotes(text: string, separator: string): string {
  const inCell = `[^\\${separator}\\n]`;
  const cell = new RegExp(` *("[^"]*(?:""[^"]*)*") *(?!${inCell})|${inCell}+`, 'g');
  return text.replace(cell, (whole, quoted: string | undefined) => {
    const opensWithQuotedWord = /^"[^"]*"/.test(whole);
    return quoted ?? (opensWithQuotedWord ? `"${whole.replace(/"/g, '""')}"` : whole);
  });
}

interface Split {
  /** Without the blank ones. */
  readonly rows: readonly SheetRow[];
  /** The first row on which a quote is never closed. */
  readonly brokenRow?: number;
}

/** Stops after `mostRows` that are not blank. */
export function splitRows(text: string, separator: string, mostRows: number): Split {
  const rows: SheetRow[] = [];
  let number = 0;
  let brokenRow: number | undefined;
  Papa.parse<string[]>(mendQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }, parser) {
      number += 1;
      if (errors.length > 0) brokenRow ??= number;
      const cells = data.map((cell) => unguarded(cell.trim()));
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length >= mostRows) parser.abort();
    },
  });
  return { rows, brokenRow };
}

export const unclosedQuote = (row: number) =>
  unreadableFile(`Row ${row} opens a quotation mark that is never closed. Close it or remove it, and try again.`);

/** Enough of a cell or a row to know it by, without halving an emoji. */
export const excerpt = (text: string): string => /^[^]{0,80}/u.exec(text)?.[0] ?? '';
