import { useMemo } from 'react';

import { Note } from '../../components/Note';
import { useContest } from '../../hooks/useContest';
import { judgesReport } from '../../reports/judges/judgesReport';
import { reportSetting } from '../../stores/reports/reports';
import { needingResults } from '../results/needingResults';
import { ReportScreen } from './ReportScreen';

const TITLE = 'Judges’ report';

function JudgesReport() {
  const contest = useContest();
  const report = useMemo(() => judgesReport(contest, reportSetting()), [contest]);
  return (
    <ReportScreen title={TITLE} report={report}>
      <Note>For you alone. It names judges, so keep it from the teams.</Note>
    </ReportScreen>
  );
}

export const JudgesReportScreen = needingResults({ title: TITLE, help: 'reports' }, JudgesReport);
