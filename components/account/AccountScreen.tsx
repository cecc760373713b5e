import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { StackHeader } from '@/components/ui/Header';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useAuthIdentity } from '@/hooks/account/useAuthIdentity';
import { useUser } from '@/hooks/session/useSession';
import { ContactRow } from './ContactRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NewPasswordForm } from './NewPasswordForm';
import { SignOutRow } from './SignOutRow';
import { VerifyEmailCard } from './VerifyEmailCard';

/** Needs no team, so a user who is on Join can still sign out or delete their account. */
export function AccountScreen(): ReactElement {
  const user = useUser();
  const identity = useAuthIdentity();
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const passwordLabel = identity?.hasPassword === false ? 'Set a password' : 'Change password';
  const closePasswordSheet = (): void => setIsPasswordSheetOpen(false);

  return (
    <Screen>
      <StackHeader title="Account" subtitle={user.display_name} />
      <ScrollContent>
        <VerifyEmailCard />
        <ListGroup>
          <ListRow
            icon={Mail}
            label="Email"
            description={identity?.email}
            trailing={identity?.isEmailVerified && <Badge label="Verified" tone="success" />}
          />
          <ListRow
            icon={KeyRound}
            label={passwordLabel}
            onPress={() => setIsPasswordSheetOpen(true)}
          />
          <ListRow
            icon={History}
            label="Former teams"
            description="Delete what you shared there."
            onPress={() => router.push('/account/former-teams')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={ScrollText}
            label="Community rules"
            onPress={() => router.push('/account/rules')}
          />
          <ContactRow />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScrollContent>
      <Sheet isOpen={isPasswordSheetOpen} title={passwordLabel} onClose={closePasswordSheet}>
        <NewPasswordForm onSaved={closePasswordSheet} />
      </Sheet>
    </Screen>
  );
}
