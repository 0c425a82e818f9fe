import { TextInput, type TextInputProps, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, className = '', ...input }: SearchFieldProps) {
  const { colors, scheme } = useTheme();
  return (
    <View className={`min-h-12 flex-row items-center gap-2 rounded-full bg-raised pl-4 ${className}`}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholder={label}
        placeholderTextColor={colors.faint}
        className="min-h-12 min-w-0 flex-1 font-regular text-input text-ink web:outline-none web:placeholder-shown:text-ink"
        {...input}
      />
      {input.value !== '' && <IconButton icon="close" label="Clear search" onPress={() => input.onChangeText('')} />}
    </View>
  );
}
