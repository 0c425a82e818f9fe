import { useWindowDimensions } from 'react-native';

import {
  fewestRows,
  fitTiles,
  heightOfRows,
  squeezeTiles,
  stackTiles,
  tightestTiles,
  type TileFit,
} from '../../components/wheel/tileFit';
import { usePanes } from '../../components/wheel/usePanes';
import { useTileRoom } from '../../components/wheel/useTileFit';
import { useWheelSize } from '../../components/wheel/useWheelSize';
import type { Order } from '../../contest/keying/batch';
import type { RuleSet } from '../../contest/types';
import { useWindowClass } from '../../hooks/useWindowClass';

/** Below this the order switch moves into the menu, to leave the wheel its room. */
const SHORT = 720;
const HEIGHTS = { appBar: 56, controlRow: 56, statusLine: 48, underWheel: 8, save: 64 };
const USUAL_COLUMNS = 3;
const FULL_TRAY = 8;
/** More than this scroll, rather than take the wheel's room. */
const MOST_ROWS = 3;

export const useIsShort = (): boolean => useWindowDimensions().height < SHORT;

const useControlsHeight = (): number => (useIsShort() ? 1 : 2) * HEIGHTS.controlRow;

/** What the wheel must leave free. Whatever the batch, it allows for reading back a whole box or a full tray. */
export function useReservedHeight(rules: RuleSet): number {
  const room = useTileRoom(rules);
  const controls = useControlsHeight();
  const { hasTwoPanes, isSideways } = useWindowClass();
  const rows = Math.min(MOST_ROWS, fewestRows(room, Math.max(FULL_TRAY, rules.judgesPerEntry)));
  const tiles = Math.max(heightOfRows(rows), heightOfRows(2, fitTiles(room, USUAL_COLUMNS).digitSize));
  const aroundWheel = HEIGHTS.appBar + HEIGHTS.statusLine + HEIGHTS.underWheel;
  return aroundWheel + (isSideways ? 0 : HEIGHTS.save) + (hasTwoPanes ? 0 : controls + tiles);
}

function useTilesHeight(rules: RuleSet): number {
  const { hasTwoPanes, isSideways } = useWindowClass();
  const wheel = HEIGHTS.statusLine + useWheelSize(useReservedHeight(rules)) + HEIGHTS.underWheel;
  const below = (hasTwoPanes ? 0 : wheel) + (hasTwoPanes && !isSideways ? 0 : HEIGHTS.save);
  return usePanes().height - HEIGHTS.appBar - useControlsHeight() - below;
}

interface BatchFit extends TileFit {
  /** The tiles run down each column in turn, and not along each row. */
  readonly runsDown: boolean;
}

/**
 * A slip's tiles run down, where all of them fit. Otherwise they are the usual ones or, where some would be out of
 * sight, tighter ones, so that a batch can be read back before Save.
 */
export function useBatchTileFit(rules: RuleSet, titles: readonly string[], order: Order): BatchFit {
  const room = useTileRoom(rules);
  const height = useTilesHeight(rules);
  const stacked = order === 'judge' && stackTiles(room, titles, height);
  if (stacked) return { ...stacked, runsDown: true };
  const usual = fitTiles(room, USUAL_COLUMNS);
  const isInSight = heightOfRows(Math.ceil(titles.length / usual.columns), usual.digitSize) <= height;
  const fit = isInSight ? usual : (squeezeTiles(room, titles, height) ?? tightestTiles(room, titles) ?? usual);
  return { ...fit, runsDown: false };
}
