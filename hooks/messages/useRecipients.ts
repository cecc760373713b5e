import type { Member } from '@clubform/domain/documents/team';
import { getRecipientsQuery } from '@/services/messages/messageQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** Whom the user can message: players for a coach, and coaches for a player. */
export function useRecipients(): QueryResult<Member[]> {
  const { user, team, isCoach } = useTeamSession();
  const query = useLiveQuery(getRecipientsQuery(team.id, isCoach ? 'player' : 'coach'));
  if (query.status !== 'ready') return query;
  const data = query.data.filter(
    (member) => member.user_id !== user.id && !user.blocked_user_ids.includes(member.user_id),
  );
  return { ...query, data };
}
