import type { BackendContext } from '../core/backendContext';
import { deleteDocuments } from '../core/documents';
import { deleteMedia } from '../media/deleteMedia';
import { deleteNotificationsForTarget } from '../notifications/deleteNotificationsForTarget';
import { getMessageCollection, getThreadReference } from './threadQueries';

/**
 * Deletes a thread with its messages, images and notifications. The thread document goes last,
 * so that a caller who finds threads by query repeats an interrupted deletion.
 */
export async function deleteThreadCascade(
  context: BackendContext,
  threadId: string,
): Promise<void> {
  const { db } = context;
  await deleteDocuments(getMessageCollection(db, threadId));
  const images = await db.collection('media').where('thread_id', '==', threadId).select().get();
  for (const image of images.docs) await deleteMedia(context, image.id);
  await deleteNotificationsForTarget(context, 'thread', threadId);
  await getThreadReference(db, threadId).delete();
}
