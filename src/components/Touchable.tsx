import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ className = '', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
