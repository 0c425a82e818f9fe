import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { TouchPace } from './TouchPace';

interface StepperProps {
  /** Takes the place of the figure, such as a field to type it in. */
  readonly children?: ReactNode;
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange, children }: StepperProps) {
  const counted = label.toLowerCase();
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text variant="title" className="shrink">
        {label}
      </Text>
      <View className="flex-row items-center rounded-full bg-raised">
        <TouchPace value={`repeat ${label}`}>
          <IconButton
            icon="remove"
            label={`Fewer ${counted}`}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          {children ?? (
            <Text aria-live="polite" variant="headline" className="min-w-12 text-center">
              {value}
            </Text>
          )}
          <IconButton
            icon="add"
            label={`More ${counted}`}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </TouchPace>
      </View>
    </View>
  );
}
