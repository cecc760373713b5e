import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@clubform/domain/credentials';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { CodeField } from '@/components/ui/CodeField';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { ResendCodeButton } from './ResendCodeButton';

export interface CodeFormProps {
  email: string;
  submitLabel: string;
  /** Requires a press on the button; otherwise the last digit submits the form. */
  isDestructive?: boolean;
  onSubmit(code: string): Promise<void>;
}

/** Takes a code that has just been sent to email. */
export function CodeForm({
  email,
  submitLabel,
  isDestructive,
  onSubmit,
}: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const submission = useMutation({ mutationFn: (value: string) => onSubmit(value) });

  function submitCode(value: string): void {
    const { error } = signInCodeSchema.safeParse(value);
    setFieldError(error?.issues[0]?.message);
    if (!error && !submission.isPending) submission.mutate(value);
  }

  function changeCode(text: string): void {
    const newCode = normalizeSignInCode(text);
    if (newCode === code) return;
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH && !isDestructive) submitCode(newCode);
  }

  return (
    <>
      <Text tone="muted">
        We sent a code to <Text variant="strong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <CodeField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        error={fieldError}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <SubmitButton
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'accent'}
        mutation={submission}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} />
    </>
  );
}
