import { ZERO_FEEDBACK_COUNTS } from '@clubform/domain/documents/feedback';
import type { Post } from '@clubform/domain/documents/post';
import { compact } from 'es-toolkit';
import { useEffect } from 'react';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { getTimelineQuery } from '@/services/timeline/postQueries';
import { useMembers } from '../members/useMember';
import { useOutboxEntries } from '../outbox/useOutbox';
import { useLiveQuery, type QueryResult } from '../queries/useLiveQuery';
import { useTeamSession } from '../session/useSession';
import { useAttachedVideos } from './useAttachedVideo';

export interface TimelinePost extends Post {
  /** Present until the server has the post. */
  outboxEntry?: OutboxEntry<'post'>;
}

export interface Timeline {
  query: QueryResult<Post[]>;
  /** The user's unsent posts, then the loaded pages without blocked authors; newest first. */
  posts: TimelinePost[];
}

function toTimelinePost(entry: OutboxEntry<'post'>, authorId: string): TimelinePost {
  const defaults = { ...ZERO_FEEDBACK_COUNTS, edited_at: null, deleted_at: null };
  return { ...defaults, ...entry, author_id: authorId, outboxEntry: entry };
}

export function useTimeline(): Timeline {
  const { user, team } = useTeamSession();
  const query = useLiveQuery(getTimelineQuery(team.id));
  const storedPosts = (query.status === 'ready' ? query.data : []).filter(
    (post) => !user.blocked_user_ids.includes(post.author_id),
  );
  const unsentPosts = useOutboxEntries('post')
    .filter((entry) => !storedPosts.some((post) => post.id === entry.id))
    .map((entry) => toTimelinePost(entry, user.id))
    .reverse();
  const posts = [...unsentPosts, ...storedPosts];

  // Requested for the whole page at once, so that a card makes no request as it scrolls into view.
  useMembers(posts.map((post) => post.author_id));
  useAttachedVideos(compact(posts.map((post) => post.video_id)));

  // Pages of blocked authors add no row, so the list would never reach its end again to load more.
  const isEndHidden =
    query.status === 'ready' && query.hasMore && query.data.at(-1) !== storedPosts.at(-1);
  useEffect(() => {
    if (isEndHidden) query.loadMore();
  }, [isEndHidden, query]);

  return { query, posts };
}
