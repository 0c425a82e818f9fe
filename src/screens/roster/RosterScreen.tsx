import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useContestOnArrival } from '../../hooks/useContest';
import { roster } from '../../reports/roster/roster';
import { deviceRegion } from '../../services/locale';
import { reportSetting } from '../../stores/reports/reports';
import { ReportScreen } from '../reports/ReportScreen';

export function RosterScreen() {
  const contest = useContestOnArrival();
  const report = useMemo(() => roster(contest, reportSetting(), deviceRegion), [contest]);
  if (contest.teams.length > 0) return <ReportScreen title="Roster" help="teams" report={report} />;
  return (
    <Screen title="Roster" help="teams">
      <EmptyState
        icon="print"
        title="No teams yet"
        message="Add the teams. The roster then lists them, with a place to sign."
      />
    </Screen>
  );
}
