import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatPoints } from '../../contest/points';
import type { Contest } from '../../contest/types';
import { championLabel, nameInResults } from '../../scoring/placingWording';
import { championsIn, type Ranking } from '../../scoring/standings';

/** Without a tie-break, any number of teams can share a title. The standings list them all. */
const MOST_SHOWN = 6;

export function ChampionsCard({ contest, overall }: { readonly contest: Contest; readonly overall: Ranking }) {
  const champions = championsIn(overall);
  if (champions.length === 0) return null;
  return (
    <Panel testID="champions" className="gap-3">
      {champions.slice(0, MOST_SHOWN).map((placing) => (
        <View key={placing.teamId} accessible>
          <View className="flex-row items-center gap-2">
            {placing.place === 1 && <Icon name="emoji-events" size={16} color="muted" />}
            <Text variant="caption" color="muted" className="flex-1">
              {championLabel(overall, placing)}
            </Text>
          </View>
          <View className="flex-row items-center gap-4">
            <Text variant={placing.place === 1 ? 'headline' : 'title'} className="flex-1">
              {nameInResults(contest, placing.teamId)}
            </Text>
            <Text variant="title">{formatPoints(placing.total)}</Text>
          </View>
        </View>
      ))}
      {champions.length > MOST_SHOWN && (
        <Text color="muted">{`And ${champions.length - MOST_SHOWN} more, below.`}</Text>
      )}
    </Panel>
  );
}
