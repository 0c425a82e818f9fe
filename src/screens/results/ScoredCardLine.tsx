import { View } from 'react-native';

import { Text } from '../../components/Text';
import { judgeOf } from '../../contest/lookup';
import { formatPoints } from '../../contest/points';
import { hasFractions } from '../../contest/rules/scale';
import type { Contest, RuleSet } from '../../contest/types';
import type { ScoredCard } from '../../scoring/entryScore';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

interface ScoredCardLineProps {
  readonly contest: Contest;
  readonly rules: RuleSet;
  readonly scored: ScoredCard;
  readonly isDropped: boolean;
}

export function ScoredCardLine({ contest, rules, scored, isDropped }: ScoredCardLineProps) {
  const { card, values, total } = scored;
  const { scheme } = useTheme();
  const seat = card ? `Seat ${judgeOf(contest, card.judgeId).seat}` : 'Penalty';
  const remark = [isDropped && 'Dropped', card?.averaged && 'Averaged'].filter(Boolean).join(', ');
  const spoken = rules.criteria.map(({ label }, index) => `${label} ${values[index]}`);
  const strike = isDropped ? 'line-through' : '';
  const width = hasFractions(rules) ? 'min-w-10' : 'min-w-8';
  return (
    <View
      accessible
      role="listitem"
      aria-label={[seat, ...spoken, formatPoints(total), remark].filter(Boolean).join(', ')}
      className="flex-row items-center gap-2"
    >
      <View className="w-20">
        <Text color="muted">{seat}</Text>
        {remark !== '' && (
          <Text variant="caption" color="muted">
            {remark}
          </Text>
        )}
      </View>
      <View className="flex-1 flex-row flex-wrap">
        {values.map((value, index) => (
          <Text
            key={index}
            variant="title"
            className={`${width} text-center ${strike}`}
            style={{ color: criterionColor(scheme, index) }}
          >
            {value}
          </Text>
        ))}
      </View>
      <Text className={strike}>{formatPoints(total)}</Text>
    </View>
  );
}
