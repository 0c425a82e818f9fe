import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

// Text that already starts with apostrophes is guarded too, so that taking one off always restores it.
const NEEDS_GUARD = /^'*[=+\-@\t\r]/;

/** A file that Excel opens with accents intact, and in which no cell runs as a formula. */
export const writeCsv = (rows: readonly (readonly (string | number)[])[]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse([...rows], { escapeFormulae: NEEDS_GUARD })}\r\n`;

/** A cell as it was before `writeCsv` guarded it. */
export const unguarded = (cell: string): string =>
  cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
