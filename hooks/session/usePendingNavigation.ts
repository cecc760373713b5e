import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSessionStore } from '@/stores/sessionStore';

/** Completes switchTeam once activeTeamId is the selected team. */
export function usePendingNavigation(activeTeamId: string | undefined): void {
  const { selectedTeamId, pendingPath } = useSessionStore();

  useEffect(() => {
    if (pendingPath === null || activeTeamId !== selectedTeamId) return;
    useSessionStore.setState({ pendingPath: null });
    router.dismissTo('/');
    if (pendingPath !== '/') router.navigate(pendingPath);
  }, [activeTeamId, selectedTeamId, pendingPath]);
}
