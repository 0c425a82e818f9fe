import { useWindowDimensions } from 'react-native';

const RAIL_FROM = 600;
const ROOMY_FROM = 1000;
/** Lower than this, the cards cannot stand above the wheel. */
const SIDEWAYS_BELOW = 600;
const SIDEWAYS_FROM_WIDTH = 560;

export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  /** Short and wide, as a phone is on its side. */
  const isSideways = height < SIDEWAYS_BELOW && width >= SIDEWAYS_FROM_WIDTH;
  const isRoomy = width >= ROOMY_FROM && !isSideways;
  return { hasRail: width >= RAIL_FROM, isSideways, isRoomy, hasTwoPanes: isSideways || isRoomy };
}
