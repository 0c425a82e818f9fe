import { formatPoints, formatValue } from '../contest/points';
import { DRAW_STEP, DROPPED_STEP, tieStepName } from '../contest/rules/rules';
import type { RuleSet } from '../contest/types';
import type { TieComparison } from './ranking';

/** "Tie broken by taste". */
export const tieMethod = (rules: RuleSet, { step }: TieComparison): string =>
  `Tie broken by ${tieStepName(rules, step)}`;

/** "35.4400 to 33.7028", the team's own figure first. A lot's number would mean nothing, so the draw gives its order. */
export function tieFigures({ step, own, rival }: TieComparison): string {
  if (step === DRAW_STEP) return own === rival ? 'drawn level' : own > rival ? 'drawn ahead' : 'drawn behind';
  return [own, rival]
    .map((figure) => (step === DROPPED_STEP ? formatPoints(figure) : formatValue(figure)))
    .join(' to ');
}

/** "Tie: taste", to fit a row. "Why this place?" has the figures. */
export const tieBadge = (rules: RuleSet, { step }: TieComparison): string => `Tie: ${tieStepName(rules, step)}`;
