import { remember } from '../../base/remember';
import { entryOf } from '../../contest/entries';
import { rulesOf } from '../../contest/lookup';
import type { Category, Contest, Criterion, Entry, RuleSet } from '../../contest/types';
import { type EntryScore, scoreEntry, sumFor } from '../entryScore';
import type { Placing } from '../ranking';
import { standingsOf } from '../standings';
import { rankingsAsWritten, withoutRulings } from './asWritten';
import { benchmarksOf, type Position, positionIn, type TablePosition, tablePositions } from './field';

/** Unweighted sums over the counted cards, as the judges wrote them. */
export interface CriterionResult {
  readonly criterion: Criterion;
  readonly own: number;
  readonly field: number;
  readonly topQuarter: number;
}

export interface CategoryResult {
  readonly category: Category;
  readonly rules: RuleSet;
  readonly placings: readonly Placing[];
  readonly position: Position;
  readonly entry: Entry;
  /** Null for a no turn-in, which has no table either. */
  readonly score: EntryScore | null;
  /** What the cards come to without any ruling. Null where a ruling settled the box without a full set. */
  readonly written: EntryScore | null;
  /** Empty unless the box has both of these scores. */
  readonly criteria: readonly CriterionResult[];
  readonly table: TablePosition | undefined;
}

export interface TeamResult {
  readonly teamId: string;
  readonly overall: Position;
  readonly categories: readonly CategoryResult[];
}

const fieldsOf = remember((contest: Contest) =>
  standingsOf(contest).categories.map((standing, order) => {
    const asWritten = rankingsAsWritten(contest).categories[order]?.placings ?? [];
    const rules = rulesOf(contest, { categoryId: standing.category.id });
    const tables = tablePositions(contest, standing, asWritten);
    return { ...standing, rules, benchmarks: benchmarksOf(asWritten, rules), tables };
  }),
);

/** How one team did against the field. The contest must be complete. */
export function resultOf(contest: Contest, teamId: string): TeamResult {
  const categories = fieldsOf(contest).map(({ category, rules, placings, benchmarks, tables }): CategoryResult => {
    const entry = entryOf(contest, { categoryId: category.id, teamId });
    const score = scoreEntry(entry, rules);
    const written = entry.rulings.length > 0 ? scoreEntry(withoutRulings(entry), rules) : score;
    const criteria =
      score && written ? benchmarks.map((each) => ({ ...each, own: sumFor(written, each.criterion.key).counted })) : [];
    const position = positionIn(placings, teamId);
    return { category, rules, placings, position, entry, score, written, criteria, table: tables.get(teamId) };
  });
  return { teamId, overall: positionIn(standingsOf(contest).overall, teamId), categories };
}
