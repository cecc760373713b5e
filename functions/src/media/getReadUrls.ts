import { mediaRecordSchema, type MediaRecord } from '@clubform/domain/documents/media';
import { userSchema } from '@clubform/domain/documents/user';
import { READ_URL_LIFETIME_SEC } from '@clubform/domain/operations/mediaOperations';
import type { OperationInput, OperationOutput } from '@clubform/domain/operations/operations';
import { filterAsync, memoize, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { findTeamMember } from '../core/membership';
import type { Caller } from '../core/operationHandler';
import { getMediaReference } from './mediaRecords';
import { getContentObjectKey } from './objectKeys';
import { findAccessibleThread } from './threadAccess';

/** Memoizes its lookups, because the keys of one request mostly share a team. */
function createReadCheck(db: Firestore, userId: string): (record: MediaRecord) => Promise<boolean> {
  const isMember = memoize(
    async (teamId: string) => (await findTeamMember(db, teamId, userId)) !== null,
  );
  const isParticipant = memoize(
    async (threadId: string) => (await findAccessibleThread(db, threadId, userId)) !== null,
  );

  async function sharesTeamWith(otherUserId: string): Promise<boolean> {
    const otherUser = await findDocument(db.doc(`users/${otherUserId}`), userSchema);
    return (await Promise.all((otherUser?.team_ids ?? []).map(isMember))).includes(true);
  }

  return async (record) => {
    if (record.status !== 'ready') return false;
    switch (record.kind) {
      case 'video':
        // The original can hold a GPS position.
        return false;
      case 'avatar':
        return record.owner_id === userId || sharesTeamWith(record.owner_id);
      case 'message_image':
        return record.thread_id !== null && isParticipant(record.thread_id);
      case 'rendition':
      case 'thumbnail':
      case 'keypoints':
        return record.team_id !== null && isMember(record.team_id);
    }
  };
}

export async function getReadUrls(
  { db, storage }: BackendContext,
  { userId }: Caller,
  { keys }: OperationInput<'getReadUrls'>,
): Promise<OperationOutput<'getReadUrls'>> {
  const snapshots = await db.getAll(...uniq(keys).map((key) => getMediaReference(db, key)));
  const records = snapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => mediaRecordSchema.parse(snapshot.data()));
  const readableRecords = await filterAsync(records, createReadCheck(db, userId));

  const urls: Record<string, string> = {};
  for (const { key } of readableRecords) {
    urls[key] = await storage.createReadUrl(getContentObjectKey(key), READ_URL_LIFETIME_SEC);
  }
  return { urls };
}
