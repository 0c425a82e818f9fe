import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { describeSeating } from '../../contest/judges/seating';
import { tablesOf } from '../../contest/lookup';
import { useContest } from '../../hooks/useContest';
import { AddTablesSheet } from './AddTablesSheet';
import { TableCard } from './TableCard';

export function JudgesTab() {
  const navigation = useNavigation();
  const contest = useContest();
  const tables = tablesOf(contest);
  const [addingTables, setAddingTables] = useState(false);
  const pasteNames = !contest.finalized && (
    <Chip label="Paste names" onPress={() => navigation.navigate('PasteJudges')} />
  );
  return (
    <Page
      scroll={tables.length === 0}
      footer={
        !contest.finalized && (
          <ButtonRow>
            <Button tone="tonal" label="Add judge" className="grow" onPress={() => navigation.navigate('Judge')} />
            <Button label="Add tables" className="grow" onPress={() => setAddingTables(true)} />
          </ButtonRow>
        )
      }
    >
      {tables.length === 0 ? (
        <EmptyState
          icon="gavel"
          title="No judges yet"
          message={contest.finalized ? undefined : 'Add tables to fill every seat in one step. Names are optional.'}
        >
          {pasteNames}
        </EmptyState>
      ) : (
        <List
          data={tables}
          tabIndex={contest.finalized ? 0 : undefined}
          ListHeaderComponent={
            <View className="flex-row items-center gap-2 pb-2 pl-1">
              <Text color="muted" className="flex-1">
                {describeSeating(contest)}
              </Text>
              {pasteNames}
            </View>
          }
          keyExtractor={({ number }) => String(number)}
          renderItem={({ item }) => <TableCard table={item} rules={contest.rules} locked={contest.finalized} />}
        />
      )}
      {addingTables && <AddTablesSheet contest={contest} onClose={() => setAddingTables(false)} />}
    </Page>
  );
}
