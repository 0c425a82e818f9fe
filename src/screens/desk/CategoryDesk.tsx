import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { Segmented } from '../../components/Segmented';
import { NumberKeys } from '../../components/wheel/NumberKeys';
import { boxesStarting, type Desk, isReady } from '../../contest/desk/desk';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWindowClass } from '../../hooks/useWindowClass';
import { receive } from '../../stores/desk/desk';
import { DeskGrid } from './DeskGrid';
import { LeftOverNote } from './LeftOverNote';
import { Readout } from './Readout';
import { TrayList } from './TrayList';

/** Up to this many numbers are quicker seen than searched for. */
const SEEN_AT_A_GLANCE = 24;

/** Above this scale the readout scrolls, to leave room for the numbers. */
const LARGE_TEXT = 1.3;

type Show = 'boxes' | 'out' | 'undecided' | 'trays';

function optionsOf({ out, undecided, trays }: Desk, hasTraysInSight: boolean) {
  const options: ({ value: Show; label: string } | false)[] = [
    { value: 'boxes', label: 'All' },
    undecided.length > 0 && { value: 'undecided', label: `Decide ${undecided.length}` },
    { value: 'out', label: `Still out ${out.length}` },
    !hasTraysInSight &&
      trays.length > 0 && { value: 'trays', label: `Trays ${trays.filter(isReady).length}/${trays.length}` },
  ];
  return options.filter((option) => option !== false);
}

interface CategoryDeskProps {
  readonly contest: Contest;
  readonly categoryId: string;
  readonly desk: Desk;
}

export function CategoryDesk({ contest, categoryId, desk }: CategoryDeskProps) {
  const attempt = useAttempt();
  const { hasTwoPanes, isRoomy } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const [wanted, setWanted] = useState<Show>('boxes');
  const [typed, setTyped] = useState('');
  const [tapped, setTapped] = useState<{ teamId: string; isNew: boolean } | null>(null);
  const options = optionsOf(desk, isRoomy);
  const isSearching = typed.trim() !== '';
  const show = !isSearching && options.some(({ value }) => value === wanted) ? wanted : 'boxes';
  const listed = show === 'trays' ? [] : boxesStarting(desk[show], typed);
  const box = desk.boxes.find(({ teamId, state }) => teamId === tapped?.teamId && state !== 'out');

  const pick = useStableCallback((teamId: string) =>
    attempt(() => {
      // Were the write to fail, the box before must not be read as this one.
      setTapped(null);
      setTapped({ teamId, isNew: receive({ categoryId, teamId }) });
      setTyped('');
    }),
  );

  function submit() {
    const exact = isSearching && desk.boxes.find(({ number }) => number === Number(typed));
    if (exact) pick(exact.teamId);
    else if (isSearching) setTapped(null);
  }

  function nothing() {
    if (isSearching) {
      const message = 'Check the number, and that the team entered this category.';
      return <EmptyState icon="search-off" title={`No box ${typed.trim()}`} message={message} />;
    }
    return <EmptyState icon="done-all" title={desk.boxes.length > 0 ? 'No box is still out' : 'No team is entered'} />;
  }

  return (
    <View className={`flex-1 ${hasTwoPanes ? 'flex-row' : ''}`}>
      <NumberKeys typed={typed} onType={setTyped} onEnter={submit} />
      <View className={hasTwoPanes ? 'w-[45%] max-w-[420px]' : fontScale > LARGE_TEXT ? 'max-h-[60%]' : ''}>
        <ScrollView className="grow-0" keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-4 pb-1">
          <LeftOverNote contest={contest} categoryId={categoryId} />
          <Readout contest={contest} desk={desk} shown={box && { box, isNew: tapped?.isNew === true }} />
          {(desk.boxes.length > SEEN_AT_A_GLANCE || isSearching) && (
            <SearchField
              label="Find a number"
              inputMode="numeric"
              enterKeyHint="done"
              submitBehavior="submit"
              blurOnSubmit={false}
              value={typed}
              onChangeText={setTyped}
              onSubmitEditing={submit}
            />
          )}
        </ScrollView>
        {isRoomy && desk.trays.length > 0 && (
          <View className="flex-1">
            <TrayList contest={contest} trays={desk.trays} />
          </View>
        )}
      </View>
      <View className="flex-1">
        {!isSearching && (
          <View className="px-4 py-1">
            <Segmented label="Show" options={options} value={show} onChange={setWanted} />
          </View>
        )}
        {show === 'trays' ? (
          <TrayList contest={contest} trays={desk.trays} />
        ) : listed.length === 0 ? (
          nothing()
        ) : (
          <DeskGrid
            // Another list starts at its top.
            key={`${show} ${typed}`}
            boxes={listed}
            highestNumber={desk.boxes.at(-1)?.number ?? 0}
            shownTeamId={box?.teamId}
            onPick={pick}
          />
        )}
      </View>
    </View>
  );
}
