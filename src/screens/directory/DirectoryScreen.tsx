import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { AdSlot } from '../../components/AdSlot';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { DirectoryTeam } from '../../directory/types';
import { useDirectory } from '../../stores/teams/directory';
import { countOf } from '../../text/wording';
import { DirectoryFilter } from './DirectoryFilter';
import { ResultList } from './ResultList';
import { recordRow } from './teamRow';
import { type DirectorySearch, useDirectorySearch } from './useDirectorySearch';
import { useMailingItems } from './useMailingItems';

const TITLE = 'Team directory';

/** Acts on the teams that are shown, so a search or a filter narrows an export. */
function DirectoryMenu({ search, onClose }: { readonly search: DirectorySearch; readonly onClose: () => void }) {
  const navigation = useNavigation();
  const { found, scope } = search;
  const mailing = useMailingItems(found, typeof scope === 'string' ? TITLE : `${scope.name} teams`);
  const duplicates = {
    icon: 'merge',
    title: 'Find duplicates',
    onPress: () => navigation.navigate('Duplicates'),
  } as const;
  const season = {
    icon: 'leaderboard',
    title: 'Season standings',
    onPress: () => navigation.navigate('Season'),
  } as const;
  return <MenuSheet title={TITLE} items={[...mailing, duplicates, season]} onClose={onClose} />;
}

export function DirectoryScreen() {
  const navigation = useNavigation();
  const directory = useDirectory();
  const search = useDirectorySearch(directory);
  const [menuOpen, setMenuOpen] = useState(false);
  const renderItem = useCallback(
    ({ item }: { item: DirectoryTeam }) => (
      <Row {...recordRow(item)} onPress={() => navigation.navigate('DirectoryTeam', { recordId: item.id })} />
    ),
    [navigation],
  );
  return (
    <Screen
      scroll={false}
      title={TITLE}
      help="directory"
      actions={<IconButton icon="more-vert" label="Directory menu" onPress={() => setMenuOpen(true)} />}
      footer={
        <>
          <AdSlot />
          <View className="flex-row gap-2">
            <Button
              tone="tonal"
              label="Import a list"
              className="flex-1"
              onPress={() => navigation.navigate('ImportTeams', { into: 'directory' })}
            />
            <Button label="New team" className="flex-1" onPress={() => navigation.navigate('DirectoryForm')} />
          </View>
        </>
      }
    >
      {directory.length === 0 ? (
        <EmptyState
          icon="groups"
          title="No teams yet"
          message="Teams that you add to a contest are kept here for the next one. You can also import a list."
        />
      ) : (
        <>
          <DirectoryFilter
            search={search}
            offersHidden={search.scope === 'hidden' || directory.some(({ hidden }) => hidden)}
          >
            <Text role="status" color="muted" className="pr-1">
              {countOf(search.found.length, 'team')}
            </Text>
          </DirectoryFilter>
          <ResultList
            query={search.query}
            data={search.found}
            renderItem={renderItem}
            ListEmptyComponent={
              <EmptyState
                icon="search-off"
                title="No team found"
                message="Try a name, a captain, a phone, an e-mail or a town, or change the filter."
              />
            }
          />
        </>
      )}
      {menuOpen && <DirectoryMenu search={search} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
