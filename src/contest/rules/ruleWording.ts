import { countOf } from '../../text/wording';
import type { RuleSet } from '../types';
import { highestValue, lowestValue, tieStepName } from './rules';

/** "1–9 · 3 criteria · best 5 of 6 judges". */
export function summariseRules(rules: RuleSet): string {
  const criteria = countOf(rules.criteria.length, 'criterion', 'criteria');
  const judges =
    (rules.dropLowest ? `best ${rules.judgesPerEntry - 1} of ` : '') + countOf(rules.judgesPerEntry, 'judge');
  return `${lowestValue(rules)}–${highestValue(rules)} · ${criteria} · ${judges}`;
}

function describeTies(rules: RuleSet): string {
  if (!rules.tieBreakOn || rules.tieBreakOrder.length === 0) return 'Equal totals share a place';
  const steps = rules.tieBreakOrder.map((step) => tieStepName(rules, step)).join(', then ');
  return `Broken by ${steps}. Sums ${rules.tieSumsIncludeDropped ? 'include' : 'leave out'} a dropped card.`;
}

/** Every rule that bears on a result, as headings and their values. */
export const ruleFacts = (rules: RuleSet): [string, string][] => [
  ['Rule set', rules.name],
  ['Allowed values', rules.allowedValues.join(', ')],
  ['Criteria and weights', rules.criteria.map(({ label, weight }) => `${label} × ${weight}`).join('\n')],
  [
    'Judges per entry',
    `${rules.judgesPerEntry}, and ${rules.dropLowest ? 'the lowest card is dropped' : 'every card counts'}`,
  ],
  ['Ties', describeTies(rules)],
];
