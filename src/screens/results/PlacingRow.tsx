import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { rulesOf } from '../../contest/lookup';
import type { Contest, RuleSet } from '../../contest/types';
import { championLabel, formatTotal, nameInResults, rankingTitle, unplacedReason } from '../../scoring/placingWording';
import { isHonoured } from '../../scoring/prizeShares';
import type { Placing } from '../../scoring/ranking';
import { isChampion, type Ranking } from '../../scoring/standings';
import { tieBadge } from '../../scoring/tieWording';
import { medalTextColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Medal } from './Medal';

function noteOn(rules: RuleSet, placing: Placing): string {
  if (placing.place === null) return unplacedReason(placing);
  return placing.shared ? 'Shared place' : placing.tie ? tieBadge(rules, placing.tie) : '';
}

interface PlacingRowProps {
  readonly contest: Contest;
  readonly ranking: Ranking;
  readonly placing: Placing;
  /** Among rows of several rankings. */
  readonly namesRanking?: boolean;
  /** False while scores are missing, since "Why this place?" needs them all. */
  readonly opens?: boolean;
}

const LAYOUT = 'mx-4 min-h-12 flex-row items-center gap-3 border-t border-hairline py-1';

export function PlacingRow({ contest, ranking, placing, namesRanking = false, opens = true }: PlacingRowProps) {
  const navigation = useNavigation();
  const { scheme } = useTheme();
  const { teamId, place, total } = placing;
  const isCrowned = ranking.category === null && isChampion(placing);
  const note = noteOn(rulesOf(contest, ranking), placing);
  const content = (
    <>
      <Medal place={place} isWon={isHonoured(contest, ranking, placing)} />
      <View className="flex-1">
        {(isCrowned || namesRanking) && (
          <Text variant="caption" color="muted" style={isCrowned && { color: medalTextColor(scheme, place) }}>
            {isCrowned ? championLabel(ranking, placing) : rankingTitle(ranking)}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text testID="placing-team" variant="title" className="max-w-full">
            {nameInResults(contest, teamId)}
          </Text>
          {note !== '' && (
            <View className="max-w-full rounded-input bg-raised px-2">
              <Text testID="placing-note" variant="caption" color="muted">
                {note}
              </Text>
            </View>
          )}
        </View>
      </View>
      <Text testID="placing-total" variant="title">
        {formatTotal(ranking.category, total)}
      </Text>
    </>
  );
  return opens ? (
    <Touchable
      testID="placing"
      accessibilityHint="Why this place?"
      onPress={() => navigation.navigate('Placing', { categoryId: ranking.categoryId, teamId })}
      className={LAYOUT}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible testID="placing" className={LAYOUT}>
      {content}
    </View>
  );
}
