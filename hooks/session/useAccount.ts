import type { User } from '@clubform/domain/documents/user';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { subscribeToUserId } from '@/services/session/authState';
import { getUserQuery } from '@/services/session/sessionQueries';
import { resetAccountState } from '@/stores/accountStore';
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

  const knownTeamIds = useRef<string[]>([]);
  useEffect(() => {
    if (userId !== null && !user) return;
    const teamIds = user?.team_ids ?? [];
    const hasLostTeam = knownTeamIds.current.some((teamId) => !teamIds.includes(teamId));
    knownTeamIds.current = teamIds;

    liveQueries.retainCache(user?.id ?? null, teamIds).catch(console.error);
    if (!user || hasLostTeam) {
      // Neither cache is keyed by team.
      queryClient.removeQueries();
      imageCache.clear().catch(console.error);
    }
    if (!user) {
      useSessionStore.setState({ selectedTeamId: null, pendingPath: null });
      resetAccountState();
    }
  }, [userId, user, liveQueries, imageCache, queryClient]);

  return userId === null ? { status: 'signed-out' } : userQuery;
}
