import { useMemo, useState } from 'react';

import { inNameOrder, searchTeams } from '../../directory/search';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { useUsage } from '../../stores/teams/teamUsage';

/** Which part of the directory is shown. */
export type Scope = 'everyone' | 'hidden' | { readonly contestId: string; readonly name: string };

export function useDirectorySearch(teams: Directory) {
  const usage = useUsage();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<Scope>('everyone');
  const inScope = useMemo(() => {
    // A contest keeps its hidden teams, so its list is whole only with them.
    const isInScope = (team: DirectoryTeam) =>
      typeof scope === 'string' ? team.hidden === (scope === 'hidden') : usage.get(team)?.includes(scope.contestId);
    return inNameOrder(teams.filter(isInScope));
  }, [teams, scope, usage]);
  const found = useMemo(() => searchTeams(inScope, query), [inScope, query]);
  return { query, setQuery, scope, setScope, found };
}

export type DirectorySearch = ReturnType<typeof useDirectorySearch>;
