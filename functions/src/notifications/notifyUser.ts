import { createHash } from 'node:crypto';
import {
  NOTIFICATION_CATEGORY_BY_KIND,
  type Notification,
  type PushPayload,
} from '@clubform/domain/documents/notification';
import { userSchema } from '@clubform/domain/documents/user';
import { hasErrorCode } from '@clubform/domain/hasErrorCode';
import { truncateText } from '@clubform/domain/truncateText';
import { addDays } from 'date-fns';
import { FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import type { BackendContext } from '../core/backendContext';
import { findDocument } from '../core/documents';
import { findTeamMember } from '../core/membership';

// Keeps a push of 4-byte characters far below the 4 KB limit of APNs and FCM.
const MAX_TEXT_LENGTH = 140;
const RETENTION_DAYS = 90;

export interface NotificationEvent {
  /** Identical for every delivery of the same event. */
  eventId: string;
  recipientId: string;
  /** null when no user caused the event. */
  actorId: string | null;
  teamId: string;
  kind: Notification['kind'];
  title: string;
  body: string;
  targetType: Notification['target_type'];
  targetId: string;
}

export function getNotificationId(eventId: string, recipientId: string): string {
  return createHash('sha256').update(`${recipientId}/${eventId}`).digest('hex');
}

/** Returns false when the document already exists. */
async function createIfAbsent(reference: DocumentReference, data: object): Promise<boolean> {
  try {
    await reference.create(data);
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

/**
 * Adds event to the recipient's notification list and pushes it, at most once per eventId.
 * The recipient's settings govern only the push. A failed push is logged and not retried.
 */
export async function notifyUser(context: BackendContext, event: NotificationEvent): Promise<void> {
  const { db, pushSender } = context;
  const { recipientId, actorId } = event;
  if (actorId === recipientId) return;

  const [recipient, member] = await Promise.all([
    findDocument(db.doc(`users/${recipientId}`), userSchema),
    findTeamMember(db, event.teamId, recipientId),
  ]);
  if (!recipient || !member) return;
  if (actorId !== null && recipient.blocked_user_ids.includes(actorId)) return;

  const payload: PushPayload = {
    id: getNotificationId(event.eventId, recipientId),
    team_id: event.teamId,
    kind: event.kind,
    title: truncateText(event.title, MAX_TEXT_LENGTH),
    body: truncateText(event.body, MAX_TEXT_LENGTH),
    target_type: event.targetType,
    target_id: event.targetId,
  };
  const isNew = await createIfAbsent(db.doc(`notifications/${payload.id}`), {
    ...payload,
    user_id: recipientId,
    actor_id: actorId,
    is_read: false,
    created_at: FieldValue.serverTimestamp(),
    // A TTL policy deletes the document at this time.
    expires_at: addDays(new Date(), RETENTION_DAYS),
  });
  if (!isNew || !recipient.notification_settings[NOTIFICATION_CATEGORY_BY_KIND[event.kind]]) return;

  try {
    await pushSender.send(recipientId, payload);
  } catch (error) {
    logger.warn(`push of notification ${payload.id} to user ${recipientId} failed`, error);
  }
}
