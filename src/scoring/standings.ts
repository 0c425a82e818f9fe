import { entryOf } from '../contest/entries';
import { type Gap, gapsOf, isComplete } from '../contest/progress';
import { remember } from '../contest/remember';
import type { Category, Contest } from '../contest/types';
import { drawLot } from './draw';
import { addScores, type EntryScore, type Score, scoreEntry } from './entryScore';
import { type Contender, type Placing, rank } from './ranking';

export interface CategoryStanding {
  readonly category: Category;
  /** In place order, with no turn-ins last. */
  readonly placings: readonly Placing<EntryScore>[];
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
export const rankIn = <S extends Score>(
  contest: Contest,
  categoryId: string | null,
  contenders: readonly Contender<S>[],
) => rank(contenders, contest.rules, (teamId) => drawLot(contest.drawSeed, categoryId, teamId));

/** Ranks the entries that are complete so far. It previews a rule change, and is never shown as results. */
export function rankSoFar(contest: Contest): Rankings {
  const { rules, teams } = contest;
  const overall = teams.map(({ id }) => ({ teamId: id, score: null as Score | null }));
  const categories = contest.categories.map((category) => {
    const contenders = overall.map((team) => {
      const { teamId } = team;
      const score = scoreEntry(entryOf(contest, { categoryId: category.id, teamId }), rules);
      if (score && category.countsForOverall) team.score = team.score ? addScores(team.score, score) : score;
      return { teamId, score };
    });
    return { category, placings: rankIn(contest, category.id, contenders) };
  });
  return { categories, overall: rankIn(contest, null, overall) };
}

/** The one source of results, for the screen, the reports and the command line. */
export const standingsOf = remember((contest: Contest): Standings =>
  isComplete(contest) ? { gaps: [], ...rankSoFar(contest) } : { gaps: gapsOf(contest), categories: [], overall: [] },
);

export interface Champions {
  readonly grand: readonly Placing[];
  /** Empty where first place is shared, since second is then skipped. */
  readonly reserve: readonly Placing[];
}

export const championsOf = ({ overall }: Rankings): Champions => ({
  grand: overall.filter(({ place }) => place === 1),
  reserve: overall.filter(({ place }) => place === 2),
});
