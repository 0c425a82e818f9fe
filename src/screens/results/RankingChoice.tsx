import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PickerSheet } from '../../components/PickerSheet';
import { Segmented, type SegmentedProps } from '../../components/Segmented';
import type { Division } from '../../contest/types';

/** Side by side, with a list of them all where some are out of sight. */
export function RankingChoice<Value>({ all, ...choice }: SegmentedProps<Value> & { readonly all: string }) {
  const [overflows, setOverflows] = useState(false);
  const [listing, setListing] = useState(false);
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Segmented {...choice} onOverflow={setOverflows} />
      </View>
      {overflows && <IconButton icon="expand-more" label={all} onPress={() => setListing(true)} />}
      {listing && (
        <PickerSheet
          title={all}
          options={choice.options}
          value={choice.value}
          onPick={choice.onChange}
          onClose={() => setListing(false)}
        />
      )}
    </View>
  );
}

interface DivisionChoiceProps {
  readonly divisions: readonly Division[];
  readonly value: Division | null | undefined;
  readonly onChange: (divisionId: string | undefined) => void;
}

export function DivisionShown({ divisions, value, onChange }: DivisionChoiceProps) {
  if (divisions.length < 2) return null;
  const options = divisions.map(({ id, name }) => ({ value: id, label: name }));
  return <RankingChoice label="Division" all="All divisions" options={options} value={value?.id} onChange={onChange} />;
}
