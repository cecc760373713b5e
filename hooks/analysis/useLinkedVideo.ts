import type { Video } from '@clubform/domain/documents/video';
import { idSchema } from '@clubform/domain/fields';
import { getVideoQuery } from '@/services/videos/videoQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export type LinkedVideo =
  | QueryResult<Video>
  | { status: 'blocked'; ownerId: string }
  | { status: 'other-team'; teamId: string };

/** The video that a route parameter names, "ready" only if it may be shown in the active team. */
export function useLinkedVideo(routeParam: unknown): LinkedVideo {
  const { team, user } = useTeamSession();
  const videoId = idSchema.safeParse(routeParam);
  const query = useLiveQuery(videoId.success ? getVideoQuery(team.id, videoId.data) : null);
  if (!videoId.success) {
    return { status: 'not-found', refresh: query.refresh, loadMore: query.loadMore };
  }
  if (query.status !== 'ready') return query;

  const { owner_id: ownerId, team_id: teamId } = query.data;
  if (user.blocked_user_ids.includes(ownerId)) return { status: 'blocked', ownerId };
  return teamId === team.id ? query : { status: 'other-team', teamId };
}
