import { formatPracticeDate } from '@clubform/domain/dates';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';

const CHART_HEIGHT = 112;
// Room above the value range, so that a point at the maximum is not clipped.
const CHART_TOP_MARGIN = 10;

/** The frame draws axes and labels, so that both charts share them. */
export const BARE_CHART_PROPS = {
  height: CHART_HEIGHT,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  yAxisExtraHeight: CHART_TOP_MARGIN,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  endSpacing: 0,
  disableScroll: true,
};

export interface WeekSelection {
  weekStarts: string[];
  /** null until the user taps a week. */
  selectedIndex: number | null;
  onSelect(index: number): void;
}

interface WeekChartFrameProps extends WeekSelection {
  /** Read by screen readers in place of the drawing. */
  summary: string;
  /** From top to bottom, evenly spaced. */
  axisValues: number[];
  renderChart(columnWidth: number): ReactElement;
}

export function formatWeek(weekStarts: string[], index: number): string {
  const weekStart = weekStarts[index];
  const isCurrent = weekStart === undefined || index === weekStarts.length - 1;
  return isCurrent ? 'This week' : formatPracticeDate(weekStart).replace(/, \d+$/, '');
}

/** A plot with one column per week. Tapping anywhere in a column selects its week. */
export function WeekChartFrame({
  weekStarts,
  selectedIndex,
  onSelect,
  summary,
  axisValues,
  renderChart,
}: WeekChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const columnWidth = width / weekStarts.length;
  const lastIndex = weekStarts.length - 1;

  function selectColumn({ nativeEvent }: GestureResponderEvent): void {
    onSelect(clamp(Math.floor(nativeEvent.locationX / columnWidth), 0, lastIndex));
  }

  return (
    <View accessible role="img" aria-label={summary} className="gap-2 pl-7 pt-2">
      <View
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View className="absolute inset-0 justify-between">
          {axisValues.map((value) => (
            <View key={value} className="h-px bg-border">
              <Text
                variant="micro"
                tone="muted"
                allowFontScaling={false}
                className="absolute -left-7 -top-[7px] font-normal"
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
        {selectedIndex !== null && (
          <View
            className="absolute inset-y-0 rounded bg-foreground/10"
            style={{ left: selectedIndex * columnWidth, width: columnWidth }}
          />
        )}
        <View className="absolute inset-x-0" style={{ top: -CHART_TOP_MARGIN }}>
          {width > 0 && renderChart(columnWidth)}
        </View>
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectColumn}
        />
      </View>
      <View className="flex-row">
        {[0, Math.floor(weekStarts.length / 2), lastIndex].map((index, position) => (
          <Text
            key={index}
            variant="micro"
            tone="muted"
            className={cn(
              'flex-1 font-normal',
              ['text-left', 'text-center', 'text-right'][position],
            )}
          >
            {formatWeek(weekStarts, index)}
          </Text>
        ))}
      </View>
    </View>
  );
}
