import { useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { isComplete } from '../../contest/progress';
import { useContest } from '../../hooks/useContest';
import { judgesReport } from '../../reports/judges/judgesReport';
import { reportSetting } from '../../stores/reports/reports';
import { ReportScreen } from './ReportScreen';

const TITLE = 'Judges’ report';

export function JudgesReportScreen() {
  const contest = useContest();
  const report = useMemo(() => (isComplete(contest) ? judgesReport(contest, reportSetting()) : null), [contest]);
  if (!report) {
    return (
      <Screen title={TITLE} help="reports">
        <EmptyState icon="warning" title="A score is missing" message="Go back to Results to see which." />
      </Screen>
    );
  }
  return (
    <ReportScreen title={TITLE} report={report}>
      <Note>For you alone. It names judges, so keep it from the teams.</Note>
    </ReportScreen>
  );
}
