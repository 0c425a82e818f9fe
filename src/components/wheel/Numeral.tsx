import { memo } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useSettings } from '../../stores/device/settings';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { angleOf, type Dial, pointAt } from './dial';

/** Shares of the wheel's width. */
const RING = 0.365;
const WIDEST = 0.22;

interface NumeralProps {
  readonly dial: Dial;
  readonly wheelSize: number;
  readonly index: number;
  readonly value: number;
  readonly marked: boolean;
  readonly onTap: (value: number, event?: GestureResponderEvent) => void;
}

export const Numeral = memo(function Numeral({ dial, wheelSize, index, value, marked, onTap }: NumeralProps) {
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const spacing = 2 * RING * Math.sin((dial.step * Math.PI) / 360);
  const size = wheelSize * Math.min(WIDEST, spacing);
  const { x, y } = pointAt(dial, angleOf(dial, index), wheelSize * RING);
  const inset = (wheelSize - size) / 2;
  const fontSize = size * Math.min(largeDigits ? 0.72 : 0.5, 1.3 / String(value).length);
  return (
    <Touchable
      testID={`wheel-value-${value}`}
      tabIndex={-1}
      onPress={(event) => onTap(value, event)}
      className={`absolute items-center justify-center rounded-full web:outline-none ${marked ? 'bg-action' : 'bg-transparent'}`}
      style={{ left: inset + x, top: inset + y, width: size, height: size }}
    >
      <Text
        variant="headline"
        color={marked ? 'onAction' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {value}
      </Text>
    </Touchable>
  );
});
