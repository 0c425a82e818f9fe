import { type GestureResponderEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '../../hooks/useStableCallback';
import { IconButton } from '../IconButton';
import { TouchPace } from '../TouchPace';
import { Face } from './Face';
import { useOfferToUndo } from './halfMade';
import { Hub } from './Hub';
import { Numeral } from './Numeral';
import type { Prompt } from './prompt';
import type { RingKey } from './ring';
import { useMarker } from './useMarker';
import { useTouches } from './useTouches';
import { useWheelKeys } from './useWheelKeys';
import { useWheelSize } from './useWheelSize';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface WheelProps {
  /** Ascending. */
  readonly values: readonly number[];
  /** The awaited value. With none the marker rests, but a tapped numeral is still reported. */
  readonly prompt: Prompt | null;
  /** What the hub says with no prompt. */
  readonly restLabel?: string;
  /** The height that the rest of the screen needs. The wheel takes what is left. */
  readonly reservedHeight: number;
  /** The wheel ticks for each step of a turn. The haptic for a confirmed value is the caller's. */
  readonly onConfirm: (value: number) => void;
  /** Backspace and Enter, while no value is marked. */
  readonly onBackspace: () => void;
  readonly onEnter?: () => void;
}

/** Turn to a value and tap the hub, or tap a numeral to do both at once. A long scale takes a tap or two more. */
export function Wheel({ values, prompt, restLabel = '', reservedHeight, onConfirm, onBackspace, onEnter }: WheelProps) {
  const size = useWheelSize(reservedHeight);
  const marker = useMarker(values, prompt?.id, onConfirm);
  const { turn, isTap } = useTouches(marker, size);
  const { dial, start, keys } = marker.face;
  const isBlank = marker.value === undefined && marker.digits === '' && !marker.stem;
  const confirmMarked = () => marker.value !== undefined && marker.confirm(marker.value);

  const tapNumeral = useStableCallback(
    (key: RingKey, event?: GestureResponderEvent) => isTap(key.numeral, event) && marker.tap(key),
  );

  useOfferToUndo(marker.stem !== undefined, marker.clear);

  useWheelKeys({
    digit: marker.type,
    point: () => marker.type('.'),
    step: marker.step,
    enter: () => (isBlank ? onEnter?.() : confirmMarked()),
    backspace: () => (isBlank ? onBackspace() : marker.clear()),
  });

  return (
    <View className="select-none self-center" style={{ width: size, height: size }}>
      <TouchPace value="wheel">
        <GestureDetector gesture={turn}>
          <View testID="wheel" collapsable={false} className="flex-1">
            <View
              accessible
              // VoiceOver steps only this role, which a browser reads as a slider. `role` would override it.
              accessibilityRole="adjustable"
              tabIndex={0}
              aria-label={prompt?.label ?? 'Score'}
              aria-valuemin={values[0]}
              aria-valuemax={values.at(-1)}
              aria-valuenow={marker.value}
              aria-valuetext={String(marker.value ?? 'Blank')}
              accessibilityActions={ACTIONS}
              onAccessibilityTap={confirmMarked}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                actionName === 'activate' ? confirmMarked() : marker.step(actionName === 'increment' ? 1 : -1)
              }
              className="flex-1 rounded-full"
            >
              <Face dial={dial} />
            </View>
            {keys.map((key, offset) => (
              <Numeral
                key={key.label}
                dial={dial}
                wheelSize={size}
                index={start + offset}
                ringKey={key}
                marked={key.numeral === marker.value}
                onTap={tapNumeral}
              />
            ))}
            <Hub
              wheelSize={size}
              prompt={prompt}
              restLabel={restLabel}
              marker={marker}
              onPress={(event) => isTap('hub', event) && confirmMarked()}
            />
          </View>
        </GestureDetector>
        {marker.isNarrowed && (
          <View className="absolute -left-2 bottom-0">
            <IconButton icon="close" label="Back to all values" onPress={marker.clear} />
          </View>
        )}
      </TouchPace>
    </View>
  );
}
