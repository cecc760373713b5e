import type { Measurement } from '@clubform/domain/documents/analysis';
import { formatMeasuredValue, formatTargetRange } from '@clubform/domain/measurements';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/classNames';
import type { FindingKind } from '@/stores/playbackStore';
import { computeRangeBarLayout } from './rangeBarLayout';

export function RangeBar({
  measurement,
  kind,
}: {
  measurement: Measurement;
  kind: FindingKind;
}): ReactElement {
  const { targetStart, targetEnd, value } = computeRangeBarLayout(measurement);
  const targetRange = formatTargetRange(measurement);
  return (
    <View className="gap-1">
      <View aria-hidden className="h-4 justify-center">
        <View className="h-1.5 rounded-full bg-raised" />
        <View
          className="absolute h-1.5 rounded-full bg-success/45"
          style={{ left: `${100 * targetStart}%`, width: `${100 * (targetEnd - targetStart)}%` }}
        />
        <View
          className={cn(
            'absolute -ml-2 h-4 w-4 rounded-full border-[3px] border-card',
            kind === 'strength' ? 'bg-success' : 'bg-accent',
          )}
          style={{ left: `${100 * value}%` }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted" isNumeric>
          {targetRange && `Aim for ${targetRange}`}
        </Text>
        <Text variant="caption" isNumeric className="font-medium">
          {`Measured: ${formatMeasuredValue(measurement.value, measurement.unit)}`}
        </Text>
      </View>
    </View>
  );
}
