import type { PushData } from '@clubform/domain/documents/notification';
import type { User } from '@clubform/domain/documents/user';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { getNotificationPath } from '@/services/notifications/notificationPath';
import { markNotificationRead } from '@/services/notifications/notificationWrites';
import { switchTeam } from '@/stores/sessionStore';
import { showInfoToast } from '@/stores/toastStore';
import { useServices } from '../useServices';

/** Opens the target of a tapped push, and hides pushes about the screen that is already open. */
export function usePushRouting(user: User | null): void {
  const { db, pushDevice } = useServices();
  const pathname = usePathname();
  const userId = user?.id;

  const openTarget = useEffectEvent((data: PushData) => {
    if (data.user_id !== user?.id) return;
    if (!user.team_ids.includes(data.team_id)) {
      showInfoToast("You're no longer in that team.");
      return;
    }
    markNotificationRead(db, data.id).catch(console.error);
    const path = getNotificationPath(data);
    if (path !== pathname) switchTeam(data.team_id, path);
  });

  // The device keeps the tap that launched the app until the user has loaded and this subscribes.
  useEffect(() => {
    if (userId) return pushDevice.subscribeToTaps((data) => openTarget(data));
  }, [pushDevice, userId]);

  useEffect(() => {
    pushDevice.setForegroundFilter(
      (data) => data.user_id === userId && getNotificationPath(data) !== pathname,
    );
  }, [pushDevice, userId, pathname]);
}
