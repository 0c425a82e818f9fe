import type { RuleSet } from '../contest/types';
import type { Placing } from '../scoring/ranking';
import { tieMethod } from '../scoring/tieWording';

/** What a report says of a tie. The method is named only where the rules ask for it. */
export function tieNote(rules: RuleSet, { tie, shared }: Placing): string {
  return [shared && 'Shared place', rules.showTieMethod && tie && tieMethod(rules, tie)].filter(Boolean).join(' · ');
}
