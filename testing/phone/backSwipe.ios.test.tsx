import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { unscoredContest } from '../contests';
import { frontScreen, keyOneValue, launch, launchWith, shows, showsId, swipeBack, tap, tapId, type } from './app';

test('a swipe leaves a screen that has nothing unsaved, without a question', async () => {
  await launchWith(unscoredContest(2));
  await swipeBack();
  await showsId('import-contest');
  expect(screen.queryByTestId('tab-results')).toBeNull();
});

test('a swipe asks about an unsaved score, which stays until it is discarded', async () => {
  await keyOneValue();
  await swipeBack();
  await shows('Discard unsaved score?');
  await tap('Keep editing');
  expect(screen.getByLabelText('Chicken, box 101, table 1, seat 1, Taste')).toBeTruthy();
  await swipeBack();
  await tap('Discard');
  expect(screen.queryByTestId('entry-cursor')).toBeNull();
  await tapId('continue-scoring');
  await showsId('box-101');
  expect(screen.queryByTestId('entry-cursor')).toBeNull();
});

test('over the wheel, only a swipe from the edge is Back', async () => {
  await keyOneValue();
  expect(String(frontScreen().props.fullScreenSwipeEnabled)).toBe('false');
});

test('a swipe asks before it loses a typed name', async () => {
  await launch();
  await tap('New contest');
  await type('Contest name', 'Spring Smoke');
  await swipeBack();
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Spring Smoke')).toBeTruthy();
});
