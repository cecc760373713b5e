import { formatCalendarDate } from '@clubform/domain/dates';
import { subDays } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { Chip } from './Chip';
import { Text } from './Text';
import { FieldMessage } from './TextField';

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD */
  value: string;
  onChange(value: string): void;
  error?: string;
}

/** Chooses today or an earlier date. */
export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const today = formatCalendarDate(new Date());
  const yesterday = formatCalendarDate(subDays(new Date(), 1));
  return (
    <View className="gap-1">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Chip label="Today" isSelected={value === today} onPress={() => onChange(today)} />
        <Chip
          label="Yesterday"
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <DatePicker label={label} value={value} maxDate={today} onChange={onChange} />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
