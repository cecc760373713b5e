import type { Video } from '@clubform/domain/documents/video';
import type { VideoUpload } from '@/services/uploads/videoUpload';
import { getVideosQuery, type VideoFilter } from '@/services/videos/videoQueries';
import { useMembers } from '../members/useMember';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';
import { useTeamUploads } from '../uploads/useUploads';

export type GridItem =
  { kind: 'upload'; id: string; upload: VideoUpload } | { kind: 'video'; id: string; video: Video };

export interface VideoGridData {
  query: QueryResult<Video[]>;
  /** This device's uploads, then the stored videos; each newest first. */
  items: GridItem[];
}

export function useVideoGrid(filter: VideoFilter): VideoGridData {
  const { team, user, isCoach } = useTeamSession();
  const query = useLiveQuery(getVideosQuery(team.id, filter));
  const uploads = useTeamUploads();

  const uploadKeys = uploads.map((upload) => upload.key);
  const videos = (query.status === 'ready' ? query.data : [])
    .filter((video) => !uploadKeys.includes(video.id))
    .filter((video) => !user.blocked_user_ids.includes(video.owner_id))
    .filter((video) => !filter.needsFeedback || video.owner_id !== user.id);
  useMembers(isCoach ? videos.map((video) => video.owner_id) : []);

  // Uploads show under every filter, so that a coach sees the one that they just started.
  const activeUploads = uploads.filter((upload) => upload.status !== 'cancelled').reverse();
  return {
    query,
    items: [
      ...activeUploads.map((upload): GridItem => ({ kind: 'upload', id: upload.id, upload })),
      ...videos.map((video): GridItem => ({ kind: 'video', id: video.id, video })),
    ],
  };
}
