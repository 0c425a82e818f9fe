import { addToGroup, groupedBy } from '../base/lists';
import { remember } from '../base/remember';
import { disputedBoxes } from '../contest/conflicts/disputed';
import { absenceOf, BLANK_ENTRY, isAbsent } from '../contest/entries';
import { divisionOf, findById, rulesOf, takesVotes } from '../contest/lookup';
import { categoryProgress, type Gap, gapsOf, hasGap } from '../contest/progress';
import type { Category, Contest, Division, Entry } from '../contest/types';
import { drawFor } from './draw';
import { addScores, type Score, sumEntry } from './entryScore';
import { type Contender, type Placing, rank } from './ranking';

/** Where a contest has divisions and a team is in none, it is ranked here, after them, and takes no title. */
export const NO_DIVISION: Division = { id: '', name: 'No division' };

export interface CategoryStanding {
  readonly category: Category;
  /** Every team, entered or not. Divisions follow one another, each in place order with its unplaced teams last. */
  readonly placings: readonly Placing[];
}

export interface Rankings {
  /** Those that have teams, in order. */
  readonly divisions: readonly Division[];
  readonly categories: readonly CategoryStanding[];
  readonly overall: readonly Placing[];
}

/** While there is a gap or a conflict, the rankings are empty. */
export interface Standings extends Rankings {
  readonly gaps: readonly Gap[];
}

/** Ranks teams against one another in one category, or overall where `categoryId` is null. */
export function rankIn(
  contest: Contest,
  categoryId: string | null,
  contenders: readonly Contender[],
  divisionId: string | null = null,
): Placing[] {
  const rules = rulesOf(contest, { categoryId });
  const category = findById(contest.categories, categoryId ?? '');
  const tieRules = category && takesVotes(category) ? { ...rules, tieBreakOn: false } : rules;
  return rank(contenders, tieRules, drawFor(contest.drawSeed, categoryId), divisionId);
}

interface CategoryScores {
  readonly category: Category;
  /** In the order of the contest's teams. */
  readonly contenders: readonly Contender[];
}

const voteScore = (entry: Entry): Score | null =>
  entry.count === undefined || isAbsent(entry) ? null : { total: entry.count, sums: [], droppedTotal: 0 };

const scoresOf = (contest: Contest, categories = contest.categories): CategoryScores[] =>
  categories.map((category) => {
    const rules = rulesOf(contest, { categoryId: category.id });
    const entries = contest.entries.get(category.id);
    const scoreOf = takesVotes(category) ? voteScore : sumEntry;
    const contenders = contest.teams.map(({ id }) => {
      const entry = entries?.get(id) ?? BLANK_ENTRY;
      const score = scoreOf(entry, rules);
      return { teamId: id, score, absence: score ? undefined : absenceOf(entry)?.kind };
    });
    return { category, contenders };
  });

/** Each division that has teams, with their positions among the contest's. */
function membersByDivision(contest: Contest): { division: Division; members: number[] }[] {
  if (!contest.divisions?.length) return [];
  const groups = new Map<Division, number[]>();
  contest.teams.forEach((team, index) => addToGroup(groups, divisionOf(contest, team) ?? NO_DIVISION, index));
  return [...contest.divisions, NO_DIVISION].flatMap((division) => {
    const members = groups.get(division);
    return members ? { division, members } : [];
  });
}

function rankScores(contest: Contest, scores: readonly CategoryScores[]): Rankings {
  const groups = membersByDivision(contest);
  const rankByDivision = (category: Category | null, contenders: readonly Contender[]) => {
    const categoryId = category?.id ?? null;
    if (groups.length === 0 || category?.acrossDivisions) return rankIn(contest, categoryId, contenders);
    return groups.flatMap(({ division, members }) => {
      const rivals = members.map((index) => contenders[index] as Contender);
      return rankIn(contest, categoryId, rivals, division.id);
    });
  };
  const counting = scores.filter(({ category }) => category.countsForOverall);
  const overall = contest.teams.map(({ id }, index) => {
    const parts = counting.map(({ contenders }) => contenders[index]?.score).filter((score) => !!score);
    return { teamId: id, score: parts.length > 0 ? parts.reduce(addScores) : null };
  });
  return {
    divisions: groups.map(({ division }) => division),
    categories: scores.map(({ category, contenders }) => ({
      category,
      placings: rankByDivision(category, contenders),
    })),
    overall: rankByDivision(null, overall),
  };
}

/** Ranks the entries that are complete so far. It previews a rule change, and is never shown as results. */
export const rankSoFar = (contest: Contest): Rankings => rankScores(contest, scoresOf(contest));

/** The one source of results, for the screen, the reports and the command line. */
export const standingsOf = remember((contest: Contest): Standings => {
  const scores = scoresOf(contest);
  // Only a box without a score can be a gap, so a complete contest is spared a second pass over its cards.
  const isWhole = scores.every(({ contenders }) => contenders.every(({ score, absence }) => score ?? absence));
  const hasField = contest.teams.length > 0 && contest.categories.length > 0;
  return isWhole && hasField && !contest.conflicts
    ? { gaps: [], ...rankScores(contest, scores) }
    : { gaps: gapsOf(contest), divisions: [], categories: [], overall: [] };
});

/** Whether an overall placing is Grand or Reserve. Where first is shared, second is skipped and there is no Reserve. */
export const isChampion = ({ place, divisionId }: Placing): boolean =>
  (place === 1 || place === 2) && divisionId !== NO_DIVISION.id;

/** Among overall placings, one division's or every division's. */
export const championsAmong = (overall: readonly Placing[]): Placing[] => overall.filter(isChampion);

/** One list of places: a category or overall, in one division or over the whole field. */
export interface Ranking {
  /** Both null for overall. */
  readonly category: Category | null;
  readonly categoryId: string | null;
  /** Null for the whole field. */
  readonly division: Division | null;
  /** The category's, or "Overall". */
  readonly name: string;
  /** The teams that entered, in place order, with unplaced teams last. */
  readonly placings: readonly Placing[];
  readonly notEntered: readonly Placing[];
}

export const hasOverall = ({ categories }: Rankings): boolean =>
  categories.some(({ category }) => category.countsForOverall);

/** Overall, then each category, each by division. Overall is left out where nothing counts towards it. */
export const everyRankingOf = remember((rankings: Rankings): readonly Ranking[] => {
  const { divisions, overall, categories } = rankings;
  const lists = [...(hasOverall(rankings) ? [{ category: null, placings: overall }] : []), ...categories];
  return lists.flatMap(({ category, placings }) => {
    const groups = groupedBy(placings, (placing) => placing.divisionId);
    return [...groups].map(([divisionId, group]) => ({
      category,
      categoryId: category?.id ?? null,
      division: divisions.find(({ id }) => id === divisionId) ?? null,
      name: category?.name ?? 'Overall',
      placings: group.filter(({ absence }) => absence !== 'notEntered'),
      notEntered: group.filter(({ absence }) => absence === 'notEntered'),
    }));
  });
});

/** The rankings that screens and reports show: those that a team entered. */
export const rankingsOf = (rankings: Rankings): Ranking[] =>
  everyRankingOf(rankings).filter(({ placings }) => placings.length > 0);

/** No score of the category is missing or in dispute, whatever the state of the others. */
export const isFinished = (contest: Contest, categoryId: string): boolean =>
  contest.teams.length > 0 &&
  !hasGap(categoryProgress(contest, categoryId)) &&
  !disputedBoxes(contest).some((box) => box.categoryId === categoryId);

/** One category's rankings, by division, while others may still be judged. Empty until it is finished. */
export function finishedRankings(contest: Contest, categoryId: string): Ranking[] {
  const category = findById(contest.categories, categoryId);
  if (!category || !isFinished(contest, categoryId)) return [];
  return rankingsOf({ ...rankScores(contest, scoresOf(contest, [category])), overall: [] });
}

export const ranksVotes = ({ category }: Pick<Ranking, 'category'>): boolean =>
  category !== null && takesVotes(category);

/** The contest has divisions, and this ranking sets them aside. */
export const spansDivisions = (contest: Contest, { division }: Ranking): boolean =>
  division === null && membersByDivision(contest).length > 1;

/** Empty for a category. */
export const championsIn = ({ category, placings }: Ranking): Placing[] => (category ? [] : championsAmong(placings));
