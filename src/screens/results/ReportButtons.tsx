import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { isComplete } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { printReport, shareReport } from '../../stores/reports/reports';
import { chosenWinnersReport } from '../../stores/reports/winners';
import { QuietAction } from './QuietAction';

/** Print and Share act on the Winners report, without its preview. */
export function ReportButtons({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const disabled = !isComplete(contest);
  const winners = () => chosenWinnersReport(contest);
  return (
    <View className="flex-row flex-wrap items-center justify-around gap-x-2">
      <Button
        label="Winners PDF"
        className="grow"
        disabled={disabled}
        onPress={() => navigation.navigate('WinnersReport')}
      />
      <QuietAction icon="print" label="Print" disabled={disabled} run={() => printReport(winners())} />
      <QuietAction icon="share" label="Share" disabled={disabled} run={() => shareReport(winners())} />
      <QuietAction icon="groups" label="Team PDFs" disabled={disabled} run={() => navigation.navigate('TeamReports')} />
    </View>
  );
}
