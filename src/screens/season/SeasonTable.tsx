import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Season } from '../../directory/season/choices';
import type { SeasonLine, SeasonRanking } from '../../directory/season/standings';
import { cautionsOn, describeMethod, finishOf, formatAmount } from '../../directory/season/wording';
import { rankingTitle } from '../../scoring/placingWording';
import { useSeasonStandings } from '../../stores/season/season';
import { FigureLine } from '../results/FigureLine';

interface LineProps {
  readonly season: Season;
  readonly ranking: SeasonRanking;
  readonly line: SeasonLine;
  readonly onPress: () => void;
}

function LineRow({ season, ranking, line: { place, name, shared, total, parts }, onPress }: LineProps) {
  const finishes = parts.map((part) => (part.counts ? finishOf(part) : `(${finishOf(part)})`)).join(', ');
  return (
    <Touchable
      testID="season-line"
      accessibilityHint="Each contest’s part"
      onPress={onPress}
      className="mx-4 min-h-14 flex-row items-center gap-2 border-t border-hairline px-1 py-2"
    >
      <Text variant="title" className="min-w-7">
        {place ?? '–'}
      </Text>
      <View className="flex-1">
        <Text variant="title">{name}</Text>
        <Text variant="caption" color="muted">
          {`${shared ? 'Shared place · ' : ''}Finishes: ${finishes}`}
        </Text>
      </View>
      <Text variant="title">{formatAmount(season, ranking, total)}</Text>
    </Touchable>
  );
}

function PartsSheet({ season, ranking, line, onPress }: LineProps) {
  return (
    <Sheet title={line.name} onClose={onPress}>
      <View className="gap-2 px-4">
        {line.parts.map((part) => (
          <FigureLine
            key={part.contest.id}
            label={`${part.contest.name} · ${finishOf(part)}`}
            figure={`${part.counts ? '' : 'Not counted: '}${formatAmount(season, ranking, part.amount)}`}
          />
        ))}
        <FigureLine isResult label={rankingTitle(ranking)} figure={formatAmount(season, ranking, line.total)} />
      </View>
    </Sheet>
  );
}

export function SeasonTable() {
  const { standings, leftOut } = useSeasonStandings();
  const { season, rankings } = standings;
  const [key, setKey] = useState<string>();
  const [opened, setOpened] = useState<SeasonLine>();
  const ranking = rankings.find((each) => each.key === key) ?? rankings[0];
  return (
    <>
      <List
        flush
        data={ranking?.lines ?? []}
        keyExtractor={({ teamId }) => teamId}
        renderItem={({ item }) =>
          ranking ? <LineRow season={season} ranking={ranking} line={item} onPress={() => setOpened(item)} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="leaderboard"
            title="No standings yet"
            message="Tick the season’s contests under Contests."
          />
        }
        ListHeaderComponent={
          <View className="gap-2 px-4 pb-2">
            {ranking && (
              <>
                <Segmented
                  label="Ranking"
                  options={rankings.map((each) => ({ value: each.key, label: rankingTitle(each) }))}
                  value={ranking.key}
                  onChange={setKey}
                />
                <Note>{describeMethod(standings)}</Note>
              </>
            )}
            {[...leftOut, ...cautionsOn(standings)].map((caution, at) => (
              <Note key={at} tone="warning">
                {caution}
              </Note>
            ))}
          </View>
        }
      />
      {ranking && opened && (
        <PartsSheet season={season} ranking={ranking} line={opened} onPress={() => setOpened(undefined)} />
      )}
    </>
  );
}
