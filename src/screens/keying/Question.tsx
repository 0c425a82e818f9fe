import { View } from 'react-native';

import { Text } from '../../components/Text';

export function Question({ title, detail }: { readonly title: string; readonly detail?: string | null }) {
  return (
    <View role="status" className="min-h-[52px] justify-center px-1">
      <Text variant="title">{title}</Text>
      {detail && (
        <Text color="muted" numberOfLines={3}>
          {detail}
        </Text>
      )}
    </View>
  );
}
