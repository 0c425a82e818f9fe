import { Pressable, type PressableProps } from 'react-native';

import { useGuardedPress } from './TouchPace';

/** The base of every control: a button by default, dimmed while pressed or disabled, and safe from a double tap. */
export function Touchable({ className = '', disabled, onPress, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={useGuardedPress(onPress)}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
