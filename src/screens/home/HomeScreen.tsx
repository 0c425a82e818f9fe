import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AdSlot } from '../../components/AdSlot';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { ContestSummary } from '../../db/repository';
import { useImportContest } from '../../hooks/useImportContest';
import { useIncomingContests } from '../../hooks/useIncomingContests';
import { useOpenForms } from '../../hooks/useOpenForms';
import { useContestList } from '../../stores/contests/contestList';
import { ContestMenu } from './ContestMenu';
import { ContestRow } from './ContestRow';
import { NoContests } from './NoContests';
import { RecentlyDeletedRow } from './RecentlyDeletedRow';

export function HomeScreen() {
  const navigation = useNavigation();
  const importContest = useImportContest();
  const { contests } = useContestList();
  useIncomingContests();
  useOpenForms();
  const [menuFor, setMenuFor] = useState<ContestSummary | null>(null);
  return (
    <Screen
      isRoot
      title="Contests"
      help="contests"
      scroll={contests.length === 0}
      actions={
        <>
          <IconButton icon="groups" label="Team directory" onPress={() => navigation.navigate('Directory')} />
          <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
      footer={
        <>
          <AdSlot />
          <ButtonRow>
            <Button
              tone="tonal"
              icon="file-open"
              label="Import"
              testID="import-contest"
              className="grow"
              onPress={importContest}
            />
            <Button icon="add" label="New contest" className="grow" onPress={() => navigation.navigate('NewContest')} />
          </ButtonRow>
        </>
      }
    >
      {contests.length === 0 ? (
        <>
          <RecentlyDeletedRow />
          <NoContests />
        </>
      ) : (
        <List
          data={contests}
          ListFooterComponent={RecentlyDeletedRow}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ContestRow summary={item} onMenu={() => setMenuFor(item)} />}
        />
      )}
      {menuFor && <ContestMenu summary={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
