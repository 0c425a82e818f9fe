import { addToGroup } from '../../base/lists';
import { listOf } from '../../text/wording';
import { describeValues, valuesFor } from '../rules/scale';
import type { Scorecard } from '../types';

/** What a judge may write: "Scores: 5 to 10 in halves. Higher is better." */
export function explainScale(rules: Scorecard): string {
  const labelsByScale = new Map<string, string[]>();
  for (const { key, label } of rules.criteria) addToGroup(labelsByScale, describeValues(valuesFor(rules, key)), label);
  const sentences = [...labelsByScale].map(([scale, labels]) =>
    labelsByScale.size > 1 ? `${listOf(labels)}: ${scale}.` : `Scores: ${scale}.`,
  );
  return `${sentences.join(' ')} Higher is better.`;
}
