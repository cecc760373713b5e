import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { CountBadge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotificationCount } from '@/hooks/notifications/useNotifications';
import { MAX_UNREAD_NOTIFICATION_COUNT } from '@/services/notifications/notificationQueries';

function getBellLabel(unreadCount: number): string {
  if (unreadCount === 0) return 'Notifications';
  const suffix = unreadCount === MAX_UNREAD_NOTIFICATION_COUNT ? ' or more' : '';
  return `Notifications, ${unreadCount}${suffix} unread`;
}

export function NotificationBell(): ReactElement {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={getBellLabel(unreadCount)}
      variant="secondary"
      onPress={() => router.push('/notifications')}
    >
      <CountBadge count={unreadCount} className="absolute -right-0.5 -top-0.5" />
    </IconButton>
  );
}
