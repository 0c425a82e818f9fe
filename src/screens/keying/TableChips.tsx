import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TouchPace } from '../../components/TouchPace';
import { readDigits } from '../../components/wheel/input';
import { NumberKeys } from '../../components/wheel/NumberKeys';
import { ownTablesIn } from '../../contest/keying/ownWork';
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
  readonly categoryId: string;
  /** Planned trays are offered in place of their tables. */
  readonly offersTrays?: boolean;
}

/** The tables that this phone was asked to key come first. */
export function TableChips({ contest, categoryId, offersTrays }: TableChipsProps) {
  const attempt = useAttempt();
  const [typed, setTyped] = useState('');
  const tables = tablesOf(contest).map(({ number }) => number);
  const choose = (table: number) => attempt(() => chooseTable(table));
  const spelt = tables.find((table) => String(table) === typed);
  const own = tables.filter((table) => ownTablesIn(contest, categoryId).includes(table));
  const others = tables.filter((table) => !own.includes(table));

  function chipsOf(listed: readonly number[]) {
    const isPlanned = (table: number) => offersTrays && traysAt(contest, categoryId, table).length > 0;
    const planned = listed
      .filter(isPlanned)
      .map((table) => ({ table, trays: traysAtTable(contest, { categoryId: categoryId, table }) }))
      .filter(({ trays }) => trays.length > 0);
    return (
      <>
        {planned.map(({ table, trays }) => (
          <TrayChips key={table} contest={contest} trays={trays} selected={table === spelt} />
        ))}
        {listed
          .filter((table) => !planned.some((each) => each.table === table))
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
      </>
    );
  }

  function type(digits: string) {
    const typing = readDigits(tables, digits);
    setTyped(typing.kind === 'partial' ? digits : '');
    if (typing.kind === 'whole') choose(typing.value);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="flex-row flex-wrap gap-2">
      <NumberKeys typed={typed} onType={type} onEnter={() => spelt !== undefined && choose(spelt)} />
      <TouchPace value="chooser">
        {chipsOf(own)}
        {own.length > 0 && others.length > 0 && (
          <Text variant="label" color="muted" className="w-full px-1 pt-2">
            Other tables
          </Text>
        )}
        {chipsOf(others)}
      </TouchPace>
    </ScrollView>
  );
}
