import { strToU8, zipSync } from 'fflate';

export type Cell = string | number | boolean;

const escaped = (text: string) => text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);

function cellXml(value: Cell, place: string): string {
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${place}" t="b"><v>${Number(value)}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const rowsXml = (rows: readonly (readonly Cell[])[]) =>
  rows
    .map((cells, row) => {
      const xml = cells.map((value, column) => cellXml(value, `${String.fromCharCode(65 + column)}${row + 1}`));
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** An .xlsx file of these sheets, each given as rows or as the XML of its rows. */
export function workbookOf(
  sheets: Record<string, readonly (readonly Cell[])[] | string>,
  states: Record<string, string> = {},
): Uint8Array {
  const all = Object.entries(sheets);
  const schemas = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const stateOf = (name: string) => (states[name] ? ` state="${states[name]}"` : '');
  const listed = all.map(
    ([name], at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}"${stateOf(name)} r:id="s${at}"/>`,
  );
  const links = all.map(
    (_, at) => `<Relationship Id="s${at}" Type="${schemas}/worksheet" Target="worksheets/${at}.xml"/>`,
  );
  const parts = [
    ['xl/workbook.xml', `<workbook xmlns:r="${schemas}"><sheets>${listed.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ...all.map(([, rows], at) => [
      `xl/worksheets/${at}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])));
}
