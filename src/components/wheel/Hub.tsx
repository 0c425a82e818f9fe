import { type GestureResponderEvent, useWindowDimensions } from 'react-native';

import { useSettings } from '../../stores/device/settings';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { figureEms, fitLabel } from './labelFit';
import type { Prompt } from './prompt';
import type { Marker } from './useMarker';

/** A share of the wheel's width. */
const HUB = 0.47;
/** A share of the hub's width. */
const WIDEST_VALUE = 0.78;
/** In a smaller hub, the full hint would run over the rim. */
const FULL_HINT_FROM = 130;

interface HubProps {
  readonly wheelSize: number;
  readonly prompt: Prompt | null;
  readonly restLabel: string;
  readonly marker: Marker;
  readonly onPress: (event?: GestureResponderEvent) => void;
}

function hintFor({ value, refused, stem }: Marker, size: number): string {
  if (refused) return `${refused} is not allowed`;
  if (stem) return 'Now the rest';
  if (value === undefined) return 'Turn or tap';
  return size < FULL_HINT_FROM ? 'Confirm' : 'Tap to confirm';
}

export function Hub({ wheelSize, prompt, restLabel, marker, onPress }: HubProps) {
  const { scheme, colors } = useTheme();
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const size = wheelSize * HUB;
  const inset = (wheelSize - size) / 2;
  const color = prompt ? criterionColor(scheme, prompt.position) : colors.outline;
  const label = fitLabel(prompt?.label ?? '', size, useWindowDimensions().fontScale);
  const shown = marker.digits || (marker.value ?? marker.stem ?? '–');
  const fontSize =
    size * Math.min((largeDigits ? 0.42 : 0.36) * (label.wraps ? 0.75 : 1), WIDEST_VALUE / figureEms(shown));
  return (
    <Touchable
      testID="wheel-confirm"
      onPress={onPress}
      className="absolute items-center justify-center rounded-full border-2 bg-raised px-2"
      style={{ left: inset, top: inset, width: size, height: size, borderColor: color }}
    >
      {prompt ? (
        <>
          <Text
            variant="label"
            numberOfLines={3}
            allowFontScaling={false}
            className="text-center"
            style={{ color, maxWidth: label.width, fontSize: label.fontSize, lineHeight: label.fontSize * 1.2 }}
          >
            {prompt.label}
          </Text>
          <Text variant="display" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.05 }}>
            {shown}
          </Text>
          <Text variant="caption" color={marker.refused ? 'warning' : 'muted'} allowFontScaling={false}>
            {hintFor(marker, size)}
          </Text>
        </>
      ) : (
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.2} className="text-center">
          {restLabel}
        </Text>
      )}
    </Touchable>
  );
}
