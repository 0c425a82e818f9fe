import { View } from 'react-native';

import { Text } from '../../components/Text';
import { CardTile } from '../../components/wheel/CardTile';
import { useTileFit } from '../../components/wheel/useTileFit';
import { describeCard } from '../../contest/entries';
import { awaitedCriterion } from '../../contest/keying/batch';
import { categoryOf, judgeOf, rulesOf, teamOf } from '../../contest/lookup';
import type { CardRef, CardValues, Contest } from '../../contest/types';

export interface BlindCardProps {
  readonly contest: Contest;
  readonly card: CardRef;
  /** What has been keyed again so far. */
  readonly values: CardValues;
}

/** Which paper to find, and what has been keyed from it. It never reads the saved values. */
export function BlindCard({ contest, card, values }: BlindCardProps) {
  const { table, seat } = judgeOf(contest, card.judgeId);
  const rules = rulesOf(contest, card);
  const { digitSize } = useTileFit(rules, 1);
  const awaited = awaitedCriterion(contest, { ...card, values });
  const cursor = awaited && {
    testID: 'entry-cursor',
    'aria-label': `${describeCard(contest, card)}, ${awaited.label}`,
  };
  return (
    <>
      <View accessible role="status" aria-live="polite" className="px-1 pt-1" {...cursor}>
        <View className="flex-row">
          <Text variant="headline" numberOfLines={1} className="shrink">
            {categoryOf(contest, card.categoryId).name}
          </Text>
          <Text variant="headline"> · box {teamOf(contest, card.teamId).turnInNumber}</Text>
        </View>
        <Text variant="headline" color="muted">
          Table {table} · seat {seat}
        </Text>
      </View>
      <CardTile
        title="From the paper"
        criteria={rules.criteria}
        values={values}
        awaited={awaited?.key}
        digitSize={digitSize}
      />
    </>
  );
}
