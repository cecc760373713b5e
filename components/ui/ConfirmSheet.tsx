import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm(): unknown;
}

function Confirmation({
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useMutation({ mutationFn: async () => onConfirm() });
  return (
    <>
      <Text tone="muted">{message}</Text>
      <ErrorNotice error={confirmation.error} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'accent'}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(undefined, { onSuccess: () => onClose() })}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <Confirmation {...props} />
    </Sheet>
  );
}
