import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Segmented } from '../../components/Segmented';
import type { Contest } from '../../contest/types';
import { rankingsOf, standingsOf } from '../../scoring/standings';
import { ChampionsCard } from './ChampionsCard';
import { PlacingRow } from './PlacingRow';
import { ResultsActions } from './ResultsActions';

const SCREENS_KEPT = 7;

// Not FlashList, which lays out several times before its first paint, and the organizer is waiting for this one.
export function StandingsList({ contest }: { readonly contest: Contest }) {
  const [chosen, setChosen] = useState<string | null>(null);
  const rankings = rankingsOf(standingsOf(contest));
  const ranking = rankings.find(({ categoryId }) => categoryId === chosen) ?? rankings[0];
  const categoryId = ranking?.categoryId ?? null;
  return (
    <FlatList
      data={ranking?.placings}
      keyExtractor={({ teamId }) => teamId}
      windowSize={SCREENS_KEPT}
      renderItem={({ item }) => <PlacingRow contest={contest} categoryId={categoryId} placing={item} />}
      ListHeaderComponent={
        <View className="gap-2 px-4 py-2">
          <ChampionsCard contest={contest} />
          <ResultsActions contest={contest} />
          <Segmented
            label="Standings"
            options={rankings.map((each) => ({ value: each.categoryId, label: each.name }))}
            value={categoryId}
            onChange={setChosen}
          />
        </View>
      }
    />
  );
}
