import type { PressableProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  readonly label: string;
  readonly selected?: boolean;
  /** After the label, such as the arrow of a picker. */
  readonly icon?: IconName;
}

export function Chip({ label, selected, icon, className = '', ...props }: ChipProps) {
  const color = selected ? 'onAction' : 'ink';
  const look = `${selected ? 'bg-action' : 'bg-raised'} ${icon ? 'justify-between pl-3 pr-1' : 'justify-center px-4'}`;
  return (
    <Touchable className={`min-h-12 min-w-12 flex-row items-center rounded-full ${look} ${className}`} {...props}>
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} />}
    </Touchable>
  );
}
