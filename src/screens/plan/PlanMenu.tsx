import { useState } from 'react';

import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { tablesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { discardPlan, planAgain } from '../../stores/plan/plan';
import { CloseTableSheet, closingTitle } from './CloseTableSheet';

export function PlanMenu({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const [choosingTable, setChoosingTable] = useState(false);
  const run = (action: () => unknown) => () => {
    onClose();
    attempt(action);
  };
  if (choosingTable) return <CloseTableSheet contest={contest} onClose={onClose} />;
  return (
    <Sheet title="Table plan" onClose={onClose}>
      <Row
        flat
        icon="refresh"
        title="Plan again"
        detail="Evens out the trays, and forgets moves made by hand"
        onPress={run(planAgain)}
      />
      {tablesOf(contest).length > 1 && (
        <Row
          flat
          icon="block"
          title={closingTitle(contest)}
          detail="Its boxes go to the other tables"
          onPress={() => setChoosingTable(true)}
        />
      )}
      <Row flat icon="delete-outline" color="error" title="Remove the plan" onPress={run(discardPlan)} />
    </Sheet>
  );
}
