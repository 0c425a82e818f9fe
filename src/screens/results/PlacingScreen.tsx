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
import {
  ALL_DIVISIONS,
  formatTotal,
  nameInResults,
  rankingTitle,
  totalLabel,
  unplacedReason,
} from '../../scoring/placingWording';
import { ranksVotes, spansDivisions } from '../../scoring/standings';
import { CountWorking } from './CountWorking';
import { EntryWorking } from './EntryWorking';
import { FigureLine } from './FigureLine';
import { ResultsWithheld } from './needingResults';
import { TieWorking } from './TieWorking';

function Working({ contest, categoryId, teamId }: StackRoutes['Placing'] & { readonly contest: Contest }) {
  const team = resultOf(contest, teamId);
  const isOverall = categoryId === null;
  const results = team.categories.filter(({ category }) =>
    isOverall ? category.countsForOverall : category.id === categoryId,
  );
  const position = isOverall ? team.overall : results[0]?.position;
  if (!position) {
    return (
      <EmptyState
        icon="emoji-events"
        title="Not entered"
        message="This team is no longer ranked here. Go back to Results."
      />
    );
  }
  const { ranking, placing } = position;
  const facts = [...(spansDivisions(contest, ranking) ? [ALL_DIVISIONS] : []), ...describeGaps(position)];
  return (
    <>
      <Panel className="gap-2">
        <View>
          <Text variant="caption" color="muted">
            {`${rankingTitle(ranking)} · ${describePlace(position) ?? unplacedReason(placing)}`}
          </Text>
          <Text variant="headline">{nameInResults(contest, teamId)}</Text>
          <Text color="muted">{facts.join(' · ')}</Text>
        </View>
        {isOverall &&
          results.map(({ category, score, position: inCategory }) => (
            <FigureLine
              key={category.id}
              label={category.name}
              figure={score ? formatPoints(score.total) : unplacedReason(inCategory.placing)}
            />
          ))}
        <FigureLine isResult label={totalLabel(ranking)} figure={formatTotal(ranking.category, placing.total)} />
      </Panel>
      {!ranksVotes(ranking) && <TieWorking contest={contest} position={position} />}
      {results.map((result) =>
        ranksVotes(result) ? (
          <CountWorking key={result.category.id} result={result} />
        ) : (
          <EntryWorking key={result.category.id} contest={contest} result={result} />
        ),
      )}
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
      {isReady ? <Working contest={contest} {...params} /> : <ResultsWithheld />}
    </Screen>
  );
}
