import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { seasonReport } from '../../reports/season/seasonReport';
import { type Cut, DEFAULT_CUT } from '../../reports/winners/placingsTable';
import { reportSetting } from '../../stores/reports/reports';
import { useSeasonStandings } from '../../stores/season/season';
import { ReportScreen } from '../reports/ReportScreen';

const TITLE = 'Season PDF';

const CUTS = [
  { value: null, label: 'Every team' },
  { value: DEFAULT_CUT, label: `Top ${DEFAULT_CUT}` },
];

export function SeasonReportScreen() {
  const { standings } = useSeasonStandings();
  const [cut, setCut] = useState<Cut>(null);
  const report = useMemo(() => seasonReport(standings, reportSetting(), cut), [standings, cut]);
  if (!report) {
    return (
      <Screen title={TITLE} help="season">
        <EmptyState icon="print" title="Nothing to print yet" message="Go back and tick the season’s Final contests." />
      </Screen>
    );
  }
  return (
    <ReportScreen title={TITLE} report={report} help="season">
      <Segmented label="Places to print" options={CUTS} value={cut} onChange={setCut} />
    </ReportScreen>
  );
}
