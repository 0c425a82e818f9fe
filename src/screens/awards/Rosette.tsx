import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { medalFor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { StageText } from './StageText';

const PLEATS = 20;
const TAILS = 'M29 62 15 112l16-5 9 13 12-46zM71 62l14 50-16-5-9 13-12-46z';
const FRILL = `${Array.from({ length: PLEATS + 1 }, (_, pleat) => {
  const angle = (2 * Math.PI * pleat) / PLEATS;
  return `${pleat === 0 ? 'M' : 'A8 8 0 0 1'} ${(50 + 43 * Math.cos(angle)).toFixed(2)} ${(48 + 43 * Math.sin(angle)).toFixed(2)}`;
}).join('')}z`;

/** A prize ribbon with its place on it, `size` wide. */
export function Rosette({ place, size }: { readonly place: number | null; readonly size: number }) {
  const { colors } = useTheme();
  const { fill, ink } = medalFor(place) ?? { fill: colors.selected, ink: colors.ink };
  const figure = String(place ?? '★');
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 1.2} viewBox="0 0 100 120">
        <Path d={TAILS} fill={fill} opacity={0.7} />
        <Path d={FRILL} fill={fill} />
        <Circle cx={50} cy={48} r={33} fill="none" stroke={ink} strokeWidth={1.5} opacity={0.5} />
      </Svg>
      <View className="absolute items-center justify-center" style={{ width: size, height: size * 0.96 }}>
        <StageText variant="display" size={size * (figure.length > 2 ? 0.26 : 0.38)} style={{ color: ink }}>
          {figure}
        </StageText>
      </View>
    </View>
  );
}
