import type { Post } from '@clubform/domain/documents/post';
import { idSchema } from '@clubform/domain/fields';
import { getPostQuery, getTimelineQuery } from '@/services/timeline/postQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/**
 * "not-found" for a malformed id and for a deleted post. Until the server answers, the timeline's
 * copy is used, so a listed post opens at once and also offline.
 */
export function usePost(postId: string): QueryResult<Post> {
  const { team } = useTeamSession();
  const isValidId = idSchema.safeParse(postId).success;
  const query = useLiveQuery(isValidId ? getPostQuery(team.id, postId) : null);
  const timeline = useLiveQuery(getTimelineQuery(team.id));

  const isDeleted = query.status === 'ready' && query.data.deleted_at !== null;
  if (!isValidId || isDeleted) return { ...query, status: 'not-found' };
  if (query.status === 'ready' || query.status === 'not-found') return query;

  const listedPost = timeline.status === 'ready' && timeline.data.find(({ id }) => id === postId);
  if (!listedPost) return query;
  return { ...query, status: 'ready', data: listedPost, hasMore: false, isFromCache: true };
}
