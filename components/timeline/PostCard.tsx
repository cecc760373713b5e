import { formatCount } from '@clubform/domain/plural';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ReactionBar } from '@/components/feedback/ReactionBar';
import type { ContentMenuState } from '@/components/moderation/ContentMenu';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { TimelinePost } from '@/hooks/timeline/useTimeline';
import { PostHeader } from './PostHeader';
import { PostVideo } from './PostVideo';
import { UnsentPostCard } from './UnsentPostCard';

const MAX_BODY_LINE_COUNT = 8;

interface PostCardProps {
  post: TimelinePost;
  onOpenMenu(state: ContentMenuState): void;
}

export const PostCard = memo(function PostCard({ post, onOpenMenu }: PostCardProps): ReactElement {
  // The key keeps an open Discard sheet from passing to another post when FlashList recycles.
  if (post.outboxEntry)
    return <UnsentPostCard key={post.id} post={post} entry={post.outboxEntry} />;

  const { id, comment_count: commentCount } = post;
  const openPost = (): void => router.push(`/posts/${id}`);
  return (
    // Screen readers skip this Pressable and reach the post through its comment count.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openPost}
      className="mb-3 active:opacity-80"
    >
      <Card role="article" className="gap-2.5 pb-2.5 pt-3">
        <PostHeader
          post={post}
          onOpenMenu={() => onOpenMenu({ sheet: 'actions', id, authorId: post.author_id })}
        />
        <Text numberOfLines={MAX_BODY_LINE_COUNT}>{post.body}</Text>
        {post.video_id !== null && <PostVideo videoId={post.video_id} />}
        <View className="-mt-1 flex-row items-start justify-between">
          <ReactionBar target={{ type: 'post', id }} counts={post} />
          <SpringPressable
            aria-label={formatCount(commentCount, 'comment')}
            onPress={openPost}
            className="-mr-2 min-h-11 min-w-11 flex-row items-center justify-end gap-1 pr-2"
          >
            <Icon as={MessageCircle} tone="muted" size={17} />
            <Text variant="label" tone="muted" isNumeric>
              {commentCount}
            </Text>
          </SpringPressable>
        </View>
      </Card>
    </Pressable>
  );
});
