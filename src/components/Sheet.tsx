import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const WIDEST = 640;
const SLIDE = { duration: 180 };

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  readonly onClose: () => void;
  /** Full height, for content with a text field or its own list. Otherwise it fits its content and scrolls. */
  readonly tall?: boolean;
  /** It has slid into place. */
  readonly onOpen?: () => void;
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall = false, onOpen, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const heading = (
    <View className="flex-row items-center pl-4 pr-1">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
  return (
    <Overlay label={title} onDismiss={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={SLIDE}
        enablePanDownToClose
        // The library pads the sheet for an overdrag, and a browser scrolls the heading away into that padding.
        overDragResistanceFactor={0}
        enableContentPanningGesture={!tall}
        enableDynamicSizing={!tall}
        snapPoints={tall ? ['100%'] : undefined}
        topInset={insets.top + 32}
        onChange={(index) => index >= 0 && onOpen?.()}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
        backgroundComponent={({ style }) => (
          <View pointerEvents="none" style={[style, { backgroundColor: colors.card }]} className="rounded-t-card" />
        )}
        handleComponent={Handle}
      >
        {tall ? (
          <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}>
            {heading}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

// The library's own handle and background announce themselves as sliders.
function Handle() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-8 rounded-full bg-outline" />
    </View>
  );
}
