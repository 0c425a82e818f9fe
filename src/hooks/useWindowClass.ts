import { useWindowDimensions } from 'react-native';

const RAIL_FROM = 600;
const TWO_PANES_FROM = 1000;

export function useWindowClass(): { hasRail: boolean; hasTwoPanes: boolean } {
  const { width } = useWindowDimensions();
  return { hasRail: width >= RAIL_FROM, hasTwoPanes: width >= TWO_PANES_FROM };
}
