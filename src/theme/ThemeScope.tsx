import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PALETTES, type Scheme } from './palette';
import { useTheme } from './useTheme';

const variablesOf = (scheme: Scheme) =>
  vars(Object.fromEntries(Object.entries(PALETTES[scheme]).map(([name, color]) => [`--${name}`, color])));

const VARIABLES = { dark: variablesOf('dark'), light: variablesOf('light') };

/** Gives the colour classes their values. An overlay needs its own, since a browser draws it outside the root. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={VARIABLES[useTheme().scheme]}>
      {children}
    </View>
  );
}
