import { getErrorCode } from '@clubform/domain/errors';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

const MAX_QUERY_RETRY_COUNT = 2;

function logUnexpectedError(error: Error): void {
  if (getErrorCode(error) === 'unknown') console.error(error);
}

/** Serves one-off requests; Firestore listeners go through the LiveQueryClient. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    mutationCache: new MutationCache({ onError: logUnexpectedError }),
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT &&
          ['unavailable', 'timeout'].includes(getErrorCode(error)),
      },
      // The default would pause an offline mutation silently instead of failing it.
      mutations: { networkMode: 'always' },
    },
  });
}
