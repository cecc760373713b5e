import type { ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type DetailTab = 'feedback' | 'angles' | 'comments';

interface DetailTabsProps {
  value: DetailTab;
  commentCount: number;
  onChange(tab: DetailTab): void;
}

export function DetailTabs({ value, commentCount, onChange }: DetailTabsProps): ReactElement {
  const options = [
    { value: 'feedback', label: 'Feedback' },
    { value: 'angles', label: 'Angles' },
    { value: 'comments', label: commentCount > 0 ? `Comments ${commentCount}` : 'Comments' },
  ] as const;
  return (
    <SegmentedControl label="Video sections" options={options} value={value} onChange={onChange} />
  );
}
