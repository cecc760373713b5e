import { formatRelativeDay, formatTimeOfDay } from '@clubform/domain/dates';
import type { Post } from '@clubform/domain/documents/post';
import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CommentComposer } from '@/components/feedback/CommentComposer';
import { CommentList } from '@/components/feedback/CommentList';
import { ReactionBar } from '@/components/feedback/ReactionBar';
import { OtherTeamState } from '@/components/members/OtherTeamState';
import { BlockedContentState } from '@/components/moderation/BlockedContentState';
import { PushPrompt } from '@/components/notifications/PushPrompt';
import { Card } from '@/components/ui/Card';
import { OfflineBanner } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTeamSession } from '@/hooks/session/useSession';
import { PostHeader } from './PostHeader';
import { PostVideo } from './PostVideo';

interface PostDetailProps {
  post: Post;
  onOpenMenu(): void;
}

export function PostDetail({ post, onOpenMenu }: PostDetailProps): ReactElement {
  const { user, team } = useTeamSession();
  const scrollRef = useRef<ScrollView>(null);
  const target = { type: 'post', id: post.id } as const;

  if (post.team_id !== team.id) return <OtherTeamState teamId={post.team_id} />;
  if (user.blocked_user_ids.includes(post.author_id)) {
    return <BlockedContentState userId={post.author_id} noun="post" />;
  }
  return (
    <>
      <OfflineBanner detail="Comments send when you're back." />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerClassName="gap-3 px-5 pb-6 pt-1"
      >
        <Card role="article" className="gap-2.5 pb-2.5 pt-3">
          <PostHeader post={post} onOpenMenu={onOpenMenu} />
          <Text selectable>{post.body}</Text>
          {post.video_id !== null && <PostVideo videoId={post.video_id} />}
          <Text variant="caption" tone="muted" className="-mb-1">
            {formatRelativeDay(new Date(post.created_at))} at {formatTimeOfDay(post.created_at)}
          </Text>
          <ReactionBar target={target} counts={post} />
        </Card>
        <CommentList target={target} />
        {post.author_id === user.id && <PushPrompt category="comments" className="mt-2" />}
      </ScrollView>
      <CommentComposer
        target={target}
        // The new row is laid out in the next frame.
        onSent={() => requestAnimationFrame(() => scrollRef.current?.scrollToEnd())}
      />
    </>
  );
}
