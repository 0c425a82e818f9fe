import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ readonly title: string }>) {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" color="muted" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
