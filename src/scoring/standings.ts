import { remember } from '../base/remember';
import { BLANK_ENTRY, entryOf, isAbsent } from '../contest/entries';
import { rulesOf } from '../contest/lookup';
import { type Gap, gapsOf } from '../contest/progress';
import type { Category, Contest } from '../contest/types';
import { drawFor } from './draw';
import { addScores, sumEntry } from './entryScore';
import { type Contender, type Placing, rank } from './ranking';

export interface CategoryStanding {
  readonly category: Category;
  /** In place order, with no turn-ins last. */
  readonly placings: readonly Placing[];
}

export interface Rankings {
  readonly categories: readonly CategoryStanding[];
  readonly overall: readonly Placing[];
}

/** While there is a gap, the rankings are empty. */
export interface Standings extends Rankings {
  readonly gaps: readonly Gap[];
}

/** Ranks the teams of one category, or overall where `categoryId` is null. */
export const rankIn = (contest: Contest, categoryId: string | null, contenders: readonly Contender[]) =>
  rank(contenders, rulesOf(contest, { categoryId }), drawFor(contest.drawSeed, categoryId));

interface CategoryScores {
  readonly category: Category;
  /** In the order of the contest's teams. */
  readonly contenders: readonly Contender[];
}

const scoresOf = (contest: Contest): CategoryScores[] =>
  contest.categories.map((category) => {
    const rules = rulesOf(contest, { categoryId: category.id });
    const entries = contest.entries.get(category.id);
    const contenders = contest.teams.map(({ id }) => ({
      teamId: id,
      score: sumEntry(entries?.get(id) ?? BLANK_ENTRY, rules),
    }));
    return { category, contenders };
  });

function rankScores(contest: Contest, scores: readonly CategoryScores[]): Rankings {
  const counting = scores.filter(({ category }) => category.countsForOverall);
  const overall = contest.teams.map(({ id }, index) => {
    const parts = counting.map(({ contenders }) => contenders[index]?.score).filter((score) => !!score);
    return { teamId: id, score: parts.length > 0 ? parts.reduce(addScores) : null };
  });
  return {
    categories: scores.map(({ category, contenders }) => ({
      category,
      placings: rankIn(contest, category.id, contenders),
    })),
    overall: rankIn(contest, null, overall),
  };
}

/** Ranks the entries that are complete so far. It previews a rule change, and is never shown as results. */
export const rankSoFar = (contest: Contest): Rankings => rankScores(contest, scoresOf(contest));

/** The one source of results, for the screen, the reports and the command line. */
export const standingsOf = remember((contest: Contest): Standings => {
  const scores = scoresOf(contest);
  // Only a box without a score can be a gap, so a complete contest is spared a second pass over its cards.
  const isWhole = scores.every(({ category, contenders }) =>
    contenders.every(({ teamId, score }) => score ?? isAbsent(entryOf(contest, { categoryId: category.id, teamId }))),
  );
  const hasField = contest.teams.length > 0 && contest.categories.length > 0;
  return isWhole && hasField
    ? { gaps: [], ...rankScores(contest, scores) }
    : { gaps: gapsOf(contest), categories: [], overall: [] };
});

export interface Champions {
  readonly grand: readonly Placing[];
  /** Empty where first place is shared, since second is then skipped. */
  readonly reserve: readonly Placing[];
}

export const championsOf = ({ overall }: Rankings): Champions => ({
  grand: overall.filter(({ place }) => place === 1),
  reserve: overall.filter(({ place }) => place === 2),
});

/** Grand first, then Reserve. */
export function championPlacings(rankings: Rankings): Placing[] {
  const { grand, reserve } = championsOf(rankings);
  return [...grand, ...reserve];
}

export interface Ranking {
  /** Null for overall. */
  readonly categoryId: string | null;
  readonly name: string;
  readonly placings: readonly Placing[];
}

export const hasOverall = ({ categories }: Rankings): boolean =>
  categories.some(({ category }) => category.countsForOverall);

/** Overall, then each category. Overall is left out where nothing counts towards it. */
export function rankingsOf(rankings: Rankings): Ranking[] {
  const { overall, categories } = rankings;
  return [
    ...(hasOverall(rankings) ? [{ categoryId: null, name: 'Overall', placings: overall }] : []),
    ...categories.map(({ category, placings }) => ({ categoryId: category.id, name: category.name, placings })),
  ];
}
