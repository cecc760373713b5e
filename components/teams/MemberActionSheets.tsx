import { getThreadId, getThreadKey } from '@clubform/domain/documents/directMessage';
import type { Member } from '@clubform/domain/documents/team';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useTeamSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { RotateCodeSheet } from './RotateCodeSheet';

type SheetName = 'menu' | 'promote' | 'remove' | 'rotate' | 'block';

/** Opens with the menu of actions on member. Give it a new key to open it again. */
export function MemberActionSheets({ member }: { member: Member }): ReactElement {
  const { callOperation } = useServices();
  const session = useTeamSession();
  const [openSheet, setOpenSheet] = useState<SheetName | null>('menu');
  const name = member.display_name;
  const target = { teamId: member.team_id, userId: member.user_id };
  const isBlocked = session.user.blocked_user_ids.includes(member.user_id);
  const threadKey = getThreadKey(session.member, member);

  /** A sheet that closes after the next one has opened must not close that one. */
  function getSheetProps(sheet: SheetName): { isOpen: boolean; onClose(): void } {
    return {
      isOpen: openSheet === sheet,
      onClose: () => setOpenSheet((current) => (current === sheet ? null : current)),
    };
  }

  async function promoteMember(): Promise<void> {
    await callOperation('promoteMember', target);
    showToast(`${name} is now a coach.`);
  }

  async function removeMember(): Promise<void> {
    await callOperation('removeMember', target);
    setOpenSheet('rotate');
  }

  return (
    <>
      <MenuSheet
        {...getSheetProps('menu')}
        title={name}
        items={[
          threadKey !== null && {
            label: 'Message',
            icon: MessageCircle,
            onPress: () => router.push(`/messages/${getThreadId(threadKey)}`),
          },
          session.isCoach &&
            member.role === 'player' && {
              label: 'Make coach',
              icon: BadgeCheck,
              onPress: () => setOpenSheet('promote'),
            },
          {
            label: isBlocked ? 'Unblock' : 'Block',
            icon: Ban,
            onPress: () => setOpenSheet('block'),
          },
          session.isCoach && {
            label: 'Remove from team',
            icon: UserMinus,
            isDestructive: true,
            onPress: () => setOpenSheet('remove'),
          },
        ]}
      />
      <ConfirmSheet
        {...getSheetProps('promote')}
        title={`Make ${name} a coach?`}
        message="Coaches can message any player, see practice logs and reports, remove members and delete the team. This can't be undone, so choose only adults who work with the club."
        confirmLabel="Make coach"
        isDestructive={false}
        onConfirm={promoteMember}
      />
      <ConfirmSheet
        {...getSheetProps('remove')}
        title={`Remove ${name}?`}
        message="They lose access to the team at once. Their posts and clips stay unless they delete them."
        confirmLabel="Remove"
        onConfirm={removeMember}
      />
      <RotateCodeSheet
        {...getSheetProps('rotate')}
        reason={`${name} was removed, but could join again with the current code.`}
      />
      <BlockSheet
        userId={openSheet === 'block' ? member.user_id : null}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
