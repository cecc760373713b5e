import type { Notification } from '@clubform/domain/documents/notification';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingFooter } from '@/components/ui/LoadingFooter';
import { OfflineBanner } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { RowListSkeleton } from '@/components/ui/Skeleton';
import {
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/notifications/useNotifications';
import { useTeamSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { getNotificationPath } from '@/services/notifications/notificationPath';
import {
  markAllNotificationsRead,
  markNotificationRead,
} from '@/services/notifications/notificationWrites';
import { showErrorToast } from '@/stores/toastStore';
import { NotificationRow } from './NotificationRow';
import { PushPrompt } from './PushPrompt';

function openSettings(): void {
  router.push('/settings/notifications');
}

function NotificationList(): ReactElement {
  const { db } = useServices();
  const { bottom } = useSafeAreaInsets();
  const query = useNotifications();

  function openNotification(notification: Notification): void {
    if (!notification.is_read) markNotificationRead(db, notification.id).catch(console.error);
    router.push(getNotificationPath(notification));
  }

  if (query.status !== 'ready')
    return <QueryFallback query={query} skeleton={<RowListSkeleton />} />;
  if (query.data.length === 0 && !query.hasMore) {
    return (
      <ScrollContent className="px-0">
        <EmptyState
          icon={Bell}
          title="Nothing new yet"
          description="Analysis results, comments and messages show up here."
        >
          <Button
            label="Choose what you get"
            variant="secondary"
            size="pill"
            onPress={openSettings}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={(notification) => notification.id}
      renderItem={({ item }) => (
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      )}
      onEndReached={query.loadMore}
      ListFooterComponent={query.hasMore ? <LoadingFooter /> : null}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      contentContainerStyle={{ paddingBottom: bottom }}
      ListHeaderComponent={<PushPrompt category="comments" className="mx-5 mb-2" />}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { db } = useServices();
  const { user, team } = useTeamSession();
  const hasUnread = useUnreadNotificationCount() > 0;
  const markAllRead = useMutation({
    mutationFn: () => markAllNotificationsRead(db, team.id, user.id),
    onError: showErrorToast,
  });

  return (
    <Screen>
      <StackHeader title="Notifications" subtitle={team.name}>
        {hasUnread && (
          <IconButton
            icon={CheckCheck}
            label="Mark all as read"
            isLoading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        )}
        <IconButton icon={Settings} label="Notification settings" onPress={openSettings} />
      </StackHeader>
      <OfflineBanner />
      <NotificationList />
    </Screen>
  );
}
