import { useEffect } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '../theme/ThemeScope';
import { type OverlayProps, OverlayWindow } from './OverlayWindow';
import { useGuardedPress } from './TouchPace';

/** The layer of a dialog or a sheet, over a scrim. It shows for as long as it is rendered. */
export function Overlay({ children, ...props }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  const touchScrim = useGuardedPress(props.onDismiss);
  return (
    <OverlayWindow {...props}>
      <GestureHandlerRootView>
        <ThemeScope>
          <View pointerEvents="box-none" className="z-10 flex-1">
            {children}
          </View>
          <Pressable aria-hidden tabIndex={-1} onPress={touchScrim} className="absolute inset-0 bg-scrim" />
        </ThemeScope>
      </GestureHandlerRootView>
    </OverlayWindow>
  );
}
