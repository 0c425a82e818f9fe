import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { Stepper } from './Stepper';

const touchAt = (name: string, timestamp: number) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY: 600, timestamp } });

test('a double tap does not reach the control that comes under it, and a later touch does', () => {
  const remove = jest.fn();
  render(<Button label="Save" onPress={() => screen.rerender(<Button label="Delete" onPress={remove} />)} />);
  touchAt('Save', 1000);
  touchAt('Delete', 1250);
  expect(remove).not.toHaveBeenCalled();
  touchAt('Delete', 1500);
  expect(remove).toHaveBeenCalledTimes(1);
});

test("a stepper counts every touch, and a screen reader's press is never ignored", async () => {
  const change = jest.fn();
  render(<Stepper label="Tables" value={1} min={1} max={9} onChange={change} />);
  await act(async () => undefined);
  for (const at of [5000, 5150, 5300]) touchAt('More tables', at);
  expect(change).toHaveBeenCalledTimes(3);

  const save = jest.fn();
  render(<Button label="Save" onPress={save} />);
  fireEvent.press(screen.getByRole('button'), { nativeEvent: { timeStamp: 5310 } });
  expect(save).toHaveBeenCalledTimes(1);
});
