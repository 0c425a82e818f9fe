import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Segmented } from '../../components/Segmented';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import type { Cut } from '../../reports/winners/placingsTable';
import { announcerReport, winnersReport } from '../../reports/winners/winnersReport';
import { reportSetting, setWinnersCut, winnersCut } from '../../stores/reports/reports';
import { cutLabel, CutSheet } from './CutSheet';
import { ReportScreen } from './ReportScreen';

const VERSIONS = [
  { value: false, label: 'Winners' },
  { value: true, label: 'Announcer' },
];

export function WinnersReportScreen() {
  const contest = useContest();
  const attempt = useAttempt();
  const [forAnnouncer, setForAnnouncer] = useState(false);
  const [cut, setCut] = useState(() => winnersCut(contest.id));
  const [choosingCut, setChoosingCut] = useState(false);
  const report = useMemo(
    () => (forAnnouncer ? announcerReport : winnersReport)(contest, reportSetting(), cut),
    [contest, forAnnouncer, cut],
  );
  const chooseCut = (chosen: Cut) => {
    setChoosingCut(false);
    setCut(chosen);
    attempt(() => setWinnersCut(contest.id, chosen));
  };
  return (
    <ReportScreen title="Winners PDF" report={report}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Segmented label="Version" options={VERSIONS} value={forAnnouncer} onChange={setForAnnouncer} />
        </View>
        <Chip label={cutLabel(cut)} icon="arrow-drop-down" onPress={() => setChoosingCut(true)} />
      </View>
      {choosingCut && <CutSheet cut={cut} onPick={chooseCut} onClose={() => setChoosingCut(false)} />}
    </ReportScreen>
  );
}
