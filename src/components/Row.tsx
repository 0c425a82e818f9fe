import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';

import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled' | 'testID'
> {
  readonly title: string;
  readonly detail?: string;
  readonly icon?: IconName;
  /** Of the icon. `error` colours the title too. */
  readonly color?: ColorName;
  readonly leading?: ReactNode;
  /** Takes the place of the chevron. Never a control: use `action` for that. */
  readonly trailing?: ReactNode;
  /** A second control, beside the row's own. */
  readonly action?: ReactNode;
  /** Without a surface of its own, for a sheet or a card. */
  readonly flat?: boolean;
  readonly onPress?: () => void;
}

export function Row({
  title,
  detail,
  icon,
  color = 'muted',
  leading,
  trailing,
  action,
  flat,
  onPress,
  ...props
}: RowProps) {
  const layout = `flex-1 flex-row items-center gap-4 px-4 py-2 ${flat ? 'min-h-[52px]' : 'min-h-16'}`;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <View className="flex-1">
        <Text variant="title" color={color === 'error' ? 'error' : 'ink'}>
          {title}
        </Text>
        {detail ? <Text color="muted">{detail}</Text> : null}
      </View>
      {trailing ?? (onPress && !action && !flat && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  return (
    <View className={`flex-row items-center ${flat ? '' : 'rounded-row border border-hairline bg-card'}`}>
      {onPress ? (
        <Touchable className={layout} onPress={onPress} {...props}>
          {content}
        </Touchable>
      ) : (
        <View className={layout} testID={props.testID}>
          {content}
        </View>
      )}
      {action && <View className="flex-row items-center pr-1">{action}</View>}
    </View>
  );
}
