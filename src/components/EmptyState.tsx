import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  /** What to do next. */
  readonly message?: string;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-raised">
        <Icon name={icon} size={32} color="muted" />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      {message && (
        <Text color="muted" className="max-w-80 text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-4 gap-2">{children}</View>}
    </View>
  );
}
