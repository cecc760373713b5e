import { assertUploadSize } from '@clubform/domain/uploads';
import { enqueueOutboxItem } from '@/stores/outboxStore';
import { useServices } from '../useServices';
import type { Conversation } from './useConversation';

/** Both resolve once the message is stored in the outbox. */
interface MessageSender {
  sendText(body: string): Promise<void>;
  sendImage(uri: string): Promise<void>;
}

export function useSendMessage({ key, threadId, thread, peer }: Conversation): MessageSender {
  const { fileSystem } = useServices();

  async function enqueueMessage(body: string | null, imageFileName: string | null): Promise<void> {
    await enqueueOutboxItem(key.team_id, {
      kind: 'message',
      body,
      image_file_name: imageFileName,
      thread_id: threadId,
      recipient_id: peer.userId,
      opens_thread: thread === null,
    });
  }

  return {
    sendText: (body) => enqueueMessage(body, null),
    async sendImage(uri) {
      assertUploadSize('message_image', await fileSystem.getSizeBytes(uri));
      await enqueueMessage(null, await fileSystem.persistFile(uri));
    },
  };
}
