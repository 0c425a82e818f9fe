import { View } from 'react-native';

import { addToGroup } from '../../base/lists';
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
  const bySource = new Map<string, typeof lines>();
  for (const line of lines) {
    const source = [line.seat > 0 && `Table ${line.table}`, phonesBehind(contest, [line.card])];
    addToGroup(bySource, source.filter(Boolean).join(' · '), line);
  }
  return [...bySource].map(([source, seats]) => (
    <View key={source} className="gap-1 py-1">
      {source !== '' && <Text variant="label">{source}</Text>}
      {seats.map(({ card, seat }) => (
        <View key={card.id} className="max-w-[320px] flex-row flex-wrap justify-between gap-x-4">
          <Text color="muted">{seat ? `Seat ${seat}` : 'Unknown seat'}</Text>
          <Text variant="label">
            {scoresOn(contest, card)
              .map(({ value }) => value)
              .join('  ') || 'Average'}
          </Text>
        </View>
      ))}
    </View>
  ));
}
