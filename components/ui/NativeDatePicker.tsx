import { formatCalendarDate, formatMonthDay, parseCalendarDate } from '@clubform/domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { usePalette, useThemeName } from '@/hooks/theme/useTheme';
import type { DatePickerProps } from '@/services/platform/platformAdapters';
import { Chip } from './Chip';

/** The system date picker: a dialog on Android, and the compact control on iOS. */
export function NativeDatePicker({
  label,
  value,
  maxDate,
  onChange,
}: DatePickerProps): ReactElement {
  const themeName = useThemeName();
  const palette = usePalette();
  const options = {
    value: parseCalendarDate(value),
    maximumDate: parseCalendarDate(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(formatCalendarDate(date)),
  };

  if (Platform.OS === 'android') {
    const dateText = formatMonthDay(options.value);
    return (
      <Chip
        icon={Calendar}
        label={dateText}
        aria-label={`${label}: ${dateText}`}
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      display="compact"
      themeVariant={themeName}
      accentColor={palette['accent-text']}
    />
  );
}
