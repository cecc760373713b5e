import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useMember } from '@/hooks/members/useMember';
import { useUser } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { setMemberBlocked } from '@/services/moderation/blockedUsers';
import { showToast } from '@/stores/toastStore';

const BLOCK_TEXT = {
  verb: 'Block',
  result: 'Blocked',
  message:
    "You won't see their posts, comments or videos, and they can't message you. They aren't notified. You can unblock them from Profile.",
};
const UNBLOCK_TEXT = {
  verb: 'Unblock',
  result: 'Unblocked',
  message: "You'll see what they share again, and they can message you.",
};

interface BlockSheetProps<UserId> {
  userId: UserId;
  onClose(): void;
}

function OpenBlockSheet({ userId, onClose }: BlockSheetProps<string>): ReactElement {
  const { db } = useServices();
  const user = useUser();
  const { displayName, hasLeft } = useMember(userId);
  // Firestore applies the write locally at once, which would reverse the text while it is saving.
  const [shouldBlock] = useState(!user.blocked_user_ids.includes(userId));
  const { verb, result, message } = shouldBlock ? BLOCK_TEXT : UNBLOCK_TEXT;
  const name = hasLeft ? 'this person' : displayName;

  async function saveChange(): Promise<void> {
    await setMemberBlocked(db, user.id, userId, shouldBlock);
    showToast(`${result} ${name}.`);
  }

  return (
    <ConfirmSheet
      isOpen
      title={`${verb} ${name}?`}
      message={message}
      confirmLabel={verb}
      isDestructive={shouldBlock}
      onConfirm={saveChange}
      onClose={onClose}
    />
  );
}

/** Confirms blocking userId, or unblocking when they are blocked. null closes the sheet. */
export function BlockSheet({
  userId,
  onClose,
}: BlockSheetProps<string | null>): ReactElement | null {
  return userId === null ? null : <OpenBlockSheet key={userId} userId={userId} onClose={onClose} />;
}
