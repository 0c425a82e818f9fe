import { useMemo } from 'react';

import { reasonOf } from '../../base/refusal';
import type { Contest } from '../../contest/types';
import type { ContestSummary } from '../../db/repository';
import { NEW_SEASON, type Season, seasonSchema } from '../../directory/season/choices';
import { type SeasonStandings, seasonStandings } from '../../directory/season/standings';
import { repository } from '../../services/deviceRepository';
import { useContestList } from '../contests/contestList';
import { changeSettings, useSettings } from '../device/settings';
import { useDirectory } from '../teams/directory';

export const useSeason = (): Season => useSettings().season ?? NEW_SEASON;

export const currentSeason = (): Season => useSettings.getState().season ?? NEW_SEASON;

export const changeSeason = (change: Partial<Season>): void =>
  changeSettings({ season: seasonSchema.parse({ ...currentSeason(), ...change }) });

export function pickContests(ids: readonly string[], isPicked: boolean): void {
  const others = currentSeason().contestIds.filter((id) => !ids.includes(id));
  changeSeason({ contestIds: isPicked ? [...others, ...ids] : others });
}

/** The contest, or why it is left out. One that cannot be read must not take the season with it. */
function readPicked({ id, name, status, isHelperCopy }: ContestSummary): Contest | string {
  if (isHelperCopy) return `${name} is left out, since this phone has only a helper’s copy.`;
  if (status !== 'final') return `${name} is left out until it is Final again.`;
  try {
    return repository.readIntact(id) ?? `${name} is left out, since it cannot be read.`;
  } catch (error) {
    return `${name} is left out. ${reasonOf(error)}`;
  }
}

/** It reads every picked contest, so call it only where the standings are shown. */
export function useSeasonStandings(): { standings: SeasonStandings; leftOut: string[] } {
  const season = useSeason();
  const { contests } = useContestList();
  const directory = useDirectory();
  return useMemo(() => {
    const picked = contests.filter(({ id }) => season.contestIds.includes(id)).map(readPicked);
    const intact = picked.filter((each) => typeof each !== 'string');
    const leftOut = picked.filter((each) => typeof each === 'string');
    return { standings: seasonStandings(season, intact, directory), leftOut };
  }, [season, contests, directory]);
}
