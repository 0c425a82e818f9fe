import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatPoints } from '../../contest/points';
import { isComplete } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useContest } from '../../hooks/useContest';
import type { RouteProps, StackRoutes } from '../../routes/routes';
import { resultOf } from '../../scoring/analysis/team';
import { describeGaps, describePlace } from '../../scoring/analysis/wording';
import { nameInResults, unplacedReason } from '../../scoring/placingWording';
import { standingsOf } from '../../scoring/standings';
import { EntryWorking } from './EntryWorking';
import { FigureLine } from './FigureLine';
import { TieWorking } from './TieWorking';

function Working({ contest, categoryId, teamId }: StackRoutes['Placing'] & { readonly contest: Contest }) {
  const team = resultOf(contest, teamId);
  const single = team.categories.find(({ category }) => category.id === categoryId);
  const results = single ? [single] : team.categories.filter(({ category }) => category.countsForOverall);
  const position = single?.position ?? team.overall;
  const { placing } = position;
  return (
    <>
      <Panel className="gap-2">
        <View>
          <Text variant="caption" color="muted">
            {`${single?.category.name ?? 'Overall'} · ${describePlace(position) ?? unplacedReason(categoryId)}`}
          </Text>
          <Text variant="headline">{nameInResults(contest, teamId)}</Text>
          <Text color="muted">{describeGaps(position).join(' · ')}</Text>
        </View>
        {!single &&
          results.map(({ category, score }) => (
            <FigureLine
              key={category.id}
              label={category.name}
              figure={score ? formatPoints(score.total) : unplacedReason(category.id)}
            />
          ))}
        <FigureLine isResult label="Total" figure={formatPoints(placing.total)} />
      </Panel>
      <TieWorking
        contest={contest}
        categoryId={categoryId}
        placings={single?.placings ?? standingsOf(contest).overall}
        placing={placing}
      />
      {results.map((result) => (
        <EntryWorking key={result.category.id} contest={contest} result={result} />
      ))}
    </>
  );
}

export function PlacingScreen({ route: { params } }: RouteProps<'Placing'>) {
  const navigation = useNavigation();
  const contest = useContest();
  const isReady = isComplete(contest);
  const openReport = () => navigation.navigate('TeamReports', { teamId: params.teamId });
  return (
    <Screen
      title="Why this place?"
      help="results"
      footer={isReady && <Button tone="tonal" label="This team’s PDF" onPress={openReport} />}
    >
      {isReady ? (
        <Working contest={contest} {...params} />
      ) : (
        <EmptyState icon="warning" title="A score is now missing" message="Go back to Results to see which." />
      )}
    </Screen>
  );
}
