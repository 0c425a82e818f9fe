import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
