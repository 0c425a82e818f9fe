import type { ComponentChild } from 'preact';

import { sumOf } from '../../base/lists';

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

const FEWEST_ROWS_UNDER_A_HEAD = 3;

/** A short section moves to the next page whole. A long one needs room for its head and first rows. */
function roomToBegin({ headHeight, rowHeights }: Chapter, pageHeight: number): number {
  const whole = headHeight + sumOf(rowHeights);
  return whole <= pageHeight / 2 ? whole : headHeight + sumOf(rowHeights.slice(0, FEWEST_ROWS_UNDER_A_HEAD));
}

/** The rows at which a section turns the page, given the room that is left on its first. */
function breaksOf({ headHeight, rowHeights }: Chapter, room: number, pageHeight: number): number[] {
  const breaks: number[] = [];
  let left = room - headHeight;
  rowHeights.forEach((height, row) => {
    if (height > left && row > (breaks.at(-1) ?? 0)) {
      breaks.push(row);
      left = pageHeight - headHeight;
    }
    left -= height;
  });
  // A row that would be alone under a repeated head takes the one before it along. Slips have no head, and are cut up.
  for (let index = breaks.length - 1; index >= 0 && headHeight > 0; index--) {
    const [before = 0, from = 0, to = rowHeights.length] = [breaks[index - 1], breaks[index], breaks[index + 1]];
    const bothFit = headHeight + sumOf(rowHeights.slice(from - 1, to)) <= pageHeight;
    if (to - from === 1 && from - before > 1 && bothFit) breaks[index] = from - 1;
  }
  return breaks;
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
    for (const to of [...breaksOf(section, room, pageHeight), rowHeights.length]) {
      if (from > 0) turnPage();
      pages.at(-1)?.push({ section, from, to });
      room -= headHeight + sumOf(rowHeights.slice(from, to)) + SECTION_GAP;
      from = to;
    }
  }
  return pages;
}
