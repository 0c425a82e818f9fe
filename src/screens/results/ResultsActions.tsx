import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '../../components/MenuSheet';
import { judgedCategories } from '../../contest/lookup';
import { hasPrizes } from '../../contest/prizes/prizes';
import { isComplete } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { askToFinalize } from '../../stores/contests/finalize';
import { askToReopen } from '../../stores/contests/reopen';
import { ExportSheet } from './ExportSheet';
import { QuietAction } from './QuietAction';

/** What follows the results, besides the two reports. */
export function ResultsActions({ contest }: { readonly contest: Contest }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'more' | 'export'>();
  const disabled = !isComplete(contest);
  const onceComplete = (detail: string) => ({ disabled, detail: disabled ? 'Once no score is missing' : detail });
  return (
    <View className="flex-row flex-wrap justify-end">
      <QuietAction icon="campaign" label="Awards mode" disabled={disabled} run={() => navigation.navigate('Awards')} />
      {contest.finalized ? (
        <QuietAction icon="lock-open" label="Reopen" run={askToReopen} />
      ) : (
        <QuietAction icon="lock-outline" label="Finalize" disabled={disabled} run={askToFinalize} />
      )}
      <QuietAction icon="more-horiz" label="More" run={() => setSheet('more')} />
      {sheet === 'more' && (
        <MenuSheet
          title="Results"
          onClose={() => setSheet(undefined)}
          items={[
            hasPrizes(contest) && {
              icon: 'payments',
              title: 'Payout sheet',
              ...onceComplete('What each team is paid, with a place to sign'),
              onPress: () => navigation.navigate('Payouts'),
            },
            {
              icon: 'format-list-numbered',
              title: 'Order and depth',
              detail: 'Of awards mode and the announcer’s copy',
              onPress: () => navigation.navigate('Ceremony'),
            },
            judgedCategories(contest).length > 0 && {
              icon: 'gavel',
              title: 'Judges’ report',
              ...onceComplete('For the organizer alone'),
              onPress: () => navigation.navigate('JudgesReport'),
            },
            { icon: 'table-view', title: 'Export CSV', detail: 'For a spreadsheet', onPress: () => setSheet('export') },
          ]}
        />
      )}
      {sheet === 'export' && <ExportSheet contest={contest} onClose={() => setSheet(undefined)} />}
    </View>
  );
}
