import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { Contest } from '../../contest/types';
import { callHeading, PERFECT_SCORE, prizeCalled, titleCalled } from '../../scoring/callWording';
import type { Call } from '../../scoring/ceremony';
import { formatTotal, nameInResults, rankingTitle } from '../../scoring/placingWording';
import { medalTextColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { useMoney } from '../prizes/useMoney';
import { Rosette } from './Rosette';
import { StageText } from './StageText';
import { fittedSize, type Room, scaleFor } from './stageType';

/** What the rosette, and the lines around the names, take of the stage's height at a scale of 1. */
const HEIGHTS = { rosette: 110, lines: 170 };
/** Lower than this, as on a phone on its side, the names need the rosette's room. */
const ROSETTE_FROM = 300;

export function CallCard({
  contest,
  call,
  room,
}: {
  readonly contest: Contest;
  readonly call: Call;
  readonly room: Room;
}) {
  const { scheme } = useTheme();
  const prize = prizeCalled(call, useMoney());
  const scale = scaleFor(room);
  const names = call.placings.map(({ teamId }) => nameInResults(contest, teamId));
  const hasRosette = room.height >= ROSETTE_FROM;
  const nameRoom = {
    width: room.width,
    height: room.height - (HEIGHTS.lines + (hasRosette ? HEIGHTS.rosette : 0)) * scale,
  };
  const nameSize = fittedSize(names, (titleCalled(call) ? 64 : 54) * scale, nameRoom);
  return (
    <View className="w-full items-center" style={{ gap: 8 * scale }}>
      <StageText testID="call-ranking" size={22 * scale} color="muted">
        {rankingTitle(call.ranking)}
      </StageText>
      {hasRosette && <Rosette place={call.place} size={84 * scale} />}
      <StageText
        testID="call-place"
        role="heading"
        size={26 * scale}
        style={{ color: medalTextColor(scheme, call.place) }}
      >
        {callHeading(call)}
      </StageText>
      <View className="w-full" style={{ gap: nameSize / 6 }}>
        {names.map((name, index) => (
          <StageText key={index} testID="call-team" variant="display" size={nameSize}>
            {name}
          </StageText>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center" style={{ columnGap: 24 * scale }}>
        <StageText testID="call-total" size={28 * scale} color="muted">
          {formatTotal(call.ranking.category, call.total)}
        </StageText>
        {prize !== '' && (
          <StageText testID="call-prize" variant="display" size={28 * scale} color="success">
            {prize}
          </StageText>
        )}
      </View>
      {call.isPerfect && call.place !== null && (
        <View
          className="flex-row items-center rounded-full bg-action"
          style={{ gap: 6 * scale, paddingHorizontal: 14 * scale, paddingVertical: 4 * scale }}
        >
          <Icon name="star" size={20 * scale} color="onAction" />
          <StageText testID="call-perfect" size={18 * scale} color="onAction">
            {PERFECT_SCORE}
          </StageText>
        </View>
      )}
    </View>
  );
}
