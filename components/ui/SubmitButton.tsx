import { getErrorCode, type ErrorCode } from '@clubform/domain/errors';
import type { ReactElement } from 'react';
import { Button } from './Button';
import type { ButtonVariant } from './buttonVariants';
import { ErrorNotice } from './Notice';

const RETRYABLE_ERROR_CODES: ErrorCode[] = ['timeout', 'unavailable', 'offline', 'email_not_sent'];

interface SubmitButtonProps {
  label: string;
  variant?: ButtonVariant;
  mutation: { error: unknown; isPending: boolean };
  onPress(): void;
}

/** A form's error and its button, which reads "Retry" when the same input can succeed. */
export function SubmitButton({
  label,
  variant,
  mutation,
  onPress,
}: SubmitButtonProps): ReactElement {
  const isRetry = RETRYABLE_ERROR_CODES.includes(getErrorCode(mutation.error));
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={isRetry ? 'Retry' : label}
        variant={variant}
        isLoading={mutation.isPending}
        onPress={onPress}
      />
    </>
  );
}
