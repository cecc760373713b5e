import type { KeypointFile } from '@clubform/domain/keypoints';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadKeypoints } from '@/services/analysis/downloadKeypoints';
import { useServices } from '../useServices';

/** The file of a 60 s clip takes several megabytes in memory. */
const RETENTION_MS = 30_000;

export function useKeypoints(keypointsKey: string | null): UseQueryResult<KeypointFile> {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['keypoints', keypointsKey],
    queryFn:
      keypointsKey === null
        ? skipToken
        : ({ signal }) => downloadKeypoints(mediaStore, keypointsKey, signal),
    // Each analysis stores its keypoints under a new key.
    staleTime: Infinity,
    gcTime: RETENTION_MS,
    structuralSharing: false,
  });
}
