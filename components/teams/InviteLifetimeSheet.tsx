import type { InviteLifetimeDays } from '@clubform/domain/inviteCode';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipRadioGroup } from '@/components/ui/ChipRadioGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';

const LIFETIME_OPTIONS: { value: InviteLifetimeDays; label: string }[] = [
  { value: null, label: 'No limit' },
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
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
      <ChipRadioGroup
        label="The code works for"
        options={LIFETIME_OPTIONS}
        value={lifetimeDays}
        onChange={setLifetimeDays}
      />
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
