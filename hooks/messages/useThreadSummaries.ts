import type { DmThread } from '@clubform/domain/documents/directMessage';
import { getThreadsQuery } from '@/services/messages/messageQueries';
import { buildThreadSummaries, type ThreadSummary } from '@/services/messages/threadSummaries';
import { useMembers } from '../members/useMember';
import { useOutboxEntries } from '../outbox/useOutbox';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export function useThreadSummaries(): {
  query: QueryResult<DmThread[]>;
  summaries: ThreadSummary[];
} {
  const { user, team } = useTeamSession();
  const query = useLiveQuery(getThreadsQuery(team.id, user.id));
  const entries = useOutboxEntries('message');
  const summaries = buildThreadSummaries(query.status === 'ready' ? query.data : [], entries, user);
  useMembers(summaries.map((summary) => summary.peerId));
  return { query, summaries };
}
