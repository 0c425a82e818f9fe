import { sumOf } from '../base/lists';
import { amountsFor } from '../contest/prizes/prizes';
import type { Contest, RankingRef } from '../contest/types';
import type { Ranking } from './standings';

export const refOf = ({ categoryId, division }: Pick<Ranking, 'categoryId' | 'division'>): RankingRef => ({
  categoryId,
  divisionId: division?.id ?? null,
});

/** The last place that pays anything, or 0. */
export const paidPlaces = (contest: Contest, ranking: Pick<Ranking, 'categoryId' | 'division'>): number =>
  amountsFor(contest, refOf(ranking)).length;

/**
 * What each team wins in a ranking, in cents by team id, for those that win anything. Teams that share a place pool the
 * places that they cover and split them equally, rounded down.
 */
export function prizesIn(contest: Contest, ranking: Ranking): ReadonlyMap<string, number> {
  const amounts = amountsFor(contest, refOf(ranking));
  const won = new Map<string, number>();
  for (let place = 1; place <= amounts.length; place++) {
    const sharers = ranking.placings.filter((placing) => placing.place === place);
    const share = Math.floor(sumOf(amounts.slice(place - 1, place - 1 + sharers.length)) / sharers.length);
    if (share > 0) for (const { teamId } of sharers) won.set(teamId, share);
  }
  return won;
}
