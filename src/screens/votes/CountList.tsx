import { useMemo, useRef, useState } from 'react';
import { FlatList, type TextInput, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { absenceOf, entryOf, isAbsent, isEntered } from '../../contest/entries';
import { ABSENCE_LABELS } from '../../contest/history/wording';
import { distinctName } from '../../contest/teams/namesakes';
import type { Contest, ContestTeam } from '../../contest/types';
import { inNameOrder, searchTeams } from '../../directory/search';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatCount } from '../../text/wording';
import { CountRow } from './CountRow';
import type { useCountKeying } from './useCountKeying';

const LONG_LIST = 20;

interface CountListProps {
  readonly contest: Contest;
  readonly categoryId: string;
  readonly keying: ReturnType<typeof useCountKeying>;
  readonly onOpen: (teamId: string) => void;
}

/** By name, as voters know the teams. The order of turn-in numbers would give those away. */
export function CountList({ contest, categoryId, keying, onOpen }: CountListProps) {
  const [query, setQuery] = useState('');
  const [fields] = useState(() => new Map<string, TextInput | null>());
  const list = useRef<FlatList<ContestTeam>>(null);
  const byName = useMemo(() => inNameOrder(contest.teams), [contest.teams]);
  const entryFor = ({ id: teamId }: ContestTeam) => entryOf(contest, { categoryId, teamId });
  const teams = searchTeams(byName, query).filter((team) => isEntered(entryFor(team)));

  /** Says whether there was a field to go to. */
  function focusFrom(start: number): boolean {
    const index = teams.findIndex((team, position) => position >= start && !isAbsent(entryFor(team)));
    const field = fields.get(teams[index]?.id ?? '');
    if (!field) return false;
    field.focus();
    list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false });
    return true;
  }

  const onField = useStableCallback((teamId: string, field: TextInput | null) => fields.set(teamId, field));
  const onNext = useStableCallback((teamId: string) => {
    if (!keying.save(teamId)) return;
    if (!focusFrom(teams.findIndex(({ id }) => id === teamId) + 1)) fields.get(teamId)?.blur();
  });

  function rowOf(team: ContestTeam) {
    const name = distinctName(contest.teams, team);
    const entry = entryFor(team);
    const absence = absenceOf(entry);
    if (absence || contest.finalized) {
      const figure = absence ? ABSENCE_LABELS[absence.kind] : formatCount(entry.count ?? 0);
      const trailing = <Text color={absence ? 'warning' : 'ink'}>{figure}</Text>;
      return (
        <View className="-mx-4 py-1">
          <Row flat title={name} trailing={trailing} onPress={absence && (() => onOpen(team.id))} />
        </View>
      );
    }
    const handlers = { onField, onNext, onType: keying.type, onLeave: keying.leave };
    return (
      <CountRow teamId={team.id} name={name} count={entry.count} typed={keying.texts.get(team.id)} {...handlers} />
    );
  }

  return (
    <>
      {contest.teams.length > LONG_LIST && (
        <SearchField
          label="Find a team"
          className="mx-4 mb-2"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => focusFrom(0)}
        />
      )}
      {/* Not FlashList, which would hand the field that has the cursor to another team. */}
      <FlatList
        ref={list}
        tabIndex={contest.finalized ? 0 : undefined}
        data={teams}
        extraData={keying.texts}
        initialNumToRender={LONG_LIST}
        windowSize={3}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 pb-20"
        // The focus has already brought the field into sight.
        onScrollToIndexFailed={() => undefined}
        ListEmptyComponent={
          query ? (
            <EmptyState
              icon="search-off"
              title="No team found"
              message="Check the name, and that the team is entered."
            />
          ) : (
            <EmptyState icon="groups" title="No team is entered" message="Tick its teams on the Categories tab." />
          )
        }
        renderItem={({ item }) => rowOf(item)}
      />
    </>
  );
}
