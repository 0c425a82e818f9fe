import { useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isComplete } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { winnersReport } from '../../reports/winners/winnersReport';
import { askToFinalize } from '../../stores/contests/finalize';
import { askToReopen } from '../../stores/contests/reopen';
import { printReport, reportSetting, shareReport, winnersCut } from '../../stores/reports/reports';
import { ExportSheet } from './ExportSheet';

interface ActionProps {
  readonly icon: IconName;
  readonly label: string;
  readonly disabled?: boolean;
  readonly run: () => unknown;
}

function Action({ icon, label, disabled, run }: ActionProps) {
  const attempt = useAttempt();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => attempt(run)}
      className="min-h-12 flex-1 items-center justify-center gap-0.5"
    >
      <Icon name={icon} size={22} />
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Print and Share act on the Winners report, without its preview. */
export function ResultsActions({ contest }: { readonly contest: Contest }) {
  const [exporting, setExporting] = useState(false);
  const isBlocked = !isComplete(contest);
  const winners = () => winnersReport(contest, reportSetting(), winnersCut(contest.id));
  return (
    <View className="flex-row">
      <Action icon="print" label="Print" disabled={isBlocked} run={() => printReport(winners())} />
      <Action icon="share" label="Share" disabled={isBlocked} run={() => shareReport(winners())} />
      <Action icon="table-view" label="Export CSV" run={() => setExporting(true)} />
      {contest.finalized ? (
        <Action icon="lock-open" label="Reopen" run={askToReopen} />
      ) : (
        <Action icon="lock-outline" label="Finalize" disabled={isBlocked} run={askToFinalize} />
      )}
      {exporting && <ExportSheet contest={contest} onClose={() => setExporting(false)} />}
    </View>
  );
}
