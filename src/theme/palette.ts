// The one source of colour. tailwind.config.ts makes a class of each name, such as `bg-card`.

const dark = {
  ground: '#111318',
  card: '#1d2024',
  raised: '#282a2f',
  selected: '#33353a',
  hairline: '#2b2d35',
  outline: '#8e9099',
  ink: '#e2e2e9',
  muted: '#c4c6d0',
  faint: '#9fa4ae',
  action: '#ffffff',
  onAction: '#111318',
  progress: '#a0cafd',
  success: '#8ed9aa',
  warning: '#ffb77c',
  error: '#ffb4ab',
  scrim: '#000000a6',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;
export type Scheme = 'dark' | 'light';

const light: Palette = {
  ground: '#ffffff',
  card: '#f1f2f7',
  raised: '#e6e7ee',
  selected: '#d9dbe5',
  hairline: '#c9cbd5',
  outline: '#6f727b',
  ink: '#111318',
  muted: '#3f424a',
  faint: '#565962',
  action: '#111318',
  onAction: '#ffffff',
  progress: '#1d5a9b',
  success: '#14633a',
  warning: '#8a4600',
  error: '#ad1717',
  scrim: '#00000073',
};

export const PALETTES: Record<Scheme, Palette> = { dark, light };

const CRITERION_COLORS: Record<Scheme, readonly string[]> = {
  dark: ['#e5c36c', '#f2b7c6', '#b5e3c4', '#a0cafd', '#d0bcff', '#86d8e0', '#d3dc8a', '#e0c2ae'],
  light: ['#705400', '#9c2a54', '#14633a', '#1d5a9b', '#6342a8', '#00626c', '#535f00', '#754c33'],
};

/** A criterion keeps its colour, by its position in the rules, on the wheel, the card and the reports. */
export const criterionColor = (scheme: Scheme, position: number): string =>
  CRITERION_COLORS[scheme][position] ?? PALETTES[scheme].ink;

/** Gold, silver and bronze, for first to third. `ink` reads on `fill` in either theme and on paper. */
export const MEDALS = [
  { fill: '#f6d878', wash: '#fdf6dd', ink: '#5c4400' },
  { fill: '#c9d6e6', wash: '#eff4fa', ink: '#2c4160' },
  { fill: '#f0c4a0', wash: '#fcf0e6', ink: '#6b3608' },
] as const;

export const medalFor = (place: number | null) => (place === null ? undefined : MEDALS[place - 1]);

/** For words in a medal's colour, on the screen's own ground. */
export const medalTextColor = (scheme: Scheme, place: number | null): string =>
  medalFor(place)?.[scheme === 'dark' ? 'fill' : 'ink'] ?? PALETTES[scheme].ink;
