import { createContext, useContext } from 'react';

import { type Palette, PALETTES, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('dark');

/** For what a class cannot colour: icons, SVG and a library's own props. */
export function useTheme(): { scheme: Scheme; colors: Palette } {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
