import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '../../hooks/useWindowClass';

const WIDEST_PANE = 720;
/** A sideways wheel is held in by the height, so the cards take more than half. */
const CARDS_SHARE_SIDEWAYS = 0.55;

/** The room for the cards and for the wheel, inside the system's bars. With one pane, each has the whole width. */
export function usePanes() {
  const window = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { hasTwoPanes, isSideways } = useWindowClass();
  const height = window.height - top - bottom;
  const width = Math.min(window.width - left - right, hasTwoPanes ? 2 * WIDEST_PANE : WIDEST_PANE);
  if (!hasTwoPanes) return { height, cardsWidth: width, wheelWidth: width };
  const cardsWidth = Math.floor(width * (isSideways ? CARDS_SHARE_SIDEWAYS : 0.5));
  return { height, cardsWidth, wheelWidth: width - cardsWidth };
}
