import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { showErrorToast } from '@/stores/toastStore';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Text } from './Text';

export interface ConfirmationProps {
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** onConfirmed follows when this resolves; the error is shown when it rejects. */
  onConfirm(): unknown;
  onConfirmed(): void;
  onCancel(): void;
}

/** The content of a ConfirmSheet, also for a sheet that is already open. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onConfirmed,
  onCancel,
}: ConfirmationProps): ReactElement {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onError(error) {
      // The user can close the sheet while the request is pending.
      if (!isMounted.current) showErrorToast(error);
    },
  });
  return (
    <>
      <Text tone="muted">{message}</Text>
      <ErrorNotice error={confirmation.error} />
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'accent'}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(undefined, { onSuccess: () => onConfirmed() })}
        />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </View>
    </>
  );
}
