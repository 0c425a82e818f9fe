/** Of the hub's width, where the label crosses it. */
const CHORD = 0.68;
/** Shares of the font size. */
const LETTER_WIDTHS = { capital: 0.74, other: 0.57 };
const SIZES = { usual: 14, wrapped: 12, smallest: 9 };

const emsOf = (words: string): number =>
  [...words].reduce((ems, letter) => ems + LETTER_WIDTHS[/[A-Zmw]/.test(letter) ? 'capital' : 'other'], 0);

/** Sets a criterion's name in the hub: on one line while that is easy to read, else smaller and wrapped between words. */
export function fitLabel(label: string, hubSize: number, fontScale: number) {
  const width = hubSize * CHORD;
  const onOneLine = width / emsOf(label);
  if (onOneLine >= SIZES.wrapped) {
    return { width, fontSize: Math.min(onOneLine, SIZES.usual * Math.min(fontScale, 1.2)), wraps: false };
  }
  const longestLine = Math.max(emsOf(label) / 2, ...label.split(' ').map(emsOf));
  return { width, fontSize: Math.max(SIZES.smallest, Math.min(SIZES.wrapped, width / longestLine)), wraps: true };
}

/** Shares of the font size. A point is given some air, so that 8.4 and 8.8 side by side do not run together. */
const FIGURE_WIDTHS = { digit: 0.68, point: 0.42 };

/** The width of a number, as a share of its font size. */
export const figureEms = (figure: number | string): number =>
  [...String(figure)].reduce((ems, sign) => ems + FIGURE_WIDTHS[sign === '.' ? 'point' : 'digit'], 0);
