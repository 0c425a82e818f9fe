import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { withFiguresInOrder } from '../text/direction';
import type { ColorName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

const VARIANTS = {
  display: 'font-heavy text-display',
  headline: 'font-heavy text-headline',
  title: 'font-strong text-title',
  prose: 'font-regular text-title',
  label: 'font-strong text-body',
  body: 'font-regular text-body',
  caption: 'font-firm text-caption',
} as const;

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

function inOrder(children: ReactNode): ReactNode {
  if (Array.isArray(children)) return Children.map(children, inOrder);
  return typeof children === 'string' ? withFiguresInOrder(children) : children;
}

export interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', className = '', style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[TABULAR, { color: colors[color] }, style]}
      {...props}
    >
      {inOrder(children)}
    </NativeText>
  );
}
