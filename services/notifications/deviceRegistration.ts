import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { doc, setDoc } from 'firebase/firestore';
import { runOnline } from '../runOnline';
import type { Services } from '../services';
import { createDeviceRegistry } from './deviceRegistry';
import type { PushToken } from './pushDevice';

const getDeviceRegistry = memoize(({ db, callOperation }: Services) =>
  createDeviceRegistry({
    storage: AsyncStorage,
    createId: randomUUID,
    saveDevice: (deviceId, device) =>
      runOnline(() => setDoc(doc(db, `devices/${deviceId}`), device)),
    async deleteDevice(deviceId) {
      await callOperation('detachDevice', { deviceId });
    },
  }),
);

export function registerDevice(
  services: Services,
  userId: string,
  { token, platform }: PushToken,
): Promise<void> {
  return getDeviceRegistry(services).getPushRegistry(userId).register(token, platform);
}

/**
 * Stops pushes to this device for the account that last used it. It resolves without a
 * connection; deleteDetachedDevices finishes the work on the backend.
 */
export async function detachDevice(services: Services): Promise<void> {
  if (!(await getDeviceRegistry(services).detach())) return;
  // Android needs a connection to invalidate its token, so this is not awaited.
  services.pushDevice
    .unregister()
    .catch((error: unknown) => console.warn('the push token was not invalidated', error));
}

export function deleteDetachedDevices(services: Services): Promise<void> {
  return getDeviceRegistry(services).deleteDetached();
}
