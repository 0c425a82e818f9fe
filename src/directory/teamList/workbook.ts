import { strFromU8, strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { Refusal, unreadableFile } from '../../base/refusal';
import { checkFileSize, TEAM_LIST_LIMIT } from '../../contest/limits';
import { SAVE_AS } from './decode';
import { MOST_COLUMNS } from './headingRows';
import { cellOf, type Sheet } from './rows';

const UNPACKED_LIMIT = { ...TEAM_LIST_LIMIT, kind: 'What a workbook unpacks to' };
// A piece this small can unpack to 16 MB at most, which bounds the work done past the limit.
const PIECE = 16_384;
const EXCEL_ROWS = 1_048_576;
const MOST_CELLS = 5_000_000;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)(?=\s)[^<>]*?\sr\s*=\s*["']([A-Z]*)([^"'<]*)["']([^<>]*)/g;
const WORKBOOK = 'xl/workbook.xml';
const HIDDEN_SHEET = /<((?:\w+:)?sheet)(?=\s)[^<>]*\sstate\s*=\s*["'](?:hidden|veryHidden)["'][^<>]*>(?:\s*<\/\1>)?/g;

/** By a file that only they hold. */
const OTHER_ZIPS: readonly (readonly [RegExp, string])[] = [
  [/^Index(\/.*\.iwa|\.zip)$/, 'It is a Numbers file. In Numbers, export it to Excel or CSV.'],
  [/^content\.xml$/, `It is an OpenDocument file, such as .ods. ${SAVE_AS}`],
  [/^xl\/workbook\.bin$/, `It is a binary workbook (.xlsb). ${SAVE_AS}`],
  [/^word\//, 'It is a Word document. Copy its rows and paste them here.'],
];

/** The XML parts. The sizes that a zip states can be false, so the limit counts what really comes out. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const parts = new Map<string, Uint8Array>();
  let size = 0;
  const unzip = new Unzip((file) => {
    const refusal = OTHER_ZIPS.find(([pattern]) => pattern.test(file.name))?.[1];
    if (refusal) throw unreadableFile(refusal);
    if (!/^xl\/.*\.(xml|rels)$/.test(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      checkFileSize((size += piece.length), UNPACKED_LIMIT);
      pieces.push(piece);
      if (isLast) parts.set(file.name, joinedBytes(pieces));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE)
    unzip.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
  if (!parts.has(WORKBOOK)) throw unreadableFile('It is a zip archive, not a workbook. Unzip it first.');
  return Object.fromEntries(parts);
}

function joinedBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}

/** The library fills in every blank up to a sheet's last cell, so one stray value far out would use all memory. */
function checkExtents(parts: readonly Uint8Array[]): void {
  let cells = 0;
  for (const part of parts) {
    let [rows, columns] = [0, 1];
    for (const [, letters = '', row, rest = ''] of strFromU8(part).matchAll(ROW_OR_CELL)) {
      if (!(Number(row) <= EXCEL_ROWS)) throw new RangeError('No such row');
      if (!letters || rest.endsWith('/')) continue;
      rows = Math.max(rows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
    }
    cells += rows * columns;
  }
  if (cells > MOST_CELLS) throw unreadableFile('It has values far outside its list. Copy the list to a new workbook.');
}

/** A hidden sheet holds a form's drop-down lists or an earlier year, and its owner may not know of it. */
const withoutHiddenSheets = (parts: Record<string, Uint8Array>) => ({
  ...parts,
  [WORKBOOK]: strToU8(strFromU8(parts[WORKBOOK] as Uint8Array).replace(HIDDEN_SHEET, '')),
});

const textOf = (value: unknown) =>
  value instanceof Date
    ? (value.toJSON() ?? '').replace(/T00:00.*|:\d\d\.\d+Z/, '').replace('T', ' ')
    : cellOf(String(value ?? ''));

/** The sheets that an .xlsx file shows. */
export async function sheetsOfWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    checkExtents(Object.values(parts));
    // Packed again without compression, since the library would unpack a large part in a Worker, which phones lack.
    const sheets = await readXlsxFile(zipSync(withoutHiddenSheets(parts), { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, at) => ({ number: at + 1, cells: values.slice(0, MOST_COLUMNS).map(textOf) }))
        .filter(({ cells }) => cells.some(Boolean)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableFile(`The workbook is damaged or cut short. ${SAVE_AS}`);
  }
}
