import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { TouchPace } from '../../components/TouchPace';
import { readDigits } from '../../components/wheel/input';
import { NumberKeys } from '../../components/wheel/NumberKeys';
import { tablesOf } from '../../contest/lookup';
import type { Contest } from '../../contest/types';
import { useAttempt } from '../../hooks/useAttempt';
import { chooseTable } from '../../stores/keying/choosing';

const FOUR_ACROSS = { minWidth: 76, paddingLeft: 8, paddingRight: 8 };

export function TableChips({ contest }: { readonly contest: Contest }) {
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const tables = tablesOf(contest).map(({ number }) => number);
  const choose = (table: number) => attempt(() => chooseTable(table));
  const spelt = tables.find((table) => String(table) === typed);

  function type(digits: string) {
    const typing = readDigits(tables, digits);
    setTyped(typing.kind === 'partial' ? digits : '');
    if (typing.kind === 'whole') choose(typing.value);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="flex-row flex-wrap gap-2">
      <NumberKeys typed={typed} onType={type} onEnter={() => spelt !== undefined && choose(spelt)} />
      <TouchPace value="chooser">
        {tables.map((table) => (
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
