import { itemAt, sumOf } from '../../base/lists';
import { remember } from '../../base/remember';
import { formatPoints } from '../../contest/points';
import { perfectCard } from '../../contest/rules/scale';
import type { RuleSet } from '../../contest/types';
import { weigh } from '../../scoring/entryScore';
import { heightOf, widthOf } from '../layout/measure';

/** The measurements of a category's table: a row for each criterion, and a column for each card. */
export interface Grid {
  readonly size: number;
  /** Of the cards' totals, which must fit their columns. */
  readonly totalSize: number;
  /** The height of a row whose label takes one line. */
  readonly pitch: number;
  readonly rowHeights: readonly number[];
  readonly height: number;
  readonly labelWidth: number;
  readonly cardWidth: number;
  readonly chartWidth: number;
}

export const AVERAGE_WIDTH = 38;

const PITCHES = [24, 22, 20, 18, 16, 15, 14, 13, 12, 11];
const LABEL_WIDTH = { least: 64, most: 130 };
const WIDEST_CARD = 52;
const NARROWEST_CHART = 90;

function gridAt(pitch: number, rules: RuleSet, width: number): Grid {
  const size = pitch >= 20 ? 12 : pitch >= 15 ? 10 : pitch >= 12 ? 9 : 8;
  const longestLabel = Math.max(...rules.criteria.map(({ label }) => widthOf(label, size)));
  const labelWidth = Math.ceil(Math.min(LABEL_WIDTH.most, Math.max(LABEL_WIDTH.least, longestLabel)));
  const rest = width - labelWidth - 3 * AVERAGE_WIDTH;
  const cardWidth = Math.min(WIDEST_CARD, Math.floor((rest - NARROWEST_CHART) / rules.judgesPerEntry));
  const rowHeights = rules.criteria.map(({ label }) => Math.max(pitch, heightOf(label, size, labelWidth)));
  return {
    size,
    totalSize: Math.min(
      10,
      size,
      Math.floor((10 * (cardWidth - 3)) / widthOf(formatPoints(weigh(perfectCard(rules), rules)), 1)) / 10,
    ),
    pitch,
    rowHeights,
    height: sumOf(rowHeights) + 2 * pitch,
    labelWidth,
    cardWidth,
    chartWidth: rest - cardWidth * rules.judgesPerEntry,
  };
}

/** How many sizes of grid there are. Size 0 is the most spacious. */
export const GRID_SIZES = PITCHES.length;

const gridsByWidth = remember<RuleSet, Map<number, Grid[]>>(() => new Map());

export function gridFor(rules: RuleSet, width: number, size: number): Grid {
  const known = gridsByWidth(rules);
  const grids = known.get(width) ?? PITCHES.map((pitch) => gridAt(pitch, rules, width));
  known.set(width, grids);
  return itemAt(grids, size);
}
