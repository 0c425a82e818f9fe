import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: { fill: 'bg-action', color: 'onAction' },
  tonal: { fill: 'bg-raised', color: 'ink' },
  plain: { fill: '', color: 'ink' },
  danger: { fill: 'bg-raised', color: 'error' },
} as const;

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** A screen has one primary button. */
  readonly tone?: keyof typeof TONES;
  readonly icon?: IconName;
  readonly disabled?: boolean;
  readonly busy?: boolean;
  readonly className?: string;
  readonly testID?: string;
}

export function Button({ label, tone = 'primary', icon, disabled, busy, className = '', ...props }: ButtonProps) {
  const { fill, color } = TONES[tone];
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${fill} ${className}`}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text variant="title" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
