import type { Comment, FeedbackTarget } from '@clubform/domain/documents/feedback';
import { getCommentsQuery } from '@/services/feedback/comments';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { useMembers } from '../members/useMember';
import { useOutboxEntries } from '../outbox/useOutbox';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';

export interface ThreadComment extends Comment {
  /** Present until the server has the comment. */
  outboxEntry?: OutboxEntry<'comment'>;
}

export interface CommentThread {
  query: QueryResult<Comment[]>;
  /** The loaded pages without blocked authors, oldest first, then the user's unsent comments. */
  comments: ThreadComment[];
}

/** Every caller with the same target shares one listener. */
export function useComments(target: FeedbackTarget): CommentThread {
  const { user, team } = useTeamSession();
  const query = useLiveQuery(getCommentsQuery(team.id, target));
  const storedComments = (query.status === 'ready' ? query.data : [])
    .filter((comment) => !user.blocked_user_ids.includes(comment.author_id))
    .reverse();
  const unsentComments = useOutboxEntries('comment')
    .filter((entry) => entry.target_type === target.type && entry.target_id === target.id)
    .filter((entry) => !storedComments.some((comment) => comment.id === entry.id))
    .map((entry) => ({ ...entry, author_id: user.id, outboxEntry: entry }));
  useMembers(storedComments.map((comment) => comment.author_id));
  return { query, comments: [...storedComments, ...unsentComments] };
}
