import type { InviteLifetimeDays } from '@clubform/domain/inviteCode';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';

const LIFETIME_OPTIONS: { days: InviteLifetimeDays; label: string }[] = [
  { days: null, label: 'No limit' },
  { days: 1, label: '1 day' },
  { days: 7, label: '7 days' },
  { days: 30, label: '30 days' },
];

interface InviteLifetimeSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  initialLifetimeDays: InviteLifetimeDays;
  onConfirm(lifetimeDays: InviteLifetimeDays): Promise<void>;
}

function LifetimeForm(props: InviteLifetimeSheetProps): ReactElement {
  const [lifetimeDays, setLifetimeDays] = useState(props.initialLifetimeDays);
  const confirmation = useMutation({
    mutationFn: () => props.onConfirm(lifetimeDays),
    onSuccess: () => props.onClose(),
  });
  return (
    <>
      <Text tone="muted">{props.message}</Text>
      <View className="gap-0.5">
        <Text variant="caption" tone="muted">
          The code works for
        </Text>
        <View
          role="radiogroup"
          aria-label="The code works for"
          className="flex-row flex-wrap gap-x-2"
        >
          {LIFETIME_OPTIONS.map(({ days, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={days === lifetimeDays}
              onPress={() => setLifetimeDays(days)}
            />
          ))}
        </View>
      </View>
      <View className="gap-2">
        <SubmitButton
          label={props.confirmLabel}
          mutation={confirmation}
          onPress={() => confirmation.mutate()}
        />
        <Button label="Not now" variant="secondary" onPress={props.onClose} />
      </View>
    </>
  );
}

/** Confirms an action that sets when the invite code expires. */
export function InviteLifetimeSheet(props: InviteLifetimeSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <LifetimeForm {...props} />
    </Sheet>
  );
}
