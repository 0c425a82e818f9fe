import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { List } from '../../components/List';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { entryOf } from '../../contest/entries';
import { settledBy, takesLatecomers } from '../../contest/setup/entrants';
import { distinctName } from '../../contest/teams/namesakes';
import { inKnownOrder, knownNumber } from '../../contest/teams/numberRanges';
import type { Contest } from '../../contest/types';

interface EntrantListProps extends PropsWithChildren {
  readonly contest: Contest;
  readonly categoryId: string;
  readonly countsForOverall: boolean;
  readonly entrants: readonly string[];
  readonly onChange: (entrants: string[]) => void;
}

/** The teams to tick for a category, scrolling beneath `children`. */
export function EntrantList({ contest, categoryId, countsForOverall, entrants, onChange, children }: EntrantListProps) {
  const { teams } = contest;
  const ticked = new Set(entrants);
  const settled = (teamId: string) => settledBy(entryOf(contest, { categoryId, teamId }));
  const latecomer = takesLatecomers(countsForOverall, entrants.length, teams.length) ? 'ticked' : 'unticked, like most';
  const tick = (enters: (teamId: string) => boolean) =>
    onChange(teams.map(({ id }) => id).filter((id) => (settled(id) ? ticked.has(id) : enters(id))));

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
      {countsForOverall && entrants.length < teams.length && (
        <Note tone="warning">A team that stays out gets no points here toward Grand Champion.</Note>
      )}
    </View>
  );
  return (
    <List
      data={inKnownOrder(teams)}
      extraData={entrants}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListFooterComponent={
        teams.length === 0 ? null : (
          <View className="pt-4">
            <Note>{`A team that is not ticked is Not entered, and is left off this category’s lists. A team that you add later starts ${latecomer}.`}</Note>
          </View>
        )
      }
      renderItem={({ item: team }) => (
        <ToggleRow
          kind="checkbox"
          title={distinctName(teams, team)}
          detail={[`${contest.doubleBlind ? 'Team' : 'Box'} ${knownNumber(team)}`, settled(team.id)]
            .filter(Boolean)
            .join(' · ')}
          disabled={settled(team.id) !== undefined}
          value={ticked.has(team.id)}
          onChange={(enters) => tick((id) => (id === team.id ? enters : ticked.has(id)))}
        />
      )}
    />
  );
}
