import { groupedBy } from '../base/lists';
import { remember } from '../base/remember';
import type { Placing } from './ranking';
import { type Ranking, type Rankings, rankingsOf } from './standings';

export interface PlaceIn {
  readonly ranking: Ranking;
  readonly placing: Placing;
}

export const placesIn = (ranking: Ranking): PlaceIn[] => ranking.placings.map((placing) => ({ ranking, placing }));

/** By team id: its place overall, and in each category that it entered. */
export const placesByTeam = remember((rankings: Rankings): ReadonlyMap<string, readonly PlaceIn[]> => {
  const places = groupedBy(rankingsOf(rankings).flatMap(placesIn), (place) => place.placing.teamId);
  return places;
});
