import { type GestureResponderEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '../../hooks/useStableCallback';
import { IconButton } from '../IconButton';
import { TouchPace } from '../TouchPace';
import { Face } from './Face';
import { Hub } from './Hub';
import { Numeral } from './Numeral';
import type { Prompt } from './prompt';
import { type Marker, useMarker } from './useMarker';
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

/** Turn to a value and tap the hub, or tap a numeral to do both at once. */
export function Wheel({ values, prompt, restLabel = '', reservedHeight, onConfirm, onBackspace, onEnter }: WheelProps) {
  const size = useWheelSize(reservedHeight);
  const marker = useMarker(values, prompt?.id, onConfirm);
  const { turn, isTap } = useTouches(marker, size);
  const { dial, windowStart } = marker;
  const isBlank = marker.value === undefined && marker.digits === '';
  const confirmMarked = () => marker.value !== undefined && marker.confirm(marker.value);

  const tapNumeral = useStableCallback(
    (value: number, event?: GestureResponderEvent) => isTap(value, event) && marker.confirm(value),
  );

  useWheelKeys({
    digit: marker.type,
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
            {values.slice(windowStart, windowStart + dial.shown).map((value, offset) => (
              <Numeral
                key={value}
                dial={dial}
                wheelSize={size}
                index={windowStart + offset}
                value={value}
                marked={value === marker.value}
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
        {dial.shown < dial.count && <Pager marker={marker} />}
      </TouchPace>
    </View>
  );
}

function Pager({ marker: { dial, windowStart, page } }: { readonly marker: Marker }) {
  const atTop = windowStart + dial.shown === dial.count;
  const direction = dial.sense === 1 ? 'flex-row' : 'flex-row-reverse';
  return (
    <View pointerEvents="box-none" className={`absolute -inset-x-2 bottom-0 justify-between ${direction}`}>
      <IconButton icon="remove" label="Lower values" disabled={windowStart === 0} onPress={() => page(-1)} />
      <IconButton icon="add" label="Higher values" disabled={atTop} onPress={() => page(1)} />
    </View>
  );
}
