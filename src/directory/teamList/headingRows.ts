// Finds a sheet's headings, which may lie under a title and take two rows.
import { looksLikeContact, looksLikeDate, looksLikeNumber, mostly } from './contents';
import { readHeading } from './headings';
import type { SheetRow } from './rows';
import { isPlaceholder, joined } from './words';

export interface Headings {
  /** The position of their first row. */
  readonly at: number;
  readonly rowCount: number;
  /** One for each column, with both rows' words. */
  readonly cells: readonly string[];
}

export const ROWS_TO_SEARCH = 30;
export const MOST_COLUMNS = 200;

// What survey tools put under a question that has no parts.
const SURVEY_FILLER = /^((open-ended )?response|\{"ImportId".*)$/i;
const NAMELIKE = /^the |pit ?boss|. bbq|^bbq (?!teams?$)|^(main|home|best) (street|teams?)$/i;
const ROWS_OF_TITLE = 10;
const LONE_PART = /^(first|last|middle|suffix)$/i;

const meaningsIn = (cells: readonly string[]) =>
  cells.slice(0, MOST_COLUMNS).flatMap((cell) => {
    const meaning = readHeading(cell)?.meaning;
    return meaning && meaning !== 'other' ? [meaning] : [];
  });

const countKnown = (cells: readonly string[]) => new Set(meaningsIn(cells)).size;

const holdsData = (cells: readonly string[]) => cells.slice(0, MOST_COLUMNS).some(looksLikeContact);

/** One known word is often a team's name: "The Pitmaster", "Main Street BBQ", "BBQ Crew". */
function isHeadingsByOneWord(cells: readonly string[], at: number): boolean {
  return cells.slice(0, MOST_COLUMNS).some((cell) => {
    const { meaning = 'other', loose } = readHeading(cell) ?? {};
    if (meaning === 'teamName') return true;
    if (loose || meaning === 'other' || meaning === 'company' || NAMELIKE.test(cell)) return false;
    return at === 0 || (at < ROWS_OF_TITLE && (meaning === 'team' || meaning === 'bareName'));
  });
}

/** The row that names the most things, and how many. */
export function likeliestRow(rows: readonly SheetRow[]): { at: number; known: number; width: number } | undefined {
  const searched = rows.slice(0, ROWS_TO_SEARCH);
  const countFilled = (cells: readonly string[]) => cells.filter(Boolean).length;
  const isWide = searched.some(({ cells }) => countFilled(cells) > 2);
  const likely = searched.flatMap(({ cells }, at) => {
    const known = holdsData(cells) ? 0 : countKnown(cells);
    const isTitle = isWide && countFilled(cells) === 1;
    return known > 1 || (known > 0 && !isTitle && isHeadingsByOneWord(cells, at))
      ? [{ at, known, width: cells.length }]
      : [];
  });
  return likely.sort((a, b) => b.known - a.known || b.width - a.width)[0];
}

/** An upper cell spans the blanks to its right, as a merged one does. */
function combined(upper: readonly string[], lower: readonly string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [above = '', below = ''] = [upper[at], lower[at]];
    group = above || (below && group);
    return joined([group, SURVEY_FILLER.test(below) || below === group ? '' : below], ' - ');
  });
}

function continuesHeadings(cells: readonly string[]): boolean {
  if (holdsData(cells) || cells.some((cell) => looksLikeNumber(cell) || looksLikeDate(cell))) return false;
  const known = meaningsIn(cells).length;
  return cells.some((cell) => SURVEY_FILLER.test(cell)) || (known > 1 && known > cells.filter(Boolean).length / 2);
}

/** "Captain" over "Name" and "Phone". A title is one cell at the left, or says nothing about columns. */
const groupsHeadings = (upper: readonly string[], lower: readonly string[]) =>
  upper.slice(1).some(Boolean) &&
  !holdsData(upper) &&
  upper.some((cell) => readHeading(cell)) &&
  countKnown(combined(upper, lower)) >= countKnown(lower);

/** Headings in unknown words still show, as words at the top of columns of phones and e-mail addresses. */
function opensWithUnknownHeadings([first, ...rest]: readonly SheetRow[]): boolean {
  const tops = first?.cells.slice(0, MOST_COLUMNS) ?? [];
  const body = rest.slice(0, ROWS_TO_SEARCH);
  const contacts = tops.filter((_, at) =>
    mostly(
      body.map(({ cells }) => cells[at] ?? ''),
      looksLikeContact,
    ),
  );
  return contacts.length > 0 && !holdsData(tops) && contacts.every((top) => !isPlaceholder(top) && !/\d/.test(top));
}

/** Some forms head a name's later parts with one word: "Head cook", "Last". */
const withOwners = (cells: readonly string[]) =>
  cells.map((cell, at) => {
    const owner = LONE_PART.test(cell) ? cells.slice(0, at).findLast((each) => !LONE_PART.test(each)) : undefined;
    const isPerson = ['captainName', 'bareName', 'other'].includes(readHeading(owner ?? '')?.meaning ?? '');
    return isPerson && !cells.some((each) => /^first$/i.test(each)) ? `${owner} - ${cell}` : cell;
  });

export function findHeadings(rows: readonly SheetRow[]): Headings | undefined {
  const at = likeliestRow(rows)?.at ?? (opensWithUnknownHeadings(rows) ? 0 : undefined);
  if (at === undefined) return undefined;
  const [above = [], cells = [], below = []] = [at - 1, at, at + 1].map((each) => rows[each]?.cells);
  if (continuesHeadings(below)) return { at, rowCount: 2, cells: combined(cells, below) };
  if (groupsHeadings(above, cells)) return { at: at - 1, rowCount: 2, cells: combined(above, cells) };
  return { at, rowCount: 1, cells: cells.length > MOST_COLUMNS ? cells : withOwners(cells) };
}
