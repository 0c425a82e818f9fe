import { widthOf } from '../layout/measure';

export const inRunsOf = <Item>(items: readonly Item[], length: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, run) => items.slice(run * length, (run + 1) * length));

/** The size, up to `largest`, at which the text fits on one line. */
export const sizeToFit = (text: string | number, largest: number, width: number): number =>
  Math.min(largest, Math.floor(width / widthOf(String(text), 1)));

/** The width of the longest of the numbers. */
export const widestOf = (numbers: readonly (number | undefined)[], size: number): number =>
  Math.ceil(widthOf(String(Math.max(0, ...numbers.map((number) => number ?? 0))), size));

/** Left for someone to fill in. */
export const BLANK = '____';
