import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/classNames';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-xl border border-border bg-card px-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto py-1 active:opacity-70"
          >
            <View
              className={cn(
                'grow items-center justify-center rounded-lg px-2',
                isSelected && 'bg-raised',
              )}
            >
              <Text
                variant="label"
                tone={isSelected ? 'foreground' : 'muted'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
