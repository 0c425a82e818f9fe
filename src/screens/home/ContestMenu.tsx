import { useNavigation } from '@react-navigation/native';

import { MenuSheet } from '../../components/MenuSheet';
import type { ContestSummary } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { openContest } from '../../stores/contests/contests';
import { deleteContest } from '../../stores/contests/deleteContest';

export function ContestMenu({ summary, onClose }: { readonly summary: ContestSummary; readonly onClose: () => void }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const openIn = (screen: 'ContestDetails' | 'RunAgain') =>
    attempt(() => openContest(summary.id)) && navigation.navigate(screen);
  return (
    <MenuSheet
      title={summary.name}
      onClose={onClose}
      items={[
        summary.status !== 'final' && { icon: 'edit', title: 'Name and date', onPress: () => openIn('ContestDetails') },
        {
          icon: 'replay',
          title: 'Run again',
          detail: 'A new contest with the same setup',
          onPress: () => openIn('RunAgain'),
        },
        {
          icon: 'delete-outline',
          color: 'error',
          title: 'Delete',
          detail: 'Its teams stay in the directory',
          onPress: () => attempt(() => deleteContest(summary)),
        },
      ]}
    />
  );
}
