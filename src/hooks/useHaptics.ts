import { type Haptic, playHaptic } from '../services/haptics';
import { useSettings } from '../stores/settings';

const stayStill = () => undefined;

export function useHaptics(): (haptic: Haptic) => void {
  return useSettings(({ haptics }) => haptics) ? playHaptic : stayStill;
}
