import { memo, useCallback, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { conflictsOn } from '../../contest/conflicts/disputed';
import { hasCardsKeyedElsewhere } from '../../contest/crew/secondKeying';
import { entryOf, isEntered } from '../../contest/entries';
import { findBoxes } from '../../contest/keying/boxSearch';
import { isAtOthersTable } from '../../contest/keying/ownWork';
import { rulesOf } from '../../contest/lookup';
import type { Contest, EntryRef } from '../../contest/types';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { TouchPace } from '../TouchPace';
import { NumberKeys } from '../wheel/NumberKeys';
import { usePaneWidth } from '../wheel/useTileFit';
import { BoxCell } from './BoxCell';

const GAP = 6;
const WIDEST_SHEET = 608;
const ROWS_AT_FIRST = 12;
/** A Save redraws every row that is kept, so a large contest keeps only the screenfuls beside the one in sight. */
const SCREENS_KEPT = 3;
// A browser skips the rows out of sight, so showing the grid after a Save does not restyle them all.
const ROW_CLASSES = 'mb-1.5 min-h-[52px] gap-1.5 web:[content-visibility:auto]';

interface BoxGridProps {
  readonly contest: Contest;
  readonly categoryId: string;
  /** The box that is awaiting its table. */
  readonly chosen?: string;
  /** The tray's boxes, which show their places in it. */
  readonly tray?: readonly string[];
  /** Typed digits go to the search, without a click on it first. */
  readonly takesKeys?: boolean;
  readonly onPick: (teamId: string) => void;
  /** Enter, with nothing typed. */
  readonly onEnter?: () => void;
}

function awaitedOn(contest: Contest, box: EntryRef) {
  if (conflictsOn(contest, box).length > 0) return 'settling';
  return hasCardsKeyedElsewhere(contest, box) ? 'keyingAgain' : undefined;
}

/** A category's turn-in numbers, each with its state, under a search. Boxes that are not entered show only when asked for. */
export const BoxGrid = memo(function BoxGrid(props: BoxGridProps) {
  const { contest, categoryId, chosen, tray, takesKeys, onPick, onEnter } = props;
  const [typed, setTyped] = useState('');
  const [showsAllIn, setShowsAllIn] = useState<string | null>(null);
  const isListed = (teamId: string) => {
    const entry = entryOf(contest, { categoryId, teamId });
    return isEntered(entry) || entry.cards.length > 0 || teamId === chosen || tray?.includes(teamId);
  };
  const matching = findBoxes(contest.teams, typed);
  const found = typed.trim() !== '' || showsAllIn === categoryId ? matching : matching.filter(({ id }) => isListed(id));
  const leftOut = matching.length - found.length;
  const across = Math.min(usePaneWidth(), WIDEST_SHEET);
  const narrowest = Math.max(48, 11 * String(contest.teams.at(-1)?.turnInNumber).length + 12);
  const columns = Math.min(8, Math.floor((across + GAP) / (narrowest + GAP)));

  const pick = useCallback(
    (teamId: string) => {
      setTyped('');
      Keyboard.dismiss();
      onPick(teamId);
    },
    [onPick],
  );

  function submit() {
    const exact = found.find(({ turnInNumber }) => turnInNumber === Number(typed));
    if (typed === '') onEnter?.();
    else if (exact) pick(exact.id);
  }

  const blanks = Array.from({ length: (columns - (found.length % columns)) % columns }, () => null);
  return (
    <TouchPace value="chooser">
      {takesKeys && <NumberKeys typed={typed} onType={setTyped} onEnter={submit} />}
      <SearchField
        label="Find a box number"
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      {/* Not FlashList: these cells are too small to be worth recycling, and it would redraw them all after a Save. */}
      <FlatList
        key={columns}
        className="mt-2"
        data={[...found, ...blanks]}
        numColumns={columns}
        initialNumToRender={ROWS_AT_FIRST}
        windowSize={SCREENS_KEPT}
        columnWrapperClassName={columns > 1 ? ROW_CLASSES : undefined}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(team, index) => team?.id ?? String(index)}
        ListEmptyComponent={
          leftOut > 0 ? null : (
            <EmptyState icon="search-off" title={`No box ${typed}`} message="Check the number on the paper." />
          )
        }
        ListFooterComponent={
          leftOut > 0 ? (
            <Button tone="plain" label={`Show ${leftOut} not entered`} onPress={() => setShowsAllIn(categoryId)} />
          ) : null
        }
        renderItem={({ item: team }) =>
          team ? (
            <BoxCell
              team={team}
              entry={entryOf(contest, { categoryId, teamId: team.id })}
              rules={rulesOf(contest, { categoryId })}
              selected={team.id === chosen}
              awaits={awaitedOn(contest, { categoryId, teamId: team.id })}
              isOthers={isAtOthersTable(contest, { categoryId, teamId: team.id })}
              placeInTray={(tray?.indexOf(team.id) ?? -1) + 1}
              onPick={pick}
            />
          ) : (
            <View className="flex-1 border border-transparent" />
          )
        }
      />
    </TouchPace>
  );
});
