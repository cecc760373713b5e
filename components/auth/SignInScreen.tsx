import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Headline } from '@/components/ui/Headline';
import { FormContent, Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { CredentialsForm } from './CredentialsForm';
import { TextLink } from './TextLink';

export function SignInScreen(): ReactElement {
  const { SignInFooter } = useServices();
  return (
    <Screen>
      <FormContent className="pt-[6vh]">
        <View className="mb-2">
          <Logo />
        </View>
        <CredentialsForm
          mode="signIn"
          header={
            <Headline
              title="See your form."
              accentTitle="Grow as a team."
              description="Only your teammates and coaches see what you share."
            />
          }
          footer={
            <>
              <TextLink
                prompt="New to Clubform?"
                label="Create account"
                onPress={() => router.push('/sign-up')}
              />
              {SignInFooter && <SignInFooter />}
            </>
          }
        />
      </FormContent>
    </Screen>
  );
}
