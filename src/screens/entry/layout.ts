import { useWindowDimensions } from 'react-native';

import { TILE_GAP } from '../../components/wheel/tileFit';
import { useTileFit } from '../../components/wheel/useTileFit';
import type { RuleSet } from '../../contest/types';
import { useWindowClass } from '../../hooks/useWindowClass';

/** Below this the order switch moves into the menu, to leave the wheel its room. */
const SHORT = 720;
const HEIGHTS = { appBar: 56, controlRow: 56, tileFrame: 32, statusLine: 48, footer: 72 };

export const useIsShort = (): boolean => useWindowDimensions().height < SHORT;

export const useSheetTileFit = (rules: RuleSet) => useTileFit(rules, 3);

/** What the wheel must leave free. It allows two rows of tiles whatever the sheet, and more than that scroll. */
export function useReservedHeight(rules: RuleSet): number {
  const controlRows = useIsShort() ? 1 : 2;
  const tileRow = useSheetTileFit(rules).digitSize + HEIGHTS.tileFrame + TILE_GAP;
  const cardsPane = useWindowClass().hasTwoPanes ? 0 : controlRows * HEIGHTS.controlRow + 2 * tileRow;
  return HEIGHTS.appBar + cardsPane + HEIGHTS.statusLine + HEIGHTS.footer;
}
