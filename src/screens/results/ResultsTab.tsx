import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { JobDialog } from '../reports/JobDialog';
import { GapList } from './GapList';
import { ReportButtons } from './ReportButtons';
import { StandingsList } from './StandingsList';

export function ResultsTab() {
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
    <Page scroll={false} footer={<ReportButtons contest={contest} />}>
      {isReady ? <StandingsList contest={contest} /> : <GapList contest={contest} />}
      <JobDialog />
    </Page>
  );
}
