import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { JobDialog } from '../reports/JobDialog';
import { GapList } from './GapList';
import { StandingsList } from './StandingsList';

export function ResultsTab() {
  const navigation = useNavigation();
  const contest = useContest();
  const isReady = isComplete(contest);

  if (contest.teams.length === 0 || contest.categories.length === 0) {
    const missing = contest.teams.length === 0 ? 'teams' : 'a category';
    return (
      <Page>
        <EmptyState
          icon="emoji-events"
          title="No results yet"
          message={`Add ${missing} and start scoring. Results appear as the last card is saved.`}
        />
      </Page>
    );
  }
  return (
    <Page
      scroll={false}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Winners PDF"
            className="flex-1"
            disabled={!isReady}
            onPress={() => navigation.navigate('WinnersReport')}
          />
          <Button
            label="Team PDFs"
            tone="tonal"
            className="flex-1"
            disabled={!isReady}
            onPress={() => navigation.navigate('TeamReports')}
          />
        </View>
      }
    >
      {isReady ? <StandingsList contest={contest} /> : <GapList contest={contest} />}
      <JobDialog />
    </Page>
  );
}
