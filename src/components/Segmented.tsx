import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
}

interface SegmentedProps<Value> {
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** Fills its width, and scrolls sideways where the options do not fit. */
export function Segmented<Value>({ label, options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="overflow-hidden rounded-full bg-raised">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className="min-h-12 grow p-0.5"
            >
              <View
                className={`flex-1 items-center justify-center rounded-full px-2.5 ${chosen ? 'bg-action' : 'bg-raised'}`}
              >
                <Text variant="label" color={chosen ? 'onAction' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
