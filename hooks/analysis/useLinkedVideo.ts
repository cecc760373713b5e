import type { Video } from '@clubform/domain/documents/video';
import { idSchema } from '@clubform/domain/fields';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** The video that a route parameter names. A malformed id is "not-found". */
export function useLinkedVideo(routeParam: unknown): QueryResult<Video> {
  const { team } = useTeamSession();
  const videoId = idSchema.safeParse(routeParam);
  const query = useLiveQuery(videoId.success ? getVideoQuery(team.id, videoId.data) : null);
  return videoId.success
    ? query
    : { status: 'not-found', refresh: query.refresh, loadMore: query.loadMore };
}
