import { FieldValue } from 'firebase-admin/firestore';
import { deleteAuthUser } from '../../auth/authUsers';
import type { BackendContext } from '../../core/backendContext';
import { deleteDocuments } from '../../core/documents';
import { deleteUserContent } from './deleteUserContent';
import { processDocuments } from './processDocuments';

/**
 * Deletes everything about a user except reports, which have their own retention period. Sign-in
 * codes and their rate limits are keyed by a hash of the address, and expire within a day.
 */
export async function deleteAccountData(context: BackendContext, userId: string): Promise<void> {
  const { auth, db } = context;
  await deleteAuthUser(auth, userId);
  await deleteDocuments(db.collection('devices').where('user_id', '==', userId));
  await deleteUserContent(context, { user_id: userId, team_id: null });

  await processDocuments(db.collection('teams').where('created_by', '==', userId), (teamId) =>
    db.doc(`teams/${teamId}`).update({ created_by: null }),
  );
  await processDocuments(
    db.collection('users').where('blocked_user_ids', 'array-contains', userId),
    (id) => db.doc(`users/${id}`).update({ blocked_user_ids: FieldValue.arrayRemove(userId) }),
  );
  await deleteDocuments(db.collection('rate_limits').where('subject_id', '==', userId));
}
