import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../stores/device/settings';
import { ThemeScope } from './ThemeScope';
import { SchemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const chosen = useSettings(({ theme }) => theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>{children}</ThemeScope>
    </SchemeContext>
  );
}
