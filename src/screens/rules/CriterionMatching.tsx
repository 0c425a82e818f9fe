import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { type CriterionMatches, type ScoredCriterion, withMatch } from '../../contest/rules/criterionKeys';
import type { Criterion } from '../../contest/types';

interface CriterionMatchingProps {
  readonly scored: readonly ScoredCriterion[];
  readonly criteria: readonly Criterion[];
  readonly matches: CriterionMatches;
  readonly onChange: (matches: CriterionMatches) => void;
}

export function CriterionMatching({ scored, criteria, matches, onChange }: CriterionMatchingProps) {
  const options = [
    ...scored.map(({ key, label, removed }) => ({ key, label: removed ? `${label} (removed)` : label })),
    { key: undefined, label: 'None' },
  ];
  return (
    <View className="gap-3">
      <Text color="muted">Check which scores each criterion takes.</Text>
      {criteria.map(({ label: name }, index) => (
        <View key={name} role="radiogroup" aria-label={`Scores for ${name}`} className="gap-1">
          <Text color="muted">
            <Text variant="title">{name}</Text> takes the scores saved as
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {options.map(({ key, label }) => (
              <Chip
                key={key ?? ''}
                role="radio"
                aria-checked={matches[index] === key}
                selected={matches[index] === key}
                label={label}
                className="max-w-full"
                onPress={() => onChange(withMatch(matches, index, key))}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
