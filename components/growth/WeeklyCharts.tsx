import type { PracticeDays } from '@clubform/domain/documents/practiceSummary';
import { listWeekStarts } from '@clubform/domain/growth/practiceDays';
import type { MovementHistory } from '@clubform/domain/growth/scores';
import { useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PracticeDaysChart } from './PracticeDaysChart';
import { ScoreChart } from './ScoreChart';

const RANGE_OPTIONS = [4, 12, 52].map((value) => ({ value, label: `${value} weeks` }));
const DEFAULT_WEEK_COUNT = 12;

interface WeeklyChartsProps {
  days: PracticeDays;
  histories: MovementHistory[];
  today: string;
}

export function WeeklyCharts({ days, histories, today }: WeeklyChartsProps): ReactElement {
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const weekStarts = listWeekStarts(today, weekCount);
  const selection = { weekStarts, selectedIndex, onSelect: setSelectedIndex };

  function changeRange(newWeekCount: number): void {
    setWeekCount(newWeekCount);
    setSelectedIndex(null);
  }

  return (
    <>
      <SegmentedControl
        label="Period"
        options={RANGE_OPTIONS}
        value={weekCount}
        onChange={changeRange}
      />
      <PracticeDaysChart days={days} {...selection} />
      <ScoreChart histories={histories} {...selection} />
    </>
  );
}
