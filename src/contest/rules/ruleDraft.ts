import { z } from 'zod';

import { numberFrom, sameName, uniqueNameField } from '../fields';
import type { Category, Criterion, RuleSet } from '../types';
import { DRAW_STEP, DROPPED_STEP, ruleSetSchema } from './rules';
import { type ScaleDraft, scaleDraftOf, scaleFaults, scaleFrom } from './scaleDraft';

/** One of a rule set's categories or, with a `categoryId`, one that the contest in hand already has. */
export type CookedDraft = Omit<Category, 'id'> & { categoryId?: string };

export function criterionDraftOf({ key, label, weight, allowedValues }: Criterion, shared: ScaleDraft) {
  const own = allowedValues && {
    scaleMin: Math.min(...allowedValues),
    scaleMax: Math.max(...allowedValues),
    allowedValues,
  };
  return {
    key,
    label,
    weight: String(weight),
    hasOwnScale: own !== undefined,
    scale: own ? scaleDraftOf(own) : shared,
  };
}

/** Rules as the editor holds them: numbers as typed, under the names that `ruleSetSchema` reports on. */
export function draftOf(rules: RuleSet, cooked: readonly CookedDraft[] = rules.defaultCategories) {
  const { scaleMin, scaleMax, allowedValues, ...rest } = rules;
  const scale = scaleDraftOf({ scaleMin, scaleMax, allowedValues });
  return {
    ...rest,
    scale,
    criteria: rules.criteria.map((criterion) => criterionDraftOf(criterion, scale)),
    judgesPerEntry: String(rules.judgesPerEntry),
    tieBreakOrder: [...rules.tieBreakOrder],
    defaultCategories: [...cooked],
  };
}

export type RuleDraft = ReturnType<typeof draftOf>;

export const cookedIn = (categories: readonly Category[]): CookedDraft[] =>
  categories.map(({ id, ...category }) => ({ ...category, categoryId: id }));

/** What is cooked under another rule set. A category of the same name stays itself, and side categories come along. */
export function cookedUnder(rules: RuleSet, cooked: readonly CookedDraft[]): CookedDraft[] {
  const taken = rules.defaultCategories.map((category) => {
    const { categoryId, turnIn } = cooked.find(({ name }) => sameName(name, category.name)) ?? {};
    return { ...(turnIn && { turnIn }), ...category, categoryId };
  });
  const sides = cooked.filter((old) => !old.countsForOverall && !taken.some(({ name }) => sameName(name, old.name)));
  return [...taken, ...sides];
}

/** One judge's card cannot be dropped, so the editor hides the switch. */
export const canDrop = (judgesPerEntry: string): boolean => numberFrom(judgesPerEntry) !== 1;

const rulesFrom = ({ scale, ...draft }: RuleDraft): z.input<typeof ruleSetSchema> => ({
  ...draft,
  ...scaleFrom(scale),
  allowedValues: [...scaleFrom(scale).allowedValues],
  criteria: draft.criteria.map(({ key, label, weight, hasOwnScale, scale: own }) => ({
    key,
    label,
    weight: numberFrom(weight),
    ...(hasOwnScale && { allowedValues: scaleFrom(own).allowedValues }),
  })),
  judgesPerEntry: numberFrom(draft.judgesPerEntry),
  dropLowest: draft.dropLowest && canDrop(draft.judgesPerEntry),
});

/** The rules so far, for the sample card. Names that are still to be typed do not hold it up. */
export function previewOf(draft: RuleDraft): RuleSet | undefined {
  const criteria = draft.criteria.map((criterion) => ({ ...criterion, label: '?' }));
  return ruleSetSchema.safeParse(rulesFrom({ ...draft, criteria, name: '?', defaultCategories: [] })).data;
}

function checkScales({ scale, criteria }: RuleDraft, context: z.RefinementCtx): void {
  const scales = [
    { path: ['scale'], scale },
    ...criteria.flatMap((each, index) =>
      each.hasOwnScale ? { path: ['criteria', index, 'scale'], scale: each.scale } : [],
    ),
  ];
  for (const each of scales) {
    for (const { field, message } of scaleFaults(each.scale)) {
      context.addIssue({ code: 'custom', path: [...each.path, field], message });
    }
  }
}

const repeatsIn = (names: readonly string[]): number[] =>
  names.flatMap((name, index) => (names.slice(0, index).some((earlier) => sameName(earlier, name)) ? [index] : []));

export const ruleDraftSchema = z
  .custom<RuleDraft>()
  .superRefine(checkScales)
  .transform(rulesFrom)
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

/** Puts a step before the first of the `later` ones, or else last. */
export function withStepBefore(order: readonly string[], step: string, later: readonly string[]): string[] {
  const first = order.findIndex((each) => later.includes(each));
  return first < 0 ? [...order, step] : [...order.slice(0, first), step, ...order.slice(first)];
}

/** A new criterion is compared after the other criteria, and before the dropped score and the draw. */
export const withCriterionStep = (order: readonly string[], key: string): string[] =>
  withStepBefore(order, key, [DROPPED_STEP, DRAW_STEP]);
