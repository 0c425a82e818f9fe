import { useState } from 'react';

import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { tablesOf } from '../../contest/lookup';
import { isClosed } from '../../contest/plan/tables';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { closeOrReopen, discardPlan, planAgain } from '../../stores/plan/plan';

export function PlanMenu({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const [choosingTable, setChoosingTable] = useState(false);
  const tables = tablesOf(contest).map(({ number }) => ({
    value: number,
    label: `${isClosed(contest, number) ? 'Reopen' : 'Close'} table ${number}`,
  }));
  const tablesTitle = contest.closedTables?.length ? 'Close or reopen a table' : 'Close a table';
  const run = (action: () => unknown) => () => {
    onClose();
    attempt(action);
  };
  if (choosingTable) {
    const pick = (table: number) => attempt(() => closeOrReopen(table));
    return <PickerSheet title={tablesTitle} options={tables} onPick={pick} onClose={onClose} />;
  }
  return (
    <Sheet title="Table plan" onClose={onClose}>
      <Row
        flat
        icon="refresh"
        title="Plan again"
        detail="Evens out the trays, and forgets moves made by hand"
        onPress={run(planAgain)}
      />
      {tables.length > 1 && (
        <Row
          flat
          icon="block"
          title={tablesTitle}
          detail="Its boxes go to the other tables"
          onPress={() => setChoosingTable(true)}
        />
      )}
      <Row flat icon="delete-outline" color="error" title="Remove the plan" onPress={run(discardPlan)} />
    </Sheet>
  );
}
