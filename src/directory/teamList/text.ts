// Splits a file's text or pasted rows into cells.
import { LIMITS } from '../../contest/limits';
import { isShapedLikePerson, looksLikeContact, mostly } from './contents';
import { likeliestRow, ROWS_TO_SEARCH } from './headingRows';
import { rowsOfLabelled } from './labelled';
import { cellOf, type SheetRow, splitRows, unclosedQuote } from './rows';

// A tab comes first, so that a list of one column keeps the commas in its names.
const SEPARATORS = ['\t', ',', ';', '|'] as const;
const SEPARATOR_LINE = /^"?sep=([\t,;|:^~])"?[\t,;]*\n/i;
const SAMPLE_CHARACTERS = 50_000;
// "Ember Street - Ann Lee - 816-555-0101" in a message, or columns lined up with spaces.
const TYPED_GAP =
  / [-–—/] | {2,}| \((?=[a-z])|(?<=[a-z.])\) (?=[\d(])|(?<=[a-z]),? (?=\(?\d{3}\)?[ .-]\d{3}[.-]\d{4}$)/i;

export const MOST_ROWS = LIMITS.directoryTeams + ROWS_TO_SEARCH;

const isMostly = (rows: readonly SheetRow[], fits: (cells: readonly string[]) => boolean) =>
  rows.filter(({ cells }) => fits(cells)).length > rows.length / 2;

const holdsContact = (cells: readonly string[]) => cells.length > 1 && cells.some(looksLikeContact);

/** Without headings, "Smokers, Inc." is one name and "Smokers, Ann Lee" is two cells. */
function splitsWell(rows: readonly SheetRow[], separator: string, sample: string): boolean {
  if (!isMostly(rows, (cells) => cells.length > 1)) return rows.length === 0;
  if (separator !== ',' || /,\S/.test(sample) || rows.some(({ cells }) => holdsContact(cells))) return true;
  const seconds = rows.map(({ cells }) => cells[1] ?? '');
  return rows.length > 1 && mostly(seconds, (cell) => cell.includes(' ') && isShapedLikePerson(cell));
}

/** The one that shows the most headings. Counting cells is misled by title rows and by commas in addresses. */
function findSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const trials = SEPARATORS.filter((each) => each === '\t' || sample.includes(each)).map((separator) => {
    const { rows } = splitRows(sample, separator, ROWS_TO_SEARCH);
    const isSplit = splitsWell(rows, separator, sample);
    const headings = likeliestRow(rows);
    if (headings && (headings.known > 1 || isSplit || separator === '\t')) return { separator, ...headings };
    // Rows that split into contacts outweigh one known word, which an unsplit row can hold by chance.
    return { separator, known: isSplit && isMostly(rows, holdsContact) ? 1.5 : 0, width: Number(isSplit) };
  });
  return trials.sort((a, b) => b.known - a.known || b.width - a.width)[0]?.separator ?? SEPARATORS[0];
}

function splitAtGaps(rows: readonly SheetRow[]): readonly SheetRow[] {
  if (rows.some(({ cells }) => cells.length > 1)) return rows;
  const split = rows.map(({ number, cells }) => ({
    number,
    cells: cells.flatMap((cell) => cell.split(TYPED_GAP).map(cellOf)),
  }));
  return isMostly(split.slice(0, ROWS_TO_SEARCH), holdsContact) ? split : rows;
}

/** Stops one row past the most that a list can have. */
export function rowsOfText(typed: string): readonly SheetRow[] {
  const whole = typed.replace(/^\uFEFF+|\u001a/g, '').replace(/\r\n?/g, '\n');
  const labelled = rowsOfLabelled(whole);
  if (labelled) return labelled;
  // Excel obeys this line and does not show it.
  const [separatorLine = '', named] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(separatorLine.length);
  const { rows, brokenRow } = splitRows(text, named ?? findSeparator(text), MOST_ROWS + 1);
  if (brokenRow) throw unclosedQuote(brokenRow);
  return splitAtGaps(rows);
}
