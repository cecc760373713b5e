import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useSetCoachStatus } from '@/hooks/ai-coach/useCoachStatus';
import { useOperation } from '@/hooks/queries/useOperation';
import { showToast } from '@/stores/toastStore';

export function WithdrawConsentButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const withdrawal = useOperation('withdrawCoachConsent', { onSuccess: useSetCoachStatus() });

  async function withdrawConsent(): Promise<void> {
    await withdrawal.mutateAsync({});
    showToast('Sharing stopped.');
  }

  return (
    <>
      <IconButton icon={ShieldCheck} label="AI coach privacy" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Stop sharing your questions?"
        message="You agreed to let an AI service outside Clubform write the answers. If you stop, it gets nothing more from you, and the AI coach can't answer practice questions until you agree again. What was already sent can't be taken back."
        confirmLabel="Stop sharing"
        onConfirm={withdrawConsent}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
