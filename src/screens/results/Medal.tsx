import { View } from 'react-native';

import { Text } from '../../components/Text';
import { medalFor } from '../../theme/palette';

interface MedalProps {
  readonly place: number | null;
  /** False for a place that wins nothing, however high. */
  readonly isWon?: boolean;
}

/** A place, on gold, silver or bronze where it is among the first three. */
export function Medal({ place, isWon = true }: MedalProps) {
  const medal = isWon ? medalFor(place) : undefined;
  return (
    <View
      className="min-h-8 min-w-8 items-center justify-center rounded-full px-1"
      style={{ backgroundColor: medal?.fill }}
    >
      <Text testID="placing-place" variant="title" style={medal && { color: medal.ink }}>
        {place ?? '–'}
      </Text>
    </View>
  );
}
