import { computeWeeklyScores, type MovementHistory } from '@clubform/domain/growth/scores';
import type { DataSet } from 'react-native-gifted-charts';
import type { Palette } from '@/constants/colors';

const LINE_COLORS = ['accent', 'info', 'success', 'violet', 'warning', 'danger'] as const;
const AXIS_STEP = 20;
export const MAX_SCORE = 100;

export interface ScoreLine {
  label: string;
  color: string;
  /** Repeated colours are dashed. */
  isDashed: boolean;
  scores: (number | null)[];
}

/** One line per movement that has a score in weekStarts. */
export function buildScoreLines(
  histories: MovementHistory[],
  weekStarts: string[],
  palette: Palette,
): ScoreLine[] {
  return histories
    .map(({ label, videos }) => ({ label, scores: computeWeeklyScores(videos, weekStarts) }))
    .filter(({ scores }) => scores.some((score) => score !== null))
    .map((line, index) => ({
      ...line,
      color: palette[LINE_COLORS[index % LINE_COLORS.length] ?? 'accent'],
      isDashed: index >= LINE_COLORS.length,
    }));
}

/** The round value below the lowest score, where the vertical axis starts. */
export function computeAxisMinimum(lines: ScoreLine[]): number {
  const scores = lines.flatMap((line) => line.scores).filter((score) => score !== null);
  return Math.max(0, Math.floor((Math.min(...scores) - 1) / AXIS_STEP) * AXIS_STEP);
}

/** One data set per run of consecutive scored weeks, which leaves a gap at every other week. */
export function splitIntoRuns(line: ScoreLine, axisMinimum: number): DataSet[] {
  const { scores, color, isDashed } = line;
  const data = scores.map((score) => ({
    value: (score ?? axisMinimum) - axisMinimum,
    hideDataPoint: score === null,
  }));
  const runs: { startIndex: number; endIndex: number }[] = [];
  scores.forEach((score, index) => {
    if (score === null) return;
    const lastRun = runs.at(-1);
    if (lastRun?.endIndex === index - 1) lastRun.endIndex = index;
    else runs.push({ startIndex: index, endIndex: index });
  });
  return runs.map((run) => ({
    ...run,
    data,
    color,
    thickness: 2,
    dataPointsColor: color,
    dataPointsRadius: 3,
    strokeDashArray: isDashed ? [4, 4] : undefined,
  }));
}
