import {
  emailSchema,
  existingPasswordSchema,
  newPasswordSchema,
} from '@clubform/domain/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '@/components/ui/FormTextField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useServices } from '@/hooks/useServices';
import {
  requestEmailCode,
  signInWithPassword,
  signUpWithPassword,
  type PasswordCredentials,
} from '@/services/account/authentication';
import { CodeSignInStep } from './CodeSignInStep';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { ForgotPasswordLink } from './ForgotPasswordLink';
import { MethodControl, type AuthMethod } from './MethodControl';
import { PasswordField } from './PasswordField';

const MODES = {
  signIn: { label: 'Sign in', schema: existingPasswordSchema, submit: signInWithPassword },
  signUp: { label: 'Create account', schema: newPasswordSchema, submit: signUpWithPassword },
};

interface CredentialsFormProps {
  mode: keyof typeof MODES;
  /** Above the fields. The code step replaces it, and footer. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** On success the route guards replace the screen, so this form never navigates. */
export function CredentialsForm({ mode, header, footer }: CredentialsFormProps): ReactElement {
  const services = useServices();
  const { label, schema, submit } = MODES[mode];
  const [method, setMethod] = useState<AuthMethod>('password');
  const usesPassword = method === 'password';
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ email: emailSchema, password: usesPassword ? schema : z.string() }),
    ),
    defaultValues: { email: '', password: '' },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestEmailCode(services, email),
  });
  const passwordRequest = useMutation({
    mutationFn: (credentials: PasswordCredentials) => submit(services, credentials),
  });
  const request = usesPassword ? passwordRequest : codeRequest;

  const submitForm = handleSubmit((credentials) => {
    if (request.isPending) return;
    if (usesPassword) passwordRequest.mutate(credentials);
    else codeRequest.mutate(credentials.email);
  });

  if (codeRequest.isSuccess) {
    return (
      <CodeSignInStep
        email={codeRequest.variables}
        submitLabel={label}
        onBack={codeRequest.reset}
      />
    );
  }
  return (
    <>
      {header}
      <MethodControl value={method} onChange={setMethod} />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        hint={usesPassword ? undefined : "We'll email you a code. No password needed."}
        enterKeyHint={usesPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={() => (usesPassword ? setFocus('password') : submitForm())}
      />
      {usesPassword && (
        <PasswordField
          control={control}
          name="password"
          label="Password"
          isNew={mode === 'signUp'}
          labelAccessory={
            mode === 'signIn' && <ForgotPasswordLink getEmail={() => getValues('email')} />
          }
          onSubmitEditing={() => submitForm()}
        />
      )}
      <SubmitButton
        label={usesPassword ? label : 'Send code'}
        mutation={request}
        onPress={() => submitForm()}
      />
      {footer}
    </>
  );
}
