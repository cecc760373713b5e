import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useState, type ReactElement } from 'react';
import { CodeConfirmation } from '@/components/auth/CodeConfirmation';
import { Icon } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAuthIdentity } from '@/hooks/account/useAuthIdentity';
import { useServices } from '@/hooks/useServices';
import { verifyEmail } from '@/services/account/authentication';
import { showToast } from '@/stores/toastStore';

/** Renders nothing once the address is verified. */
export function VerifyEmailCard(): ReactElement | null {
  const services = useServices();
  const identity = useAuthIdentity();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!identity || identity.isEmailVerified) return null;

  async function submitCode(code: string): Promise<void> {
    await verifyEmail(services, code);
    showToast('Email verified.');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<Icon as={MailWarning} tone="warning" />}
          label="Verify your email"
          description="It keeps your account yours."
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isSheetOpen} title="Verify your email" onClose={() => setIsSheetOpen(false)}>
        <CodeConfirmation email={identity.email} submitLabel="Verify" onSubmit={submitCode} />
      </Sheet>
    </>
  );
}
