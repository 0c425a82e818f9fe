import type { RuleSet } from '../contest/types';
import type { Placing } from '../scoring/ranking';
import { tieFigures, tieMethod } from '../scoring/tieWording';

/** What a report says of a tie. The method and its figures are given only where the rules ask for it. */
export function tieNote(rules: RuleSet, { tie, shared }: Placing, { withFigures = true } = {}): string {
  const method = rules.showTieMethod && tie && tieMethod(rules, tie) + (withFigures ? `, ${tieFigures(tie)}` : '');
  return [shared && 'Shared place', method].filter(Boolean).join(' · ');
}
