import { useWindowDimensions } from 'react-native';

import type { RuleSet } from '../../contest/types';
import { useWindowClass } from '../../hooks/useWindowClass';
import { useSettings } from '../../stores/settings';
import { fitTiles, type TileFit } from './tileFit';

const WIDEST_PANE = 720;
const SIDE_MARGINS = 32;

/** The width inside the pane that holds the cards, which is the whole window on a phone. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(useWindowClass().hasTwoPanes ? width / 2 : width, WIDEST_PANE) - SIDE_MARGINS;
}

export function useTileFit(rules: RuleSet, mostColumns: number): TileFit {
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const { hasTwoPanes } = useWindowClass();
  return fitTiles(usePaneWidth(), rules, largeDigits || hasTwoPanes, mostColumns);
}
