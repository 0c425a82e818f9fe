import { type Haptic, playHaptic } from '../services/haptics';
import { useSettings } from './settings';

/** Plays a haptic, unless they are turned off in Settings. */
export function feel(haptic: Haptic): void {
  if (useSettings.getState().haptics) playHaptic(haptic);
}
