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
import { addTables } from '../../contest/judges/judgeEdits';
import { describeSeating, fitsOnePanel, tablesNeeded } from '../../contest/judges/seating';
import { tablesOf } from '../../contest/lookup';
import { useAttempt } from '../../hooks/useAttempt';
import { useContest } from '../../hooks/useContest';
import { editContestWithUndo } from '../../stores/contests/contests';
import { AddTablesSheet } from './AddTablesSheet';
import { PlanRow } from './PlanRow';
import { TableCard } from './TableCard';

export function JudgesTab() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const contest = useContest();
  const tables = tablesOf(contest);
  const [addingTables, setAddingTables] = useState(false);
  const pasteNames = !contest.finalized && (
    <Chip label="Paste names" onPress={() => navigation.navigate('PasteJudges')} />
  );
  // With six teams or fewer, Add tables offers one table anyway.
  const offersOnePanel = !contest.finalized && tablesNeeded(contest) > 1 && fitsOnePanel(contest);
  const seatOnePanel = () =>
    attempt(() => editContestWithUndo('One panel seated', (current, context) => addTables(current, 1, context)));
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
          {offersOnePanel && <Chip label="One panel for all" onPress={seatOnePanel} />}
          {pasteNames}
        </EmptyState>
      ) : (
        <List
          data={tables}
          tabIndex={contest.finalized ? 0 : undefined}
          ListHeaderComponent={
            <>
              <View className="flex-row items-center gap-2 pb-2 pl-1">
                <Text color="muted" className="flex-1">
                  {describeSeating(contest)}
                </Text>
                {pasteNames}
              </View>
              <PlanRow contest={contest} />
            </>
          }
          keyExtractor={({ number }) => String(number)}
          renderItem={({ item }) => <TableCard table={item} contest={contest} />}
        />
      )}
      {addingTables && <AddTablesSheet contest={contest} onClose={() => setAddingTables(false)} />}
    </Page>
  );
}
