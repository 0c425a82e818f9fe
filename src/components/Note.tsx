import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info-outline', color: 'muted' },
  success: { icon: 'check', color: 'success' },
  warning: { icon: 'warning', color: 'warning' },
  error: { icon: 'error', color: 'error' },
} as const;

interface NoteProps {
  readonly tone?: keyof typeof TONES;
  readonly children: string;
}

/** A line of advice, warning or error, in place. The icon keeps colour from being the only sign. */
export function Note({ tone = 'info', children }: NoteProps) {
  const { icon, color } = TONES[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} className="flex-row gap-2 px-1">
      <Icon name={icon} size={20} color={color} />
      <Text color={color} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
