import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { findLookalikes } from '../../directory/lookalikes';
import { recordFor } from '../../directory/records';
import type { Directory, DirectoryTeam } from '../../directory/types';
import type { RouteProps } from '../../routes/routes';
import { directoryTeams } from '../../stores/teams/directory';
import { DirectoryFilter } from './DirectoryFilter';
import { MergeForm } from './MergeForm';
import { ResultList } from './ResultList';
import { recordRow } from './teamRow';
import { useDirectorySearch } from './useDirectorySearch';

interface OtherTeamProps {
  readonly team: DirectoryTeam;
  readonly directory: Directory;
  readonly onPick: (other: DirectoryTeam) => void;
}

/** The teams that look like this one come first. */
function OtherTeam({ team, directory, onPick }: OtherTeamProps) {
  const others = useMemo(() => directory.filter((each) => each !== team), [directory, team]);
  const reasons = useMemo(
    () => new Map(findLookalikes(others, (each) => each)(team).map(({ item, clue }) => [item, clue.reason])),
    [others, team],
  );
  const search = useDirectorySearch(others);
  const { found } = search;
  const listed = useMemo(
    () => [...new Set([...found.filter((each) => reasons.has(each)), ...found])],
    [found, reasons],
  );

  function rowOf(other: DirectoryTeam) {
    const { title, detail } = recordRow(other);
    return (
      <Row
        title={title}
        detail={[detail, reasons.get(other)].filter(Boolean).join('\n')}
        onPress={() => onPick(other)}
      />
    );
  }

  return (
    <Screen scroll={false} title="Merge with…" subtitle={team.name} help="directory">
      <DirectoryFilter search={search} offersHidden={others.some(({ hidden }) => hidden)} />
      <ResultList
        query={search.query}
        data={listed}
        renderItem={({ item }) => rowOf(item)}
        ListEmptyComponent={
          <EmptyState icon="search-off" title="No team found" message="Change the search or the filter." />
        }
      />
    </Screen>
  );
}

export function MergeTeamsScreen({ route: { params } }: RouteProps<'MergeTeams'>) {
  // As it was opened, so that the screen stands still while it closes after the merge.
  const [directory] = useState(directoryTeams);
  const team = recordFor(directory, params.recordId);
  const [other, setOther] = useState(() => recordFor(directory, params.otherId ?? ''));
  if (!team) {
    return (
      <Screen title="Merge teams" help="directory">
        <EmptyState icon="groups" title="This team is not in the directory" />
      </Screen>
    );
  }
  if (!other || other === team) return <OtherTeam team={team} directory={directory} onPick={setOther} />;
  return <MergeForm pair={[team, other]} onPickAnother={() => setOther(undefined)} />;
}
