import { z } from 'zod';
import { create } from 'zustand';

import { KANSAS_CITY } from '../contest/presets';
import { repository } from '../services/deviceRepository';

const settingsSchema = z.object({
  /** The way that the wheel's values rise. */
  wheelDirection: z.enum(['clockwise', 'counterclockwise']).default('clockwise'),
  haptics: z.boolean().default(true),
  largeDigits: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  defaultRuleSetId: z.string().default(KANSAS_CITY.id),
});

export type Settings = z.output<typeof settingsSchema>;

const slot = repository.appSlot('settings', settingsSchema);

export const useSettings = create<Settings>(() => slot.read() ?? settingsSchema.parse({}));

export function changeSettings(change: Partial<Settings>): void {
  const settings = { ...useSettings.getState(), ...change };
  slot.write(settings);
  useSettings.setState(settings);
}
