import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { cardsAmong } from '../../contest/conflicts/find';
import type { Conflict } from '../../contest/conflicts/types';
import { describePlace, scoresOn } from '../../contest/conflicts/wording';
import { isSameCard } from '../../contest/entries';
import { namesIn } from '../../contest/history/names';
import type { EntryChange } from '../../contest/history/types';
import type { Contest } from '../../contest/types';

interface VersionTileProps {
  readonly contest: Contest;
  readonly conflict: Conflict;
  readonly change: EntryChange | undefined;
  readonly label: string;
  readonly phones: string | undefined;
  readonly onPress: () => void;
}

/** One version of what is in dispute. A score that another version does not share stands out. */
export function VersionTile({ contest, conflict, change, label, phones, onPress }: VersionTileProps) {
  const rivals = cardsAmong(conflict.changes);
  const card = change?.kind === 'card' ? change : undefined;
  const wasMoved = card && rivals.some((rival) => !isSameCard(rival, card));
  const source = [wasMoved && describePlace(namesIn(contest).card(card)), phones].filter(Boolean).join(' · ');
  const isDisputed = (name: string, value: number) =>
    rivals.some((rival) => scoresOn(contest, rival).some((score) => score.label === name && score.value !== value));
  return (
    <Touchable
      aria-label={[label, source].filter(Boolean).join(', ')}
      onPress={onPress}
      className="min-h-16 justify-center gap-1 rounded-row border border-outline bg-raised px-4 py-2"
    >
      {source !== '' && <Text variant="label">{source}</Text>}
      {card && !card.averaged && card.saved && !card.surplus ? (
        <View className="flex-row flex-wrap gap-x-6">
          {scoresOn(contest, card).map(({ label: name, value }) => (
            <View key={name}>
              <Text variant="caption" color="muted">
                {name}
              </Text>
              <Text
                variant="headline"
                color={isDisputed(name, value) ? 'warning' : 'ink'}
                className={isDisputed(name, value) ? 'underline' : ''}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <Text variant="title">{label}</Text>
      )}
    </Touchable>
  );
}
