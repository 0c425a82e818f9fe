import type { TextInputProps } from 'react-native';

/** The props that make an input select its text on focus, so that typing replaces it. */
export const typingOver = ({ onFocus }: TextInputProps = {}): TextInputProps => ({ selectTextOnFocus: true, onFocus });
