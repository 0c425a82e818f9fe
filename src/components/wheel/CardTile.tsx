import { View, type ViewProps } from 'react-native';

import type { CardValues, Criterion } from '../../contest/types';
import { useSettings } from '../../stores/settings';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MARKS = {
  saved: { icon: 'check', color: 'success', spoken: 'saved' },
  warning: { icon: 'warning', color: 'warning', spoken: 'has a warning' },
} as const;

export interface CardTileProps extends Pick<ViewProps, 'className' | 'testID'> {
  readonly title: string;
  readonly criteria: readonly Criterion[];
  /** A criterion that is absent shows blank. */
  readonly values: CardValues;
  /** The key of the awaited criterion, on the card that is being keyed. */
  readonly awaited?: string;
  readonly mark?: keyof typeof MARKS;
  readonly onPress?: () => void;
}

/** One card's values, each in its criterion's colour. */
export function CardTile({ title, criteria, values, awaited, mark, onPress, className = '', testID }: CardTileProps) {
  const { scheme } = useTheme();
  const largeDigits = useSettings((settings) => settings.largeDigits);
  const spoken = criteria.map(({ key, label }) => `${label} ${values[key] ?? 'blank'}`);
  const surface = awaited ? 'border-ink bg-selected' : 'border-hairline bg-card';
  const frame = {
    testID,
    'aria-label': [title, ...spoken, ...(mark ? [MARKS[mark].spoken] : [])].join(', '),
    className: `rounded-row border px-2 py-1 ${surface} ${className}`,
  };
  const content = (
    <>
      <View className="min-h-4 flex-row items-center justify-between pl-1">
        <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
          {title}
        </Text>
        {mark && <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={16} />}
      </View>
      <View className="flex-row gap-1">
        {criteria.map(({ key }, position) => {
          const color = criterionColor(scheme, position);
          return (
            <View key={key} className="flex-1 border-b-2" style={{ borderColor: key === awaited ? color : '#0000' }}>
              <Text
                variant={largeDigits ? 'display' : 'headline'}
                maxFontSizeMultiplier={1.2}
                className="text-center"
                style={{ color }}
              >
                {values[key] ?? '·'}
              </Text>
            </View>
          );
        })}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...frame}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...frame}>
      {content}
    </View>
  );
}
