import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type Haptic = 'step' | 'cardDone' | 'warning';

const PATTERNS: Record<Haptic, () => Promise<void>> = {
  // Android's selection feedback is a long buzz, and the clock tick is its real tick.
  step: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  cardDone: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(haptic: Haptic): void {
  // A device without a motor must not interrupt scoring.
  PATTERNS[haptic]().catch(() => undefined);
}
