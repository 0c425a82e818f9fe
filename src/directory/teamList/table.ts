import { Refusal } from '../../base/refusal';
import { LIMITS } from '../../contest/limits';
import { formatCount } from '../../text/wording';
import { countMapped, type Mapping, mappingOf } from './columns';
import { type SheetRow, splitRows, unclosedQuote } from './rows';

/** A team list's cells, and how they are to be read. The user can correct the last two. */
export interface ListTable {
  readonly rows: readonly SheetRow[];
  /** Where the headings were found, or else the first row. */
  readonly likelyHeadingsAt: number;
  /** The position in `rows` of the headings, or null where there are none. */
  readonly headingsAt: number | null;
  readonly mapping: Mapping;
}

// A tab comes first, so that a list of one column keeps the commas in its names.
const SEPARATORS = ['\t', ',', ';', '|'] as const;
const SEPARATOR_LINE = /^"?sep=([\t,;|:^~])"?[\t,;]*\n/i;
const SAMPLE = { characters: 50_000, rows: 30 };
const MOST_COLUMNS = 200;

export const tooManyTeams = () =>
  new Refusal('Too many teams', `A list can have at most ${formatCount(LIMITS.directoryTeams)} teams.`);

function findHeadings(rows: readonly SheetRow[]) {
  const candidates = rows.slice(0, SAMPLE.rows).map(({ cells }, at) => {
    const mapping = mappingOf(cells.slice(0, MOST_COLUMNS));
    return { at, mapping, known: countMapped(mapping), width: cells.length };
  });
  // Further down, one known word is more likely a team called "The Pitmaster" than a heading.
  const likely = candidates.filter(
    ({ at, known, mapping }) => known > 1 || (known > 0 && (at === 0 || mapping.includes('name'))),
  );
  return likely.sort((a, b) => b.known - a.known || b.width - a.width)[0];
}

const isMostlySplit = (rows: readonly SheetRow[]) =>
  rows.length === 0 || rows.filter(({ cells }) => cells.length > 1).length > rows.length / 2;

/** The one that shows the most headings. Counting cells is misled by title rows and by commas in addresses. */
function findSeparator(text: string): string {
  const trials = SEPARATORS.map((separator) => {
    const { rows } = splitRows(text.slice(0, SAMPLE.characters), separator, SAMPLE.rows);
    const { known = 0, width = Number(isMostlySplit(rows)) } = findHeadings(rows) ?? {};
    return { separator, known, width };
  });
  return trials.sort((a, b) => b.known - a.known || b.width - a.width)[0]?.separator ?? SEPARATORS[0];
}

function readRows(typed: string): readonly SheetRow[] {
  const whole = typed.replace(/^\uFEFF+|\u001a/g, '').replace(/\r\n?/g, '\n');
  // Excel obeys this line and does not show it.
  const [separatorLine = '', named] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(separatorLine.length);
  const mostRows = LIMITS.directoryTeams + SAMPLE.rows;
  const { rows, brokenRow } = splitRows(text, named ?? findSeparator(text), mostRows + 1);
  if (brokenRow) throw unclosedQuote(brokenRow);
  if (rows.length === 0) throw new Refusal('This list is empty', 'Give it one team on each row.');
  if (rows.length > mostRows) throw tooManyTeams();
  return rows;
}

/** Reads a file's text or pasted rows. One column without a heading is taken as team names. */
export function readTable(text: string): ListTable {
  const rows = readRows(text);
  const headings = findHeadings(rows);
  const lastFilled = (last: number, { cells }: SheetRow) => Math.max(last, cells.findLastIndex(Boolean));
  const width = Math.min(MOST_COLUMNS, rows.reduce(lastFilled, 0) + 1);
  const known: Mapping = headings?.mapping ?? (width === 1 ? ['name'] : []);
  const mapping = Array.from({ length: width }, (_, position) => known[position] ?? null);
  return { rows, likelyHeadingsAt: headings?.at ?? 0, headingsAt: headings?.at ?? null, mapping };
}

export const headingsOf = ({ rows, headingsAt }: ListTable): readonly string[] | undefined =>
  headingsAt === null ? undefined : rows[headingsAt]?.cells;
