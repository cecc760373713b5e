import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../../core/backendContext';
import { deleteDocuments } from '../../core/documents';
import { deleteMedia } from '../../media/deleteMedia';
import { deleteThreadCascade } from '../../messages/deleteThreadCascade';
import { deleteTeamReports } from '../../moderation/deleteReports';
import { deleteVideoCascade } from '../../videos/deleteVideoCascade';
import { processDocuments } from './processDocuments';

/** Collections whose documents own no subcollection and no stored file. */
const BULK_COLLECTIONS = [
  'invite_codes',
  'former_memberships',
  'posts',
  'comments',
  'reactions',
  'coach_messages',
  'coach_sessions',
  'practice_logs',
  'practice_summaries',
  'notifications',
];

/** The team has no members by now, so no client can add to it. */
export async function deleteTeamData(context: BackendContext, teamId: string): Promise<void> {
  const createQuery = (collectionId: string): Query =>
    context.db.collection(collectionId).where('team_id', '==', teamId);

  for (const collectionId of ['videos', 'video_deletions']) {
    await processDocuments(createQuery(collectionId), (id) => deleteVideoCascade(context, id));
  }
  await processDocuments(createQuery('dm_threads'), (id) => deleteThreadCascade(context, id));
  await deleteTeamReports(context, teamId);
  await processDocuments(createQuery('media'), (key) => deleteMedia(context, key));
  for (const collectionId of BULK_COLLECTIONS) await deleteDocuments(createQuery(collectionId));
}
