import type { Preset, RuleSet } from '../types';
import { type Step, valuesBetween } from './scale';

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

interface StartingPoint {
  readonly id: string;
  readonly name: string;
  readonly scale: readonly [lowest: number, highest: number, step: Step];
  readonly weights: Readonly<Record<string, number>>;
  readonly ties: readonly string[];
  readonly cooked: readonly string[];
}

/** Our own, after no sanctioning body's: a panel of five whose every card counts. */
const startingPoint = ({ id, name, scale, weights, ties, cooked }: StartingPoint): RuleSet => ({
  ...KANSAS_CITY,
  id,
  name,
  preset: 'custom',
  scaleMin: scale[0],
  scaleMax: scale[1],
  allowedValues: valuesBetween(...scale),
  criteria: Object.entries(weights).map(([label, weight]) => ({ key: label.toLowerCase(), label, weight })),
  judgesPerEntry: 5,
  dropLowest: false,
  tieBreakOrder: [...ties, 'dropped', 'random'],
  defaultCategories: cooked.map((category) => ({ name: category, countsForOverall: true })),
});

const BARBECUE = {
  weights: { Appearance: 1, Taste: 2, Tenderness: 1 },
  ties: ['taste', 'tenderness', 'appearance'],
  cooked: ['Chicken', 'Ribs'],
};

const STARTING_POINTS: readonly StartingPoint[] = [
  { ...BARBECUE, id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a03', name: 'Backyard', scale: [1, 10, 1] },
  { ...BARBECUE, id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a04', name: 'Half points', scale: [5, 10, 0.5] },
  {
    id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a05',
    name: 'Steak',
    scale: [5, 10, 0.1],
    weights: { Appearance: 1, Doneness: 1, Taste: 1, Texture: 1 },
    ties: ['taste', 'doneness', 'texture', 'appearance'],
    cooked: ['Steak'],
  },
  {
    id: '6b1f0c52-7d0e-4c57-9a41-0c5b7e1d4a06',
    name: 'Chili',
    scale: [1, 10, 1],
    weights: { Score: 1 },
    ties: [],
    cooked: ['Chili'],
  },
];

export const RULEBOOK_NOTICE = 'Confirm these values against the current rulebook.';

/** In the order that they are offered. A notice is shown wherever its preset is chosen. */
const OFFERED: readonly { readonly rules: RuleSet; readonly notice?: string }[] = [
  { rules: KANSAS_CITY },
  { rules: PACIFIC_NORTHWEST, notice: RULEBOOK_NOTICE },
  ...STARTING_POINTS.map((point) => ({ rules: startingPoint(point) })),
];

export const PRESETS: readonly RuleSet[] = OFFERED.map(({ rules }) => rules);

/** A starting point of our own is `custom`, like a saved rule set, so only its id tells them apart. */
export const isBuiltIn = ({ id }: RuleSet): boolean => PRESETS.some((preset) => preset.id === id);

export const noticeFor = (preset: Preset): string | undefined =>
  OFFERED.find(({ rules }) => rules.preset === preset)?.notice;
