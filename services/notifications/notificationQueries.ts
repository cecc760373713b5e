import { notificationSchema, type Notification } from '@clubform/domain/documents/notification';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const PAGE_SIZE = 20;

/** The badge shows "9+" from here on, so it reads no more documents than this. */
export const MAX_UNREAD_NOTIFICATION_COUNT = 10;

function buildOwnQuery(db: Firestore, teamId: string, userId: string): Query {
  return query(
    collection(db, 'notifications'),
    where('team_id', '==', teamId),
    where('user_id', '==', userId),
  );
}

export function buildUnreadQuery(db: Firestore, teamId: string, userId: string): Query {
  return query(buildOwnQuery(db, teamId, userId), where('is_read', '==', false));
}

export function getNotificationsQuery(teamId: string, userId: string): LiveQuery<Notification[]> {
  return defineListQuery({
    key: 'notifications',
    teamId,
    schema: notificationSchema,
    pageSize: PAGE_SIZE,
    isCached: true,
    build: (db) => query(buildOwnQuery(db, teamId, userId), orderBy('created_at', 'desc')),
  });
}

export function getUnreadNotificationsQuery(
  teamId: string,
  userId: string,
): LiveQuery<Notification[]> {
  return defineListQuery({
    key: 'unread-notifications',
    teamId,
    schema: notificationSchema,
    isCached: true,
    build: (db) =>
      query(buildUnreadQuery(db, teamId, userId), limit(MAX_UNREAD_NOTIFICATION_COUNT)),
  });
}
