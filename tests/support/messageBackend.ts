import { handleMessageCreated } from '../../functions/src/messages/handleMessageCreated';
import { createTestBackend } from './testBackend';
import { createThreadFixture } from './threadFixture';

export async function createMessageBackend(overrides = {}) {
  const backend = createTestBackend(overrides);
  const fixture = await createThreadFixture(backend.db);
  const listData = async (path) =>
    (await backend.db.collection(path).get()).docs.map((document) => document.data());
  return {
    ...backend,
    ...fixture,
    listData,
    getThread: async () => (await backend.db.doc(`dm_threads/${fixture.threadId}`).get()).data(),
    getReadAt: async ({ id }) =>
      (await backend.db.doc(`dm_threads/${fixture.threadId}/dm_messages/${id}`).get()).get(
        'read_at',
      ),
    markRead: (userId, message) =>
      backend.callOperation(userId, 'markThreadRead', {
        threadId: fixture.threadId,
        messageId: message.id,
      }),
    async sendMessage(senderId, fields = {}) {
      const message = await fixture.addMessage(senderId, fields);
      await handleMessageCreated(backend.context, message);
      return message;
    },
  };
}
