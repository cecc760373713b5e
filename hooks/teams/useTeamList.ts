import type { TeamSummary } from '@clubform/domain/operations/teamOperations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../useServices';

/** A list of the user's teams that only the backend can compute. Each visit requests it anew. */
export function useTeamList(
  operationName: 'listFormerTeams' | 'listOnlyCoachTeams',
): UseQueryResult<TeamSummary[]> {
  const { callOperation } = useServices();
  return useQuery({
    queryKey: [operationName],
    queryFn: () => callOperation(operationName, {}),
    networkMode: 'always',
    refetchOnReconnect: true,
    gcTime: 0,
  });
}
