import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import type { Contest } from '../../contest/types';
import { teamsByName } from '../../reports/team/teamReport';
import { fold } from '../../text/fold';

interface TeamListSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly contest: Contest;
  readonly rowOf: (team: { id: string; name: string }) => ReactElement;
  readonly onClose: () => void;
}

/** The contest's teams by name, with a search. `children` stay under the list. */
export function TeamListSheet({ title, contest, rowOf, onClose, children }: TeamListSheetProps) {
  const [query, setQuery] = useState('');
  const teams = useMemo(() => teamsByName(contest), [contest]);
  const found = teams.filter(({ name }) => fold(name).includes(fold(query.trim())));
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField label="Find a team" value={query} onChangeText={setQuery} className="mx-4 mb-2" />
      {found.length > 0 ? (
        <List flush data={found} renderItem={({ item }) => rowOf(item)} />
      ) : (
        <EmptyState icon="search" title="No team has that name" message="Try fewer letters." />
      )}
      {children && <View className="p-4">{children}</View>}
    </Sheet>
  );
}
