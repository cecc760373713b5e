import { switchTeam } from '@/stores/sessionStore';
import { useTeamSession } from '../session/useSession';

/** For after leaving or deleting the active team. Without another team, the guard opens Join. */
export function useOpenNextTeam(): () => void {
  const { user, team } = useTeamSession();
  return () => {
    const nextTeamId = user.team_ids.find((teamId) => teamId !== team.id);
    if (nextTeamId) switchTeam(nextTeamId);
  };
}
