import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { scoringHasStarted } from '../../contest/progress';
import { hasDivisions, withDivisionsNamed } from '../../contest/teams/divisions';
import type { Contest, Division } from '../../contest/types';
import { inNameOrder, searchRoster } from '../../directory/search';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { editNotingPrizes } from '../../stores/rules/setupEdit';
import { askToMoveTeams } from '../../stores/teams/divisions';
import { FinalNote } from '../hub/FinalNote';
import { DivisionNameSheet } from './DivisionNameSheet';
import { DivisionRows } from './DivisionRows';
import { TeamDivisionRow } from './TeamDivisionRow';

const USUAL_NAMES = ['Pro', 'Backyard'];

interface PartProps {
  readonly contest: Contest;
  /** Without a division, it names a new one. */
  readonly onName: (division?: Division) => void;
}

function NoDivisions({ contest, onName }: PartProps) {
  const attempt = useAttempt();
  const addUsual = () => editNotingPrizes((current, context) => withDivisionsNamed(current, USUAL_NAMES, context));
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon="call-split"
        title="No divisions"
        message="All teams compete together. With divisions they are still judged together, but each division has its own places and champions."
      >
        {contest.finalized ? (
          <FinalNote />
        ) : (
          <>
            <Button label={`Use ${USUAL_NAMES.join(' and ')}`} onPress={() => attempt(addUsual)} />
            <Button tone="tonal" label="Add division" onPress={() => onName()} />
          </>
        )}
      </EmptyState>
    </ScrollView>
  );
}

function Assignments({ contest, onName }: PartProps) {
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const found = useMemo(() => inNameOrder(searchRoster(contest.teams, query)), [contest.teams, query]);
  const header = (
    <View className="gap-2 pb-2">
      {contest.finalized ? (
        <FinalNote />
      ) : (
        scoringHasStarted(contest) && <Note tone="warning">Scoring has started, so moving a team changes places.</Note>
      )}
      <DivisionRows contest={contest} onRename={onName} />
      {!contest.finalized && <Button tone="plain" icon="add" label="Add division" onPress={() => onName()} />}
      {contest.teams.length > 0 && (
        <View className="flex-row items-center gap-2">
          <SearchField label="Find teams" className="flex-1" value={typed} onChangeText={setTyped} />
          {!contest.finalized && (
            <Chip
              label={query === '' ? 'Move all' : `Move ${found.length}`}
              disabled={found.length === 0}
              onPress={() => attempt(() => askToMoveTeams(found.map(({ id }) => id)))}
            />
          )}
        </View>
      )}
    </View>
  );
  return (
    <List
      data={found}
      extraData={contest}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Note>
          {query === '' ? 'You choose a division for each team as you add it.' : 'No team matches this search.'}
        </Note>
      }
      renderItem={({ item }) => <TeamDivisionRow contest={contest} team={item} />}
    />
  );
}

export function DivisionsScreen() {
  const contest = useContest();
  const [naming, setNaming] = useState<{ division?: Division }>();
  const Body = hasDivisions(contest) ? Assignments : NoDivisions;
  return (
    <Screen scroll={false} title="Divisions" subtitle={contest.name} help="divisions">
      <Body contest={contest} onName={(division) => setNaming({ division })} />
      {naming && <DivisionNameSheet contest={contest} {...naming} onClose={() => setNaming(undefined)} />}
    </Screen>
  );
}
