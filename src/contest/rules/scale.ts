import type { Scorecard } from '../types';

/** The values that a criterion may take, ascending. */
export const valuesFor = ({ criteria, allowedValues }: Scorecard, criterionKey: string): readonly number[] =>
  criteria.find(({ key }) => key === criterionKey)?.allowedValues ?? allowedValues;

export const lowestFor = (rules: Scorecard, criterionKey: string): number =>
  Math.min(...valuesFor(rules, criterionKey));

export const highestFor = (rules: Scorecard, criterionKey: string): number =>
  Math.max(...valuesFor(rules, criterionKey));
