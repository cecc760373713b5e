import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { DerivedKind } from '@clubform/domain/documents/media';
import type { Video } from '@clubform/domain/documents/video';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { createMediaRecord, getMediaReference } from './mediaRecords';
import { getContentObjectKey } from './objectKeys';

const CONTENT_TYPES: Record<DerivedKind, string> = {
  rendition: 'video/mp4',
  thumbnail: 'image/jpeg',
  keypoints: 'application/json',
};

/** Returns a key that is unreadable, and removed by the cleanup job, until it is published. */
export async function storeDerivedFile(
  { db, storage }: BackendContext,
  video: Video,
  kind: DerivedKind,
  filePath: string,
): Promise<string> {
  const key = randomUUID();
  const bytes = await readFile(filePath);
  await createMediaRecord(db, {
    key,
    kind,
    owner_id: video.owner_id,
    team_id: video.team_id,
    thread_id: null,
    video_id: video.id,
    size_bytes: bytes.length,
  });
  await storage.write(getContentObjectKey(key), bytes, CONTENT_TYPES[kind]);
  return key;
}

/** Belongs in the transaction that makes a document refer to key. */
export function publishDerivedFile(db: Firestore, transaction: Transaction, key: string): void {
  transaction.update(getMediaReference(db, key), { status: 'ready', cleanup_at: null });
}
