import type { Video } from '@clubform/domain/documents/video';
import type { Lookup } from '@/services/liveQuery/lookupQuery';
import { getVideoLookupQuery } from '@/services/videos/videoQueries';
import { useLookup } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export type AttachedVideo =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; video: Video };

export function useAttachedVideos(videoIds: string[]): Lookup<Video> {
  const { team } = useTeamSession();
  return useLookup(getVideoLookupQuery(team.id), videoIds);
}

/** "missing" for a null videoId and for a deleted video. */
export function useAttachedVideo(videoId: string | null): AttachedVideo {
  const videosById = useAttachedVideos(videoId === null ? [] : [videoId]);
  const matches = videoId === null ? [] : videosById[videoId];
  if (matches === undefined) return { status: 'loading' };
  const [video] = matches;
  return video ? { status: 'ready', video } : { status: 'missing' };
}
