import { remember } from '../../base/remember';
import { entryOf } from '../../contest/entries';
import { rulesOf, takesVotes } from '../../contest/lookup';
import type { Category, Contest, Criterion, Entry, RuleSet } from '../../contest/types';
import { type EntryScore, scoreEntry, sumFor } from '../entryScore';
import { everyRankingOf, standingsOf } from '../standings';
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
  readonly position: Position;
  readonly entry: Entry;
  /** Null in a vote category and for an absent box, neither of which has a table either. */
  readonly score: EntryScore | null;
  /** What the cards come to without any ruling. Null without a full set. */
  readonly written: EntryScore | null;
  /** Empty unless the box has both of these scores. */
  readonly criteria: readonly CriterionResult[];
  readonly table: TablePosition | undefined;
}

export interface TeamResult {
  readonly teamId: string;
  /** Undefined where no category counts overall. */
  readonly overall: Position | undefined;
  /** Those that it entered, in running order. */
  readonly categories: readonly CategoryResult[];
}

/** Each category's field, division by division. */
const fieldsOf = remember((contest: Contest) => {
  const writtenRankings = everyRankingOf(rankingsAsWritten(contest));
  return everyRankingOf(standingsOf(contest)).flatMap((ranking, order) => {
    const { category, placings } = ranking;
    if (!category) return [];
    const asWritten = writtenRankings[order]?.placings ?? [];
    const rules = rulesOf(contest, ranking);
    const tables = tablePositions(contest, category.id, placings, asWritten);
    return { ranking, category, rules, benchmarks: benchmarksOf(asWritten, rules), tables };
  });
});

/** A team's place overall and in each category that it entered. Empty while the contest has a gap. */
export const positionsOf = (contest: Contest, teamId: string): Position[] =>
  everyRankingOf(standingsOf(contest)).flatMap((ranking) => positionIn(ranking, teamId) ?? []);

/** How one team did against the teams that it is ranked with. The contest must be complete. */
export function resultOf(contest: Contest, teamId: string): TeamResult {
  const categories = fieldsOf(contest).flatMap(({ ranking, category, rules, benchmarks, tables }): CategoryResult[] => {
    const position = positionIn(ranking, teamId);
    if (!position) return [];
    const entry = entryOf(contest, { categoryId: category.id, teamId });
    const score = takesVotes(category) ? null : scoreEntry(entry, rules);
    const written = entry.rulings.length > 0 ? scoreEntry(withoutRulings(entry), rules) : score;
    const criteria =
      score && written ? benchmarks.map((each) => ({ ...each, own: sumFor(written, each.criterion.key).counted })) : [];
    return [{ category, rules, position, entry, score, written, criteria, table: tables.get(teamId) }];
  });
  return { teamId, overall: positionsOf(contest, teamId).find(({ ranking }) => !ranking.category), categories };
}
