import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Page } from '../../components/Page';
import { tablesOf } from '../../contest/lookup';
import { useContest } from '../../hooks/useContest';
import { AddTablesSheet } from './AddTablesSheet';
import { TableCard } from './TableCard';

export function JudgesTab() {
  const navigation = useNavigation();
  const contest = useContest();
  const tables = tablesOf(contest);
  const [addingTables, setAddingTables] = useState(false);
  return (
    <Page
      scroll={tables.length === 0}
      footer={
        <ButtonRow>
          <Button tone="tonal" label="Add judge" className="grow" onPress={() => navigation.navigate('Judge')} />
          <Button
            tone="tonal"
            label="Paste names"
            className="grow"
            onPress={() => navigation.navigate('PasteJudges')}
          />
          <Button label="Add tables" className="grow" onPress={() => setAddingTables(true)} />
        </ButtonRow>
      }
    >
      {tables.length === 0 ? (
        <EmptyState
          icon="gavel"
          title="No judges yet"
          message="Add tables to fill every seat in one step. Names are optional."
        />
      ) : (
        <List
          data={tables}
          keyExtractor={({ number }) => String(number)}
          renderItem={({ item }) => <TableCard table={item} rules={contest.rules} />}
        />
      )}
      {addingTables && <AddTablesSheet contest={contest} onClose={() => setAddingTables(false)} />}
    </Page>
  );
}
