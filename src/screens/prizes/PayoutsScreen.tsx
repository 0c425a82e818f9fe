import { useMemo } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { describeStrays } from '../../contest/prizes/wording';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { payoutSheet } from '../../reports/payouts/payoutSheet';
import { payoutsOf } from '../../scoring/payouts';
import { deviceLocale } from '../../services/locale';
import { sharePayouts } from '../../stores/reports/exportResults';
import { reportSetting } from '../../stores/reports/reports';
import { countOf } from '../../text/wording';
import { ReportScreen } from '../reports/ReportScreen';
import { ResultsWithheld } from '../results/needingResults';
import { useMoney } from './useMoney';

const SCREEN = { title: 'Payout sheet', help: 'prizes' } as const;

export function PayoutsScreen() {
  const contest = useContest();
  const attempt = useAttempt();
  const money = useMoney();
  const payouts = payoutsOf(contest);
  const report = useMemo(() => payouts && payoutSheet(contest, payouts, reportSetting()), [contest, payouts]);
  if (!payouts || !report) {
    return (
      <Screen {...SCREEN}>
        <ResultsWithheld />
      </Screen>
    );
  }
  const { teams, paid, purse } = payouts;
  const strays = describeStrays(contest, deviceLocale);
  return (
    <ReportScreen {...SCREEN} report={report}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="title">{`${money(paid)} to ${countOf(teams.length, 'team')}`}</Text>
          <Text color="muted">
            {paid === purse ? 'The whole purse' : `${money(purse - paid)} of ${money(purse)} is not paid`}
          </Text>
        </View>
        <Chip label="Export CSV" onPress={() => attempt(() => sharePayouts(contest))} />
      </View>
      {strays && <Note tone="warning">{strays}</Note>}
    </ReportScreen>
  );
}
