import { getPeerId } from '@clubform/domain/documents/directMessage';
import { sumBy } from 'es-toolkit';
import { getUnreadThreadsQuery } from '@/services/messages/messageQueries';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

/** The number on the Messages tab. Messages from blocked members do not count. */
export function useUnreadMessageCount(): number {
  const { user, team } = useTeamSession();
  const query = useLiveQuery(getUnreadThreadsQuery(team.id, user.id));
  if (query.status !== 'ready') return 0;
  const threads = query.data.filter(
    (thread) => !user.blocked_user_ids.includes(getPeerId(thread, user.id)),
  );
  return sumBy(threads, (thread) => thread.unread_counts[user.id] ?? 0);
}
