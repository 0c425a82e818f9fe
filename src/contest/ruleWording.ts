import { highestValue, lowestValue } from './rules';
import type { RuleSet } from './types';
import { countOf, listOf } from './wording';

/** "1 to 9 on appearance, taste and tenderness · 6 judges, lowest dropped". */
export function summariseRules(rules: RuleSet): string {
  const criteria = listOf(rules.criteria.map(({ label }) => label.toLowerCase()));
  const judges = countOf(rules.judgesPerEntry, 'judge') + (rules.dropLowest ? ', lowest dropped' : '');
  return `${lowestValue(rules)} to ${highestValue(rules)} on ${criteria} · ${judges}`;
}
