import { memo } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useSettings } from '../../stores/device/settings';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { angleOf, type Dial, pointAt } from './dial';
import { figureEms } from './labelFit';
import type { RingKey } from './ring';

/** Shares of the wheel's width. */
const RING = 0.365;
const WIDEST = 0.22;
/** Of a numeral's disc. */
const WIDEST_LABEL = 0.88;

interface NumeralProps {
  readonly dial: Dial;
  readonly wheelSize: number;
  readonly index: number;
  readonly ringKey: RingKey;
  readonly marked: boolean;
  readonly onTap: (key: RingKey, event?: GestureResponderEvent) => void;
}

export const Numeral = memo(function Numeral({ dial, wheelSize, index, ringKey, marked, onTap }: NumeralProps) {
  const { numeral, label, values, stem } = ringKey;
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const spacing = 2 * RING * Math.sin((dial.step * Math.PI) / 360);
  const size = wheelSize * Math.min(WIDEST, spacing);
  const { x, y } = pointAt(dial, angleOf(dial, index), wheelSize * RING);
  const inset = (wheelSize - size) / 2;
  const fontSize = size * Math.min(largeDigits ? 0.72 : 0.5, WIDEST_LABEL / figureEms(label));
  // An outline says that another touch follows.
  const look = `${marked ? 'bg-action' : 'bg-transparent'} ${stem ? 'border border-outline' : ''}`;
  return (
    <Touchable
      testID={`wheel-value-${numeral}`}
      aria-label={stem && `${values[0]} to ${values.at(-1)}`}
      tabIndex={-1}
      onPress={(event) => onTap(ringKey, event)}
      className={`absolute items-center justify-center rounded-full web:outline-none ${look}`}
      style={{ left: inset + x, top: inset + y, width: size, height: size }}
    >
      <Text
        variant="headline"
        color={marked ? 'onAction' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {label}
      </Text>
    </Touchable>
  );
});
