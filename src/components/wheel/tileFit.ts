import { remember } from '../../base/remember';
import { valuesFor } from '../../contest/rules/scale';
import type { RuleSet } from '../../contest/types';
import { figureEms } from './labelFit';

const PADDING = 10;
const BETWEEN_VALUES = 4;
const TITLE = { letter: 6.5, paddingAndMark: 30 };
/** The height of a tile, less its digits. */
const FRAME = 32;
const GAP = 8;
/** Still legible, and it makes a tile a whole target high. */
const SMALLEST_DIGITS = 16;
const COLUMNS = [1, 2, 3, 4, 5, 6];

export interface TileRoom {
  readonly across: number;
  readonly rules: RuleSet;
  readonly largeDigits: boolean;
}

export interface TileFit {
  readonly columns: number;
  readonly width: number;
  readonly digitSize: number;
}

const fullDigitSize = ({ largeDigits }: TileRoom): number => (largeDigits ? 36 : 24);

const isNearFullSize = (room: TileRoom, { digitSize }: TileFit) => digitSize >= fullDigitSize(room) * 0.75;

const widestValue = remember((rules: RuleSet) =>
  Math.max(...rules.criteria.flatMap(({ key }) => valuesFor(rules, key).map(figureEms))),
);

/** With the largest digits at which any card under the rules fits on one line. */
function inColumns(room: TileRoom, columns: number): TileFit {
  const { criteria } = room.rules;
  const width = Math.floor((room.across - GAP * (columns - 1)) / columns);
  const perValue = (width - PADDING - BETWEEN_VALUES * (criteria.length - 1)) / criteria.length;
  const digitSize = Math.floor(perValue / widestValue(room.rules));
  return { columns, width, digitSize: Math.min(fullDigitSize(room), digitSize) };
}

/** As many tiles across as keep their digits near full size. */
export function fitTiles(room: TileRoom, mostColumns: number): TileFit {
  const fit = inColumns(room, mostColumns);
  return mostColumns === 1 || isNearFullSize(room, fit) ? fit : fitTiles(room, mostColumns - 1);
}

export const heightOfRows = (rows: number, digitSize = SMALLEST_DIGITS): number =>
  rows * (digitSize + FRAME + GAP) - GAP;

/** The fewest rows in which so many tiles can be read. */
export function fewestRows(room: TileRoom, count: number): number {
  const legible = COLUMNS.filter((columns) => inColumns(room, columns).digitSize >= SMALLEST_DIGITS);
  return Math.ceil(count / (legible.at(-1) ?? 1));
}

/** For each number of columns in which all these tiles are in sight and legible, with their titles whole. */
function fitsInSight(room: TileRoom, titles: readonly string[], height: number): TileFit[] {
  const narrowest = TITLE.paddingAndMark + TITLE.letter * Math.max(...titles.map(({ length }) => length));
  const fits = COLUMNS.map((columns) => {
    const fit = inColumns(room, columns);
    const tallest = Math.floor((height + GAP) / Math.ceil(titles.length / columns)) - GAP - FRAME;
    return { ...fit, digitSize: Math.min(fit.digitSize, tallest) };
  });
  return fits.filter(({ width, digitSize }) => width >= narrowest && digitSize >= SMALLEST_DIGITS);
}

/** The largest digits at which all these tiles are in sight. Null where none are legible. */
export const squeezeTiles = (room: TileRoom, titles: readonly string[], height: number): TileFit | null =>
  fitsInSight(room, titles, height).sort((a, b) => b.digitSize - a.digitSize)[0] ?? null;

/** As a slip lists them: in the fewest columns that keep them all in sight. Null where they must scroll. */
export const stackTiles = (room: TileRoom, titles: readonly string[], height: number): TileFit | null =>
  fitsInSight(room, titles, height).find((fit) => isNearFullSize(room, fit)) ?? squeezeTiles(room, titles, height);

/** For tiles that must scroll: as many to a row as can be read. */
export const tightestTiles = (room: TileRoom, titles: readonly string[]): TileFit | undefined =>
  fitsInSight(room, titles, Infinity).at(-1);
