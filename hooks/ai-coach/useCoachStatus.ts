import type { CoachStatus } from '@clubform/domain/operations/coachOperations';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useUser } from '../session/useSession';
import { useServices } from '../useServices';

// Bounds the request rate when the device's clock is ahead of the server's.
const MIN_REFETCH_INTERVAL_MS = 30_000;

export function getCoachStatusKey(userId: string): string[] {
  return ['coach-status', userId];
}

/** undefined until it loads. Asking does not depend on it, since the server enforces every limit. */
export function useCoachStatus(): CoachStatus | undefined {
  const { callOperation } = useServices();
  const user = useUser();
  return useQuery({
    queryKey: getCoachStatusKey(user.id),
    queryFn: () => callOperation('getCoachStatus', {}),
    refetchInterval: ({ state }) =>
      Math.max(MIN_REFETCH_INTERVAL_MS, (state.data?.resetsAtMs ?? 0) - Date.now()),
  }).data;
}

/** Returns a function that stores the status that another operation responded with. */
export function useSetCoachStatus(): (status: CoachStatus) => void {
  const queryClient = useQueryClient();
  const queryKey = getCoachStatusKey(useUser().id);
  return (status) => void queryClient.setQueryData(queryKey, status);
}
