import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import type { Option } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { type Column, columnLabels } from '../../directory/teamList/columns';
import { type ColumnSample, columnsOf, withColumn, withHeadings } from '../../directory/teamList/mapping';
import type { ListTable } from '../../directory/teamList/table';

const IGNORED = 'Ignore';

interface ColumnMappingProps {
  readonly table: ListTable;
  readonly onChange: (table: ListTable) => void;
}

export function ColumnMapping({ table, onChange }: ColumnMappingProps) {
  const [chosen, setChosen] = useState<ColumnSample>();
  const labels = columnLabels(table.target);
  const options: Option<Column | null>[] = [
    { value: null, label: IGNORED },
    ...[...labels].filter(([value]) => value !== 'id').map(([value, label]) => ({ value, label })),
  ];
  const rowOf = (column: ColumnSample) => (
    <Row
      title={column.heading}
      detail={column.example}
      trailing={
        <View className="max-w-[45%] flex-row items-center">
          <Text variant="label" color={column.holds ? 'ink' : 'muted'} className="shrink text-right">
            {column.holds ? labels.get(column.holds) : IGNORED}
          </Text>
          <Icon name="arrow-drop-down" color="muted" />
        </View>
      }
      onPress={() => setChosen(column)}
    />
  );
  return (
    <>
      <List
        data={columnsOf(table)}
        renderItem={({ item }) => rowOf(item)}
        ListHeaderComponent={
          <View className="pb-4">
            <ToggleRow
              title="The list has headings"
              value={table.headings !== undefined}
              onChange={(hasHeadings) => onChange(withHeadings(table, hasHeadings))}
            />
          </View>
        }
      />
      {chosen && (
        <PickerSheet
          title={chosen.heading}
          options={options}
          value={chosen.holds}
          onPick={(holds) => onChange(withColumn(table, chosen.position, holds))}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
