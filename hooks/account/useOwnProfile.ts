import { toMemberProfile, type MemberProfile } from '../members/useMember';
import { useTeamSession } from '../session/useSession';

/** Takes the name and avatar from the user, because the membership's copy follows a moment later. */
export function useOwnProfile(): MemberProfile {
  const { user, member } = useTeamSession();
  return { ...toMemberProfile(member), displayName: user.display_name, avatarKey: user.avatar_key };
}
