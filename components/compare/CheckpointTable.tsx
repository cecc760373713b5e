import { formatMeasuredValue } from '@clubform/domain/measurements';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { CheckpointDifference } from './checkpointDifferences';

export const CLIP_NAMES = { first: 'A', second: 'B' };

const ROW_CLASSES = 'flex-row items-center gap-1.5 px-4 py-2.5';
const VALUE_CLASSES = 'min-w-12 text-right';

function describeDifference({ closerClip, isBothInRange }: CheckpointDifference): string {
  if (closerClip) return `${CLIP_NAMES[closerClip]} is closer to the aim`;
  return isBothInRange ? 'Both in range' : 'About as close to the aim';
}

function CheckpointRow({ difference }: { difference: CheckpointDifference }): ReactElement {
  const { name, unit, firstValue, secondValue, closerClip } = difference;
  const [first, second] = [firstValue, secondValue].map((value) =>
    formatMeasuredValue(value, unit),
  );
  const gap = formatMeasuredValue(Math.abs(secondValue - firstValue), unit);
  const description = describeDifference(difference);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: A ${first}, B ${second}, gap ${gap}. ${description}`}
      className={ROW_CLASSES}
    >
      <View className="flex-1">
        <Text variant="label">{name}</Text>
        <Text variant="caption" tone="muted">
          {description}
        </Text>
      </View>
      <Text
        variant="strong"
        tone={closerClip === 'first' ? 'success' : 'foreground'}
        isNumeric
        className={VALUE_CLASSES}
      >
        {first}
      </Text>
      <Text
        variant="strong"
        tone={closerClip === 'second' ? 'success' : 'foreground'}
        isNumeric
        className={VALUE_CLASSES}
      >
        {second}
      </Text>
      <Text variant="label" tone="muted" isNumeric className={VALUE_CLASSES}>
        {gap}
      </Text>
    </View>
  );
}

export function CheckpointTable({
  differences,
}: {
  differences: CheckpointDifference[];
}): ReactElement {
  if (differences.length === 0) {
    return (
      <Notice
        icon={EyeOff}
        message="These clips have no checkpoint in common. Film both from the same side to compare numbers."
      />
    );
  }
  return (
    <ListGroup>
      <View aria-hidden className={ROW_CLASSES}>
        <Text variant="caption" tone="muted" className="flex-1">
          Checkpoint
        </Text>
        {[CLIP_NAMES.first, CLIP_NAMES.second, 'Gap'].map((heading) => (
          <Text key={heading} variant="caption" tone="muted" className={VALUE_CLASSES}>
            {heading}
          </Text>
        ))}
      </View>
      {differences.map((difference) => (
        <CheckpointRow key={difference.id} difference={difference} />
      ))}
    </ListGroup>
  );
}
