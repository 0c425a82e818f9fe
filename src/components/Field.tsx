import type { PropsWithChildren, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Note } from './Note';
import { Text } from './Text';
import { typingOver } from './typeOver';

export interface FieldProps extends TextInputProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
  /** Only the input, for a row of a table that has its own headings and shows its own errors. */
  readonly bare?: boolean;
  readonly ref?: Ref<TextInput>;
}

type FieldFrameProps = PropsWithChildren<Pick<FieldProps, 'label' | 'hint' | 'error' | 'className'>>;

/** The label above an input, and its error or hint beneath. */
export function FieldFrame({ label, hint, error, className = '', children }: FieldFrameProps) {
  return (
    <View className={`gap-1 ${className}`}>
      <Text aria-hidden variant="label" color="muted" className="px-1">
        {label}
      </Text>
      {children}
      {error ? <Note tone="error">{error}</Note> : hint ? <Note>{hint}</Note> : null}
    </View>
  );
}

export function Field({ label, hint, error, className = '', bare, selectTextOnFocus, ...input }: FieldProps) {
  const { colors, scheme } = useTheme();
  const border = error ? 'border-error' : 'border-hairline focus:border-ink';
  const box = (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.faint}
      textAlignVertical={input.multiline ? 'top' : 'center'}
      className={`rounded-input border bg-raised py-3 font-regular text-input text-ink web:outline-none web:placeholder-shown:text-ink ${border} ${bare ? 'px-3' : 'px-4'} ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
      {...input}
      {...(selectTextOnFocus && typingOver(input))}
    />
  );
  if (bare) return <View className={className}>{box}</View>;
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      {box}
    </FieldFrame>
  );
}
