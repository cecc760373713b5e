import type { User } from '@clubform/domain/documents/user';
import { useEffect, useMemo, useState } from 'react';
import { getMembershipQuery, getTeamQuery, getUserQuery } from '@/services/session/sessionQueries';
import { useSessionStore } from '@/stores/sessionStore';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import type { TeamSession } from './useSession';

export interface ActiveTeam {
  session: TeamSession | null;
  /** The query that session is waiting for. */
  pendingQuery: QueryResult<unknown>;
}

/** Loads the selected team, or the user's first team when they are not in the selected one. */
export function useActiveTeam(user: User | null): ActiveTeam {
  const selectedTeamId = useSessionStore((state) => state.selectedTeamId);
  const teamId = user?.team_ids.find((id) => id === selectedTeamId) ?? user?.team_ids[0];
  const teamQuery = useLiveQuery(teamId ? getTeamQuery(teamId) : null);
  const memberQuery = useLiveQuery(user && teamId ? getMembershipQuery(teamId, user.id) : null);

  // A switch renders once without a session, even when the next team has already loaded. That
  // unmounts the team's navigator; replaced by its key, it would inherit the open screens.
  const [previousTeamId, setPreviousTeamId] = useState(teamId);
  useEffect(() => setPreviousTeamId(teamId), [teamId]);
  const team = teamId === previousTeamId && teamQuery.status === 'ready' ? teamQuery.data : null;
  const member = memberQuery.status === 'ready' ? memberQuery.data : null;

  const { refresh: refreshUser } = useLiveQuery(user && getUserQuery(user.id));
  const hasLostTeam = teamQuery.status === 'not-found' || memberQuery.status === 'not-found';
  useEffect(() => {
    // Firestore can hold back the new team_ids when the same commit closes the team's listeners.
    if (hasLostTeam) void refreshUser();
  }, [hasLostTeam, refreshUser]);

  const session = useMemo(
    () => user && team && member && { user, team, member, isCoach: member.role === 'coach' },
    [user, team, member],
  );
  return { session, pendingQuery: team ? memberQuery : teamQuery };
}
