import { useState } from 'react';
import { View } from 'react-native';

import { List } from '../../components/List';
import { Segmented } from '../../components/Segmented';
import type { Contest } from '../../contest/types';
import { rankingsOf } from '../../scoring/placingWording';
import { standingsOf } from '../../scoring/standings';
import { ChampionsCard } from './ChampionsCard';
import { PlacingRow } from './PlacingRow';
import { ResultsActions } from './ResultsActions';

export function StandingsList({ contest }: { readonly contest: Contest }) {
  const [chosen, setChosen] = useState<string | null>(null);
  const rankings = rankingsOf(standingsOf(contest));
  const ranking = rankings.find(({ categoryId }) => categoryId === chosen) ?? rankings[0];
  const categoryId = ranking?.categoryId ?? null;
  return (
    <List
      flush
      data={ranking?.placings}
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
