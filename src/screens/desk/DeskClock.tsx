import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { secondsOutside } from '../../contest/desk/turnInWindow';
import type { TurnInWindow } from '../../contest/types';
import { deviceLocale } from '../../services/locale';
import { formatClock } from '../../text/clock';

/** The clock that boxes are timed by, to be compared with the contest's own. */
export function DeskClock({ turnIn }: { readonly turnIn?: TurnInWindow }) {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = setTimeout(() => setNow(new Date()), 1000 - now.getMilliseconds());
    return () => clearTimeout(tick);
  }, [now]);
  const outside = turnIn ? secondsOutside(turnIn, now) : 0;
  return (
    <View className="grow justify-center pl-1">
      <Text variant="title">{formatClock(now, deviceLocale, 'seconds')}</Text>
      {turnIn && (
        <Text variant="caption" color={outside === 0 ? 'success' : 'warning'}>
          {outside === 0 ? 'The window is open' : outside < 0 ? 'Before the window' : 'After the window'}
        </Text>
      )}
    </View>
  );
}
