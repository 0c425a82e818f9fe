import { highestValue, lowestValue } from './rules';
import type { RuleSet } from './types';
import { countOf } from './wording';

/** "1–9 · 3 criteria · best 5 of 6 judges". */
export function summariseRules(rules: RuleSet): string {
  const criteria = countOf(rules.criteria.length, 'criterion', 'criteria');
  const judges =
    (rules.dropLowest ? `best ${rules.judgesPerEntry - 1} of ` : '') + countOf(rules.judgesPerEntry, 'judge');
  return `${lowestValue(rules)}–${highestValue(rules)} · ${criteria} · ${judges}`;
}
