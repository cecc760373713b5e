import {
  dmMessageSchema,
  dmThreadSchema,
  getThreadId,
  type DmMessage,
  type DmThread,
  type ThreadKey,
} from '@clubform/domain/documents/directMessage';
import { memberSchema, type Member } from '@clubform/domain/documents/team';
import type { Role } from '@clubform/domain/documents/user';
import {
  and,
  collection,
  limit,
  or,
  orderBy,
  query,
  where,
  type QueryCompositeFilterConstraint,
} from 'firebase/firestore';
import { defineListQuery } from '../liveQuery/listQuery';
import type { LiveQuery } from '../liveQuery/liveQuery';

const THREAD_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 30;
// The tab badge shows "9+" from 10 on.
const MAX_UNREAD_THREAD_COUNT = 10;

// A promoted player keeps their earlier threads, so both roles are matched.
function filterOwnThreads(teamId: string, userId: string): QueryCompositeFilterConstraint {
  return and(
    where('team_id', '==', teamId),
    or(where('coach_id', '==', userId), where('player_id', '==', userId)),
  );
}

export function getThreadsQuery(teamId: string, userId: string): LiveQuery<DmThread[]> {
  return defineListQuery({
    key: 'threads',
    teamId,
    schema: dmThreadSchema,
    pageSize: THREAD_PAGE_SIZE,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'dm_threads'),
        filterOwnThreads(teamId, userId),
        orderBy('last_message_at', 'desc'),
      ),
  });
}

export function getUnreadThreadsQuery(teamId: string, userId: string): LiveQuery<DmThread[]> {
  return defineListQuery({
    key: 'unread-threads',
    teamId,
    schema: dmThreadSchema,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'dm_threads'),
        and(filterOwnThreads(teamId, userId), where('unread_user_ids', 'array-contains', userId)),
        limit(MAX_UNREAD_THREAD_COUNT),
      ),
  });
}

/**
 * A list of zero or one thread. The rules deny a listener on a missing document, whereas this
 * query stays open and reports the thread as soon as either participant creates it.
 */
export function getThreadQuery(key: ThreadKey): LiveQuery<DmThread[]> {
  return defineListQuery({
    key: `thread/${getThreadId(key)}`,
    teamId: key.team_id,
    schema: dmThreadSchema,
    isCached: true,
    build: (db) =>
      query(
        collection(db, 'dm_threads'),
        where('team_id', '==', key.team_id),
        where('coach_id', '==', key.coach_id),
        where('player_id', '==', key.player_id),
      ),
  });
}

/** Newest first. */
export function getMessagesQuery(thread: DmThread): LiveQuery<DmMessage[]> {
  return defineListQuery({
    key: `messages/${thread.id}`,
    teamId: thread.team_id,
    schema: dmMessageSchema,
    pageSize: MESSAGE_PAGE_SIZE,
    isCached: true,
    build: (db) =>
      query(collection(db, `dm_threads/${thread.id}/dm_messages`), orderBy('created_at', 'desc')),
  });
}

export function getRecipientsQuery(teamId: string, role: Role): LiveQuery<Member[]> {
  return defineListQuery({
    key: `recipients/${role}`,
    teamId,
    schema: memberSchema,
    isCached: true,
    build: (db) => query(collection(db, `teams/${teamId}/members`), where('role', '==', role)),
  });
}
