import type { Role } from '@clubform/domain/documents/user';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FieldMessage } from '@/components/ui/TextField';
import { cn } from '@/lib/classNames';

const OPTIONS = [
  { role: 'player', label: 'Player', description: 'I join a team with a code.', icon: Footprints },
  { role: 'coach', label: 'Coach', description: 'I coach or advise a team.', icon: ClipboardList },
] as const;

interface AccountTypePickerProps {
  value: Role | undefined;
  error?: string;
  onChange(role: Role): void;
}

export function AccountTypePicker({
  value,
  error,
  onChange,
}: AccountTypePickerProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" tone="muted">
        I'm a
      </Text>
      <View role="radiogroup" aria-label="Account type" className="flex-row gap-3">
        {OPTIONS.map(({ role, label, description, icon }) => (
          <Pressable
            key={role}
            role="radio"
            aria-label={label}
            aria-checked={role === value}
            onPress={() => onChange(role)}
            className={cn(
              'flex-1 rounded-2xl border border-border bg-card p-4 active:opacity-80',
              role === value && 'border-accent',
            )}
          >
            <View className="mb-2 flex-row justify-between">
              <Icon as={icon} tone={role === value ? 'accent-text' : 'muted'} size={22} />
              {role === value && <Icon as={CircleCheck} tone="accent-text" />}
            </View>
            <Text variant="strong">{label}</Text>
            <Text variant="caption" tone="muted">
              {description}
            </Text>
          </Pressable>
        ))}
      </View>
      <FieldMessage error={error} hint="You can't change this later." />
    </View>
  );
}
