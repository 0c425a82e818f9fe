import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { ToggleRow } from '../../components/ToggleRow';
import { hasPrizes } from '../../contest/prizes/prizes';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { announcerReport } from '../../reports/announcer/announcerReport';
import type { WinnersChoices } from '../../reports/winners/choices';
import { winnersReport } from '../../reports/winners/winnersReport';
import { useCeremonyChoices } from '../../stores/awards/choices';
import { reportSetting } from '../../stores/reports/reports';
import { setWinnersChoices, winnersChoices } from '../../stores/reports/winnersChoices';
import { UncalledPrizes } from '../awards/UncalledPrizes';
import { needingResults } from '../results/needingResults';
import { CutSheet, depthLabel } from './CutSheet';
import { LogoField } from './LogoField';
import { PictureSheet } from './PictureSheet';
import { ReportScreen } from './ReportScreen';

const TITLE = 'Winners PDF';

const VERSIONS = [
  { value: false, label: 'Winners' },
  { value: true, label: 'Announcer' },
];

function Winners() {
  const navigation = useNavigation();
  const contest = useContest();
  const attempt = useAttempt();
  const ceremony = useCeremonyChoices(contest.id);
  const [forAnnouncer, setForAnnouncer] = useState(false);
  const [choices, setChoices] = useState(() => winnersChoices(contest.id));
  const [sheet, setSheet] = useState<'cut' | 'options' | 'picture'>();
  const report = useMemo(
    () =>
      forAnnouncer
        ? announcerReport(contest, reportSetting(), ceremony)
        : winnersReport(contest, reportSetting(), choices),
    [contest, forAnnouncer, ceremony, choices],
  );
  const close = () => setSheet(undefined);
  const choose = (chosen: WinnersChoices) => {
    setChoices(chosen);
    attempt(() => setWinnersChoices(contest.id, chosen));
  };
  const optionsTitle = hasPrizes(contest) ? 'Logo and prizes' : 'Logo';
  const actions = !forAnnouncer && (
    <>
      <IconButton icon="image" label="Share as a picture" onPress={() => setSheet('picture')} />
      <IconButton icon="tune" label={optionsTitle} onPress={() => setSheet('options')} />
    </>
  );
  return (
    <ReportScreen title={TITLE} report={report} actions={actions}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Segmented label="Version" options={VERSIONS} value={forAnnouncer} onChange={setForAnnouncer} />
        </View>
        {forAnnouncer ? (
          <Chip label="Order and depth" onPress={() => navigation.navigate('Ceremony')} />
        ) : (
          <Chip label={depthLabel(contest, choices)} icon="arrow-drop-down" onPress={() => setSheet('cut')} />
        )}
      </View>
      {forAnnouncer && <UncalledPrizes contest={contest} />}
      {sheet === 'cut' && <CutSheet contest={contest} choices={choices} onChange={choose} onClose={close} />}
      {sheet === 'picture' && <PictureSheet contest={contest} onClose={close} />}
      {sheet === 'options' && (
        <Sheet title={optionsTitle} onClose={close}>
          {hasPrizes(contest) && (
            <ToggleRow
              flat
              title="Print the prizes"
              value={choices.showsPrizes ?? false}
              onChange={(showsPrizes) => choose({ ...choices, showsPrizes })}
            />
          )}
          <View className="px-4 pt-2">
            <LogoField contest={contest} />
          </View>
        </Sheet>
      )}
    </ReportScreen>
  );
}

export const WinnersReportScreen = needingResults({ title: TITLE, help: 'reports' }, Winners);
