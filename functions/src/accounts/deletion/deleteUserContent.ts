import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../../core/backendContext';
import { deleteDocuments } from '../../core/documents';
import { deleteMedia } from '../../media/deleteMedia';
import { deleteThreadCascade } from '../../messages/deleteThreadCascade';
import { deletePostCascade } from '../../timeline/deletePost';
import { deleteVideoCascade } from '../../videos/deleteVideoCascade';
import { deleteAuthoredFeedback } from './deleteAuthoredFeedback';
import { getDeletionReference } from './deletionRecords';
import { processDocuments } from './processDocuments';

/** Collections keyed to a user by user_id, in which nothing else depends on a document. */
const PRIVATE_COLLECTIONS = [
  'coach_messages',
  'coach_sessions',
  'practice_logs',
  'practice_summaries',
  'notifications',
  'former_memberships',
];

/** Deletes what the user created in one team, or in every team when team_id is null. */
export async function deleteUserContent(
  context: BackendContext,
  scope: { user_id: string; team_id: string | null },
): Promise<void> {
  const { db } = context;
  const deletionReference = getDeletionReference(db, scope);

  function createQuery(collectionId: string, userField: string): Query {
    const query = db.collection(collectionId).where(userField, '==', scope.user_id);
    return scope.team_id === null ? query : query.where('team_id', '==', scope.team_id);
  }

  await processDocuments(createQuery('posts', 'author_id'), (id) => deletePostCascade(context, id));
  for (const collectionId of ['videos', 'video_deletions']) {
    await processDocuments(createQuery(collectionId, 'owner_id'), (id) =>
      deleteVideoCascade(context, id),
    );
  }
  await deleteAuthoredFeedback(context, createQuery('comments', 'author_id'), deletionReference);
  await deleteAuthoredFeedback(context, createQuery('reactions', 'user_id'), deletionReference);
  // A conversation belongs to both people, and the other may yet report it, so leaving keeps it.
  const isAccountDeletion = scope.team_id === null;
  for (const participantField of isAccountDeletion ? ['coach_id', 'player_id'] : []) {
    await processDocuments(createQuery('dm_threads', participantField), (id) =>
      deleteThreadCascade(context, id),
    );
  }
  const ownMedia = createQuery('media', 'owner_id');
  await processDocuments(
    isAccountDeletion ? ownMedia : ownMedia.where('thread_id', '==', null),
    (key) => deleteMedia(context, key),
  );
  await deleteDocuments(createQuery('notifications', 'actor_id'));
  for (const collectionId of PRIVATE_COLLECTIONS) {
    await deleteDocuments(createQuery(collectionId, 'user_id'));
  }
}
