import { sumOf } from '../base/lists';
import { remember } from '../base/remember';
import { amountsFor } from '../contest/prizes/prizes';
import type { Contest, RankingRef } from '../contest/types';
import type { Placing } from './ranking';
import { type Ranking, ranksVotes } from './standings';

export const refOf = ({ categoryId, division }: Pick<Ranking, 'categoryId' | 'division'>): RankingRef => ({
  categoryId,
  divisionId: division?.id ?? null,
});

/** The last place that pays anything, or 0. */
export const paidPlaces = (contest: Contest, ranking: Pick<Ranking, 'categoryId' | 'division'>): number =>
  amountsFor(contest, refOf(ranking)).length;

function sharesOf(amounts: readonly number[], { placings }: Ranking): ReadonlyMap<string, number> {
  const won = new Map<string, number>();
  for (let place = 1; place <= amounts.length; place++) {
    const sharers = placings.filter((placing) => placing.place === place);
    const share = Math.floor(sumOf(amounts.slice(place - 1, place - 1 + sharers.length)) / sharers.length);
    if (share > 0) for (const { teamId } of sharers) won.set(teamId, share);
  }
  return won;
}

const knownShares = remember((amounts: readonly number[]) =>
  remember((ranking: Ranking) => sharesOf(amounts, ranking)),
);

/**
 * What each team wins in a ranking, in cents by team id, for those that win anything. Teams that share a place pool the
 * places that they cover and split them equally, rounded down.
 */
export const prizesIn = (contest: Contest, ranking: Ranking): ReadonlyMap<string, number> =>
  knownShares(amountsFor(contest, refOf(ranking)))(ranking);

/** Whether a place gets its medal and its call. A count of 0 has a place, but gets neither unless the place is paid. */
export const isHonoured = (contest: Contest, ranking: Ranking, { teamId, place, total }: Placing): boolean =>
  place !== null && (total > 0 || !ranksVotes(ranking) || prizesIn(contest, ranking).has(teamId));
