import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChatBubble } from '@/components/chat/ChatBubble';
import { OutboxImage } from '@/components/outbox/OutboxImage';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { MESSAGE_IMAGE_CLASSES } from './StoredMessage';

export function UnsentMessage({ entry }: { entry: OutboxEntry<'message'> }): ReactElement {
  const isSent = entry.status === 'sent';
  return (
    <View className="items-end gap-1.5">
      {entry.image_file_name !== null && (
        <OutboxImage
          fileName={entry.image_file_name}
          progress={entry.progress}
          className={MESSAGE_IMAGE_CLASSES}
        />
      )}
      {entry.body !== null && (
        <ChatBubble variant={isSent ? 'outgoing' : 'pending'}>{entry.body}</ChatBubble>
      )}
      {isSent ? (
        <Text variant="caption" tone="muted">
          Sent
        </Text>
      ) : (
        <OutboxStatus entry={entry} align="end" />
      )}
    </View>
  );
}
