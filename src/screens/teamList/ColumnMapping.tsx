import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { PickerSheet } from '../../components/PickerSheet';
import { Row } from '../../components/Row';
import type { Option } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { type Column, COLUMN_LABELS } from '../../directory/teamList/columns';
import { type ColumnSample, columnsOf, withColumn } from '../../directory/teamList/mapping';
import type { ListTable } from '../../directory/teamList/table';

const IGNORED = 'Ignore';

const OPTIONS: Option<Column | null>[] = [
  ...Object.entries(COLUMN_LABELS).map(([value, label]) => ({ value: value as Column, label })),
  { value: null, label: IGNORED },
];

interface ColumnMappingProps {
  readonly table: ListTable;
  readonly onChange: (table: ListTable) => void;
}

export function ColumnMapping({ table, onChange }: ColumnMappingProps) {
  const [chosen, setChosen] = useState<ColumnSample>();
  const rowOf = (column: ColumnSample) => (
    <Row
      title={column.heading}
      detail={column.example}
      trailing={
        <View className="max-w-[45%] flex-row items-center">
          <Text variant="label" color={column.holds ? 'ink' : 'muted'} className="shrink text-right">
            {column.holds ? COLUMN_LABELS[column.holds] : IGNORED}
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
              value={table.headingsAt !== null}
              onChange={(hasHeadings) =>
                onChange({ ...table, headingsAt: hasHeadings ? table.likelyHeadingsAt : null })
              }
            />
          </View>
        }
      />
      {chosen && (
        <PickerSheet
          title={chosen.heading}
          options={OPTIONS}
          value={chosen.holds}
          onPick={(holds) => onChange(withColumn(table, chosen.position, holds))}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
