import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar, type AppBarProps } from './AppBar';
import { Page, type PageProps } from './Page';

interface FrameProps extends AppBarProps, PropsWithChildren {
  /** The content pads the bottom edge itself, as the tab bar does. */
  readonly reachesBottom?: boolean;
}

/** The app bar over any content, clear of the system bars and the keyboard. */
export function Frame({ reachesBottom = false, children, ...bar }: FrameProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: reachesBottom ? 0 : bottom,
    paddingLeft: left,
  };
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View className="flex-1 bg-ground" style={padding}>
        <AppBar {...bar} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Screen({ scroll, wide, footer, children, ...bar }: AppBarProps & PageProps) {
  return (
    <Frame {...bar}>
      <Page scroll={scroll} wide={wide} footer={footer}>
        {children}
      </Page>
    </Frame>
  );
}
