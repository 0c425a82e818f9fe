import type { TextInputProps } from 'react-native';

/** Makes a field select its text on focus, so that typing replaces it. */
export const TYPE_OVER: TextInputProps = { selectTextOnFocus: true };
