import type { ReactElement } from 'react';
import { useThemeName } from '@/hooks/theme/useTheme';
import type { DatePickerProps } from '@/services/platform/platformAdapters';

export function BrowserDatePicker({
  label,
  value,
  maxDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={maxDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      className="my-1 h-9 rounded-full bg-raised px-3 font-medium text-label text-foreground"
      style={{ colorScheme: useThemeName() }}
    />
  );
}
