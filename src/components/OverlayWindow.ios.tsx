import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayProps } from './OverlayWindow';

// iOS drops a modal or a share sheet that opens while another modal closes, and a menu often leads to one.
export function OverlayWindow({ onDismiss, children }: OverlayProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View className="flex-1" onAccessibilityEscape={onDismiss}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
