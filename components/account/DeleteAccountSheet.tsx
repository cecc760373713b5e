import type { ReactElement } from 'react';
import { ReauthenticationForm } from '@/components/auth/ReauthenticationForm';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';

export function DeleteAccountSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const deleteAccount = useDeleteAccount();
  return (
    <Sheet title="Confirm it's you" {...props}>
      <Text tone="muted">
        Your account and everything you shared will be deleted. This can't be undone.
      </Text>
      <ReauthenticationForm
        submitLabel="Delete my account"
        isDestructive
        onAuthenticated={deleteAccount}
      />
    </Sheet>
  );
}
