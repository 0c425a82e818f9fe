import type { Scorecard } from '../types';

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
