import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/**
 * Beneath any other presentation a screen gets `display: none`. Its rows then measure nothing, so a list finds room for
 * all of them and loses its place.
 */
export const KEEP_LAID_OUT: NativeStackNavigationOptions = { presentation: 'transparentModal' };

/** Hides a screen or a tab while it is covered, from the eye and the Tab key, and leaves everything its size. */
export function Coverable({ children }: PropsWithChildren) {
  const look = useIsFocused() ? '' : 'invisible [content-visibility:hidden]';
  return <View className={`flex-1 bg-ground ${look}`}>{children}</View>;
}
