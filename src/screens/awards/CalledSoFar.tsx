import { View } from 'react-native';

import type { Contest } from '../../contest/types';
import type { Call } from '../../scoring/ceremony';
import { formatTotal, nameInResults } from '../../scoring/placingWording';
import { medalTextColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { StageText } from './StageText';
import type { Room } from './stageType';

const ROWS = 10;

interface CalledSoFarProps {
  readonly contest: Contest;
  /** In the order that they were called. */
  readonly calls: readonly Call[];
  readonly room: Room;
}

/** The round's board, which fills from the bottom. It keeps no empty rows, since they would give away a tie. */
export function CalledSoFar({ contest, calls, room }: CalledSoFarProps) {
  const { scheme } = useTheme();
  const height = room.height / ROWS;
  const size = Math.min(height * 0.4, room.width / 20);
  const rows = [...calls].reverse().flatMap((call) => call.placings.map(({ teamId }) => ({ call, teamId })));
  return (
    <View testID="called-so-far" className="justify-end" style={room}>
      {rows.slice(0, ROWS).map(({ call, teamId }) => (
        <View
          key={teamId}
          className="flex-row items-center border-t border-hairline"
          style={{ height, gap: size * 0.6 }}
        >
          <StageText
            variant="display"
            size={size}
            style={{ minWidth: size * 1.5, color: medalTextColor(scheme, call.place) }}
          >
            {call.place ?? '★'}
          </StageText>
          <StageText size={size} numberOfLines={1} className="flex-1" style={{ textAlign: 'left' }}>
            {nameInResults(contest, teamId)}
          </StageText>
          <StageText variant="body" size={size} color="muted" style={{ fontVariant: ['tabular-nums'] }}>
            {formatTotal(call.ranking.category, call.total)}
          </StageText>
        </View>
      ))}
    </View>
  );
}
