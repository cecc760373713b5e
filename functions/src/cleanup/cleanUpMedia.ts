import type { MediaRecord } from '@clubform/domain/documents/media';
import { addDays } from 'date-fns';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { deleteMedia } from '../media/deleteMedia';
import { discardUpload } from '../media/discardUpload';
import { findMediaRecord, getMediaReference } from '../media/mediaRecords';

/** An avatar can be replaced at any time, so its reference is checked repeatedly. */
const AVATAR_CHECK_INTERVAL_DAYS = 30;

async function isCurrentAvatar(db: Firestore, record: MediaRecord): Promise<boolean> {
  const user = await db.doc(`users/${record.owner_id}`).get();
  return user.get('avatar_key') === record.key;
}

async function isMessageImage(db: Firestore, record: MediaRecord): Promise<boolean> {
  const messages = await db
    .collection(`dm_threads/${record.thread_id}/dm_messages`)
    .where('image_key', '==', record.key)
    .limit(1)
    .get();
  return !messages.empty;
}

/** Keeps an image that a document refers to, and deletes any other file whose cleanup_at is due. */
export async function cleanUpMedia(context: BackendContext, key: string): Promise<void> {
  const { db } = context;
  const record = await findMediaRecord(db, key);
  // Since the caller's query, a confirmation may have cleared cleanup_at, or a completion moved it.
  if (!record?.cleanup_at || record.cleanup_at > Date.now()) return;

  const reference = getMediaReference(db, key);
  const readyKind = record.status === 'ready' ? record.kind : null;
  if (readyKind === 'avatar' && (await isCurrentAvatar(db, record))) {
    await reference.update({ cleanup_at: addDays(new Date(), AVATAR_CHECK_INTERVAL_DAYS) });
  } else if (readyKind === 'message_image' && (await isMessageImage(db, record))) {
    await reference.update({ cleanup_at: null });
  } else if (record.status === 'deleting') {
    await deleteMedia(context, key);
  } else {
    await discardUpload(context, record);
  }
}
