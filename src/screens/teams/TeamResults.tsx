import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { inKnownOrder } from '../../contest/teams/numberRanges';
import type { Contest, ContestTeam } from '../../contest/types';
import { searchRoster, searchTeams } from '../../directory/search';
import type { Directory, DirectoryTeam } from '../../directory/types';
import { useAttempt } from '../../hooks/useAttempt';
import { notify } from '../../stores/prompts';
import { askToEnter } from '../../stores/teams/teams';
import { countOf } from '../../text/wording';
import { ResultList } from '../directory/ResultList';
import { recordRow } from '../directory/teamRow';
import { RosterRow } from './RosterRow';

type Line =
  | { readonly kind: 'heading'; readonly title: string }
  | { readonly kind: 'entered'; readonly team: ContestTeam }
  | { readonly kind: 'available'; readonly team: DirectoryTeam }
  | { readonly kind: 'create' };

const section = (title: string, lines: Line[]): Line[] =>
  lines.length > 0 ? [{ kind: 'heading', title }, ...lines] : [];

function linesFor(contest: Contest, available: Directory, query: string): Line[] {
  const entered = searchRoster(inKnownOrder(contest.teams), query).map((team): Line => ({ kind: 'entered', team }));
  if (query === '') return section(countOf(entered.length, 'team'), entered);
  const found = section('In this contest', entered);
  if (contest.finalized) return found;
  const offered = searchTeams(available, query).map((team): Line => ({ kind: 'available', team }));
  return [...found, ...section('Add from the directory', offered), { kind: 'create' }];
}

interface TeamResultsProps {
  readonly contest: Contest;
  readonly available: Directory;
  /** Trimmed. */
  readonly query: string;
  /** The search has done its job. */
  readonly onDone: () => void;
}

/** The contest's teams and, during a search, the directory's teams that match and a way to make a new one. */
export function TeamResults({ contest, available, query, onDone }: TeamResultsProps) {
  const navigation = useNavigation();
  const attempt = useAttempt();

  async function enter(team: DirectoryTeam) {
    const entered = await askToEnter([team]);
    if (!entered) return;
    notify({ message: `Added ${team.name}${entered.division ? ` to ${entered.division.name}` : ''}` });
    onDone();
  }

  function create() {
    navigation.navigate('NewTeam', { name: query });
    onDone();
  }

  function rowOf(line: Line) {
    switch (line.kind) {
      case 'heading':
        return (
          <Text role="heading" variant="label" color="muted" className="px-1">
            {line.title}
          </Text>
        );
      case 'entered':
        return <RosterRow contest={contest} team={line.team} />;
      case 'available':
        return (
          <Row
            icon="history"
            {...recordRow(line.team)}
            trailing={<Icon name="add-circle-outline" />}
            onPress={() => attempt(() => enter(line.team))}
          />
        );
      case 'create':
        return <Row icon="add" title={`Create “${query}”`} onPress={create} />;
    }
  }

  return (
    <ResultList
      query={query}
      data={linesFor(contest, available, query)}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => rowOf(item)}
      ListEmptyComponent={
        <EmptyState icon="search-off" title="No team found" message="Try a number, a name or a captain." />
      }
    />
  );
}
