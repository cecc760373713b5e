import * as Progress from '@rn-primitives/progress';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** fraction runs from 0 to 1; label is read by screen readers. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <Progress.Root
      value={percent}
      aria-label={label}
      className="h-1 overflow-hidden rounded-full bg-muted/40"
    >
      <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </Progress.Root>
  );
}
