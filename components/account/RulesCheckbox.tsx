import * as CheckboxPrimitive from '@rn-primitives/checkbox';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FieldMessage } from '@/components/ui/TextField';
import { cn } from '@/lib/classNames';

interface RulesCheckboxProps {
  value: boolean;
  error?: string;
  onChange(isChecked: boolean): void;
}

export function RulesCheckbox({ value, error, onChange }: RulesCheckboxProps): ReactElement {
  return (
    <View>
      <CheckboxPrimitive.Root
        checked={value}
        onCheckedChange={onChange}
        className="min-h-11 flex-row items-center gap-3 active:opacity-70"
      >
        <View
          className={cn(
            'h-6 w-6 items-center justify-center rounded-md border-2 border-muted',
            value && 'border-accent bg-accent',
          )}
        >
          {value && <Icon as={Check} tone="on-accent" size={16} strokeWidth={3} />}
        </View>
        <Text className="flex-1">I agree to the community rules</Text>
      </CheckboxPrimitive.Root>
      <FieldMessage error={error} />
    </View>
  );
}
