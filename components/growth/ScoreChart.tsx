import type { MovementHistory } from '@clubform/domain/growth/scores';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/theme/useTheme';
import {
  buildScoreLines,
  computeAxisMinimum,
  MAX_SCORE,
  splitIntoRuns,
  type ScoreLine,
} from './scoreLines';
import { BARE_CHART_PROPS, formatWeek, WeekChartFrame, type WeekSelection } from './WeekChartFrame';

function describeLine({ label, scores }: ScoreLine): string {
  const values = scores.filter((score) => score !== null).map(Math.round);
  return `${label}: ${values.join(', ')}`;
}

function LegendEntry({ line, index }: { line: ScoreLine; index: number }): ReactElement {
  const score = line.scores[index] ?? null;
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View
        className="h-2 w-2 rounded-full border-2"
        style={{ borderColor: line.color, backgroundColor: line.isDashed ? undefined : line.color }}
      />
      <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
        {line.label}
      </Text>
      <Text variant="caption" className="font-semibold" isNumeric>
        {score === null ? '–' : Math.round(score)}
      </Text>
    </View>
  );
}

function ScorePlot({ lines, ...selection }: WeekSelection & { lines: ScoreLine[] }): ReactElement {
  const { weekStarts, selectedIndex } = selection;
  const axisMinimum = computeAxisMinimum(lines);
  const shownIndex = selectedIndex ?? weekStarts.length - 1;
  return (
    <>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <Text variant="caption" tone="accent-text" className="font-medium">
          {formatWeek(weekStarts, shownIndex)}:
        </Text>
        {lines.map((line) => (
          <LegendEntry key={line.label} line={line} index={shownIndex} />
        ))}
      </View>
      <WeekChartFrame
        {...selection}
        summary={`Average score per week, oldest first. ${lines.map(describeLine).join('. ')}`}
        axisValues={[MAX_SCORE, (MAX_SCORE + axisMinimum) / 2, axisMinimum]}
        renderChart={(columnWidth) => (
          <LineChart
            {...BARE_CHART_PROPS}
            // LineChart keeps the paths of its first dataSet, so new data needs a new instance.
            key={JSON.stringify([lines, columnWidth])}
            dataSet={lines.flatMap((line) => splitIntoRuns(line, axisMinimum))}
            width={columnWidth * weekStarts.length}
            maxValue={MAX_SCORE - axisMinimum}
            noOfSections={2}
            spacing={columnWidth}
            initialSpacing={columnWidth / 2}
          />
        )}
      />
    </>
  );
}

export function ScoreChart({
  histories,
  ...selection
}: WeekSelection & { histories: MovementHistory[] }): ReactElement {
  const lines = buildScoreLines(histories, selection.weekStarts, usePalette());
  return (
    <Card className="gap-2">
      <Text role="heading" variant="strong">
        Average score
      </Text>
      {lines.length > 0 ? (
        <ScorePlot lines={lines} {...selection} />
      ) : (
        <Notice icon={ChartLine} message="No scores in these weeks. Each analyzed clip adds one." />
      )}
    </Card>
  );
}
