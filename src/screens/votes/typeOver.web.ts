import type { TextInputProps } from 'react-native';

// In a browser, `selectTextOnFocus` selects from a timer, and so swallows the digits that a quick typist has got in.
export const TYPE_OVER: TextInputProps = {
  onFocus({ target }) {
    const field = target as unknown as HTMLInputElement;
    field.select();
    // Safari drops the selection as the tap ends.
    const again = setTimeout(() => field.select());
    for (const event of ['input', 'blur']) field.addEventListener(event, () => clearTimeout(again), { once: true });
  },
};
