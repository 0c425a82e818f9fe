import type { KeyedCard } from '../../contest/cards/cardEdits';
import { awaitedCriterion } from '../../contest/keying/batch';
import { rulesOf } from '../../contest/lookup';
import { valuesFor } from '../../contest/rules/scale';
import type { Contest, RuleSet } from '../../contest/types';

export interface Prompt {
  /** Differs for each awaited value, so that a turn is never carried over to the next. */
  readonly id: string;
  readonly label: string;
  /** The criterion's place in the rules, which gives it its colour. */
  readonly position: number;
}

/** The value that a card needs next, or null where it has them all. */
export function promptFor(contest: Contest, card: KeyedCard): Prompt | null {
  const awaited = awaitedCriterion(contest, card);
  if (!awaited) return null;
  const id = [card.categoryId, card.teamId, card.judgeId, awaited.key].join();
  return { id, label: awaited.label, position: rulesOf(contest, card).criteria.indexOf(awaited) };
}

/** The awaited criterion's values. With none awaited they are the last one's, so that the wheel stays as it was. */
export const valuesOnWheel = (rules: RuleSet, prompt: Prompt | null): readonly number[] =>
  valuesFor(rules, rules.criteria.at(prompt?.position ?? -1)?.key ?? '');
