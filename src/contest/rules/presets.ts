import type { Preset, RuleSet } from '../types';

export const KANSAS_CITY: RuleSet = {
  id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a01',
  name: 'Kansas City',
  preset: 'kc',
  scaleMin: 1,
  scaleMax: 9,
  allowedValues: [1, 2, 5, 6, 7, 8, 9],
  criteria: [
    { key: 'appearance', label: 'Appearance', weight: 0.56 },
    { key: 'taste', label: 'Taste', weight: 2.2972 },
    { key: 'tenderness', label: 'Tenderness', weight: 1.1428 },
  ],
  judgesPerEntry: 6,
  dropLowest: true,
  tieBreakOn: true,
  tieBreakOrder: ['taste', 'tenderness', 'appearance', 'dropped', 'random'],
  tieSumsIncludeDropped: false,
  showTieMethod: false,
  defaultCategories: ['Chicken', 'Ribs', 'Pork', 'Brisket'].map((name) => ({ name, countsForOverall: true })),
};

const textureForTenderness = (key: string) => (key === 'tenderness' ? 'texture' : key);

/** No source for this style's weights and tie order was found, so it starts with Kansas City's. */
export const PACIFIC_NORTHWEST: RuleSet = {
  ...KANSAS_CITY,
  id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a02',
  name: 'Pacific Northwest',
  preset: 'pnw',
  scaleMax: 10,
  allowedValues: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
  criteria: KANSAS_CITY.criteria.map((criterion) =>
    criterion.key === 'tenderness' ? { ...criterion, key: 'texture', label: 'Texture' } : criterion,
  ),
  tieBreakOrder: KANSAS_CITY.tieBreakOrder.map(textureForTenderness),
};

export const RULEBOOK_NOTICE = 'Confirm these values against the current rulebook.';

/** In the order that they are offered. A notice is shown wherever its preset is chosen. */
const OFFERED: readonly { readonly rules: RuleSet; readonly notice?: string }[] = [
  { rules: KANSAS_CITY },
  { rules: PACIFIC_NORTHWEST, notice: RULEBOOK_NOTICE },
];

export const PRESETS: readonly RuleSet[] = OFFERED.map(({ rules }) => rules);

export const noticeFor = (preset: Preset): string | undefined =>
  OFFERED.find(({ rules }) => rules.preset === preset)?.notice;
