import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { getMediaReference } from './mediaRecords';
import { getMediaPrefix } from './objectKeys';
import type { ObjectStorage } from './objectStorage';

export async function deleteObjects(storage: ObjectStorage, prefix: string): Promise<void> {
  const objects = await storage.list(prefix);
  await Promise.all(objects.map((object) => storage.delete(object.key)));
}

/** Reads stop at once, and the cleanup job finishes the deletion if no caller does. */
export function markMediaDeleting(db: Firestore, transaction: Transaction, key: string): void {
  transaction.update(getMediaReference(db, key), {
    status: 'deleting',
    cleanup_at: Timestamp.now(),
  });
}

/** Deletes the content, parts and record of key. Idempotent. */
export async function deleteMedia({ db, storage }: BackendContext, key: string): Promise<void> {
  const reference = getMediaReference(db, key);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) markMediaDeleting(db, transaction, key);
  });
  await deleteObjects(storage, getMediaPrefix(key));
  await reference.delete();
}
