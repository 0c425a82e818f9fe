import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { PickerSheet } from '../../components/PickerSheet';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { teamReport, teamsByName } from '../../reports/team/teamReport';
import type { RouteProps } from '../../routes/routes';
import { nameInResults } from '../../scoring/placingWording';
import { shareTeamZip } from '../../stores/reports/exportResults';
import { reportSetting } from '../../stores/reports/reports';
import { ReportScreen } from './ReportScreen';

const ALL_TEAMS = { value: null, label: 'All teams' };

export function TeamReportsScreen({ route }: RouteProps<'TeamReports'>) {
  const contest = useContest();
  const attempt = useAttempt();
  const [teamId, setTeamId] = useState(route.params?.teamId ?? null);
  const [choosing, setChoosing] = useState(false);
  const report = useMemo(() => teamReport(contest, reportSetting(), teamId), [contest, teamId]);
  return (
    <ReportScreen title="Team PDFs" report={report}>
      <View className="flex-row gap-2">
        <Chip
          label={teamId === null ? ALL_TEAMS.label : nameInResults(contest, teamId)}
          icon="arrow-drop-down"
          className="flex-1"
          onPress={() => setChoosing(true)}
        />
        {teamId === null && shareTeamZip && (
          <Chip label="Share as zip" onPress={() => attempt(() => shareTeamZip?.(contest))} />
        )}
      </View>
      {choosing && (
        <PickerSheet<string | null>
          title="Whose report?"
          options={[ALL_TEAMS, ...teamsByName(contest).map(({ id, name }) => ({ value: id, label: name }))]}
          value={teamId}
          onPick={setTeamId}
          onClose={() => setChoosing(false)}
        />
      )}
    </ReportScreen>
  );
}
