import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Segmented } from '../../components/Segmented';
import type { Contest } from '../../contest/types';
import { ALL_DIVISIONS } from '../../scoring/placingWording';
import { NO_DIVISION, rankingsOf, spansDivisions, standingsOf } from '../../scoring/standings';
import { ChampionsCard } from './ChampionsCard';
import { PlacingRow } from './PlacingRow';
import { ResultsActions } from './ResultsActions';

const SCREENS_KEPT = 7;

// Not FlashList, which lays out several times before its first paint, and the organizer is waiting for this one.
export function StandingsList({ contest }: { readonly contest: Contest }) {
  const [divisionId, setDivisionId] = useState<string>();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const standings = standingsOf(contest);
  const { divisions } = standings;
  const division = divisions.find(({ id }) => id === divisionId) ?? divisions[0];
  const rankings = rankingsOf(standings).filter((each) => each.division === null || each.division === division);
  const overall = rankings.find(({ category }) => !category);
  const ranking = rankings.find((each) => each.categoryId === categoryId) ?? rankings[0];
  return (
    <FlatList
      data={ranking?.placings}
      keyExtractor={({ teamId }) => teamId}
      windowSize={SCREENS_KEPT}
      renderItem={({ item }) => (ranking ? <PlacingRow contest={contest} ranking={ranking} placing={item} /> : null)}
      ListEmptyComponent={
        <EmptyState icon="emoji-events" title="No entries" message="None of these teams entered a category." />
      }
      ListHeaderComponent={
        <View className="gap-2 px-4 py-2">
          {divisions.includes(NO_DIVISION) && (
            <Note tone="warning">
              A team in no division is ranked apart and takes no title. Put it in one on the Teams tab.
            </Note>
          )}
          {divisions.length > 1 && (
            <Segmented
              label="Division"
              options={divisions.map(({ id, name }) => ({ value: id, label: name }))}
              value={division?.id}
              onChange={setDivisionId}
            />
          )}
          {overall && <ChampionsCard contest={contest} overall={overall} />}
          <ResultsActions contest={contest} />
          {ranking && (
            <Segmented
              label="Standings"
              options={rankings.map((each) => ({ value: each.categoryId, label: each.name }))}
              value={ranking.categoryId}
              onChange={setCategoryId}
            />
          )}
          {ranking && spansDivisions(contest, ranking) && <Note>{ALL_DIVISIONS}</Note>}
        </View>
      }
    />
  );
}
