import type { FeedbackTarget } from '@clubform/domain/documents/feedback';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentMenu, type ContentMenuState } from '@/components/moderation/ContentMenu';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { useComments } from '@/hooks/feedback/useComments';
import { useServices } from '@/hooks/useServices';
import { deleteComment } from '@/services/feedback/comments';
import { CommentRow } from './CommentRow';
import { CommentsFallback } from './CommentsFallback';

interface CommentListProps {
  target: FeedbackTarget;
  /** Called when a comment's pinned time is tapped. */
  onSeek?(timeSec: number): void;
}

/** The thread of a post or video, for a screen's scrolling content. Earlier pages load on request. */
export function CommentList({ target, onSeek }: CommentListProps): ReactElement {
  const { db } = useServices();
  const { query, comments } = useComments(target);
  const [menu, setMenu] = useState<ContentMenuState | null>(null);

  return (
    <View className="gap-3">
      <SectionHeading title="Comments" />
      {query.status !== 'ready' && <CommentsFallback query={query} />}
      {query.status === 'ready' && query.hasMore && (
        <Button
          label="Show earlier comments"
          variant="secondary"
          size="pill"
          onPress={query.loadMore}
        />
      )}
      {query.status === 'ready' && !query.hasMore && comments.length === 0 && (
        <Text tone="muted">No comments yet. Say something that helps.</Text>
      )}
      {comments.length > 0 && (
        <View role="list" className="gap-4 pt-1">
          {comments.map((comment) => (
            <CommentRow
              key={comment.id}
              comment={comment}
              onSeek={onSeek}
              onOpenMenu={() =>
                setMenu({ sheet: 'actions', id: comment.id, authorId: comment.author_id })
              }
            />
          ))}
        </View>
      )}
      <ContentMenu
        type="comment"
        state={menu}
        onChange={setMenu}
        deletionMessage="It will be removed for everyone on the team. This can't be undone."
        onDelete={(commentId) => deleteComment(db, commentId)}
      />
    </View>
  );
}
