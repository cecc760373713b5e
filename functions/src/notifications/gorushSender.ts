import type { PushPayload } from '@clubform/domain/documents/notification';
import type { PushSender } from '@clubform/domain/pushGateway';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { buildGorushNotification } from './gorushNotification';
import { listCurrentDevices, type StoredDevice } from './listCurrentDevices';

const RELAY_TIMEOUT_MS = 5000;

/** The APNs reasons and FCM messages which mean that a token will never work again. */
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;

/** logs lists failed deliveries, provided that the relay runs with core.sync: true. */
const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })),
});

interface GorushOptions {
  db: Firestore;
  /** The relay's base address. A user name and password in it are sent as HTTP Basic credentials. */
  relayUrl: string;
  /** The APNs topic. */
  iosBundleId: string;
}

async function postNotification(
  relayUrl: string,
  notification: object,
): Promise<z.infer<typeof relayResponseSchema>> {
  const { origin, pathname, username, password } = new URL(relayUrl);
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (username) {
    const credentials = decodeURIComponent(`${username}:${password}`);
    headers.set('Authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
  }
  const response = await fetch(`${origin}${pathname.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`push relay returned HTTP ${response.status}: expected 200`);
  return relayResponseSchema.parse(await response.json());
}

/** Sends through a self-hosted gorush relay, and deletes devices whose token is invalid. */
export function createGorushSender({ db, relayUrl, iosBundleId }: GorushOptions): PushSender {
  async function sendToDevice(device: StoredDevice, payload: PushPayload): Promise<void> {
    const notification = buildGorushNotification(device, payload, iosBundleId);
    const { counts, logs } = await postNotification(relayUrl, notification);
    if (counts === 0) throw new Error(`push relay has platform ${device.platform} disabled`);

    const [failure] = logs;
    if (!failure) return;
    if (!INVALID_TOKEN_ERROR.test(failure.error)) {
      throw new Error(`push to platform ${device.platform} failed: ${failure.error}`);
    }
    await device.reference.delete();
  }

  return {
    async send(userId: string, payload: PushPayload): Promise<void> {
      const devices = await listCurrentDevices(db, userId);
      const results = await Promise.allSettled(
        devices.map((device) => sendToDevice(device, payload)),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
