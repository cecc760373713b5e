import { dmMessageSchema, dmThreadSchema } from '@clubform/domain/documents/directMessage';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { deleteMedia } from '../media/deleteMedia';
import { getMessageCollection, getThreadReference } from './threadQueries';
import { updateThreadNotifications } from './updateThreadNotifications';
import { updateThreadSummary } from './updateThreadSummary';

/** Deletes a message and its image, for moderation. Idempotent. */
export async function deleteMessage(
  context: BackendContext,
  threadId: string,
  messageId: string,
): Promise<void> {
  const { db } = context;
  const thread = await findDocument(getThreadReference(db, threadId), dmThreadSchema);
  if (!thread) return;

  const reference = getMessageCollection(db, threadId).doc(messageId);
  const message = await findDocument(reference, dmMessageSchema);
  if (message?.image_key) await deleteMedia(context, message.image_key);
  await reference.delete();

  await updateThreadSummary(db, threadId);
  await updateThreadNotifications(db, thread, thread.coach_id);
  await updateThreadNotifications(db, thread, thread.player_id);
}
