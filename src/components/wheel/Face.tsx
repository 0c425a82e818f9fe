import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { angleOf, type Dial, pointAt } from './dial';

const RIM = 99;
const TICKS_PER_STEP = 6;

function ticks(dial: Dial, perStep: number, length: number): string {
  const steps = dial.shown < dial.count ? dial.shown : dial.shown - 1;
  return Array.from({ length: steps * perStep + 1 }, (_, tick) => {
    const angle = angleOf(dial, tick / perStep);
    const [from, to] = [pointAt(dial, angle, RIM - 2), pointAt(dial, angle, RIM - 2 - length)];
    return `M${from.x.toFixed(2)} ${from.y.toFixed(2)}L${to.x.toFixed(2)} ${to.y.toFixed(2)}`;
  }).join('');
}

/** The disc and its ticks, which never change while keying. */
export const Face = memo(function Face({ dial }: { readonly dial: Dial }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="-100 -100 200 200">
      <Circle r={RIM} fill={colors.card} stroke={colors.hairline} strokeWidth={0.75} />
      <Path d={ticks(dial, TICKS_PER_STEP, 2)} stroke={colors.outline} strokeOpacity={0.5} strokeWidth={0.6} />
      <Path d={ticks(dial, 1, 4.5)} stroke={colors.outline} strokeWidth={1.2} />
    </Svg>
  );
});
