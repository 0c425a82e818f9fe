import { z } from 'zod';

import { formatCount } from '../../text/wording';
import { hasRepeats, idField, nameField, wholeNumber } from '../fields';
import { limitMessage, LIMITS } from '../limits';
import { POINT, pointsOf } from '../points';
import type { RuleSet, Scorecard } from '../types';
import { INEXACT_TOTALS, staysExact } from './exactTotals';
import { KANSAS_CITY } from './presets';
import { valuesFor } from './scale';

export const DROPPED_STEP = 'dropped';
export const DRAW_STEP = 'random';

// The first two would be taken for tie steps, and the last cannot be an object's key.
export const RESERVED_KEYS = [DROPPED_STEP, DRAW_STEP, '__proto__'];

export const TOO_FEW_VALUES = 'Allow at least two values.';
export const SCALE_UPSIDE_DOWN = 'The highest score must be above the lowest.';

const SCORE_MESSAGE = `A score must be from 0 to ${LIMITS.value}, with at most one decimal place.`;

export const scoreField = z
  .number(SCORE_MESSAGE)
  .refine((value) => value >= 0 && value <= LIMITS.value && Math.round(value * 10) / 10 === value, SCORE_MESSAGE);

const allowedValues = z
  .array(scoreField)
  .min(2, TOO_FEW_VALUES)
  .refine((values) => !hasRepeats(values), 'A value is listed twice.')
  .overwrite((values) => [...values].sort((a, b) => a - b));

const criterionSchema = z.object({
  key: idField.refine((key) => !RESERVED_KEYS.includes(key), {
    error: ({ input }) => `"${String(input)}" is reserved and cannot be a criterion's key.`,
  }),
  label: nameField,
  weight: z
    .number('A weight must be a number.')
    .min(0, 'A weight cannot be negative.')
    .max(LIMITS.weight, `A weight can be at most ${formatCount(LIMITS.weight)}.`)
    .refine((weight) => pointsOf(weight) / POINT === weight, 'A weight can have at most six decimal places.'),
  allowedValues: allowedValues.readonly().optional(),
});

const scorecardFields = {
  scaleMin: scoreField,
  scaleMax: scoreField,
  allowedValues,
  criteria: z
    .array(criterionSchema)
    .min(1, 'Add at least one criterion.')
    .max(LIMITS.criteria, `Rules can have at most ${LIMITS.criteria} criteria.`)
    .refine((criteria) => !hasRepeats(criteria.map(({ key }) => key)), 'Two criteria have the same key.')
    .refine((criteria) => criteria.some(({ weight }) => weight > 0), 'At least one weight must be above 0.'),
  judgesPerEntry: wholeNumber(1, LIMITS.judgesPerEntry, 'Judges per entry'),
  dropLowest: z.boolean(),
  tieBreakOrder: z.array(z.string()).refine((steps) => !hasRepeats(steps), 'A tie step is listed twice.'),
};

function checkScorecard(rules: Scorecard, context: z.RefinementCtx): void {
  const refuse = (field: keyof Scorecard, message: string) => {
    context.addIssue({ code: 'custom', path: [field], message });
  };
  const offScale = rules.allowedValues.find((value) => value < rules.scaleMin || value > rules.scaleMax);
  const steps = [...rules.criteria.map(({ key }) => key), DROPPED_STEP, DRAW_STEP];
  const unknownStep = rules.tieBreakOrder.find((step) => !steps.includes(step));

  if (rules.scaleMin >= rules.scaleMax) refuse('scaleMax', SCALE_UPSIDE_DOWN);
  else if (offScale !== undefined) {
    refuse('allowedValues', `${offScale} is outside the scale of ${rules.scaleMin} to ${rules.scaleMax}.`);
  }
  if (rules.dropLowest && rules.judgesPerEntry < 2) {
    refuse('dropLowest', 'Dropping the lowest card needs at least two judges per entry.');
  }
  if (unknownStep !== undefined) refuse('tieBreakOrder', `The tie step "${unknownStep}" is not a criterion.`);
}

const scorecardSchema: z.ZodType<Scorecard, Scorecard> = z.object(scorecardFields).superRefine(checkScorecard);

export const windowMinutes = wholeNumber(0, 720, 'The minutes of a turn-in window');

export const timeField = z.iso.time({ precision: -1, error: 'Enter a real time, as HH:MM.' });

/** What a category holds beside its id and name, in a rule set and in a contest file alike. */
export const categoryFields = {
  countsForOverall: z.boolean(),
  scorecard: scorecardSchema.optional(),
  kind: z.literal('votes').optional(),
  acrossDivisions: z.boolean().optional(),
  turnIn: z
    .object({
      time: timeField,
      minutesBefore: windowMinutes,
      minutesAfter: windowMinutes,
    })
    .optional(),
};

/** What makes rules possible, for the rules editor and for files alike. Each issue's path is its field. */
export const ruleSetSchema = z
  .object({
    id: idField,
    name: nameField,
    preset: z.enum(['kc', 'pnw', 'custom']),
    ...scorecardFields,
    tieBreakOn: z.boolean().default(true),
    tieSumsIncludeDropped: z.boolean().default(false),
    showTieMethod: z.boolean().default(false),
    defaultCategories: z
      .array(z.object({ name: nameField, ...categoryFields }))
      .max(LIMITS.categories, limitMessage('categories'))
      .default(KANSAS_CITY.defaultCategories.map(({ name, countsForOverall }) => ({ name, countsForOverall }))),
  })
  .superRefine(checkScorecard)
  .refine((rules) => staysExact(rules, rules.defaultCategories), {
    path: ['criteria'],
    error: INEXACT_TOTALS,
  }) satisfies z.ZodType<RuleSet>;

export const countedCardsPerEntry = (rules: Scorecard): number => rules.judgesPerEntry - (rules.dropLowest ? 1 : 0);

export function scorecardOf(rules: Scorecard): Scorecard {
  const { scaleMin, scaleMax, allowedValues, criteria, judgesPerEntry, dropLowest, tieBreakOrder } = rules;
  return { scaleMin, scaleMax, allowedValues, criteria, judgesPerEntry, dropLowest, tieBreakOrder };
}

/** "taste", "dropped score" or "random draw", to follow "Tie broken by". */
export function tieStepName(rules: RuleSet, step: string): string {
  if (step === DROPPED_STEP) return 'dropped score';
  if (step === DRAW_STEP) return 'random draw';
  return (rules.criteria.find(({ key }) => key === step)?.label ?? step).toLowerCase();
}

/** Whether two rule sets give the same results. Names, labels and `showTieMethod` change none. */
export function scoresAlike(a: RuleSet, b: RuleSet): boolean {
  const essence = (rules: RuleSet) =>
    JSON.stringify([
      rules.criteria.map(({ key, weight }) => [key, weight, valuesFor(rules, key)]),
      rules.judgesPerEntry,
      rules.dropLowest,
      rules.tieBreakOn,
      rules.tieBreakOrder,
      rules.tieSumsIncludeDropped,
    ]);
  return a === b || essence(a) === essence(b);
}
