import { Timestamp } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { getMediaReference } from './mediaRecords';
import { getMediaPrefix } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

export async function deleteObjects(storage: ObjectStorage, prefix: string): Promise<void> {
  const objects = await storage.list(prefix);
  await Promise.all(objects.map((object) => storage.delete(object.key)));
}

/**
 * Deletes the record, content and parts of key. Idempotent. The record is marked first and
 * deleted last, so reads stop at once and the cleanup job finishes an interrupted deletion.
 */
export async function deleteMedia({ db, storage }: BackendContext, key: string): Promise<void> {
  const reference = getMediaReference(db, key);
  await db.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    transaction.update(reference, { status: 'deleting', cleanup_at: Timestamp.now() });
  });
  await deleteObjects(storage, getMediaPrefix(key));
  await reference.delete();
}
