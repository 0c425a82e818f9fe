import { z } from 'zod';

import { KANSAS_CITY } from '../contest/rules/presets';
import { seasonSchema } from '../directory/season/choices';

export const settingsSchema = z.object({
  /** The way that the wheel's values rise. */
  wheelDirection: z.enum(['clockwise', 'counterclockwise']).default('clockwise'),
  haptics: z.boolean().default(true),
  largeDigits: z.boolean().default(false),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  defaultRuleSetId: z.string().default(KANSAS_CITY.id),
  season: seasonSchema.optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
