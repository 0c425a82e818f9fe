import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { changeSettings } from '../../src/stores/device/settings';
import { unscoredContest } from '../contests';
import { launch, launchWith, PATIENCE, shows, showsId, tap, tapId, type } from './app';
import { printedFiles } from './expoPrint';
import { sharedFiles } from './expoSharing';

jest.mock('expo-haptics');

const tick = jest.mocked(Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync : Haptics.selectionAsync);
for (const haptic of [tick, Haptics.impactAsync, Haptics.notificationAsync]) jest.mocked(haptic).mockResolvedValue();

function centreOfNumeral(value: number) {
  const { left, top, width } = Object.assign({}, ...[screen.getByTestId(`wheel-value-${value}`).props.style].flat());
  return { x: left + width / 2, y: top + width / 2 };
}

/** Drags a finger over each numeral in turn. */
function turnThrough(...values: number[]) {
  const points = values.map((value) => ({ state: State.ACTIVE, ...centreOfNumeral(value) }));
  return act(async () => fireGestureHandler(getByGestureTestId('wheel-turn'), [{ state: State.BEGAN }, ...points]));
}

async function tapNumerals(digits: string) {
  for (const digit of digits.replaceAll(' ', '')) await tapId(`wheel-value-${digit}`);
}

test('a new contest goes through the wheel to Share and Print', async () => {
  await launch();
  await tap('New contest');
  await type('Contest name', 'Spring Smoke');
  await tap('Create contest');
  await tap('New team');
  await type('Team name', 'Müller & Sons');
  await tap('Save');
  await tapId('tab-judges');
  await tap('Add tables');
  await tap('Add 1 table');

  await tapId('tab-scoring');
  await tapId('continue-scoring');
  for (let category = 0; category < 4; category++) {
    await tapId('box-101');
    await turnThrough(6, 7, 8);
    await tapId('wheel-confirm');
    await tapNumerals('99 999 999 999 999 777');
    await tapId('save-scores');
  }
  await tap('See results');
  await tap('Winners PDF');
  await screen.findByLabelText('Report preview', {}, PATIENCE);

  await tap('Share');
  await waitFor(() => expect(sharedFiles).toHaveLength(1), PATIENCE);
  await tap('Print');
  await waitFor(() => expect(printedFiles).toHaveLength(1), PATIENCE);

  expect(sharedFiles).toMatchObject([{ name: 'Spring Smoke - Winners.pdf', mimeType: 'application/pdf' }]);
  for (const report of [new TextDecoder().decode(sharedFiles[0].bytes), printedFiles[0]]) {
    expect(report).toContain('Müller &amp; Sons');
    // Four boxes of 899 and four 999s, with the 777 dropped.
    expect(report).toContain('717.7600');
  }
});

test('each step of the wheel ticks, unless haptics are off', async () => {
  await launchWith(unscoredContest(1));
  await tapId('tab-scoring');
  await tapId('continue-scoring');
  await tapId('box-101');
  await showsId('entry-cursor');
  tick.mockClear();
  await turnThrough(6, 7, 8);
  expect(tick).toHaveBeenCalledTimes(3);

  await act(async () => changeSettings({ haptics: false }));
  await turnThrough(7, 6, 5);
  await shows('Tap to confirm');
  expect(tick).toHaveBeenCalledTimes(3);
});

test('a screen reader steps the wheel and confirms a value', async () => {
  await launchWith(unscoredContest(1));
  await tapId('tab-scoring');
  await tapId('continue-scoring');
  await tapId('box-101');
  await showsId('entry-cursor');
  for (const actionName of ['increment', 'increment', 'increment', 'decrement', 'activate']) {
    await act(async () =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }
  expect(screen.getByLabelText(/^Seat 1, Appearance 2, Taste blank/)).toBeTruthy();
});
