import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { unscoredContest } from '../contests';
import { keyOneValue, launch, launchWith, pressBack, shows, showsId, tap, tapId, type } from './app';

test('Back closes a sheet, then the hub, and leaves the app only from the list', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
  await launchWith(unscoredContest(2));
  await tapId('tab-judges');
  await tap('Contest menu');
  await pressBack();
  expect(screen.queryByText('Share contest')).toBeNull();
  await showsId('tab-judges');
  await pressBack();
  await showsId('import-contest');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back asks about an unsaved score, and a second Back keeps it', async () => {
  await keyOneValue();
  await pressBack();
  await shows('Discard unsaved score?');
  await pressBack();
  expect(screen.queryByText('Discard unsaved score?')).toBeNull();
  expect(screen.getByLabelText('Chicken, box 101, table 1, seat 1, Taste')).toBeTruthy();
  await pressBack();
  await tap('Discard');
  expect(screen.queryByTestId('entry-cursor')).toBeNull();
});

test('Back asks before it loses a typed name', async () => {
  await launch();
  await tap('New contest');
  await type('Contest name', 'Spring Smoke');
  await pressBack();
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Spring Smoke')).toBeTruthy();
});
