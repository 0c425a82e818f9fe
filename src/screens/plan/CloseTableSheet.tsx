import { useState } from 'react';

import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { tablesOf } from '../../contest/lookup';
import { categoriesAwaitedFrom } from '../../contest/plan/closing';
import { isClosed, openTables } from '../../contest/plan/tables';
import type { Category, Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { closeBefore, reopen } from '../../stores/plan/plan';
import { listOf } from '../../text/wording';

export const closingTitle = ({ closedTables = [] }: Contest): string =>
  closedTables.length > 0 ? 'Close or reopen a table' : 'Close a table';

const namesOf = (categories: readonly Category[]) => listOf(categories.map(({ name }) => name));

/** Asks for the table, and then for the first category that it will not taste. */
export function CloseTableSheet({ contest, onClose }: { readonly contest: Contest; readonly onClose: () => void }) {
  const attempt = useAttempt();
  const [closing, setClosing] = useState<number>();

  if (closing !== undefined) {
    const awaited = categoriesAwaitedFrom(contest, closing);
    const options = awaited.map(({ name }, index) => {
      const stay = index > 0 ? ` It keeps ${namesOf(awaited.slice(0, index))}.` : '';
      const detail = `Its boxes in ${namesOf(awaited.slice(index))} go to other tables.${stay}`;
      return { value: index, label: `Before ${name}`, detail };
    });
    const close = (first: number) => attempt(() => closeBefore(closing, awaited.slice(first)));
    return (
      <PickerSheet title={`When does table ${closing} close?`} options={options} onPick={close} onClose={onClose} />
    );
  }

  function pick(table: number) {
    const isOpen = !isClosed(contest, table);
    const hasChoice = openTables(contest).length > 1 && categoriesAwaitedFrom(contest, table).length > 0;
    if (isOpen && hasChoice) return setClosing(table);
    onClose();
    attempt(() => (isOpen ? closeBefore(table, []) : reopen(table)));
  }
  return (
    <Sheet title={closingTitle(contest)} onClose={onClose}>
      {tablesOf(contest).map(({ number }) => (
        <Row
          key={number}
          flat
          title={`${isClosed(contest, number) ? 'Reopen' : 'Close'} table ${number}`}
          onPress={() => pick(number)}
        />
      ))}
    </Sheet>
  );
}
