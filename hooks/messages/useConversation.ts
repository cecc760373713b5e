import {
  getPeerId,
  getThreadId,
  type DmMessage,
  type DmThread,
  type ThreadKey,
} from '@clubform/domain/documents/directMessage';
import { getMessagesQuery, getThreadQuery } from '@/services/messages/messageQueries';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import type { MemberProfile } from '../members/useMember';
import { useOutboxEntries } from '../outbox/useOutbox';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession, type TeamSession } from '../session/useSession';
import { usePeer } from './usePeer';

export type ReadOnlyReason = 'blocked' | 'peer_left' | 'roles_differ';

export interface Conversation {
  key: ThreadKey;
  threadId: string;
  peer: MemberProfile;
  /** null while loading, and before the first message. */
  thread: DmThread | null;
  /** The query that decides the loading, error and paging states. */
  query: QueryResult<unknown>;
  /** Newest first. */
  messages: DmMessage[];
  entries: OutboxEntry<'message'>[];
  readOnlyReason: ReadOnlyReason | null;
}

function getReadOnlyReason(
  key: ThreadKey,
  { user, isCoach }: TeamSession,
  peer: MemberProfile,
): ReadOnlyReason | null {
  if (user.blocked_user_ids.includes(peer.userId)) return 'blocked';
  if (peer.hasLeft) return 'peer_left';
  const isPeerLoaded = peer.displayName !== '';
  const hasExpectedRole = isCoach === (key.coach_id === user.id);
  if (!hasExpectedRole || (isPeerLoaded && peer.isCoach === isCoach)) return 'roles_differ';
  return null;
}

/** key must name the active team and the signed-in user. */
export function useConversation(key: ThreadKey): Conversation {
  const session = useTeamSession();
  const threadId = getThreadId(key);
  const peer = usePeer(getPeerId(key, session.user.id));
  const threadQuery = useLiveQuery(getThreadQuery(key));
  const thread = threadQuery.status === 'ready' ? (threadQuery.data[0] ?? null) : null;
  const messagesQuery = useLiveQuery(thread && getMessagesQuery(thread));
  const entries = useOutboxEntries('message').filter((entry) => entry.thread_id === threadId);

  return {
    key,
    threadId,
    peer,
    thread,
    query: thread ? messagesQuery : threadQuery,
    messages: messagesQuery.status === 'ready' ? messagesQuery.data : [],
    entries,
    readOnlyReason: getReadOnlyReason(key, session, peer),
  };
}
