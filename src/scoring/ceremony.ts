import { addToGroup } from '../base/lists';
import { rulesOf } from '../contest/lookup';
import { addExactly } from '../contest/points';
import { amountsFor, rankingsIn } from '../contest/prizes/prizes';
import type { Category, Contest } from '../contest/types';
import { perfectScore } from './entryScore';
import { isHonoured, prizesIn } from './prizeShares';
import type { Placing } from './ranking';
import { NO_DIVISION, type Ranking, rankingsOf, ranksVotes, standingsOf } from './standings';

/** What the organizer has set. Whatever is left out follows the contest. */
export interface CeremonyChoices {
  /** Category ids. Overall is always last. */
  readonly order: readonly string[];
  /** How many places are called, in each division. The category is null for overall, and 0 leaves one out. */
  readonly depths: readonly { readonly categoryId: string | null; readonly places: number }[];
}

export const NO_CHOICES: CeremonyChoices = { order: [], depths: [] };

const USUAL_DEPTH = 10;

/** Overall always calls Reserve and Grand. */
export const leastDepth = (categoryId: string | null): number => (categoryId === null ? 2 : 0);

/** The last place that is paid, in any division. */
export const paidDepth = (contest: Contest, categoryId: string | null): number =>
  Math.max(0, ...rankingsIn(contest, categoryId).map((ranking) => amountsFor(contest, ranking).length));

export function calledDepth(contest: Contest, { depths }: CeremonyChoices, categoryId: string | null): number {
  const chosen = depths.find((depth) => depth.categoryId === categoryId)?.places;
  return Math.max(chosen ?? Math.max(USUAL_DEPTH, paidDepth(contest, categoryId)), leastDepth(categoryId));
}

export const withDepth = (choices: CeremonyChoices, categoryId: string | null, places: number): CeremonyChoices => ({
  ...choices,
  depths: [...choices.depths.filter((depth) => depth.categoryId !== categoryId), { categoryId, places }],
});

/** A category that the chosen order lacks follows it, in running order. */
export function calledOrder({ categories }: Contest, { order }: CeremonyChoices): Category[] {
  const positionOf = ({ id }: Category) => (order.includes(id) ? order.indexOf(id) : order.length);
  return [...categories].sort((a, b) => positionOf(a) - positionOf(b));
}

/** The category ids in the order that they are called, then null for overall where anything counts towards it. */
export const partsOf = (contest: Contest, choices: CeremonyChoices): (string | null)[] =>
  [...calledOrder(contest, choices).map(({ id }) => id), null].filter((id) => rankingsIn(contest, id).length > 0);

/** The categories, with null for overall, in which a chosen depth stops short of a paid place that a team can take. */
export const callsTooFew = (contest: Contest, choices: CeremonyChoices): (string | null)[] =>
  partsOf(contest, choices).filter(
    (id) => calledDepth(contest, choices, id) < Math.min(paidDepth(contest, id), contest.teams.length),
  );

/** One thing for the announcer to say. */
export interface Call {
  readonly ranking: Ranking;
  /** Null for the perfect scores that a tie-break left outside the called places. */
  readonly place: number | null;
  /** More than one where the place is shared. */
  readonly placings: readonly Placing[];
  /** The teams of one call are level on it. */
  readonly total: number;
  readonly isPerfect: boolean;
  /** In cents, to each of its teams. */
  readonly prize: number;
}

/** One ranking's calls, from the last called place to the first. */
export interface Round {
  readonly ranking: Ranking;
  readonly calls: readonly Call[];
}

/** Null for votes, which have no ceiling. */
function perfectTotal(contest: Contest, ranking: Ranking): number | null {
  if (ranksVotes(ranking)) return null;
  const parts = ranking.category ? [ranking.category] : contest.categories.filter((each) => each.countsForOverall);
  return addExactly(parts.map(({ id }) => perfectScore(rulesOf(contest, { categoryId: id }))));
}

function roundOf(contest: Contest, ranking: Ranking, depth: number): Round {
  const perfect = perfectTotal(contest, ranking);
  const byPlace = new Map<number | null, Placing[]>();
  for (const placing of ranking.placings) {
    const { place, total } = placing;
    if (place === null || !isHonoured(contest, ranking, placing)) continue;
    if (place <= depth) addToGroup(byPlace, place, placing);
    else if (total === perfect && depth > 0) addToGroup(byPlace, null, placing);
  }
  const prizes = prizesIn(contest, ranking);
  const calls = [...byPlace].map(([place, placings]) => {
    const { teamId, total } = placings[0] as Placing;
    const prize = place === null ? 0 : (prizes.get(teamId) ?? 0);
    return { ranking, place, placings, total, isPerfect: total === perfect, prize };
  });
  return { ranking, calls: calls.reverse() };
}

/** The whole ceremony, for awards mode and the announcer's copy. Empty while there is a gap or a conflict. */
export function roundsOf(contest: Contest, choices: CeremonyChoices): Round[] {
  const rankings = rankingsOf(standingsOf(contest));
  // Teams without a division take no title, so they come first and the ceremony still ends on a Grand Champion.
  const ordered = rankings.sort((a, b) => Number(b.division === NO_DIVISION) - Number(a.division === NO_DIVISION));
  return partsOf(contest, choices)
    .flatMap((categoryId) => ordered.filter((ranking) => ranking.categoryId === categoryId))
    .map((ranking) => roundOf(contest, ranking, calledDepth(contest, choices, ranking.categoryId)))
    .filter(({ calls }) => calls.length > 0);
}
