import { expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { changeSettings } from '../../src/stores/device/settings';
import { PALETTES } from '../../src/theme/palette';
import { scoredContest } from '../contests';
import { launchWith, showsId, tapId } from './app';

const styleOf = (element) => StyleSheet.flatten(element.find(({ type }) => typeof type === 'string').props.style);

const withClass = (pattern: RegExp) =>
  screen.UNSAFE_root.findAll(({ props }) => pattern.test(props.className ?? '')).map(styleOf);

test('a divider is a line, not a box, and a box has a whole border', async () => {
  await launchWith(scoredContest(3));
  await tapId('tab-results');
  await showsId('standings');
  const dividers = withClass(/(^| )border-[tblr]( |$)/);
  // The tab bar, and three placings.
  expect(dividers.length).toBeGreaterThanOrEqual(4);
  for (const style of dividers) {
    expect(style).toMatchObject({ borderTopWidth: 1 });
    expect(style).not.toHaveProperty('borderWidth');
  }
  expect(new Set(withClass(/(^| )border( |$)/).map(({ borderWidth }) => borderWidth))).toEqual(new Set([1]));
});

test('spacing is as in a browser, and colours follow the theme', async () => {
  await launchWith(scoredContest(3));
  for (const theme of ['dark', 'light'] as const) {
    await act(async () => changeSettings({ theme }));
    const grounds = withClass(/(^| )bg-ground( |$)/).map(({ backgroundColor }) => backgroundColor);
    expect(new Set(grounds)).toEqual(new Set([PALETTES[theme].ground]));
  }
  expect(withClass(/(^| )gap-4( |$)/)[0]).toMatchObject({ rowGap: 16, columnGap: 16 });
});
