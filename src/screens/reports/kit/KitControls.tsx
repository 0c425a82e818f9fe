import { type PropsWithChildren, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { PickerSheet } from '../../../components/PickerSheet';
import { type Option, Segmented } from '../../../components/Segmented';
import { KIT } from '../../../contest/kit/parts';
import { inRunsOf } from '../../../reports/kit/fitting';
import { takesStock } from '../../../reports/kit/kitReport';
import { ADHESIVE, type LabelStock } from '../../../reports/kit/labelSheets';
import type { Paper } from '../../../reports/paper';
import type { KitOffer } from './useKitChoice';

interface PickerChipProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onPick: (value: Value) => void;
}

function PickerChip<Value>(picker: PickerChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = picker.options.find(({ value }) => value === picker.value)?.label ?? '';
  return (
    <>
      <Chip
        label={label}
        aria-label={`${picker.title}: ${label}`}
        icon="arrow-drop-down"
        className="max-w-60"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function stocksFor({ name: paper }: Paper): Option<LabelStock>[] {
  const { name, across, down } = ADHESIVE[paper];
  return [
    { value: 'plain', label: 'Plain paper', detail: 'With lines to cut along' },
    {
      value: 'adhesive',
      label: name,
      detail: `${across * down} labels a sheet. Print at actual size, not fitted to the page.`,
    },
  ];
}

/** More would scroll out of sight on a phone. */
const PARTS_IN_A_ROW = 3;

const EXTENTS = [
  { value: true, label: 'Only changes', detail: 'What differs from the pages that you printed' },
  { value: false, label: 'All pages' },
];

interface KitControlsProps extends PropsWithChildren {
  readonly offer: KitOffer;
  readonly paper: Paper;
}

/** `children` stand at the end of the row of pickers. */
export function KitControls({ offer, paper, children }: KitControlsProps) {
  const { choice, parts, categories, hasUnchanged, choose } = offer;
  return (
    <>
      {inRunsOf(parts, PARTS_IN_A_ROW).map((row, index) => (
        <Segmented
          key={index}
          label={index === 0 ? 'Part of the kit' : 'More parts of the kit'}
          options={row.map((part) => ({ value: part, label: KIT[part].title }))}
          value={choice.part}
          onChange={(part) => choose({ part })}
        />
      ))}
      <View className="flex-row items-center">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="flex-1"
          contentContainerClassName="gap-2"
        >
          {hasUnchanged && (
            <PickerChip
              title="Pages"
              options={EXTENTS}
              value={choice.onlyChanges}
              onPick={(onlyChanges) => choose({ onlyChanges })}
            />
          )}
          {categories.length > 1 && (
            <PickerChip
              title="Category"
              options={[
                { value: null, label: 'All categories' },
                ...categories.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={choice.categoryId}
              onPick={(categoryId) => choose({ categoryId })}
            />
          )}
          {takesStock(choice.part) && (
            <PickerChip
              title="Paper"
              options={stocksFor(paper)}
              value={choice.stock}
              onPick={(stock) => choose({ stock })}
            />
          )}
        </ScrollView>
        {children}
      </View>
    </>
  );
}
