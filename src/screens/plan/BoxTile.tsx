import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const NARROWEST = 80;

interface BoxTileProps {
  readonly caption: string;
  readonly title: string;
  /** All that a screen reader says. */
  readonly label: string;
  readonly struck?: boolean;
  readonly flagged?: boolean;
  /** Four to a row where they fit, in place of three. */
  readonly narrow?: boolean;
  readonly onPress?: () => void;
}

export const Tiles = ({ children }: PropsWithChildren) => <View className="-m-0.5 flex-row flex-wrap">{children}</View>;

export function BoxTile({ caption, title, label, struck, flagged, narrow, onPress }: BoxTileProps) {
  const { fontScale } = useWindowDimensions();
  const look = `min-h-12 grow justify-center rounded-input border px-2 py-1 ${flagged ? 'border-warning' : 'border-raised'} ${struck ? 'bg-card' : 'bg-raised'}`;
  const content = (
    <>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {caption}
      </Text>
      <View className="flex-row items-center gap-1">
        <Text variant="title" color={struck ? 'faint' : 'ink'} className={`shrink ${struck ? 'line-through' : ''}`}>
          {title}
        </Text>
        {flagged && <Icon name="warning" size={16} color="warning" />}
      </View>
    </>
  );
  return (
    <View className={`p-0.5 ${narrow ? 'basis-1/4' : 'basis-1/3'}`} style={{ minWidth: NARROWEST * fontScale }}>
      {onPress ? (
        <Touchable aria-label={label} className={look} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} className={look}>
          {content}
        </View>
      )}
    </View>
  );
}
