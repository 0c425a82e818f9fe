import { useNavigation } from '@react-navigation/native';

import { MenuSheet } from '../../components/MenuSheet';
import { scoringHasStarted } from '../../contest/progress';
import { shuffleNumbers } from '../../contest/teamEdits';
import type { Contest } from '../../contest/types';
import { inNameOrder } from '../../directory/search';
import { useAttempt } from '../../hooks/useAttempt';
import { editContestWithUndo } from '../../stores/contests';
import { confirm } from '../../stores/prompts';
import { useMailingItems } from '../directory/useMailingItems';

const confirmShuffle = () =>
  confirm({
    title: 'Shuffle after scoring began?',
    message: 'Saved cards stay with their teams, but the numbers on boxes and paper cards will no longer match.',
    confirmLabel: 'Shuffle',
    tone: 'danger',
  });

export function TeamsMenu({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  // By name, since a list in turn-in order would give the blind numbers away.
  const mailing = useMailingItems(inNameOrder(contest.teams), `${contest.name} teams`);
  const isOpen = !contest.finalized;

  async function shuffle() {
    if (scoringHasStarted(contest) && !(await confirmShuffle())) return;
    editContestWithUndo('Shuffled the turn-in numbers', shuffleNumbers);
  }

  return (
    <MenuSheet
      title="Teams"
      onClose={onClose}
      items={[
        isOpen && {
          icon: 'upload-file',
          title: 'Import a list',
          detail: 'A CSV file, or rows from a spreadsheet',
          onPress: () => navigation.navigate('ImportTeams', { into: 'contest' }),
        },
        isOpen && {
          icon: 'shuffle',
          title: 'Shuffle turn-in numbers',
          detail: 'So that sign-up order gives nothing away',
          disabled: contest.teams.length < 2,
          onPress: () => attempt(shuffle),
        },
        ...mailing,
      ]}
    />
  );
}
