import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { PickerSheet } from '../../components/PickerSheet';
import { SearchField } from '../../components/SearchField';
import type { Option } from '../../components/Segmented';
import { deviceLocale } from '../../services/locale';
import { useContestList } from '../../stores/contests/contestList';
import { formatCalendarDate } from '../../text/calendarDate';
import type { DirectorySearch, Scope } from './useDirectorySearch';

const LABELS = { everyone: 'All teams', hidden: 'Hidden teams' };

const labelOf = (scope: Scope) => (typeof scope === 'string' ? LABELS[scope] : scope.name);
const keyOf = (scope: Scope) => (typeof scope === 'string' ? scope : `contest ${scope.contestId}`);

interface DirectoryFilterProps extends PropsWithChildren {
  readonly search: DirectorySearch;
  readonly offersHidden?: boolean;
}

/** The search field and the contest filter. `children` sit at the end of the filter's line. */
export function DirectoryFilter({ search, offersHidden = false, children }: DirectoryFilterProps) {
  const [picking, setPicking] = useState(false);
  const { contests } = useContestList();
  const { scope } = search;

  const optionOf = (each: Scope, detail?: string): Option<string> & { scope: Scope } => ({
    scope: each,
    value: keyOf(each),
    label: labelOf(each),
    detail,
  });
  const options = () => [
    optionOf('everyone'),
    ...(offersHidden ? [optionOf('hidden', 'Deleted, but still in a contest')] : []),
    ...contests.map(({ id, name, date }) => optionOf({ contestId: id, name }, formatCalendarDate(date, deviceLocale))),
  ];

  return (
    <View className="gap-2 px-4 pt-2">
      <SearchField label="Search teams" value={search.query} onChangeText={search.setQuery} />
      <View className="flex-row items-center justify-between gap-4">
        <Chip
          label={labelOf(scope)}
          aria-label={`Filter by contest: ${labelOf(scope)}`}
          icon="arrow-drop-down"
          selected={scope !== 'everyone'}
          className="shrink"
          onPress={() => setPicking(true)}
        />
        {children}
      </View>
      {picking && (
        <PickerSheet
          title="Filter by contest"
          options={options()}
          value={keyOf(scope)}
          onPick={(key) => search.setScope(options().find(({ value }) => value === key)?.scope ?? 'everyone')}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
