import { AppError, getErrorCode } from '@clubform/domain/errors';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  runTransaction,
  where,
  type DocumentData,
} from 'firebase/firestore';
import pRetry from 'p-retry';
import { uploadImage } from '../media/uploadImage';
import { runOnline } from '../runOnline';
import type { Services } from '../services';
import { buildDocument, getDocumentPath } from './outboxDocuments';
import type { OutboxItem } from './outboxItem';
import { isTransientError, type OutboxSender, type SendOptions } from './outboxSender';

const DENIAL_RETRY_DELAY_MS = 250;

type SenderServices = Pick<Services, 'db' | 'callOperation' | 'mediaStore' | 'fileSystem'>;

export function createFirestoreOutboxSender(
  services: SenderServices,
  userId: string,
): OutboxSender {
  const { db, callOperation, fileSystem } = services;

  /** Creates the thread and uploads the image, as needed. Returns the image's key. */
  async function prepareMessage(
    item: OutboxItem<'message'>,
    options: SendOptions,
  ): Promise<string | null> {
    if (item.opens_thread) {
      await callOperation('openThread', { teamId: item.team_id, recipientId: item.recipient_id });
    }
    if (item.image_file_name === null) return null;
    const uri = await fileSystem.getPersistedUri(item.image_file_name);
    const image = await uploadImage(services, {
      kind: 'message_image',
      uri,
      threadId: item.thread_id,
      ...options,
    });
    return image.key;
  }

  // setDoc would add the write to the SDK's own queue, which shows it to listeners as if it were
  // sent and cannot be cancelled. A transaction commits now or fails.
  function createDocument(item: OutboxItem, data: DocumentData): Promise<void> {
    const reference = doc(db, getDocumentPath(item));
    const commitDocument = (): Promise<void> =>
      runTransaction(db, async (transaction) => void transaction.set(reference, data), {
        maxAttempts: 1,
      });
    // A document lookup that fails inside the rules is also reported as a denial, so one is repeated.
    return pRetry(() => runOnline(commitDocument), {
      retries: 1,
      minTimeout: DENIAL_RETRY_DELAY_MS,
      shouldRetry: (error) => getErrorCode(error) === 'forbidden',
    });
  }

  /** The rules refuse a post whose video was deleted while it waited, so it is sent without one. */
  async function detachDeletedVideo(item: OutboxItem): Promise<OutboxItem> {
    if (item.kind !== 'post' || item.video_id === null) return item;
    const filters = [where('team_id', '==', item.team_id), where('id', '==', item.video_id)];
    const videos = await runOnline(() =>
      getDocsFromServer(query(collection(db, 'videos'), ...filters)),
    );
    return videos.empty ? { ...item, video_id: null } : item;
  }

  async function hasOwnDocument(item: OutboxItem): Promise<boolean> {
    try {
      const snapshot = await runOnline(() => getDocFromServer(doc(db, getDocumentPath(item))));
      return snapshot.get(item.kind === 'message' ? 'sender_id' : 'author_id') === userId;
    } catch (error) {
      if (isTransientError(error)) throw error;
      // The rules deny reading a post or comment that does not exist.
      return false;
    }
  }

  return {
    async send(item, options) {
      try {
        const imageKey = item.kind === 'message' ? await prepareMessage(item, options) : null;
        if (options.signal.aborted) throw new AppError('cancelled', `item ${item.id} was aborted`);
        await createDocument(item, buildDocument(await detachDeletedVideo(item), userId, imageKey));
      } catch (error) {
        // The rules also deny a repeated write whose first acknowledgement was lost.
        if (options.signal.aborted || isTransientError(error) || !(await hasOwnDocument(item)))
          throw error;
      }
    },

    async deleteFiles(item) {
      if (item.kind === 'message' && item.image_file_name !== null) {
        await fileSystem.deletePersistedFile(item.image_file_name);
      }
    },
  };
}
