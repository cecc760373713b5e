import type { NotificationCategory } from '@clubform/domain/documents/notification';
import {
  doc,
  getDocsFromServer,
  limit,
  query,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';
import { toAppError } from '../firebaseErrors';
import { runOnline } from '../runOnline';
import { buildUnreadQuery } from './notificationQueries';

const BATCH_SIZE = 200;

/** While offline, the SDK holds the write until it reconnects or the app ends. */
export async function markNotificationRead(db: Firestore, notificationId: string): Promise<void> {
  try {
    await updateDoc(doc(db, `notifications/${notificationId}`), { is_read: true });
  } catch (error) {
    // The rules deny updating a notification that was deleted with its target or superseded.
    if (toAppError(error).code !== 'forbidden') throw error;
  }
}

export async function markAllNotificationsRead(
  db: Firestore,
  teamId: string,
  userId: string,
): Promise<void> {
  const unreadQuery = query(buildUnreadQuery(db, teamId, userId), limit(BATCH_SIZE));
  for (;;) {
    const snapshot = await runOnline(() => getDocsFromServer(unreadQuery));
    const batch = writeBatch(db);
    for (const document of snapshot.docs) batch.update(document.ref, { is_read: true });
    await runOnline(() => batch.commit());
    if (snapshot.size < BATCH_SIZE) return;
  }
}

export function saveNotificationSetting(
  db: Firestore,
  userId: string,
  category: NotificationCategory,
  isEnabled: boolean,
): Promise<void> {
  return runOnline(() =>
    updateDoc(doc(db, `users/${userId}`), { [`notification_settings.${category}`]: isEnabled }),
  );
}
