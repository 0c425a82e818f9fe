import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';

interface PartProps extends PropsWithChildren {
  readonly title: string;
  readonly hint?: string;
}

/** One of the few questions that the editor is built around. */
export function Part({ title, hint, children }: PartProps) {
  return (
    <View className="gap-2 pt-2">
      <View className="px-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {hint && <Text color="muted">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}
