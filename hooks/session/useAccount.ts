import type { User } from '@clubform/domain/documents/user';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToUserId } from '@/services/session/authState';
import { getUserQuery } from '@/services/session/sessionQueries';
import { clearDrafts } from '@/stores/draftStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useIsHydrated } from '../platform/useIsHydrated';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useServices } from '../useServices';

export type Account = QueryResult<User> | { status: 'signed-out' };

/** Follows Firebase Auth, and drops cached data that the user may no longer see. */
export function useAccount(): Account {
  const { auth, liveQueries, imageCache } = useServices();
  const queryClient = useQueryClient();
  const isHydrated = useIsHydrated(useSessionStore);
  const userId = useSessionStore((state) => state.userId);
  const userQuery = useLiveQuery(userId ? getUserQuery(userId) : null);
  const user = userQuery.status === 'ready' ? userQuery.data : null;

  useEffect(() => {
    if (!isHydrated) return;
    return subscribeToUserId(auth, (id) => useSessionStore.setState({ userId: id }));
  }, [auth, isHydrated]);

  useEffect(() => {
    if (userId === null) {
      useSessionStore.setState({ selectedTeamId: null, pendingPath: null });
      clearDrafts();
      queryClient.removeQueries();
      imageCache.clear().catch(console.error);
      liveQueries.retainCache(null, []).catch(console.error);
    } else if (user) {
      liveQueries.retainCache(user.id, user.team_ids).catch(console.error);
    }
  }, [userId, user, liveQueries, imageCache, queryClient]);

  return userId === null ? { status: 'signed-out' } : userQuery;
}
