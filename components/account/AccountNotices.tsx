import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembershipEndToast } from '@/hooks/teams/useMembershipEndToast';
import { dismissInvalidatedPassword, useAccountStore } from '@/stores/accountStore';
import { NewPasswordForm } from './NewPasswordForm';

/** Changes to the account that a signed-in user is told about on any screen. */
export function AccountNotices(): ReactElement {
  useMembershipEndToast();
  const isOpen = useAccountStore(
    (state) => state.wasPasswordInvalidated && state.deletionStatus !== 'pending',
  );
  return (
    <Sheet isOpen={isOpen} title="Your old password is off" onClose={dismissInvalidatedPassword}>
      <Text tone="muted">
        This email hadn't been verified, so someone else could have set that password. We turned it
        off and signed out other phones. Set a new one, or keep using email codes.
      </Text>
      <NewPasswordForm onSaved={dismissInvalidatedPassword} />
      <Button label="Not now" variant="secondary" onPress={dismissInvalidatedPassword} />
    </Sheet>
  );
}
