import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { rulesOf } from '../../contest/lookup';
import type { Contest, RuleSet } from '../../contest/types';
import { formatTotal, nameInResults, unplacedReason } from '../../scoring/placingWording';
import type { Placing } from '../../scoring/ranking';
import type { Ranking } from '../../scoring/standings';
import { tieFigures, tieMethod } from '../../scoring/tieWording';

const tieBadge = (rules: RuleSet, { tie, shared }: Placing): string =>
  [shared && 'Shared place', tie && `${tieMethod(rules, tie)} · ${tieFigures(tie)}`].filter(Boolean).join(' · ');

interface PlacingRowProps {
  readonly contest: Contest;
  readonly ranking: Ranking;
  readonly placing: Placing;
}

export function PlacingRow({ contest, ranking, placing }: PlacingRowProps) {
  const navigation = useNavigation();
  const { teamId, place, total } = placing;
  const note = place === null ? unplacedReason(placing) : tieBadge(rulesOf(contest, ranking), placing);
  return (
    <Touchable
      testID="placing"
      accessibilityHint="Why this place?"
      onPress={() => navigation.navigate('Placing', { categoryId: ranking.categoryId, teamId })}
      className="mx-4 min-h-14 flex-row items-center gap-2 border-t border-hairline px-1 py-2"
    >
      <Text testID="placing-place" variant="title" className="min-w-7">
        {place ?? '–'}
      </Text>
      <View className="flex-1">
        <Text testID="placing-team" variant="title">
          {nameInResults(contest, teamId)}
        </Text>
        {note !== '' && (
          <Text testID="placing-note" variant="caption" color="muted">
            {note}
          </Text>
        )}
      </View>
      <Text testID="placing-total" variant="title">
        {formatTotal(ranking.category, total)}
      </Text>
    </Touchable>
  );
}
