import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { keyOneValue } from '../../../testing/phone/app';

test('a screen reader finds the wheel adjustable, steps it both ways and confirms', async () => {
  await keyOneValue();
  const wheel = () => screen.getByRole('adjustable');
  expect(wheel().props.role).toBeUndefined();
  for (const actionName of ['increment', 'increment', 'increment', 'increment', 'decrement']) {
    fireEvent(wheel(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(wheel()).toHaveAccessibilityValue({ text: '5' });
  fireEvent(wheel(), 'accessibilityTap');
  expect(screen.getByRole('button', { name: /^Seat 1, Appearance 9, Taste 5, Tenderness blank/ })).toBeOnTheScreen();
});
