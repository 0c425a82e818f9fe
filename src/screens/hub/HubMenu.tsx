import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { MenuSheet } from '../../components/MenuSheet';
import { leads } from '../../contest/crew/crew';
import { judgedCategories } from '../../contest/lookup';
import { hasPrizes } from '../../contest/prizes/prizes';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { exportContest } from '../../stores/files/exportContest';
import { hasReplacedCopy, restoreReplacedCopy } from '../../stores/files/importContest';

interface HubMenuProps {
  readonly contest: Contest;
  readonly onClose: () => void;
}

export function HubMenu({ contest, onClose }: HubMenuProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const [canRestore] = useState(() => hasReplacedCopy(contest.id));
  return (
    <MenuSheet
      title={contest.name}
      onClose={onClose}
      items={[
        !contest.finalized && {
          icon: 'edit',
          title: 'Name and date',
          onPress: () => navigation.navigate('ContestDetails'),
        },
        { icon: 'print', title: 'Contest kit', onPress: () => navigation.navigate('ContestKit') },
        !contest.finalized &&
          leads(contest) &&
          judgedCategories(contest).length > 0 && {
            icon: 'inbox',
            title: 'Turn-in desk',
            onPress: () => navigation.navigate('Desk'),
          },
        !contest.isHelperCopy &&
          (hasPrizes(contest) || !contest.finalized) && {
            icon: 'payments',
            title: 'Prizes',
            onPress: () => navigation.navigate('Prizes'),
          },
        (contest.crew !== undefined || !contest.finalized) && {
          icon: 'devices',
          title: 'Helpers',
          detail: 'Score on two or more phones',
          onPress: () => navigation.navigate('Phones'),
        },
        {
          icon: 'share',
          title: 'Share contest',
          detail: 'The file holds captains’ contact details',
          onPress: () => attempt(() => exportContest(contest)),
        },
        canRestore && { icon: 'restore', title: 'Restore replaced copy', onPress: () => attempt(restoreReplacedCopy) },
      ]}
    />
  );
}
