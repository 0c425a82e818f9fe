import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { whyNoPlan } from '../../contest/plan/planTables';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { makePlan } from '../../stores/plan/plan';
import { FinalNote } from '../hub/FinalNote';

export function NoPlan({ contest }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const obstacle = whyNoPlan(contest);
  return (
    <Screen
      title="Table plan"
      help="plan"
      footer={!obstacle && !contest.finalized && <Button label="Plan the tables" onPress={() => attempt(makePlan)} />}
    >
      {contest.finalized && <FinalNote />}
      <EmptyState
        icon="table-restaurant"
        title="No table plan"
        message={
          obstacle ?? 'A plan sends every box to a table, prints its number on the slips, and saves tapping trays in.'
        }
      />
    </Screen>
  );
}
