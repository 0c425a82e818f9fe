import { useMemo } from 'react';

import type { MenuItem } from '../../components/MenuSheet';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { exportContest } from '../../stores/exportContest';
import { hasReplacedCopy, restoreReplacedCopy } from '../../stores/importContest';

/** The contest menu's items for sending a contest out and for taking back an import. */
export function useSharingItems(contest: Contest): (MenuItem | false)[] {
  const attempt = useAttempt();
  const canRestore = useMemo(() => hasReplacedCopy(contest.id), [contest.id]);
  return [
    {
      icon: 'share',
      title: 'Share contest',
      detail: 'The file holds captains’ contact details',
      onPress: () => attempt(() => exportContest(contest)),
    },
    canRestore && { icon: 'restore', title: 'Restore replaced copy', onPress: () => attempt(restoreReplacedCopy) },
  ];
}
