import { useEffect } from 'react';
import type { PushPermission } from '@/services/notifications/pushDevice';
import { setPushPermission, usePushStore } from '@/stores/pushStore';
import { showErrorToast } from '@/stores/toastStore';
import { useIsHydrated } from '../platform/useIsHydrated';
import { useIsAppActive } from '../platform/useIsAppActive';
import { useUser } from '../session/useSession';
import { useServices } from '../useServices';

interface PushPermissionControl {
  permission: PushPermission | null;
  /** Shows the system prompt, or opens the system settings once the prompt was declined. */
  enablePush(): void;
}

export function usePushPermission(): PushPermissionControl {
  const { pushDevice } = useServices();
  const permission = usePushStore((state) => state.permission);

  function enablePush(): void {
    const request =
      permission === 'denied'
        ? pushDevice.openSettings()
        : pushDevice.requestPermission().then(setPushPermission);
    request.catch(showErrorToast);
  }

  return { permission, enablePush };
}

/** Reads the permission at start, and after each visit to the system settings. */
export function usePushPermissionSync(): void {
  const { pushDevice } = useServices();
  const isAppActive = useIsAppActive();
  // A write before hydration would overwrite the stored dismissedCategories.
  const isHydrated = useIsHydrated(usePushStore);

  useEffect(() => {
    if (isAppActive && isHydrated)
      pushDevice.getPermission().then(setPushPermission).catch(console.error);
  }, [pushDevice, isAppActive, isHydrated]);
}

/** true when the system allows pushes and the user receives at least one category. */
export function useIsPushEnabled(): boolean {
  const { notification_settings } = useUser();
  const isGranted = usePushStore((state) => state.permission === 'granted');
  return isGranted && Object.values(notification_settings).includes(true);
}
