import { addToGroup, sumOf } from '../base/lists';
import { remember } from '../base/remember';
import { amountsFor, payableRankings, purseOf, rankingKey, strayPrizes } from '../contest/prizes/prizes';
import { prizeTitle, whyStray } from '../contest/prizes/wording';
import { listedName } from '../contest/teams/namesakes';
import type { Contest, ContestTeam, RankingRef } from '../contest/types';
import { ordinal } from '../text/wording';
import { prizesIn, refOf } from './prizeShares';
import type { Placing } from './ranking';
import { everyRankingOf, type Ranking, standingsOf } from './standings';

export interface Award {
  readonly ranking: Ranking;
  readonly placing: Placing;
  readonly cents: number;
}

export interface Payout {
  readonly team: ContestTeam;
  /** Beside its captain, it tells the team from any other. */
  readonly name: string;
  /** Overall, then each category. */
  readonly awards: readonly Award[];
  readonly cents: number;
}

export interface Unpaid {
  /** "Ribs · Pro". */
  readonly title: string;
  readonly reason: string;
  readonly cents: number;
}

/** What is paid and what is unpaid add up to the purse. */
export interface Payouts {
  /** For each team that is owed any, in turn-in number order. */
  readonly teams: readonly Payout[];
  readonly paid: number;
  readonly unpaid: readonly Unpaid[];
  readonly purse: number;
}

function unpaidIn(contest: Contest, ref: RankingRef, ranking: Ranking | undefined): Unpaid[] {
  const amounts = amountsFor(contest, ref);
  const placed = ranking?.placings.filter(({ place }) => place !== null).length ?? 0;
  const paid = ranking ? sumOf([...prizesIn(contest, ranking).values()]) : 0;
  const [first, last] = [ordinal(placed + 1), ordinal(amounts.length)];
  const title = prizeTitle(contest, ref);
  return [
    {
      title,
      reason: `No team took ${first === last ? first : `${first} to ${last}`} place`,
      cents: sumOf(amounts.slice(placed)),
    },
    { title, reason: 'Left over from splitting a shared place', cents: sumOf(amounts.slice(0, placed)) - paid },
  ].filter(({ cents }) => cents > 0);
}

/** The one source of what is owed. Null while there are no results. */
export const payoutsOf = remember((contest: Contest): Payouts | null => {
  const rankings = everyRankingOf(standingsOf(contest));
  if (rankings.length === 0) return null;

  const byTeam = new Map<string, Award[]>();
  for (const ranking of rankings) {
    const won = prizesIn(contest, ranking);
    for (const placing of ranking.placings) {
      const cents = won.get(placing.teamId);
      if (cents) addToGroup(byTeam, placing.teamId, { ranking, placing, cents });
    }
  }
  const teams = contest.teams.flatMap((team) => {
    const awards = byTeam.get(team.id);
    const name = listedName(contest.teams, team);
    return awards ? { team, name, awards, cents: sumOf(awards.map(({ cents }) => cents)) } : [];
  });

  const byKey = new Map(rankings.map((ranking) => [rankingKey(refOf(ranking)), ranking]));
  const unpaid = [
    ...payableRankings(contest).flatMap((ref) => unpaidIn(contest, ref, byKey.get(rankingKey(ref)))),
    ...strayPrizes(contest).map((list) => ({
      title: prizeTitle(contest, list),
      reason: whyStray(contest, list),
      cents: sumOf(list.cents),
    })),
  ];
  return { teams, paid: sumOf(teams.map(({ cents }) => cents)), unpaid, purse: purseOf(contest) };
});
