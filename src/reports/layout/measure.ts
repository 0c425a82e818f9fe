// Pages are broken before any renderer has seen them, so text is measured here. Every estimate errs on the wide side.

const NARROW = /[ijltfrI.,:;'’!|() ]/;
const WIDE = /[mwMW@%]/;
const LAST_EUROPEAN_LETTER = '\u052f';

function emsOf(character: string): number {
  if (character > LAST_EUROPEAN_LETTER) return character === '’' ? 0.4 : 1.3;
  if (character > '~' || WIDE.test(character)) return 1.05;
  if (NARROW.test(character)) return 0.42;
  return /[A-Z&]/.test(character) ? 0.8 : 0.68;
}

const ASCII_EMS = Array.from({ length: 128 }, (_, code) => emsOf(String.fromCharCode(code)));

export function widthOf(text: string, size: number): number {
  let ems = 0;
  for (const character of text) ems += ASCII_EMS[character.charCodeAt(0)] ?? emsOf(character);
  return ems * size;
}

/** How many lines the text takes at most. A word longer than a line is broken anywhere. */
export function linesOf(text: string, size: number, width: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.split(' ')) {
    const length = widthOf(word, size);
    if (used > 0 && used + length > width) [lines, used] = [lines + 1, 0];
    const breaks = length > width ? Math.floor(length / (width - size)) : 0;
    lines += breaks;
    used += length - breaks * (width - size) + widthOf(' ', size);
  }
  return lines;
}

export const LEADING = 1.25;

export const heightOf = (text: string, size: number, width: number): number =>
  Math.ceil(linesOf(text, size, width) * size * LEADING);
