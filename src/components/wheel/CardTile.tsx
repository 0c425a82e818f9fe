import { View } from 'react-native';

import type { CardValues, Criterion } from '../../contest/types';
import { criterionColor } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MARKS = {
  saved: { icon: 'check', color: 'success', spoken: 'saved' },
  editing: { icon: 'edit', color: 'muted', spoken: 'being edited' },
  warning: { icon: 'warning', color: 'warning', spoken: 'has a warning' },
  elsewhere: { icon: 'devices', color: 'progress', spoken: 'keyed on another phone' },
} as const;

export const KEYED_ELSEWHERE = { values: {}, excuse: 'Keyed', mark: 'elsewhere' } as const;

export interface CardTileProps {
  readonly title: string;
  readonly criteria: readonly Criterion[];
  /** A criterion that is absent shows blank. */
  readonly values: CardValues;
  /** The saved values that these will replace, shown faintly until they do. */
  readonly replacing?: CardValues;
  /** The key of the awaited criterion, on the card that is being keyed. */
  readonly awaited?: string;
  readonly mark?: keyof typeof MARKS;
  /** Why the card takes no values, said in their place. */
  readonly excuse?: string;
  /** Its row is struck through on the slip. */
  readonly struck?: boolean;
  /** From `useTileFit`. */
  readonly digitSize: number;
  readonly onPress?: () => void;
}

/** One card's values, each in its criterion's colour. */
export function CardTile(props: CardTileProps) {
  const { title, criteria, values, replacing, awaited, mark, excuse, struck, digitSize, onPress } = props;
  const { scheme, colors } = useTheme();
  const spoken = criteria.map(({ key, label }) => {
    const unkeyed = replacing?.[key] === undefined ? 'blank' : `was ${replacing[key]}`;
    return `${label} ${values[key] ?? unkeyed}`;
  });
  const frame = {
    'aria-label': [title, ...(excuse ? [excuse] : spoken), ...(mark ? [MARKS[mark].spoken] : [])].join(', '),
    className: `min-h-12 rounded-row border p-1 ${awaited ? 'border-ink bg-selected' : excuse ? 'border-hairline bg-ground' : 'border-hairline bg-card'}`,
  };
  const content = (
    <>
      <View className="min-h-4 flex-row items-center justify-between pl-1">
        <Text variant="caption" color="muted" numberOfLines={1} className={`shrink ${struck ? 'line-through' : ''}`}>
          {title}
        </Text>
        {mark && <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={16} />}
      </View>
      <View className="flex-row items-center gap-1" style={{ minHeight: digitSize + 6 }}>
        {excuse && (
          <Text
            variant="caption"
            color="faint"
            numberOfLines={1}
            allowFontScaling={false}
            className="flex-1 text-center"
          >
            {excuse}
          </Text>
        )}
        {!excuse &&
          criteria.map(({ key }, position) => {
            const color = criterionColor(scheme, position);
            const isKeyed = values[key] !== undefined;
            return (
              <View
                key={key}
                className="flex-1 border-b-2"
                style={{ borderColor: key === awaited ? color : 'transparent' }}
              >
                <Text
                  variant={isKeyed ? 'headline' : 'body'}
                  allowFontScaling={false}
                  className="text-center"
                  style={{ color: isKeyed ? color : colors.faint, fontSize: digitSize, lineHeight: digitSize + 4 }}
                >
                  {values[key] ?? replacing?.[key] ?? '·'}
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
