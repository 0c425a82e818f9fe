import { entryOf } from '../../contest/entries';
import { remember } from '../../contest/remember';
import type { Category, Contest, Criterion, Entry } from '../../contest/types';
import { type EntryScore, scoreEntry } from '../entryScore';
import type { Placing } from '../ranking';
import { standingsOf } from '../standings';
import { benchmarksOf, type Position, positionIn, type TablePosition, tablePositions } from './field';

/** Unweighted sums over the counted cards. */
export interface CriterionResult {
  readonly criterion: Criterion;
  readonly own: number;
  readonly field: number;
  readonly topQuarter: number;
}

export interface CategoryResult {
  readonly category: Category;
  readonly placings: readonly Placing[];
  readonly position: Position;
  readonly entry: Entry;
  /** Null for a no turn-in, which has no criteria and no table either. */
  readonly score: EntryScore | null;
  readonly criteria: readonly CriterionResult[];
  readonly table: TablePosition | undefined;
}

export interface TeamResult {
  readonly teamId: string;
  readonly overall: Position;
  readonly categories: readonly CategoryResult[];
}

const tablesOfCategories = remember((contest: Contest) =>
  standingsOf(contest).categories.map(({ category, placings }) => tablePositions(contest, category.id, placings)),
);

/** How one team did against the field. The contest must be complete. */
export function resultOf(contest: Contest, teamId: string): TeamResult {
  const { rules } = contest;
  const standings = standingsOf(contest);
  const categories = standings.categories.map(({ category, placings }, order): CategoryResult => {
    const entry = entryOf(contest, { categoryId: category.id, teamId });
    const score = scoreEntry(entry, rules);
    const criteria = rules.criteria.flatMap((criterion, index) => {
      const own = score?.countedSums[index];
      const benchmarks = benchmarksOf(placings)[index];
      return own !== undefined && benchmarks ? [{ criterion, own, ...benchmarks }] : [];
    });
    const table = tablesOfCategories(contest)[order]?.get(teamId);
    return { category, placings, position: positionIn(placings, teamId), entry, score, criteria, table };
  });
  return { teamId, overall: positionIn(standings.overall, teamId), categories };
}
