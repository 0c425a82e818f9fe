import type { RuleSet } from '../../contest/types';

const PADDING = 18;
const BETWEEN_VALUES = 4;
/** The width of a tabular digit, as a share of its font size. */
const DIGIT_WIDTH = 0.68;
export const TILE_GAP = 8;

const fullDigitSize = (largeDigits: boolean): number => (largeDigits ? 36 : 24);

/** The largest digits at which any card under these rules fits on one line of a tile. */
function digitSizeIn(width: number, { criteria, allowedValues }: RuleSet): number {
  const perValue = (width - PADDING - BETWEEN_VALUES * (criteria.length - 1)) / criteria.length;
  return Math.floor(perValue / (String(allowedValues.at(-1)).length * DIGIT_WIDTH));
}

export interface TileFit {
  readonly columns: number;
  readonly width: number;
  readonly digitSize: number;
}

/** As many tiles across as keep their digits near full size. */
export function fitTiles(across: number, rules: RuleSet, largeDigits: boolean, mostColumns: number): TileFit {
  const full = fullDigitSize(largeDigits);
  const width = Math.floor((across - TILE_GAP * (mostColumns - 1)) / mostColumns);
  const digitSize = Math.min(full, digitSizeIn(width, rules));
  const fits = mostColumns === 1 || digitSize >= full * 0.75;
  return fits ? { columns: mostColumns, width, digitSize } : fitTiles(across, rules, largeDigits, mostColumns - 1);
}
