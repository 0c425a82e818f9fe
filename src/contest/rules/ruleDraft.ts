import { z } from 'zod';

import { numberFrom, sameName, uniqueNameField } from '../fields';
import { LIMITS } from '../limits';
import type { RuleSet } from '../types';
import { DRAW_STEP, DROPPED_STEP, ruleSetSchema } from './rules';

const EVERY_VALUE = Array.from({ length: LIMITS.value + 1 }, (_, value) => value);

/** Rules as the editor holds them: numbers as typed, under the names that `ruleSetSchema` reports on. */
export const draftOf = (rules: RuleSet) => ({
  ...rules,
  scaleMin: String(rules.scaleMin),
  scaleMax: String(rules.scaleMax),
  /** A flag for every value. Those off the scale are set, so that a wider scale allows its new values. */
  allowedValues: EVERY_VALUE.map(
    (value) => rules.allowedValues.includes(value) || value < rules.scaleMin || value > rules.scaleMax,
  ),
  criteria: rules.criteria.map((criterion) => ({ ...criterion, weight: String(criterion.weight) })),
  judgesPerEntry: String(rules.judgesPerEntry),
  tieBreakOrder: [...rules.tieBreakOrder],
  defaultCategories: [...rules.defaultCategories],
});

export type RuleDraft = ReturnType<typeof draftOf>;

export const scaleOf = ({ scaleMin, scaleMax }: Pick<RuleDraft, 'scaleMin' | 'scaleMax'>): number[] =>
  EVERY_VALUE.filter((value) => value >= numberFrom(scaleMin) && value <= numberFrom(scaleMax));

const rulesOf = (draft: RuleDraft): z.input<typeof ruleSetSchema> => ({
  ...draft,
  scaleMin: numberFrom(draft.scaleMin),
  scaleMax: numberFrom(draft.scaleMax),
  allowedValues: scaleOf(draft).filter((value) => draft.allowedValues[value]),
  criteria: draft.criteria.map((criterion) => ({ ...criterion, weight: numberFrom(criterion.weight) })),
  judgesPerEntry: numberFrom(draft.judgesPerEntry),
});

const repeatsIn = (names: readonly string[]): number[] =>
  names.flatMap((name, index) => (names.slice(0, index).some((earlier) => sameName(earlier, name)) ? [index] : []));

export const ruleDraftSchema = z
  .custom<RuleDraft>()
  .transform(rulesOf)
  .pipe(ruleSetSchema)
  .superRefine(({ criteria, defaultCategories }, context) => {
    const repeats = [
      ...repeatsIn(criteria.map(({ label }) => label)).map((index) => ['criteria', index, 'label']),
      ...repeatsIn(defaultCategories.map(({ name }) => name)).map((index) => ['defaultCategories', index, 'name']),
    ];
    for (const path of repeats) context.addIssue({ code: 'custom', path, message: 'This name is used above.' });
  });

export const ruleSetNameField = (others: readonly RuleSet[]) =>
  uniqueNameField(others, 'Another rule set has this name.');

/** A new criterion is compared after the other criteria, and before the dropped score and the draw. */
export function withCriterionStep(order: readonly string[], key: string): string[] {
  const first = order.findIndex((step) => step === DROPPED_STEP || step === DRAW_STEP);
  return first < 0 ? [...order, key] : [...order.slice(0, first), key, ...order.slice(first)];
}
