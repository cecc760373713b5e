import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { requestEmailCode } from '@/services/account/authentication';
import { CodeForm, type CodeFormProps } from './CodeForm';

/** Sends a code to an address that is already known, then takes it. */
export function CodeConfirmation(props: CodeFormProps): ReactElement {
  const services = useServices();
  const request = useMutation({ mutationFn: () => requestEmailCode(services, props.email) });

  if (request.isSuccess) return <CodeForm {...props} />;
  return (
    <>
      <Text tone="muted">
        We'll send a code to <Text variant="strong">{props.email}</Text>.
      </Text>
      <SubmitButton label="Send code" mutation={request} onPress={() => request.mutate()} />
    </>
  );
}
