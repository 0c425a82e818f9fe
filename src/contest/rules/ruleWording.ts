import { countOf, listOf } from '../../text/wording';
import type { Criterion, RuleSet, Scorecard } from '../types';
import { DROPPED_STEP, tieStepName } from './rules';
import { describeValues, STEP_WORDS, stepOf } from './scale';

export const CONTEST_RULES = 'The contest’s rules';

/** "1–9 · 3 criteria · best 5 of 6 judges". */
export function summariseRules({ allowedValues, criteria, judgesPerEntry, dropLowest }: Scorecard): string {
  const scale = `${allowedValues[0]}–${allowedValues.at(-1)}${STEP_WORDS[stepOf(allowedValues)]}`;
  const judged = criteria.length === 1 ? 'one score' : `${criteria.length} criteria`;
  const judges = (dropLowest ? `best ${judgesPerEntry - 1} of ` : '') + countOf(judgesPerEntry, 'judge');
  return `${scale} · ${judged} · ${judges}`;
}

export const criteriaOf = ({ criteria }: Scorecard): string => listOf(criteria.map(({ label }) => label));

function describeTies(rules: RuleSet): string {
  const order = rules.tieBreakOrder.filter((step) => rules.dropLowest || step !== DROPPED_STEP);
  if (!rules.tieBreakOn || order.length === 0) return 'Equal totals share a place';
  const steps = `Broken by ${order.map((step) => tieStepName(rules, step)).join(', then ')}.`;
  return rules.dropLowest
    ? `${steps} Sums ${rules.tieSumsIncludeDropped ? 'include' : 'leave out'} a dropped card.`
    : steps;
}

const describeCriterion = ({ label, weight, allowedValues }: Criterion) =>
  `${label} × ${weight}${allowedValues ? `, scored ${describeValues(allowedValues)}` : ''}`;

/** Every rule that bears on a result, as headings and their values. */
export const ruleFacts = (rules: RuleSet): [string, string][] => [
  ['Allowed values', describeValues(rules.allowedValues)],
  ['Criteria and weights', rules.criteria.map(describeCriterion).join('\n')],
  [
    'Judges per entry',
    `${rules.judgesPerEntry}, and ${rules.dropLowest ? 'the lowest card is dropped' : 'every card counts'}`,
  ],
  ['Ties', describeTies(rules)],
];
