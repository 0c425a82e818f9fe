import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAttempt } from '../../hooks/useAttempt';
import type { Report } from '../../reports/layout/report';
import type { HelpTopic } from '../../routes/routes';
import { printReport, shareReport } from '../../stores/reports/reports';
import { countOf } from '../../text/wording';
import { JobDialog } from './JobDialog';
import { Preview } from './Preview';
import { usePageCount } from './usePageCount';

const PAPER_NAMES = { letter: 'Letter', A4: 'A4' };

interface ReportScreenProps extends PropsWithChildren {
  readonly title: string;
  readonly report: Report;
  readonly help?: HelpTopic;
  /** In the app bar. */
  readonly actions?: ReactNode;
  /** Called as the report is printed or shared. */
  readonly onSend?: () => void;
}

/** A report's real pages, under the controls that shape it and over Print and Share. */
export function ReportScreen({ title, report, help = 'reports', actions, onSend, children }: ReportScreenProps) {
  const attempt = useAttempt();
  const pages = usePageCount(report);
  const send = (deliver: typeof printReport) => () => {
    onSend?.();
    attempt(() => deliver(report));
  };
  return (
    <Screen
      wide
      scroll={false}
      title={title}
      subtitle={`${pages === undefined ? 'Counting pages' : countOf(pages, 'page')} · ${PAPER_NAMES[report.paper.name]}`}
      help={help}
      actions={actions}
      footer={
        <View className="w-full max-w-[720px] flex-row gap-2 self-center">
          <Button icon="print" label="Print" className="flex-1" onPress={send(printReport)} />
          <Button icon="share" label="Share" tone="tonal" className="flex-1" onPress={send(shareReport)} />
        </View>
      }
    >
      <View className="w-full max-w-[720px] gap-2 self-center px-4 pb-2">{children}</View>
      <Preview report={report} />
      <JobDialog />
    </Screen>
  );
}
