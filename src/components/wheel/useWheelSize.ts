import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from './dial';

const SMALLEST = 232;
const LARGEST = 440;
const SIDE_MARGINS = 48;

/** Follows from the window alone, so that nothing shown while keying can resize the wheel. */
export function useWheelSize(reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return clamp(Math.min(width - SIDE_MARGINS, height - top - bottom - reservedHeight), SMALLEST, LARGEST);
}
