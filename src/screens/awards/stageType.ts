import { heightOf, widthOf } from '../../reports/layout/measure';

export interface Room {
  readonly width: number;
  readonly height: number;
}

const SMALLEST = 20;
const SHRINK = 0.92;
/** The room that the stage's sizes are given for. */
const REFERENCE: Room = { width: 330, height: 430 };
/** A phone on its side still gets readable type, and scrolls where it must. */
const LEAST_SCALE = 0.85;

export const scaleFor = ({ width, height }: Room): number =>
  Math.max(LEAST_SCALE, Math.min(width / REFERENCE.width, height / REFERENCE.height));

/** The largest type, up to `largest`, at which the lines fit the room and no word is broken. */
export function fittedSize(lines: readonly string[], largest: number, { width, height }: Room): number {
  const words = lines.flatMap((line) => line.split(' '));
  const fits = (size: number) =>
    words.every((word) => widthOf(word, size) <= width) &&
    lines.reduce((sum, line) => sum + heightOf(line, size, width), 0) <= height;
  let size = largest;
  while (size > SMALLEST && !fits(size)) size *= SHRINK;
  return Math.max(SMALLEST, Math.floor(size));
}
