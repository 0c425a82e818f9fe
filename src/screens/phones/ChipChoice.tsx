import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import type { Option } from '../../components/Segmented';

interface ChipChoiceProps<Value> {
  readonly title: string;
  readonly options: readonly Option<Value>[];
  readonly chosen: readonly Value[];
  readonly onChange: (chosen: Value[]) => void;
}

/** Any number of options. With only one to choose, there is no choice to show. */
export function ChipChoice<Value>({ title, options, chosen, onChange }: ChipChoiceProps<Value>) {
  if (options.length < 2) return null;
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => {
          const isChosen = chosen.includes(value);
          return (
            <Chip
              key={String(value)}
              role="checkbox"
              aria-checked={isChosen}
              selected={isChosen}
              label={label}
              onPress={() => onChange(isChosen ? chosen.filter((each) => each !== value) : [...chosen, value])}
            />
          );
        })}
      </View>
    </Section>
  );
}
