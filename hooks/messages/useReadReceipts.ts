import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsAppActive } from '../platform/useIsAppActive';
import { useIsOnline } from '../platform/useIsOnline';
import { useOperation } from '../queries/useOperation';
import { useUser } from '../session/useSession';
import type { Conversation } from './useConversation';

const MAX_RETRY_COUNT = 3;

/** Reports messages as read while they are on screen. */
export function useReadReceipts({
  threadId,
  thread,
  messages,
  readOnlyReason,
}: Conversation): void {
  const userId = useUser().id;
  const { mutate: markThreadRead } = useOperation('markThreadRead', { retry: MAX_RETRY_COUNT });
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  // The count covers unread messages on pages that have not loaded.
  const hasUnread =
    messages.some((message) => message.sender_id !== userId && message.read_at === null) ||
    thread?.unread_user_ids.includes(userId) === true;
  const canReport = isFocused && isAppActive && isOnline && readOnlyReason !== 'blocked';
  const messageId = hasUnread && canReport ? messages[0]?.id : undefined;

  useEffect(() => {
    if (messageId) markThreadRead({ threadId, messageId });
  }, [markThreadRead, threadId, messageId]);
}
