import { useTheme } from '../theme/useTheme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './Field';

export function DateField({ label, mode = 'date', value, onChange, error }: DateFieldProps) {
  const { scheme } = useTheme();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ colorScheme: scheme }}
        className={`min-h-12 rounded-input border bg-raised px-4 font-regular text-input text-ink outline-none ${error ? 'border-error' : 'border-hairline focus:border-ink'}`}
      />
    </FieldFrame>
  );
}
