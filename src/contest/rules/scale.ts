import { listOf } from '../../text/wording';
import { exact } from '../points';
import type { Scorecard } from '../types';

export const STEPS = [1, 0.5, 0.1] as const;

export type Step = (typeof STEPS)[number];

export const isOnStep = (value: number, step: Step): boolean => Math.round(value * 10) % (step * 10) === 0;

/** The coarsest step that reaches every one of the values. */
export const stepOf = (values: readonly number[]): Step =>
  STEPS.find((step) => values.every((value) => isOnStep(value, step))) ?? 0.1;

export const valuesBetween = (lowest: number, highest: number, step: Step): number[] =>
  Array.from({ length: Math.round((highest - lowest) / step) + 1 }, (_, index) => exact(lowest + index * step));

/** "1, 2 and 5 to 9", where values that are a `step` apart make a run. */
export function describeRuns(values: readonly number[], step: Step): string {
  const runs: number[][] = [];
  for (const value of values) {
    const run = runs.at(-1);
    if (run?.at(-1) === exact(value - step)) run.push(value);
    else runs.push([value]);
  }
  return listOf(runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run.map(String))));
}

export const STEP_WORDS: Record<Step, string> = { 1: '', 0.5: ' in halves', 0.1: ' in tenths' };

/** "1, 2 and 5 to 9", "5 to 10 in halves". */
export function describeValues(values: readonly number[]): string {
  const step = stepOf(values);
  return describeRuns(values, step) + STEP_WORDS[step];
}

/** The values that a criterion may take, ascending. */
export const valuesFor = ({ criteria, allowedValues }: Scorecard, criterionKey: string): readonly number[] =>
  criteria.find(({ key }) => key === criterionKey)?.allowedValues ?? allowedValues;

export const lowestFor = (rules: Scorecard, criterionKey: string): number =>
  Math.min(...valuesFor(rules, criterionKey));

export const highestFor = (rules: Scorecard, criterionKey: string): number =>
  Math.max(...valuesFor(rules, criterionKey));

/** Each criterion's highest value, in the rules' order. */
export const perfectCard = (rules: Scorecard): number[] => rules.criteria.map(({ key }) => highestFor(rules, key));

export const hasFractions = (rules: Scorecard): boolean =>
  rules.criteria.some(({ key }) => !valuesFor(rules, key).every(Number.isInteger));
