import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useContestOnArrival } from '../../hooks/useContest';
import { boxLabels } from '../../reports/kit/boxLabels';
import { judgesSlips } from '../../reports/kit/judgesSlips';
import { organizersKey } from '../../reports/kit/organizersKey';
import { reportSetting } from '../../stores/reports/reports';
import { noteKitPrinted } from '../../stores/teams/turnInNumbers';
import { ReportScreen } from './ReportScreen';

const PARTS = { slips: judgesSlips, labels: boxLabels, key: organizersKey };

const OPTIONS = [
  { value: 'slips', label: 'Judges’ slips' },
  { value: 'labels', label: 'Box labels' },
  { value: 'key', label: 'Private key' },
] as const;

export function ContestKitScreen() {
  const contest = useContestOnArrival();
  const [part, setPart] = useState<keyof typeof PARTS>('slips');
  const report = useMemo(() => PARTS[part](contest, reportSetting()), [contest, part]);
  if (contest.teams.length === 0 || contest.categories.length === 0) {
    return (
      <Screen title="Contest kit" help="reports">
        <EmptyState
          icon="print"
          title="Nothing to print yet"
          message="Add the teams and categories. The kit then has judges’ slips, box labels and your key of numbers to teams."
        />
      </Screen>
    );
  }
  return (
    <ReportScreen title="Contest kit" report={report} onSend={noteKitPrinted}>
      <Segmented label="Part of the kit" options={OPTIONS} value={part} onChange={setPart} />
    </ReportScreen>
  );
}
