import { formatCalendarDate, parseCalendarDate } from '@clubform/domain/dates';
import type { PracticeDay, PracticeDays } from '@clubform/domain/documents/practiceSummary';
import { listWeekDates } from '@clubform/domain/growth/practiceDays';
import { formatCount } from '@clubform/domain/plural';
import { addMonths, eachWeekOfInterval, endOfMonth, format, startOfMonth } from 'date-fns';
import { sumBy } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const INTENSITIES = [
  { minMinutes: 90, cell: 'bg-accent', text: 'text-on-accent' },
  { minMinutes: 45, cell: 'bg-accent/50', text: 'text-foreground' },
  { minMinutes: 0, cell: 'bg-accent/25', text: 'text-foreground' },
];

interface DayCellProps {
  date: string;
  day: PracticeDay | undefined;
  isToday: boolean;
}

function DayCell({ date, day, isToday }: DayCellProps): ReactElement {
  const intensity = day && INTENSITIES.find(({ minMinutes }) => day.minutes >= minMinutes);
  const calendarDay = parseCalendarDate(date);
  const description = day ? formatCount(day.minutes, 'minute') : 'no practice';
  return (
    <View
      accessible
      role="img"
      aria-label={`${format(calendarDay, 'MMMM d')}: ${description}`}
      className={cn(
        'min-h-9 items-center justify-center rounded-lg border border-transparent',
        intensity?.cell,
        isToday && 'border-foreground',
      )}
    >
      <Text
        variant="caption"
        tone="muted"
        className={cn(intensity && 'font-bold', intensity?.text)}
      >
        {calendarDay.getDate()}
      </Text>
    </View>
  );
}

export function MonthHeatmap({ days, today }: { days: PracticeDays; today: string }): ReactElement {
  const [monthOffset, setMonthOffset] = useState(0);
  const start = addMonths(startOfMonth(parseCalendarDate(today)), monthOffset);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 });
  const weeks = mondays.map((monday) => listWeekDates(formatCalendarDate(monday)));
  const isInMonth = (date: string): boolean => date.startsWith(format(start, 'yyyy-MM'));
  const practicedDays = weeks
    .flat()
    .filter(isInMonth)
    .flatMap((date) => days[date] ?? []);
  const minutes = sumBy(practicedDays, (day) => day.minutes).toLocaleString('en-US');

  return (
    <Card className="gap-1">
      <View className="-mr-2 -mt-1 mb-1 flex-row items-center">
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {format(start, 'MMMM yyyy')}
          </Text>
          <Text variant="caption" tone="muted">
            {formatCount(practicedDays.length, 'day')} · {minutes} min
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden className="flex-row gap-1">
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="micro" tone="muted" className="flex-1 text-center font-normal">
            {label.charAt(0)}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row gap-1">
          {dates.map((date) => (
            <View key={date} className="flex-1">
              {isInMonth(date) && <DayCell date={date} day={days[date]} isToday={date === today} />}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
