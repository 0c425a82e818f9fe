import { useNavigation } from '@react-navigation/native';

import { useSubscribed } from '../stores/device/subscription';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Where an advertisement would go. It belongs on list screens only, never in score entry or Verify. */
export function AdSlot() {
  const navigation = useNavigation();
  if (useSubscribed()) return null;
  return (
    <Touchable
      testID="ad-slot"
      onPress={() => navigation.navigate('Paywall')}
      className="min-h-12 items-center justify-center rounded-input border border-dashed border-outline px-4"
    >
      <Text variant="caption" color="muted" className="text-center">
        Advertisement · Subscribe to remove ads
      </Text>
    </Touchable>
  );
}
