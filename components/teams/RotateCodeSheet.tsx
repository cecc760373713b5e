import { formatInviteCode, type InviteLifetimeDays } from '@clubform/domain/inviteCode';
import type { ReactElement } from 'react';
import type { SheetProps } from '@/components/ui/Sheet';
import { useTeamSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { InviteLifetimeSheet } from './InviteLifetimeSheet';

interface RotateCodeSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Why a new code is offered, when the coach did not ask for one. */
  reason?: string;
}

export function RotateCodeSheet({ reason = '', ...props }: RotateCodeSheetProps): ReactElement {
  const { callOperation } = useServices();
  const { team } = useTeamSession();

  async function rotateCode(lifetimeDays: InviteLifetimeDays): Promise<void> {
    const result = await callOperation('rotateInviteCode', { teamId: team.id, lifetimeDays });
    showToast(`The new code is ${formatInviteCode(result.inviteCode)}.`);
  }

  return (
    <InviteLifetimeSheet
      {...props}
      title="Get a new code?"
      message={`${reason} The old code stops working at once. Current members stay in the team.`.trim()}
      confirmLabel="Get new code"
      initialLifetimeDays={null}
      onConfirm={rotateCode}
    />
  );
}
