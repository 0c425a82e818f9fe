import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Buttons side by side, which stack where large text leaves no room. Give each the class `grow`. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
