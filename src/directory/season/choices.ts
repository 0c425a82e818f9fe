import { z } from 'zod';

import { idField, optionalNameField, wholeNumber } from '../../contest/fields';

export const SEASON_LIMITS = { contests: 500, places: 50 } as const;

const POINTS_ADVICE = 'Use 0 to 9999.';

export const placePointsField = z.int(POINTS_ADVICE).min(0, POINTS_ADVICE).max(9999, POINTS_ADVICE);

export const seasonSchema = z.object({
  name: optionalNameField,
  contestIds: z.array(idField).max(SEASON_LIMITS.contests),
  basis: z.enum(['places', 'scores']),
  /** From first place on. */
  points: z.array(placePointsField).min(1).max(SEASON_LIMITS.places),
  /** For any place past those. */
  pointsBeyond: placePointsField,
  /** How many of a team's contests count. Null for all. */
  best: wholeNumber(1, SEASON_LIMITS.contests, 'The contests that count').nullable(),
});

/** What a person chose. The standings are derived from it and never stored. */
export type Season = z.output<typeof seasonSchema>;

export const NEW_SEASON: Season = {
  name: '',
  contestIds: [],
  basis: 'places',
  points: [25, 20, 16, 13, 11, 9, 7, 5, 3, 2],
  pointsBeyond: 1,
  best: null,
};
