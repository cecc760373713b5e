import type { Notification } from '@clubform/domain/documents/notification';
import {
  getNotificationsQuery,
  getUnreadNotificationsQuery,
} from '@/services/notifications/notificationQueries';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

function omitBlockedActors(
  query: QueryResult<Notification[]>,
  blockedUserIds: string[],
): QueryResult<Notification[]> {
  if (query.status !== 'ready') return query;
  const data = query.data.filter(
    ({ actor_id }) => actor_id === null || !blockedUserIds.includes(actor_id),
  );
  return { ...query, data };
}

/** The active team's notifications, newest first. */
export function useNotifications(): QueryResult<Notification[]> {
  const { user, team } = useTeamSession();
  return omitBlockedActors(
    useLiveQuery(getNotificationsQuery(team.id, user.id)),
    user.blocked_user_ids,
  );
}

/** At most MAX_UNREAD_NOTIFICATION_COUNT. */
export function useUnreadNotificationCount(): number {
  const { user, team } = useTeamSession();
  const query = omitBlockedActors(
    useLiveQuery(getUnreadNotificationsQuery(team.id, user.id)),
    user.blocked_user_ids,
  );
  return query.status === 'ready' ? query.data.length : 0;
}
