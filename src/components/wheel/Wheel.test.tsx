import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Wheel } from './Wheel';

const TASTE = { id: 'taste', label: 'Taste', position: 1 };

test('a screen reader finds the wheel adjustable, steps it both ways and confirms', () => {
  const confirm = jest.fn();
  render(
    <Wheel values={[1, 2, 5, 6]} prompt={TASTE} reservedHeight={0} onConfirm={confirm} onBackspace={jest.fn()} />,
    {
      wrapper: GestureHandlerRootView,
    },
  );
  const wheel = () => screen.getByRole('adjustable', { name: 'Taste' });
  expect(wheel().props.role).toBeUndefined();
  for (const actionName of ['increment', 'increment', 'increment', 'increment', 'decrement']) {
    fireEvent(wheel(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(wheel()).toHaveAccessibilityValue({ text: '5' });
  fireEvent(wheel(), 'accessibilityTap');
  expect(confirm.mock.calls).toEqual([[5]]);
});
