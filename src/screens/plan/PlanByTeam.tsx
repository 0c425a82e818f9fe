import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Panel } from '../../components/Panel';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { entryOf, isAbsent, isEntered } from '../../contest/entries';
import { judgedCategories } from '../../contest/lookup';
import { describeRepeat, teamsRepeating } from '../../contest/plan/problems';
import { tableOfBox } from '../../contest/plan/trays';
import { remarksOn } from '../../contest/plan/wording';
import type { ContestTeam } from '../../contest/types';
import { matchKey } from '../../text/fold';
import { BoxTile, Tiles } from './BoxTile';
import type { PlanViewProps } from './PlanByTable';

export function PlanByTeam({ contest, notes, onPick }: PlanViewProps) {
  const [query, setQuery] = useState('');
  const [repeatsOnly, setRepeatsOnly] = useState(false);
  const repeating = new Set(teamsRepeating(contest));
  const wanted = matchKey(query);
  const teams = contest.teams.filter(
    ({ id, name, turnInNumber, teamNumber }) =>
      (!repeatsOnly || repeating.size === 0 || repeating.has(id)) &&
      (wanted === '' || [name, turnInNumber, teamNumber ?? ''].some((part) => matchKey(String(part)).includes(wanted))),
  );
  return (
    <>
      <View className="flex-row gap-2 px-4 pt-2">
        <SearchField label="Team or number" className="flex-1" value={query} onChangeText={setQuery} />
        {repeating.size > 0 && (
          <Chip
            label="Repeats"
            role="checkbox"
            aria-checked={repeatsOnly}
            selected={repeatsOnly}
            onPress={() => setRepeatsOnly(!repeatsOnly)}
          />
        )}
      </View>
      <List
        data={teams}
        tabIndex={onPick ? undefined : 0}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<>{notes}</>}
        ListEmptyComponent={
          <EmptyState icon="search-off" title="No team matches" message="Try fewer letters, or its number." />
        }
        renderItem={({ item }) => <TeamCard contest={contest} team={item} onPick={onPick} />}
      />
    </>
  );
}

function TeamCard({ contest, team, onPick }: Omit<PlanViewProps, 'notes'> & { readonly team: ContestTeam }) {
  return (
    <Panel className="gap-2" testID="plan-team">
      <View className="flex-row items-baseline gap-2">
        <Text role="heading" variant="title" className="flex-1">
          {team.name}
        </Text>
        <Text color="muted">Box {team.turnInNumber}</Text>
      </View>
      <Tiles>
        {judgedCategories(contest).map(({ id: categoryId, name }) => {
          const box = { categoryId, teamId: team.id };
          const entry = entryOf(contest, box);
          const table = tableOfBox(contest, box);
          const where = table === undefined ? 'No tray' : `Table ${table}`;
          return (
            isEntered(entry) && (
              <BoxTile
                key={categoryId}
                narrow
                caption={name}
                title={where}
                label={[`${name}, box ${team.turnInNumber}`, where, ...remarksOn(contest, box)].join(', ')}
                struck={isAbsent(entry)}
                flagged={describeRepeat(contest, box) !== undefined}
                onPress={onPick && (() => onPick(box))}
              />
            )
          );
        })}
      </Tiles>
    </Panel>
  );
}
