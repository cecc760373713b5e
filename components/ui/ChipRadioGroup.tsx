import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { Text } from './Text';
import { FieldMessage } from './TextField';

interface ChipRadioGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  error?: string;
  onChange(value: NoInfer<Value>): void;
}

/** A labelled field that chooses one of a few short options. */
export function ChipRadioGroup<Value>({
  label,
  options,
  value,
  error,
  onChange,
}: ChipRadioGroupProps<Value>): ReactElement {
  return (
    <View className="gap-0.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}
