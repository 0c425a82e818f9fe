import { MenuSheet } from '../../components/MenuSheet';
import { hasPrizes } from '../../contest/prizes/prizes';
import { isComplete } from '../../contest/progress';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { shareCards, sharePayouts, shareStandings } from '../../stores/reports/exportResults';

export function ExportSheet({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  return (
    <MenuSheet
      title="Export CSV"
      onClose={onClose}
      items={[
        {
          icon: 'format-list-numbered',
          title: 'Standings',
          detail: isComplete(contest) ? 'Every place, overall and in each category' : 'Once no score is missing',
          disabled: !isComplete(contest),
          onPress: () => attempt(() => shareStandings(contest)),
        },
        hasPrizes(contest) && {
          icon: 'payments',
          title: 'Payouts',
          detail: isComplete(contest) ? 'What each team is owed' : 'Once no score is missing',
          disabled: !isComplete(contest),
          onPress: () => attempt(() => sharePayouts(contest)),
        },
        {
          icon: 'grid-on',
          title: 'All cards',
          detail: 'Every score, with its judge',
          onPress: () => attempt(() => shareCards(contest)),
        },
      ]}
    />
  );
}
