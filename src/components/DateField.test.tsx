import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateField } from './DateField';

jest.mock('@react-native-community/datetimepicker', () => 'SystemCalendar');

test('the system calendar opens on the day shown, and an evening pick keeps its local day', async () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2027-05-15" onChange={onChange} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Date, May 15, 2027' }));

  const calendar = screen.UNSAFE_getByType('SystemCalendar');
  expect(calendar.props.value.getDate()).toBe(15);
  fireEvent(calendar, 'valueChange', {}, new Date(2027, 9, 2, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-10-02');
});

test('the system clock opens on the time shown, and a pick comes back on the 24-hour clock', async () => {
  const onChange = jest.fn();
  render(<DateField mode="time" label="Time" value="12:30" onChange={onChange} />);
  fireEvent.press(await screen.findByRole('button', { name: /^Time, 12:30/ }));

  const clock = screen.UNSAFE_getByType('SystemCalendar');
  expect([clock.props.mode, clock.props.value.getHours()]).toEqual(['time', 12]);
  fireEvent(clock, 'valueChange', {}, new Date(2027, 9, 2, 13, 5));
  expect(onChange).toHaveBeenCalledWith('13:05');
});
