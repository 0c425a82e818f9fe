import type { ComponentChild } from 'preact';

/** The rows of a section that fall on one page. */
interface Span {
  readonly from: number;
  readonly to: number;
}

/** Rows that stay whole, under a head that is repeated on every page they reach. */
export interface Chapter {
  readonly headHeight: number;
  readonly rowHeights: readonly number[];
  readonly startsPage?: boolean;
  /** Called only when the page is wanted, so that a long report previews quickly. */
  readonly draw: (span: Span) => ComponentChild;
}

export interface Part extends Span {
  readonly section: Chapter;
}

/** Something on a page, with the height that it is given. */
export interface Piece {
  readonly height: number;
  readonly draw: () => ComponentChild;
}

export const SECTION_GAP = 16;

/** A section that is never split. */
export const block = (height: number, draw: () => ComponentChild, startsPage = false): Chapter => ({
  headHeight: 0,
  rowHeights: [height],
  startsPage,
  draw,
});

export const sumOf = (numbers: readonly number[]): number => numbers.reduce((sum, each) => sum + each, 0);

const FEWEST_ROWS_UNDER_A_HEAD = 3;

/** A short section moves to the next page whole. A long one needs room for its head and first rows. */
function roomToBegin({ headHeight, rowHeights }: Chapter, pageHeight: number): number {
  const whole = headHeight + sumOf(rowHeights);
  return whole <= pageHeight / 2 ? whole : headHeight + sumOf(rowHeights.slice(0, FEWEST_ROWS_UNDER_A_HEAD));
}

/** WebKit neither repeats a table's head nor keeps its rows whole, so pages are broken here. */
export function paginate(sections: readonly Chapter[], pageHeight: number): Part[][] {
  const pages: Part[][] = [];
  let room = 0;
  const turnPage = () => {
    pages.push([]);
    room = pageHeight;
  };

  for (const section of sections) {
    const { headHeight, rowHeights, startsPage } = section;
    if (rowHeights.length === 0) continue;
    if (startsPage || roomToBegin(section, pageHeight) > room) turnPage();
    let from = 0;
    room -= headHeight;
    rowHeights.forEach((height, row) => {
      if (height > room && row > from) {
        pages.at(-1)?.push({ section, from, to: row });
        turnPage();
        room -= headHeight;
        from = row;
      }
      room -= height;
    });
    pages.at(-1)?.push({ section, from, to: rowHeights.length });
    room -= SECTION_GAP;
  }
  return pages;
}
