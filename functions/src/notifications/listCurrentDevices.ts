import { deviceSchema, type Device } from '@clubform/domain/documents/notification';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export interface StoredDevice extends Device {
  reference: DocumentReference;
}

/** Deletes all but the latest registration of pushToken, and returns that one. */
async function resolveRegistration(db: Firestore, pushToken: string): Promise<StoredDevice | null> {
  const snapshot = await db.collection('devices').where('push_token', '==', pushToken).get();
  // Timestamp.valueOf returns a string that sorts in time order.
  const [latest, ...superseded] = [...snapshot.docs].sort((first, second) =>
    second.updateTime.valueOf().localeCompare(first.updateTime.valueOf()),
  );
  await Promise.all(superseded.map((document) => document.ref.delete()));
  return latest ? { ...deviceSchema.parse(latest.data()), reference: latest.ref } : null;
}

/**
 * Lists the devices on which userId is the latest account to have registered. A sign-out without
 * a connection leaves its device document behind, and the next account registers the same token.
 */
export async function listCurrentDevices(db: Firestore, userId: string): Promise<StoredDevice[]> {
  const snapshot = await db.collection('devices').where('user_id', '==', userId).get();
  const pushTokens = new Set(
    snapshot.docs.map((document) => deviceSchema.parse(document.data()).push_token),
  );
  const devices = await Promise.all([...pushTokens].map((token) => resolveRegistration(db, token)));
  return devices.filter((device): device is StoredDevice => device?.user_id === userId);
}
