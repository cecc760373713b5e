import { existingPasswordSchema } from '@clubform/domain/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Spinner } from '@/components/ui/Spinner';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAuthIdentity } from '@/hooks/account/useAuthIdentity';
import { useServices } from '@/hooks/useServices';
import { reauthenticateWithPassword, signInWithCode } from '@/services/account/authentication';
import { reportInvalidatedPassword } from '@/stores/accountStore';
import { CodeConfirmation } from './CodeConfirmation';
import { MethodControl, type AuthMethod } from './MethodControl';
import { PasswordField } from './PasswordField';

interface ReauthenticationFormProps {
  submitLabel: string;
  isDestructive?: boolean;
  /** The action that needs a recent sign-in. The form shows its progress and its error. */
  onAuthenticated(): Promise<void>;
}

function PasswordConfirmation({
  email,
  submitLabel,
  isDestructive,
  onAuthenticated,
}: ReauthenticationFormProps & { email: string }): ReactElement {
  const services = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ password: existingPasswordSchema })),
    defaultValues: { password: '' },
  });
  const confirmation = useMutation({
    async mutationFn(password: string) {
      await reauthenticateWithPassword(services, { email, password });
      await onAuthenticated();
    },
  });
  return (
    <>
      <PasswordField control={control} name="password" label="Your password" enterKeyHint="done" />
      <SubmitButton
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'accent'}
        mutation={confirmation}
        onPress={handleSubmit(({ password }) => confirmation.mutate(password))}
      />
    </>
  );
}

export function ReauthenticationForm(props: ReauthenticationFormProps): ReactElement {
  const services = useServices();
  const identity = useAuthIdentity();
  const [method, setMethod] = useState<AuthMethod>('password');
  // A code works once, so a retry of onAuthenticated must not redeem it again.
  const redeemedCode = useRef<string | null>(null);
  if (!identity) return <Spinner />;
  const { email, hasPassword } = identity;

  async function confirmCode(code: string): Promise<void> {
    if (code !== redeemedCode.current) {
      await signInWithCode(services, { email, code }, reportInvalidatedPassword);
      redeemedCode.current = code;
    }
    await props.onAuthenticated();
  }

  return (
    <>
      {hasPassword && <MethodControl value={method} onChange={setMethod} />}
      {hasPassword && method === 'password' ? (
        <PasswordConfirmation {...props} email={email} />
      ) : (
        <CodeConfirmation {...props} email={email} onSubmit={confirmCode} />
      )}
    </>
  );
}
