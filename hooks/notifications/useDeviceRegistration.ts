import { useEffect } from 'react';
import {
  deleteDetachedDevices,
  detachDevice,
  registerDevice,
} from '@/services/notifications/deviceRegistration';
import { usePushStore } from '@/stores/pushStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useIsAppActive } from '../platform/useIsAppActive';
import { useIsOnline } from '../platform/useIsOnline';
import { useServices } from '../useServices';

function logFailure(error: unknown): void {
  console.warn('device registration failed; it repeats on reconnect or foreground', error);
}

/** Registers the push token for userId, and detaches it after any kind of sign-out. */
export function useDeviceRegistration(userId: string | null): void {
  const services = useServices();
  const isSignedOut = useSessionStore((state) => state.userId === null);
  const isGranted = usePushStore((state) => state.permission === 'granted');
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const canSync = isOnline && isAppActive;

  useEffect(() => {
    if (!userId || !isGranted || !canSync) return;
    return services.pushDevice.subscribeToToken((token) => {
      registerDevice(services, userId, token).catch(logFailure);
    });
  }, [services, userId, isGranted, canSync]);

  useEffect(() => {
    async function removeOldRegistrations(): Promise<void> {
      if (isSignedOut) await detachDevice(services);
      if (canSync) await deleteDetachedDevices(services);
    }
    removeOldRegistrations().catch(logFailure);
  }, [services, isSignedOut, canSync]);
}
