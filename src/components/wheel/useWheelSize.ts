import { clamp } from './dial';
import { usePanes } from './usePanes';

const SMALLEST = 232;
const LARGEST = 440;
const SIDE_MARGINS = 48;

/** Follows from the window alone, so that nothing shown while keying can resize the wheel. */
export function useWheelSize(reservedHeight: number): number {
  const { wheelWidth, height } = usePanes();
  return clamp(Math.min(wheelWidth - SIDE_MARGINS, height - reservedHeight), SMALLEST, LARGEST);
}
