import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { deviceLocale } from '../services/locale';
import { calendarDateOf, formatCalendarDate, localNoonOf, localTimeOf, wallClockOf } from '../text/calendarDate';
import { formatClock } from '../text/clock';
import { useTheme } from '../theme/useTheme';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  readonly label: string;
  readonly mode?: 'date' | 'time';
  /** A calendar date, `YYYY-MM-DD`, or a time on the wall clock, `HH:MM`. */
  readonly value: string;
  readonly onChange: (date: string) => void;
  readonly error?: string;
}

const MODES = {
  date: {
    icon: 'calendar-today',
    onIos: 'inline',
    read: localNoonOf,
    write: calendarDateOf,
    show: (date: string) => formatCalendarDate(date, deviceLocale),
  },
  time: {
    icon: 'schedule',
    onIos: 'spinner',
    read: localTimeOf,
    write: wallClockOf,
    show: (time: string) => formatClock(localTimeOf(time), deviceLocale),
  },
} as const;

/** Opens the system's calendar or clock: a dialog on Android, and beneath the field on iOS. */
export function DateField({ label, mode = 'date', value, onChange, error }: DateFieldProps) {
  const { scheme } = useTheme();
  const [picking, setPicking] = useState(false);
  const { icon, onIos, read, write, show } = MODES[mode];
  const written = show(value);
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${written}`}
        className="min-h-12 flex-row items-center justify-between rounded-input border border-hairline bg-raised px-4"
        onPress={() => {
          Keyboard.dismiss();
          setPicking(!picking);
        }}
      >
        <Text variant="prose">{written}</Text>
        <Icon name={icon} size={20} color="muted" />
      </Touchable>
      {picking && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? onIos : 'default'}
          themeVariant={scheme}
          value={read(value)}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, picked) => {
            // The iOS calendar also reports each turn of its month and year wheels, so it stays open.
            setPicking(Platform.OS === 'ios');
            onChange(write(picked));
          }}
        />
      )}
    </FieldFrame>
  );
}
