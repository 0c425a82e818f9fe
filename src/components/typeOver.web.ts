import type { TextInputProps } from 'react-native';

// In a browser, `selectTextOnFocus` selects from a timer, and so swallows the digits that a quick typist has got in.
export const typingOver = ({ onFocus }: TextInputProps = {}): TextInputProps => ({
  onFocus(event) {
    const field = event.target as unknown as HTMLInputElement;
    field.select();
    // Safari drops the selection as the tap ends.
    const again = setTimeout(() => field.select());
    for (const name of ['input', 'blur']) field.addEventListener(name, () => clearTimeout(again), { once: true });
    onFocus?.(event);
  },
});
