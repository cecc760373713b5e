import type { Member, Team } from '@clubform/domain/documents/team';
import type { User } from '@clubform/domain/documents/user';
import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export interface TeamSession {
  user: User;
  team: Team;
  member: Member;
  isCoach: boolean;
}

export const UserContext = createContext<User | null>(null);
export const TeamSessionContext = createContext<TeamSession | null>(null);

/** For screens that need a profile but no team. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

/** For screens under app/(team). */
export function useTeamSession(): TeamSession {
  return useRequiredContext(TeamSessionContext, 'TeamSessionContext');
}
