import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Headline } from '@/components/ui/Headline';
import { ListGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { FormContent, Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/stores/accountStore';
import { ContactRow } from './ContactRow';
import { CreateProfileForm } from './CreateProfileForm';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutRow } from './SignOutRow';

export function WelcomeScreen(): ReactElement {
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  // Deleting an account removes its profile before the session ends, which routes the user here.
  const deletionStatus = useAccountStore((state) => state.deletionStatus);

  return (
    <Screen>
      {deletionStatus === 'pending' ? (
        <View className="flex-1 items-center justify-center gap-3">
          <Spinner />
          <Text tone="muted">Deleting your account…</Text>
        </View>
      ) : (
        <FormContent className="pt-8">
          {deletionStatus === 'failed' && (
            <Notice
              icon={TriangleAlert}
              tone="warning"
              message="We couldn't finish deleting your account. Choose Delete account below to try again."
            />
          )}
          <Headline
            title="Welcome to"
            accentTitle="Clubform."
            description="Tell your team who you are."
          />
          <CreateProfileForm />
          <View className="mt-6">
            <ListGroup>
              <ContactRow />
              <SignOutRow />
              <DeleteAccountRow onPress={() => setIsDeleteSheetOpen(true)} />
            </ListGroup>
          </View>
        </FormContent>
      )}
      <DeleteAccountSheet isOpen={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </Screen>
  );
}
