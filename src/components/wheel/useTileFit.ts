import type { RuleSet } from '../../contest/types';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useSettings } from '../../stores/device/settings';
import { fitTiles, type TileFit, type TileRoom } from './tileFit';
import { usePanes } from './usePanes';

const SIDE_MARGINS = 32;

/** The width inside the pane that holds the cards, which is the whole window on a phone. */
export const usePaneWidth = (): number => usePanes().cardsWidth - SIDE_MARGINS;

export function useTileRoom(rules: RuleSet): TileRoom {
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const { isRoomy } = useWindowClass();
  return { across: usePaneWidth(), rules, largeDigits: largeDigits || isRoomy };
}

export const useTileFit = (rules: RuleSet, mostColumns: number): TileFit => fitTiles(useTileRoom(rules), mostColumns);
