import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { deviceLocale } from '../services/locale';
import { calendarDateOf, formatCalendarDate, localNoonOf } from '../text/calendarDate';
import { useTheme } from '../theme/useTheme';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps {
  readonly label: string;
  /** A calendar date, `YYYY-MM-DD`. */
  readonly value: string;
  readonly onChange: (date: string) => void;
  readonly error?: string;
}

/** Opens the system's calendar: a dialog on Android, and beneath the field on iOS. */
export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const { scheme } = useTheme();
  const [picking, setPicking] = useState(false);
  const written = formatCalendarDate(value, deviceLocale);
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
        <Icon name="calendar-today" size={20} color="muted" />
      </Touchable>
      {picking && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          value={localNoonOf(value)}
          onDismiss={() => setPicking(false)}
          onValueChange={(_, picked) => {
            // The iOS calendar also reports each turn of its month and year wheels, so it stays open.
            setPicking(Platform.OS === 'ios');
            onChange(calendarDateOf(picked));
          }}
        />
      )}
    </FieldFrame>
  );
}
