import {
  dmThreadSchema,
  getPeerId,
  isThreadParticipant,
} from '@clubform/domain/documents/directMessage';
import type { OperationInput } from '@clubform/domain/operations/operations';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { createNotFoundError, requireDocument } from '../core/documents';
import { requireTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { getMessageCollection, getThreadReference, queryUnreadMessages } from './threadQueries';
import { updateThreadNotifications } from './updateThreadNotifications';
import { updateThreadSummary } from './updateThreadSummary';

const RECEIPT_BATCH_SIZE = 400;

export async function markThreadRead(
  { db }: BackendContext,
  { userId }: Caller,
  { threadId, messageId }: OperationInput<'markThreadRead'>,
): Promise<null> {
  const thread = await requireDocument(getThreadReference(db, threadId), dmThreadSchema);
  if (!isThreadParticipant(thread, userId)) throw createNotFoundError();
  await requireTeamMember(db, thread.team_id, userId);
  const lastSeenMessage = await getMessageCollection(db, threadId).doc(messageId).get();
  if (!lastSeenMessage.exists) throw createNotFoundError();

  // A message that arrived after the one that the caller saw stays unread.
  const query = queryUnreadMessages(db, threadId, getPeerId(thread, userId))
    .startAt(lastSeenMessage)
    .limit(RECEIPT_BATCH_SIZE);
  for (;;) {
    const snapshot = await query.get();
    if (snapshot.empty) break;
    const batch = db.batch();
    for (const { ref } of snapshot.docs)
      batch.update(ref, { read_at: FieldValue.serverTimestamp() });
    await batch.commit();
    if (snapshot.size < RECEIPT_BATCH_SIZE) break;
  }

  await updateThreadSummary(db, threadId);
  await updateThreadNotifications(db, thread, userId);
  return null;
}
