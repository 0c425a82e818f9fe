import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../../db/settings';
import { createStored, repository } from '../../services/deviceRepository';
import { type Haptic, playHaptic } from '../../services/haptics';

export type { Settings };

const slot = repository.appSlot('settings', settingsSchema);

export const useSettings = createStored(() => slot.read() ?? DEFAULT_SETTINGS);

export function changeSettings(change: Partial<Settings>): void {
  const settings = { ...useSettings.getState(), ...change };
  slot.write(settings);
  useSettings.setState(settings);
}

/** Plays a haptic, unless they are turned off in Settings. */
export function feel(haptic: Haptic): void {
  if (useSettings.getState().haptics) playHaptic(haptic);
}
