import type { Post } from '@clubform/domain/documents/post';
import type { ReactElement } from 'react';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { PostHeader } from './PostHeader';
import { PostVideo } from './PostVideo';

interface UnsentPostCardProps {
  post: Post;
  entry: OutboxEntry<'post'>;
}

export function UnsentPostCard({ post, entry }: UnsentPostCardProps): ReactElement {
  return (
    <Card role="article" className="mb-3 gap-2.5 border-dashed border-muted/40 py-3">
      <PostHeader post={post} />
      <Text selectable>{post.body}</Text>
      {post.video_id !== null && <PostVideo videoId={post.video_id} />}
      <OutboxStatus entry={entry} isAlwaysDiscardable />
    </Card>
  );
}
