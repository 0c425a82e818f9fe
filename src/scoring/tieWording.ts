import { formatPoints } from '../contest/points';
import { DROPPED_STEP, tieStepName } from '../contest/rules';
import type { RuleSet } from '../contest/types';
import type { TieComparison } from './ranking';

/** "Tie broken by taste". */
export const tieMethod = (rules: RuleSet, { step }: TieComparison): string =>
  `Tie broken by ${tieStepName(rules, step)}`;

/** "35.4400 to 33.7028", the team's own figure first. */
export function tieFigures({ step, own, rival }: TieComparison): string {
  return [own, rival].map((figure) => (step === DROPPED_STEP ? formatPoints(figure) : String(figure))).join(' to ');
}
