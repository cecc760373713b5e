import type { DmMessage } from '@clubform/domain/documents/directMessage';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { ChatList } from '@/components/chat/ChatList';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/Screen';
import type { Conversation } from '@/hooks/messages/useConversation';
import { useUser } from '@/hooks/session/useSession';
import { buildMessageRows, type MessageRow } from '@/services/messages/messageRows';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

interface MessageListProps {
  conversation: Conversation;
  onReport(message: DmMessage): void;
}

export function MessageList({ conversation, onReport }: MessageListProps): ReactElement {
  const { query, messages, entries, readOnlyReason } = conversation;
  const rows = buildMessageRows(messages, entries, useUser().id);
  // Someone who blocks first must still be able to find a message and report it.
  const [isRevealed, setIsRevealed] = useState(false);
  const [scrollKey, setScrollKey] = useState(0);
  const lastSequence = entries.at(-1)?.sequence ?? 0;
  if (lastSequence > scrollKey) setScrollKey(lastSequence);

  function renderRow(row: MessageRow): ReactElement {
    if (row.source === 'outbox') return <UnsentMessage entry={row.entry} />;
    return (
      <StoredMessage
        message={row.message}
        isOwn={row.isOwn}
        caption={row.caption}
        senderName={row.isOwn ? 'You' : conversation.peer.displayName}
        onReport={onReport}
      />
    );
  }

  if (rows.length === 0) {
    if (query.status === 'loading') return <ChatSkeleton />;
    return (
      <ScrollContent className="px-0">
        {query.status === 'ready' ? (
          <EmptyState
            icon={MessageCircle}
            title="No messages yet"
            description={
              readOnlyReason
                ? undefined
                : "Only the two of you see this conversation, unless one of you reports a message. Messages can't be edited or deleted."
            }
          />
        ) : (
          <QueryFallback query={query} skeleton={<ChatSkeleton />} />
        )}
      </ScrollContent>
    );
  }
  if (readOnlyReason === 'blocked' && !isRevealed) {
    return (
      <ScrollContent className="px-0">
        <EmptyState
          icon={EyeOff}
          title="Messages are hidden"
          description="Show them if you need to report one."
        >
          <Button
            label="Show messages"
            variant="secondary"
            size="pill"
            onPress={() => setIsRevealed(true)}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <ChatList
      messages={rows}
      renderMessage={renderRow}
      hasMore={query.status === 'ready' && query.hasMore}
      onLoadMore={query.loadMore}
      scrollKey={scrollKey}
    />
  );
}
