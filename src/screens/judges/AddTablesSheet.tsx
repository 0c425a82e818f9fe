import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { addTables } from '../../contest/judges/judgeEdits';
import { BOXES_PER_TABLE, tablesMissing } from '../../contest/judges/seating';
import { LIMITS } from '../../contest/limits';
import { seatsPerTable } from '../../contest/rules/seats';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { editContest } from '../../stores/contests/contests';
import { countOf } from '../../text/wording';

export function AddTablesSheet({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const [count, setCount] = useState(Math.max(1, tablesMissing(contest)));
  const add = () => {
    onClose();
    attempt(() => editContest((current, context) => addTables(current, count, context)));
  };
  return (
    <Sheet title="Add tables" onClose={onClose}>
      <View className="gap-4 px-4">
        <Text color="muted">
          Each table gets {countOf(seatsPerTable(contest), 'judge')}, whom you can name later. Allow a table for every{' '}
          {BOXES_PER_TABLE} teams, or let one panel taste everything.
        </Text>
        <Stepper label="Tables" value={count} min={1} max={LIMITS.tables} onChange={setCount} />
        <Button label={`Add ${countOf(count, 'table')}`} onPress={add} />
      </View>
    </Sheet>
  );
}
