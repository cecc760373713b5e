import type { Member } from '@clubform/domain/documents/team';
import type { Lookup } from '@/services/liveQuery/lookupQuery';
import { getMemberLookupQuery } from '@/services/session/sessionQueries';
import { useLookup } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export interface MemberProfile {
  userId: string;
  /** Empty while loading. */
  displayName: string;
  avatarKey: string | null;
  position: string | null;
  isCoach: boolean;
  hasLeft: boolean;
}

export function toMemberProfile(member: Member): MemberProfile {
  return {
    userId: member.user_id,
    displayName: member.display_name,
    avatarKey: member.avatar_key,
    position: member.position,
    isCoach: member.role === 'coach',
    hasLeft: false,
  };
}

/** A list calls this with all of its authors, so that its rows make no request of their own. */
export function useMembers(userIds: string[]): Lookup<Member> {
  const { team } = useTeamSession();
  return useLookup(getMemberLookupQuery(team.id), userIds);
}

export function useMember(userId: string): MemberProfile {
  const session = useTeamSession();
  const isSelf = userId === session.user.id;
  const matches = useMembers(isSelf ? [] : [userId])[userId];
  const member = isSelf ? session.member : matches?.[0];
  if (member) return toMemberProfile(member);
  const hasLeft = matches !== undefined;
  const displayName = hasLeft ? 'Former member' : '';
  return { userId, displayName, avatarKey: null, position: null, isCoach: false, hasLeft };
}
