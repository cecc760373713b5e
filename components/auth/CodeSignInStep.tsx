import type { ReactElement } from 'react';
import { Headline } from '@/components/ui/Headline';
import { useAndroidBack } from '@/hooks/platform/useAndroidBack';
import { useServices } from '@/hooks/useServices';
import { signInWithCode } from '@/services/account/authentication';
import { reportInvalidatedPassword } from '@/stores/accountStore';
import { CodeForm } from './CodeForm';
import { TextLink } from './TextLink';

interface CodeSignInStepProps {
  email: string;
  submitLabel: string;
  onBack(): void;
}

export function CodeSignInStep({ email, submitLabel, onBack }: CodeSignInStepProps): ReactElement {
  const services = useServices();
  useAndroidBack(onBack);
  return (
    <>
      <Headline title="Check your" accentTitle="email." />
      <CodeForm
        email={email}
        submitLabel={submitLabel}
        onSubmit={(code) => signInWithCode(services, { email, code }, reportInvalidatedPassword)}
      />
      <TextLink prompt="Wrong email?" label="Change it" onPress={onBack} />
    </>
  );
}
