import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/account/useCountdown';
import { useServices } from '@/hooks/useServices';
import { requestEmailCode } from '@/services/account/authentication';
import { showToast } from '@/stores/toastStore';

export const RESEND_DELAY_SEC = 30;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const services = useServices();
  const { remainingSec, restart } = useCountdown(RESEND_DELAY_SEC);
  const resend = useMutation({
    mutationFn: () => requestEmailCode(services, email),
    onSuccess() {
      restart();
      showToast('We sent a new code.');
    },
  });

  if (remainingSec > 0) {
    return (
      <Text tone="muted" isNumeric className="py-[11px] text-center">
        Send a new code in {remainingSec} s
      </Text>
    );
  }
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        label="Send a new code"
        variant="link"
        size="pill"
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
