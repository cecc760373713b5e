import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Logo } from '@/components/shell/Logo';
import { Headline } from '@/components/ui/Headline';
import { FormContent, Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { CredentialsForm } from './CredentialsForm';
import { TextLink } from './TextLink';

// Below this height, in points, the full header would push "Create account" off the screen.
const MIN_FULL_HEADER_HEIGHT = 700;

export function SignInScreen(): ReactElement {
  const { SignInFooter } = useServices();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEADER_HEIGHT;
  return (
    <Screen>
      <FormContent className={isCompact ? 'pt-4' : 'pt-12'}>
        <Logo size={isCompact ? 44 : 64} />
        <CredentialsForm
          mode="signIn"
          header={
            <Headline
              title="See your form."
              accentTitle="Grow as a team."
              description={
                isCompact ? undefined : 'Only your teammates and coaches see what you share.'
              }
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
