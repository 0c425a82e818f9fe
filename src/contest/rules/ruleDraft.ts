import { z } from 'zod';

import { numberFrom, sameName, uniqueNameField } from '../fields';
import type { Category, Criterion, RuleSet } from '../types';
import { DRAW_STEP, DROPPED_STEP, ruleSetSchema } from './rules';
import { type ScaleDraft, scaleDraftOf, scaleFaults, scaleFrom } from './scaleDraft';
import { followingTables } from './seats';

/** One of a rule set's categories or, with a `categoryId`, one that the contest in hand already has. */
interface CookedDraft extends Omit<Category, 'id'> {
  readonly categoryId?: string;
  /** How many judges the rules took that its scorecard came with. */
  readonly tableWas?: number;
}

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
    defaultCategories: cooked.map((each): CookedDraft => ({
      tableWas: rules.judgesPerEntry,
      ...each,
    })),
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

/** A category with the scorecard that it would be saved with. A count that is impossible leaves that as it was. */
export function cookedAt(category: CookedDraft, judgesPerEntry: string): CookedDraft {
  const judges = ruleSetSchema.shape.judgesPerEntry.safeParse(numberFrom(judgesPerEntry)).data;
  return judges && category.tableWas ? followingTables(category, category.tableWas, judges) : category;
}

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
  defaultCategories: draft.defaultCategories.map((each) => cookedAt(each, draft.judgesPerEntry)),
});

/** The rules so far, for the sample card. Names that are still to be typed do not hold it up. */
export function previewOf(draft: RuleDraft): RuleSet | undefined {
  const criteria = draft.criteria.map((criterion) => ({ ...criterion, label: '?' }));
  return ruleSetSchema.safeParse(rulesFrom({ ...draft, criteria, name: '?', defaultCategories: [] })).data;
}

interface Fault {
  readonly path: PropertyKey[];
  readonly message: string;
}

const faultsInScale = (scale: ScaleDraft, ...path: PropertyKey[]): Fault[] =>
  scaleFaults(scale).map(({ field, message }) => ({ path: [...path, 'scale', field], message }));

const repeatsIn = (names: readonly string[], list: keyof RuleDraft, field: string): Fault[] =>
  names.flatMap((name, index) =>
    names.slice(0, index).some((earlier) => sameName(earlier, name))
      ? { path: [list, index, field], message: 'This name is used above.' }
      : [],
  );

// The editor has fields of its own for these.
const SCALE_FIELDS: readonly PropertyKey[] = ['scaleMin', 'scaleMax', 'allowedValues'];

/** Reports every fault at once, each at its field. */
export const ruleDraftSchema = z.custom<RuleDraft>().transform((draft, context): RuleSet => {
  const { data, error } = ruleSetSchema.safeParse(rulesFrom(draft));
  const faults = [
    ...(error?.issues ?? []).filter(({ path }) => !path.some((part) => SCALE_FIELDS.includes(part))),
    ...repeatsIn(
      draft.defaultCategories.map(({ name }) => name),
      'defaultCategories',
      'name',
    ),
    ...repeatsIn(
      draft.criteria.map(({ label }) => label),
      'criteria',
      'label',
    ),
    ...faultsInScale(draft.scale),
    ...draft.criteria.flatMap(({ hasOwnScale, scale }, index) =>
      hasOwnScale ? faultsInScale(scale, 'criteria', index) : [],
    ),
  ];
  for (const { path, message } of faults) context.addIssue({ code: 'custom', path, message });
  return data ?? z.NEVER;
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
