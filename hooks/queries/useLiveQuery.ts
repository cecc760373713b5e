import { AppError } from '@clubform/domain/errors';
import { asyncNoop, noop } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import type { LiveQuery, QueryState } from '@/services/liveQuery/liveQuery';
import type { LiveQueryEntry } from '@/services/liveQuery/liveQueryEntry';
import type { Lookup } from '@/services/liveQuery/lookupQuery';
import { useSessionStore } from '@/stores/sessionStore';
import { useIsOnline } from '../platform/useIsOnline';
import { useServices } from '../useServices';

export type QueryResult<Data> = QueryState<Data> & {
  /** Listens again; serves both Retry and pull to refresh. */
  refresh(): Promise<void>;
  /** Does nothing unless hasMore is true and no page is loading. */
  loadMore(): void;
};

const LOADING_STATE = { status: 'loading' } as const;
const OFFLINE_STATE = {
  status: 'error',
  error: new AppError('offline', 'the query has no cached result and the device is offline'),
} as const;
const DISABLED_ENTRY = {
  subscribe: () => noop,
  getState: () => LOADING_STATE,
  refresh: asyncNoop,
  loadMore: noop,
};
const EMPTY_LOOKUP = {};

function useEntry<Data>(query: LiveQuery<Data> | null): LiveQueryEntry<Data> | null {
  const { liveQueries } = useServices();
  const userId = useSessionStore((state) => state.userId);
  return query && userId ? liveQueries.getEntry(userId, query) : null;
}

/** Subscribes to query, which need not be memoized. A null query stays "loading". */
export function useLiveQuery<Data>(query: LiveQuery<Data> | null): QueryResult<Data> {
  const { subscribe, getState, refresh, loadMore } = useEntry(query) ?? DISABLED_ENTRY;
  const state = useSyncExternalStore<QueryState<Data>>(subscribe, getState);
  const isOnline = useIsOnline();
  const isUnanswered = query !== null && (state.status === 'loading' || state.status === 'error');
  return { ...(isUnanswered && !isOnline ? OFFLINE_STATE : state), refresh, loadMore };
}

/** Returns what has loaded so far, for ids and for every other reader of query. */
export function useLookup<Item>(query: LiveQuery<Lookup<Item>>, ids: string[]): Lookup<Item> {
  const result = useLiveQuery(query);
  const entry = useEntry(query);
  useEffect(() => entry?.request(ids));
  return result.status === 'ready' ? result.data : EMPTY_LOOKUP;
}
