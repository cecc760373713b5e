import {
  dmMessageSchema,
  dmThreadSchema,
  getPeerId,
  type DmMessage,
} from '@clubform/domain/documents/directMessage';
import type { BackendContext } from '../core/backendContext';
import { findDocument, listDocuments } from '../core/documents';
import { findTeamMember } from '../core/membership';
import { notifyUser } from '../notifications/notifyUser';
import { getThreadReference, queryUnreadMessages } from './threadQueries';
import { updateThreadNotifications } from './updateThreadNotifications';
import { updateThreadSummary } from './updateThreadSummary';

/** Updates the thread's summary and notifies the recipient. Safe to repeat, in any order. */
export async function handleMessageCreated(
  context: BackendContext,
  message: DmMessage,
): Promise<void> {
  const { db } = context;
  const thread = await findDocument(getThreadReference(db, message.thread_id), dmThreadSchema);
  if (!thread) return;
  await updateThreadSummary(db, thread.id);

  // A message that was already read, or followed by a newer one, needs no notification of its own.
  const unreadQuery = queryUnreadMessages(db, thread.id, message.sender_id).limit(1);
  const [newestUnread] = await listDocuments(unreadQuery, dmMessageSchema);
  const sender = await findTeamMember(db, thread.team_id, message.sender_id);
  if (newestUnread?.id !== message.id || !sender) return;

  const recipientId = getPeerId(thread, message.sender_id);
  await notifyUser(context, {
    eventId: `message/${thread.id}/${message.id}`,
    recipientId,
    actorId: message.sender_id,
    teamId: thread.team_id,
    kind: 'direct_message',
    title: sender.display_name,
    // The text stays off lock screens, and away from the relay, APNs and FCM.
    body: message.image_key ? 'Sent you a photo.' : 'Sent you a message.',
    targetType: 'thread',
    targetId: thread.id,
  });
  await updateThreadNotifications(db, thread, recipientId);
}
