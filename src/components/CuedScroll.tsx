import { useState } from 'react';
import { ScrollView, type ScrollViewProps, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';

/** In dp. Less than this out of sight is only padding. */
const SLACK = 10;

type CuedScrollProps = Pick<ViewProps, 'className' | 'style' | 'children'> &
  Pick<ScrollViewProps, 'contentContainerClassName'>;

/** For a panel. A cut can fall between two lines and look like the end, so an arrow shows while there is more below. */
export function CuedScroll({ className, style, ...content }: CuedScrollProps) {
  const [shown, setShown] = useState(Infinity);
  const [whole, setWhole] = useState(0);
  const [passed, setPassed] = useState(0);
  return (
    <View className={className} style={style}>
      <ScrollView
        {...content}
        className="shrink grow-0"
        tabIndex={whole - shown > SLACK ? 0 : undefined}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => setShown(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setWhole(height)}
        onScroll={({ nativeEvent }) => setPassed(nativeEvent.contentOffset.y)}
      />
      {whole - shown - passed > SLACK && (
        <View
          testID="more-below"
          pointerEvents="none"
          className="absolute inset-x-0 bottom-0 items-center border-t border-outline bg-card"
        >
          <Icon name="keyboard-double-arrow-down" size={20} />
        </View>
      )}
    </View>
  );
}
