import { useMemo } from 'react';

import { rosterOf } from '../../contest/teams/teamDetails';
import type { Contest } from '../../contest/types';
import { inNameOrder } from '../../directory/search';
import type { Directory } from '../../directory/types';
import { recordsFor } from '../../directory/usage';
import { useDirectory } from '../../stores/teams/directory';

/** The directory's teams that could still be added to the contest, by name. */
export function useAvailableTeams({ teams }: Contest, withHidden = false): Directory {
  const directory = useDirectory();
  const listed = useMemo(
    () => inNameOrder(directory.filter(({ hidden }) => withHidden || !hidden)),
    [directory, withHidden],
  );
  return useMemo(() => {
    const entered = recordsFor(directory, rosterOf({ teams }));
    return listed.filter((record) => !entered.has(record));
  }, [directory, listed, teams]);
}
