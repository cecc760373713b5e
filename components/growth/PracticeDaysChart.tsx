import type { PracticeDays } from '@clubform/domain/documents/practiceSummary';
import {
  computeWeeklyAverage,
  countPracticeDays,
  DAYS_PER_WEEK,
} from '@clubform/domain/growth/practiceDays';
import { formatCount } from '@clubform/domain/plural';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/theme/useTheme';
import { BARE_CHART_PROPS, formatWeek, WeekChartFrame, type WeekSelection } from './WeekChartFrame';

const BAR_SHARE_OF_COLUMN = 0.68;
const DIMMED_ALPHA_HEX = '66';

export function PracticeDaysChart({
  days,
  ...selection
}: WeekSelection & { days: PracticeDays }): ReactElement {
  const { accent } = usePalette();
  const { weekStarts, selectedIndex } = selection;
  const dayCounts = weekStarts.map((weekStart) => countPracticeDays(days, weekStart));
  const shownIndex = selectedIndex ?? weekStarts.length - 1;
  const average = `${computeWeeklyAverage(days, weekStarts).toFixed(1)} a week`;
  const shownWeek = `${formatWeek(weekStarts, shownIndex)}: ${formatCount(dayCounts[shownIndex] ?? 0, 'day')}`;

  function renderBars(columnWidth: number): ReactElement {
    const barWidth = columnWidth * BAR_SHARE_OF_COLUMN;
    return (
      <BarChart
        {...BARE_CHART_PROPS}
        disablePress
        data={dayCounts.map((value, index) => ({
          value,
          frontColor: index === shownIndex ? accent : accent + DIMMED_ALPHA_HEX,
        }))}
        width={columnWidth * weekStarts.length}
        maxValue={DAYS_PER_WEEK}
        noOfSections={DAYS_PER_WEEK}
        barWidth={barWidth}
        barBorderRadius={Math.min(barWidth / 2, 5)}
        spacing={columnWidth - barWidth}
        initialSpacing={(columnWidth - barWidth) / 2}
      />
    );
  }

  return (
    <Card className="gap-2">
      <View>
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="strong">
            Practice days
          </Text>
          <Text variant="caption" tone="muted">
            {average}
          </Text>
        </View>
        <Text variant="caption" tone="accent-text" className="font-medium">
          {shownWeek}
        </Text>
      </View>
      <WeekChartFrame
        {...selection}
        summary={`Practice days per week, oldest first: ${dayCounts.join(', ')}`}
        axisValues={[DAYS_PER_WEEK, 0]}
        renderChart={renderBars}
      />
    </Card>
  );
}
