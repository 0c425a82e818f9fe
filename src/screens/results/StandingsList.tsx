import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { SearchField } from '../../components/SearchField';
import type { Contest } from '../../contest/types';
import { searchRoster } from '../../directory/search';
import { ALL_DIVISIONS } from '../../scoring/placingWording';
import { NO_DIVISION, rankingsOf, spansDivisions, standingsOf } from '../../scoring/standings';
import { placesByTeam, placesIn } from '../../scoring/teamPlaces';
import { PlacingRow } from './PlacingRow';
import { DivisionShown, RankingChoice } from './RankingChoice';
import { ResultsActions } from './ResultsActions';

const SCREENS_KEPT = 7;
const ROWS_ON_A_PHONE = 12;

// Not FlashList, which lays out several times before its first paint, and the organizer is waiting for this one.
export function StandingsList({ contest }: { readonly contest: Contest }) {
  const [divisionId, setDivisionId] = useState<string>();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const standings = standingsOf(contest);
  const { divisions } = standings;
  const division = divisions.find(({ id }) => id === divisionId) ?? divisions[0];
  const rankings = rankingsOf(standings).filter((each) => each.division === null || each.division === division);
  const ranking = rankings.find((each) => each.categoryId === categoryId) ?? rankings[0];
  const isSearching = query.trim() !== '';
  const found = () => searchRoster(contest.teams, query).flatMap(({ id }) => placesByTeam(standings).get(id) ?? []);
  return (
    <FlatList
      testID="standings"
      data={isSearching ? found() : ranking && placesIn(ranking)}
      keyExtractor={({ placing, ranking }) => (isSearching ? `${ranking.categoryId} ` : '') + placing.teamId}
      initialNumToRender={ROWS_ON_A_PHONE}
      windowSize={SCREENS_KEPT}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <PlacingRow contest={contest} {...item} namesRanking={isSearching} />}
      ListEmptyComponent={
        isSearching ? (
          <EmptyState icon="search" title="No team found" message="Try part of its name, its captain or its number." />
        ) : (
          <EmptyState icon="emoji-events" title="No entries" message="None of these teams entered a category." />
        )
      }
      ListHeaderComponent={
        <View className="gap-2 px-4 pb-2">
          <View className="flex-row flex-wrap items-center justify-end gap-1">
            <SearchField label="Find a team" value={query} onChangeText={setQuery} className="min-w-32 flex-1" />
            {!isSearching && <ResultsActions contest={contest} />}
          </View>
          {!isSearching && (
            <>
              {divisions.includes(NO_DIVISION) && (
                <Note tone="warning">
                  A team in no division is ranked apart and takes no title. Put it in one on the Teams tab.
                </Note>
              )}
              <DivisionShown divisions={divisions} value={division} onChange={setDivisionId} />
              {ranking && (
                <RankingChoice
                  label="Standings"
                  all="All categories"
                  options={rankings.map((each) => ({ value: each.categoryId, label: each.name }))}
                  value={ranking.categoryId}
                  onChange={setCategoryId}
                />
              )}
              {ranking && spansDivisions(contest, ranking) && <Note>{ALL_DIVISIONS}</Note>}
            </>
          )}
        </View>
      }
    />
  );
}
