import { useState } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/ToggleRow';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { useGuardedExit } from '../../hooks/useAskBeforeLeaving';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { askToEnter } from '../../stores/teams/teams';
import { countOf } from '../../text/wording';
import { DirectoryFilter } from '../directory/DirectoryFilter';
import { ResultList } from '../directory/ResultList';
import { recordRow } from '../directory/teamRow';
import { useDirectorySearch } from '../directory/useDirectorySearch';
import { useAvailableTeams } from './useAvailableTeams';

export function PickTeamsScreen() {
  const attempt = useAttempt();
  const contest = useContest();
  // A past contest's teams are listed whole, hidden or not.
  const search = useDirectorySearch(useAvailableTeams(contest, true));
  const [picked, setPicked] = useState<ReadonlySet<DirectoryTeam>>(new Set());
  const leave = useGuardedExit(picked.size > 0, 'Leave without adding these teams?');
  const { found } = search;
  const allPicked = found.every((team) => picked.has(team));

  function mark(teams: Directory, isPicked: boolean) {
    const next = new Set(picked);
    for (const team of teams) next[isPicked ? 'add' : 'delete'](team);
    setPicked(next);
  }

  async function add() {
    if (await askToEnter([...picked])) leave();
  }

  return (
    <Screen
      scroll={false}
      title="Add from the directory"
      subtitle={contest.name}
      help="teams"
      footer={
        <Button
          label={picked.size > 0 ? `Add ${countOf(picked.size, 'team')}` : 'Add teams'}
          disabled={picked.size === 0}
          onPress={() => attempt(add)}
        />
      }
    >
      <DirectoryFilter search={search}>
        {found.length > 0 && (
          <Chip label={allPicked ? 'Select none' : 'Select all'} onPress={() => mark(found, !allPicked)} />
        )}
      </DirectoryFilter>
      <ResultList
        query={search.query}
        data={found}
        renderItem={({ item }) => (
          <ToggleRow
            kind="checkbox"
            {...recordRow(item)}
            value={picked.has(item)}
            onChange={(on) => mark([item], on)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No team to add"
            message="Teams that are already in this contest are not listed. Change the search or the filter, or go back to make a new team."
          />
        }
      />
    </Screen>
  );
}
