import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../useServices';

// A read URL lasts 5 minutes; a stale one is requested again when a reader mounts.
const URL_STALE_TIME_MS = 3 * 60 * 1000;
const URL_RETENTION_MS = 60 * 1000;

/** The signed URL of a media key. Call refetch when the URL is refused. */
export function useMediaUrl(mediaKey: string | null): UseQueryResult<string | null> {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['media-url', mediaKey],
    queryFn: () => (mediaKey === null ? null : mediaStore.getReadUrl(mediaKey)),
    enabled: mediaKey !== null,
    staleTime: URL_STALE_TIME_MS,
    gcTime: URL_RETENTION_MS,
  });
}
