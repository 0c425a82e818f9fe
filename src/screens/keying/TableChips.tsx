import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { TouchPace } from '../../components/TouchPace';
import { readDigits } from '../../components/wheel/input';
import { NumberKeys } from '../../components/wheel/NumberKeys';
import { tablesOf } from '../../contest/lookup';
import { traysAt } from '../../contest/plan/trays';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseTable } from '../../stores/keying/choosing';
import { traysAtTable } from '../../stores/keying/drafts';
import { TrayChips } from './TrayChips';

const FOUR_ACROSS = { minWidth: 76, paddingLeft: 8, paddingRight: 8 };

interface TableChipsProps {
  readonly contest: Contest;
  /** The category whose planned trays are offered in place of their tables. */
  readonly traysOf?: string;
}

export function TableChips({ contest, traysOf: categoryId }: TableChipsProps) {
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const tables = tablesOf(contest).map(({ number }) => number);
  const choose = (table: number) => attempt(() => chooseTable(table));
  const spelt = tables.find((table) => String(table) === typed);
  const planned = tables.map((table) =>
    categoryId && traysAt(contest, categoryId, table).length > 0 ? traysAtTable(contest, { categoryId, table }) : [],
  );

  function type(digits: string) {
    const typing = readDigits(tables, digits);
    setTyped(typing.kind === 'partial' ? digits : '');
    if (typing.kind === 'whole') choose(typing.value);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="flex-row flex-wrap gap-2">
      <NumberKeys typed={typed} onType={type} onEnter={() => spelt !== undefined && choose(spelt)} />
      <TouchPace value="chooser">
        {planned.map((trays, index) => (
          <TrayChips key={tables[index]} contest={contest} trays={trays} selected={tables[index] === spelt} />
        ))}
        {tables
          .filter((_, index) => !planned[index]?.length)
          .map((table) => (
            <Chip
              key={table}
              testID={`table-${table}`}
              label={`Table ${table}`}
              selected={table === spelt}
              style={FOUR_ACROSS}
              onPress={() => choose(table)}
            />
          ))}
      </TouchPace>
    </ScrollView>
  );
}
