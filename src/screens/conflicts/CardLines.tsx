import { View } from 'react-native';

import { Text } from '../../components/Text';
import { phonesBehind, scoresOn } from '../../contest/conflicts/wording';
import { namesIn } from '../../contest/history/names';
import type { CardChange } from '../../contest/history/types';
import type { Contest } from '../../contest/types';

/** The cards that a conflict holds, to compare with the paper. */
export function CardLines({ contest, cards }: { readonly contest: Contest; readonly cards: readonly CardChange[] }) {
  const lines = cards
    .map((card) => ({ card, ...namesIn(contest).card(card) }))
    .sort((a, b) => a.table - b.table || a.seat - b.seat);
  return (
    <View className="gap-1 py-1">
      {lines.map(({ card, table, seat }) => (
        <View key={card.id} className="flex-row flex-wrap justify-between gap-x-4">
          <Text color="muted">
            {[seat ? `Table ${table}, seat ${seat}` : 'Unknown seat', phonesBehind(contest, [card])]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text variant="label">
            {scoresOn(contest, card)
              .map(({ value }) => value)
              .join('  ') || 'Average'}
          </Text>
        </View>
      ))}
    </View>
  );
}
