import { useNavigation } from '@react-navigation/native';

import { MenuSheet } from '../../components/MenuSheet';
import type { ContestSummary } from '../../db/repository';
import { useAttempt } from '../../hooks/useAttempt';
import { openContest } from '../../stores/contests/contests';
import { deleteContest } from '../../stores/contests/deleteContest';

export function ContestMenu({ summary, onClose }: { readonly summary: ContestSummary; readonly onClose: () => void }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const isWhole = !summary.isHelperCopy;
  const openIn = (screen: 'ContestDetails' | 'RunAgain') =>
    attempt(() => openContest(summary.id)) && navigation.navigate(screen);
  return (
    <MenuSheet
      title={summary.name}
      onClose={onClose}
      items={[
        isWhole &&
          summary.status !== 'final' && {
            icon: 'edit',
            title: 'Name and date',
            onPress: () => openIn('ContestDetails'),
          },
        isWhole && {
          icon: 'replay',
          title: 'Run again',
          detail: 'A new contest with the same setup',
          onPress: () => openIn('RunAgain'),
        },
        {
          icon: 'delete-outline',
          color: 'error',
          title: 'Delete',
          detail: isWhole ? 'Its teams stay in the directory' : 'Only from this phone',
          onPress: () => attempt(() => deleteContest(summary)),
        },
      ]}
    />
  );
}
