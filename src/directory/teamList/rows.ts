import Papa from 'papaparse';

import { Refusal, unreadableFile } from '../../base/refusal';
import { LIMITS } from '../../contest/limits';
import { formatCount } from '../../text/wording';
import { unguarded } from '../csv';

export interface SheetRow {
  /** As a spreadsheet counts it: from 1, with blank rows. */
  readonly number: number;
  readonly cells: readonly string[];
}

/** A text file is one sheet with no name. */
export interface Sheet {
  readonly name: string;
  /** Without the blank ones. */
  readonly rows: readonly SheetRow[];
}

export const cellOf = (text: string): string => unguarded(text.trim());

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
      const cells = data.map(cellOf);
      if (cells.some(Boolean)) rows.push({ number, cells });
      if (rows.length >= mostRows) parser.abort();
    },
  });
  return { rows, brokenRow };
}

export const unclosedQuote = (row: number) =>
  unreadableFile(`Row ${row} opens a quotation mark that is never closed. Close it or remove it, and try again.`);

export const tooManyTeams = () =>
  new Refusal('Too many teams', `A list can have at most ${formatCount(LIMITS.directoryTeams)} teams.`);

export const emptyList = () => new Refusal('This list is empty', 'Give it one team on each row.');
