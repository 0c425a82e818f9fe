import { useTheme } from '../theme/useTheme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './Field';

export function DateField({ label, value, onChange, error }: DateFieldProps) {
  const { scheme } = useTheme();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={{ colorScheme: scheme }}
        className={`min-h-12 rounded-input border bg-raised px-4 font-regular text-input text-ink outline-none ${error ? 'border-error' : 'border-hairline focus:border-ink'}`}
      />
    </FieldFrame>
  );
}
