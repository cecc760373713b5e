import type { ReactElement } from 'react';
import { StackHeader } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { FormContent, Screen } from '@/components/ui/Screen';
import { CredentialsForm } from './CredentialsForm';
import { returnToSignIn } from './returnToSignIn';
import { TextLink } from './TextLink';

export function SignUpScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="" onBack={returnToSignIn} />
      <FormContent>
        <CredentialsForm
          mode="signUp"
          header={
            <Headline
              title="Create your"
              accentTitle="account."
              description="Your email is only for signing in. Teammates and coaches never see it."
            />
          }
          footer={
            <TextLink prompt="Already have an account?" label="Sign in" onPress={returnToSignIn} />
          }
        />
      </FormContent>
    </Screen>
  );
}
