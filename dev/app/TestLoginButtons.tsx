import { signInWithEmailAndPassword } from 'firebase/auth';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { runOnline } from '@/services/runOnline';
import { showErrorToast } from '@/stores/toastStore';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export function TestLoginButtons(): ReactElement {
  const { auth } = useServices();

  function signIn(email: string): void {
    runOnline(() => signInWithEmailAndPassword(auth, email, TEST_PASSWORD)).catch(showErrorToast);
  }

  return (
    <View className="items-center gap-1">
      <Text variant="caption" tone="muted">
        Demo accounts
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {TEST_LOGINS.map(({ email, label }) => (
          <Chip key={email} label={label} onPress={() => signIn(email)} />
        ))}
      </View>
    </View>
  );
}
