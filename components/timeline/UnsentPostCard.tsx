import type { Post } from '@clubform/domain/documents/post';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAttachedVideo } from '@/hooks/timeline/useAttachedVideo';
import type { OutboxEntry } from '@/services/outbox/outboxItem';
import { discardOutboxItem, enqueueOutboxItem } from '@/stores/outboxStore';
import { showErrorToast } from '@/stores/toastStore';
import { PostHeader } from './PostHeader';
import { PostVideo } from './PostVideo';

async function resendWithoutVideo(entry: OutboxEntry<'post'>): Promise<void> {
  const { body, practiced_on } = entry;
  await enqueueOutboxItem(entry.team_id, { kind: 'post', body, practiced_on, video_id: null });
  await discardOutboxItem(entry.id);
}

interface UnsentPostCardProps {
  post: Post;
  entry: OutboxEntry<'post'>;
}

export function UnsentPostCard({ post, entry }: UnsentPostCardProps): ReactElement {
  const attachment = useAttachedVideo(post.video_id);
  const isVideoDeleted = post.video_id !== null && attachment.status === 'missing';
  const resend = useMutation({ mutationFn: resendWithoutVideo, onError: showErrorToast });

  return (
    <Card role="article" className="mb-3 gap-2.5 border-dashed border-muted/40 py-3">
      <PostHeader post={post} />
      <Text selectable>{post.body}</Text>
      {post.video_id !== null && <PostVideo videoId={post.video_id} />}
      <OutboxStatus entry={entry} isAlwaysDiscardable />
      {entry.status === 'rejected' && isVideoDeleted && (
        <Button
          label="Post without the clip"
          variant="tinted"
          size="pill"
          isLoading={resend.isPending}
          onPress={() => resend.mutate(entry)}
        />
      )}
    </Card>
  );
}
