import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { entryOf, penaltyOn } from '../../contest/entries';
import { distinctName } from '../../contest/teams/namesakes';
import type { Contest } from '../../contest/types';

interface EntrantListProps extends PropsWithChildren {
  readonly contest: Contest;
  readonly categoryId: string;
  readonly entrants: readonly string[];
  readonly onChange: (entrants: string[]) => void;
}

/** The teams to tick for a category, scrolling beneath `children`. */
export function EntrantList({ contest, categoryId, entrants, onChange, children }: EntrantListProps) {
  const { teams } = contest;
  const ticked = new Set(entrants);
  // A stray tap here must not take a scored or penalised box out of the results.
  const isSettled = (teamId: string) => {
    const entry = entryOf(contest, { categoryId, teamId });
    return entry.cards.length > 0 || penaltyOn(entry) !== undefined;
  };
  const tick = (enters: (teamId: string) => boolean) =>
    onChange(teams.map(({ id }) => id).filter((id) => (isSettled(id) ? ticked.has(id) : enters(id))));

  const header = (
    <View className="gap-4 pb-2">
      {children}
      {teams.length > 0 && (
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="label" color="muted" className="flex-1 px-1">
            {`${entrants.length} of ${teams.length} teams enter`}
          </Text>
          <Chip label="All" onPress={() => tick(() => true)} />
          <Chip label="None" onPress={() => tick(() => false)} />
        </View>
      )}
    </View>
  );
  return (
    <List
      data={teams}
      extraData={entrants}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pt-4">
          <Note>A team that is not ticked is ruled No turn-in. A team that you add later starts ticked.</Note>
        </View>
      }
      renderItem={({ item: team }) => (
        <ToggleRow
          kind="checkbox"
          title={distinctName(teams, team)}
          detail={`Box ${team.turnInNumber}${isSettled(team.id) ? ' · already scored' : ''}`}
          disabled={isSettled(team.id)}
          value={ticked.has(team.id)}
          onChange={(enters) => tick((id) => (id === team.id ? enters : ticked.has(id)))}
        />
      )}
    />
  );
}
