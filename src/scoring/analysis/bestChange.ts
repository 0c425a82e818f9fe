import { valuesFor } from '../../contest/rules/scale';
import type { Category, Contest, Criterion, Entry, RuleSet } from '../../contest/types';
import { addScores, type Score, scoreEntry } from '../entryScore';
import type { Placing } from '../ranking';
import { rankIn } from '../standings';
import type { Position } from './field';
import type { TeamResult } from './team';

export interface Climb {
  readonly from: number;
  readonly to: number;
}

/** What one step up the scale from every judge, on one criterion of one entry, would have done. */
export interface Improvement {
  readonly category: Category;
  readonly criterion: Criterion;
  readonly inCategory: Climb | null;
  readonly overall: Climb | null;
}

/** A score that is already the highest stays as it is. */
function raised(entry: Entry, key: string, rules: RuleSet): Entry {
  const scale = valuesFor(rules, key);
  const cards = entry.cards.map((card) => {
    const step = scale.indexOf(card.values[key] ?? NaN);
    // A card that does not fit the rules must not start to count.
    const next = step < 0 ? undefined : scale[step + 1];
    return next === undefined ? card : { ...card, values: { ...card.values, [key]: next } };
  });
  return { ...entry, cards };
}

/** Searches the places above the team, so that a report's cost hardly grows with the field. */
function climbWith(contest: Contest, { ranking, placing }: Position, score: Score): Climb | null {
  const { categoryId, placings } = ranking;
  const { teamId, place } = placing;
  if (place === null) return null;
  const staysAhead = (rival: Placing | undefined) => {
    if (rival?.total !== score.total) return (rival?.total ?? 0) > score.total;
    const [, second] = rankIn(contest, categoryId, [rival, { teamId, score }]);
    return second?.teamId === teamId && second.place === 2;
  };
  let [ahead, most] = [0, place - 1];
  while (ahead < most) {
    const middle = Math.floor((ahead + most) / 2);
    if (staysAhead(placings[middle])) ahead = middle + 1;
    else most = middle;
  }
  return ahead + 1 < place ? { from: place, to: ahead + 1 } : null;
}

const placesGained = ({ inCategory, overall }: Improvement): number =>
  [inCategory, overall].reduce((sum, climb) => sum + (climb ? climb.from - climb.to : 0), 0);

/** The change that gains the most places, in its category and overall together. Null where none gains any. */
export function bestChange(contest: Contest, team: TeamResult): Improvement | null {
  let best: Improvement | null = null;
  for (const result of team.categories) {
    const { category, rules, entry, position } = result;
    const others = team.categories.flatMap((other) =>
      other !== result && other.category.countsForOverall && other.score ? [other.score] : [],
    );
    for (const criterion of rules.criteria) {
      const score = scoreEntry(raised(entry, criterion.key, rules), rules);
      if (!score) continue;
      const inCategory = climbWith(contest, position, score);
      const overall =
        category.countsForOverall && team.overall
          ? climbWith(contest, team.overall, others.reduce(addScores, score))
          : null;
      const change = { category, criterion, inCategory, overall };
      if (placesGained(change) > (best ? placesGained(best) : 0)) best = change;
    }
  }
  return best;
}
