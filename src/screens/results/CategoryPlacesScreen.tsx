import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { findById } from '../../contest/lookup';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import type { RouteProps } from '../../routes/routes';
import { ALL_DIVISIONS } from '../../scoring/placingWording';
import { finishedRankings, spansDivisions } from '../../scoring/standings';
import { ResultsWithheld } from './needingResults';
import { PlacingRow } from './PlacingRow';
import { DivisionShown } from './RankingChoice';

export function CategoryPlacesScreen({ route: { params } }: RouteProps<'CategoryPlaces'>) {
  const contest = useContest();
  const [divisionId, setDivisionId] = useState<string>();
  const rankings = useMemo(() => finishedRankings(contest, params.categoryId), [contest, params.categoryId]);
  const ranking = rankings.find(({ division }) => division?.id === divisionId) ?? rankings[0];
  const divisions = rankings.flatMap(({ division }) => division ?? []);
  const isWhole = isComplete(contest);
  return (
    <Screen
      title={findById(contest.categories, params.categoryId)?.name ?? 'Places'}
      subtitle={contest.finalized ? 'Final places' : 'Provisional places'}
      help="results"
      scroll={false}
    >
      {ranking ? (
        <List
          flush
          data={ranking.placings}
          keyExtractor={({ teamId }) => teamId}
          renderItem={({ item }) => <PlacingRow contest={contest} ranking={ranking} placing={item} opens={isWhole} />}
          ListHeaderComponent={
            <View className="gap-2 px-4 py-2">
              {!isWhole && (
                <Note tone="warning">Other categories are still open, and a correction can change these places.</Note>
              )}
              <DivisionShown divisions={divisions} value={ranking.division} onChange={setDivisionId} />
              {spansDivisions(contest, ranking) && <Note>{ALL_DIVISIONS}</Note>}
            </View>
          }
        />
      ) : (
        <ResultsWithheld />
      )}
    </Screen>
  );
}
