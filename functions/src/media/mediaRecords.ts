import { mediaRecordSchema, type MediaRecord } from '@clubform/domain/documents/media';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { createNotFoundError, findDocument } from '../core/documents';

/** An upload that is unfinished or unreferenced after this long is removed. */
const UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function getMediaReference(db: Firestore, key: string): DocumentReference {
  return db.doc(`media/${key}`);
}

export function findMediaRecord(
  db: Firestore,
  key: string,
  transaction?: Transaction,
): Promise<MediaRecord | null> {
  return findDocument(getMediaReference(db, key), mediaRecordSchema, transaction);
}

export async function requireOwnMediaRecord(
  db: Firestore,
  key: string,
  userId: string,
  transaction?: Transaction,
): Promise<MediaRecord> {
  const record = await findMediaRecord(db, key, transaction);
  if (record?.owner_id !== userId || record.status === 'deleting') throw createNotFoundError();
  return record;
}

type NewMediaRecord = Omit<MediaRecord, 'status' | 'image_size' | 'cleanup_at'>;

/** Precedes the first write to storage, so that the cleanup job can find every object. */
export async function createMediaRecord(db: Firestore, record: NewMediaRecord): Promise<void> {
  await getMediaReference(db, record.key).create({
    ...record,
    status: 'uploading',
    image_size: null,
    cleanup_at: Timestamp.fromMillis(Date.now() + UPLOAD_LIFETIME_MS),
    created_at: Timestamp.now(),
  });
}
