import { getRecipientsQuery } from '@/services/messages/messageQueries';
import { toMemberProfile, useMember, type MemberProfile } from '../members/useMember';
import { useIsOnline } from '../platform/useIsOnline';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** The other participant. One chosen while offline may be known only from the picker's cached list. */
export function usePeer(userId: string): MemberProfile {
  const { team, isCoach } = useTeamSession();
  const profile = useMember(userId);
  const needsFallback = !useIsOnline() && profile.displayName === '';
  const recipients = useLiveQuery(
    needsFallback ? getRecipientsQuery(team.id, isCoach ? 'player' : 'coach') : null,
  );
  if (recipients.status !== 'ready') return profile;
  const member = recipients.data.find((recipient) => recipient.user_id === userId);
  return member ? toMemberProfile(member) : profile;
}
