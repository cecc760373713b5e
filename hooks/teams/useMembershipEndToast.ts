import type { Team } from '@clubform/domain/documents/team';
import { use, useEffect, useRef } from 'react';
import { showInfoToast } from '@/stores/toastStore';
import { TeamSessionContext, UserContext } from '../session/useSession';

/** Explains why the active team has closed: the user left, was removed, or it was deleted. */
export function useMembershipEndToast(): void {
  const teamIds = use(UserContext)?.team_ids;
  const activeTeam = use(TeamSessionContext)?.team;
  const lastTeam = useRef<Team | null>(null);

  useEffect(() => {
    if (teamIds && lastTeam.current && !teamIds.includes(lastTeam.current.id)) {
      showInfoToast(`You're no longer in ${lastTeam.current.name}.`);
      lastTeam.current = null;
    }
    if (!teamIds) lastTeam.current = null;
    if (activeTeam) lastTeam.current = activeTeam;
  }, [teamIds, activeTeam]);
}
