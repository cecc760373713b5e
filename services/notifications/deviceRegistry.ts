import type { Device } from '@clubform/domain/documents/notification';
import type { PushRegistry } from '@clubform/domain/pushGateway';
import { Mutex } from 'es-toolkit';
import { z } from 'zod';

const STORAGE_KEY = 'push-device/registrations';

const registrationsSchema = z.object({
  current: z.object({ deviceId: z.string(), userId: z.string() }).nullable(),
  /** Device documents of signed-out accounts that the backend has not deleted yet. */
  detachedIds: z.array(z.string()),
});
type Registrations = z.infer<typeof registrationsSchema>;

interface DeviceRegistryDependencies {
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  createId(): string;
  saveDevice(deviceId: string, device: Device): Promise<void>;
  /** Works while signed out. */
  deleteDevice(deviceId: string): Promise<void>;
}

export interface DeviceRegistry {
  getPushRegistry(userId: string): PushRegistry;
  /** Marks the current registration for deletion. Needs no connection. Returns whether one existed. */
  detach(): Promise<boolean>;
  /** Deletes the marked registrations. After a failure they stay marked. */
  deleteDetached(): Promise<void>;
}

function detachCurrent({ current, detachedIds }: Registrations): Registrations {
  return { current: null, detachedIds: current ? [...detachedIds, current.deviceId] : detachedIds };
}

/** Tracks which device document belongs to this installation, across sign-outs and restarts. */
export function createDeviceRegistry(dependencies: DeviceRegistryDependencies): DeviceRegistry {
  const { storage, createId, saveDevice, deleteDevice } = dependencies;
  const mutex = new Mutex();

  async function readRegistrations(): Promise<Registrations> {
    const json = await storage.getItem(STORAGE_KEY);
    return json ? registrationsSchema.parse(JSON.parse(json)) : { current: null, detachedIds: [] };
  }

  /** Returns the registrations as they were before the update. */
  async function updateRegistrations(
    update: (stored: Registrations) => Registrations,
  ): Promise<Registrations> {
    await mutex.acquire();
    try {
      const stored = await readRegistrations();
      await storage.setItem(STORAGE_KEY, JSON.stringify(update(stored)));
      return stored;
    } finally {
      mutex.release();
    }
  }

  async function getDeviceId(userId: string): Promise<string> {
    const newId = createId();
    const { current } = await updateRegistrations((stored) =>
      stored.current?.userId === userId
        ? stored
        : { ...detachCurrent(stored), current: { deviceId: newId, userId } },
    );
    return current?.userId === userId ? current.deviceId : newId;
  }

  return {
    getPushRegistry: (userId) => ({
      async register(token, platform) {
        await saveDevice(await getDeviceId(userId), {
          user_id: userId,
          push_token: token,
          platform,
        });
      },
    }),

    async detach() {
      return (await updateRegistrations(detachCurrent)).current !== null;
    },

    async deleteDetached() {
      for (const deviceId of (await readRegistrations()).detachedIds) {
        await deleteDevice(deviceId);
        await updateRegistrations((stored) => ({
          ...stored,
          detachedIds: stored.detachedIds.filter((id) => id !== deviceId),
        }));
      }
    },
  };
}
