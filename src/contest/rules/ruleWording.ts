import { countOf, listOf } from '../../text/wording';
import type { Category, Criterion, RuleSet, Scorecard } from '../types';
import { DROPPED_STEP, tieStepName } from './rules';
import { describeValues, STEP_WORDS, stepOf } from './scale';

export const CONTEST_RULES = 'The contest’s rules';

const scaleOf = ({ allowedValues }: Scorecard) =>
  `${allowedValues[0]}–${allowedValues.at(-1)}${STEP_WORDS[stepOf(allowedValues)]}`;

const judgesOf = ({ judgesPerEntry, dropLowest }: Scorecard) =>
  (dropLowest ? `best ${judgesPerEntry - 1} of ` : '') + countOf(judgesPerEntry, 'judge');

/** The names of the categories that have scorecards of their own, as a phrase. Blank where there are none. */
export const withOwnScorecards = (categories: readonly Omit<Category, 'id'>[]): string =>
  listOf(categories.filter(({ scorecard }) => scorecard).map(({ name }) => name));

/** "1–9 · 3 criteria · best 5 of 6 judges". */
export function summariseRules(rules: Scorecard): string {
  const { length } = rules.criteria;
  return `${scaleOf(rules)} · ${length === 1 ? 'one score' : `${length} criteria`} · ${judgesOf(rules)}`;
}

/** The same, with the scorecards that a rule set brings. */
export function summariseRuleSet(rules: RuleSet): string {
  const own = withOwnScorecards(rules.defaultCategories);
  return summariseRules(rules) + (own && ` · own scorecard for ${own}`);
}

/** "Taste and Creativity · 1–5 · 3 judges". It keeps its scale when the contest's changes, so that is always said. */
export const describeScorecard = (scorecard: Scorecard): string =>
  `${listOf(scorecard.criteria.map(({ label }) => label))} · ${scaleOf(scorecard)} · ${judgesOf(scorecard)}`;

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
